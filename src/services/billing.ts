import { requireNativeModule } from 'expo'

/** The id of the one non-consumable product, in both App Store Connect and the Play Console. */
const PREMIUM_PRODUCT_ID = 'app.milkwell.premium'

export interface Product {
  /** Formatted by the store, in the buyer's currency. */
  price: string
}

export type PurchaseOutcome = 'purchased' | 'pending' | 'cancelled' | 'failed'
export type RestoreOutcome = PurchaseOutcome | 'not_purchased'

/** The app store's billing. No method rejects. */
export interface Billing {
  /** Resolves to null if the store is unavailable or does not offer the product. */
  getProduct: () => Promise<Product | null>
  purchasePremium: () => Promise<PurchaseOutcome>
  /** Can ask the user to sign in, so only the Restore button calls it. */
  restorePurchases: () => Promise<RestoreOutcome>
  /** Resolves to null if the store gives no definite answer. */
  isPremium: () => Promise<boolean | null>
  /** Reports an approval, a refund or a purchase made elsewhere. Returns a function that removes the listener. */
  subscribeToPurchases: (listener: () => void) => () => void
}

/** Implemented in modules/billing. Each promise rejects on a store error. */
interface BillingModule {
  getPrice: (productId: string) => Promise<string>
  purchaseProduct: (productId: string) => Promise<PurchaseOutcome>
  restoreProduct: (productId: string) => Promise<RestoreOutcome>
  isProductOwned: (productId: string) => Promise<boolean | null>
  addListener: (eventName: 'onPurchasesChanged', listener: () => void) => { remove: () => void }
}

export function createPhoneBilling(): Billing {
  const billingModule = requireNativeModule<BillingModule>('MilkwellBilling')
  return {
    getProduct: () => billingModule.getPrice(PREMIUM_PRODUCT_ID).then(price => ({ price }), () => null),
    purchasePremium: () => billingModule.purchaseProduct(PREMIUM_PRODUCT_ID).catch(() => 'failed'),
    restorePurchases: () => billingModule.restoreProduct(PREMIUM_PRODUCT_ID).catch(() => 'failed'),
    isPremium: () => billingModule.isProductOwned(PREMIUM_PRODUCT_ID).catch(() => null),
    subscribeToPurchases: (listener) => {
      const subscription = billingModule.addListener('onPurchasesChanged', listener)
      return () => subscription.remove()
    },
  }
}
