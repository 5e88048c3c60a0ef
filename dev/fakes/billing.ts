import type { FlagStore } from '../scenarios/flag-store'
import type { Billing, Product, PurchaseOutcome, RestoreOutcome } from '@/services/billing'

const UNSUCCESSFUL_OUTCOMES = ['pending', 'cancelled', 'failed'] as const

/** A store in which a purchase sets the `premium-purchased` flag. The `store-…` and `purchase-…` flags simulate faults. */
export function createFakeBilling(flags: FlagStore): Billing {
  async function getProduct(): Promise<Product | null> {
    if (flags.hasFlag('store-unresponsive')) {
      return new Promise(() => {})
    }
    return flags.hasFlag('store-unavailable') ? null : { price: '$9.99' }
  }

  async function purchasePremium(): Promise<PurchaseOutcome> {
    const outcome = UNSUCCESSFUL_OUTCOMES.find(name => flags.hasFlag(`purchase-${name}`)) ?? 'purchased'
    if (outcome === 'purchased') {
      flags.setFlag('premium-purchased')
    }
    return outcome
  }

  async function restorePurchases(): Promise<RestoreOutcome> {
    if (flags.hasFlag('store-unavailable')) {
      return 'failed'
    }
    flags.clearFlag('store-signed-out')
    return flags.hasFlag('premium-purchased') ? 'purchased' : 'not_purchased'
  }

  async function isPremium(): Promise<boolean | null> {
    return flags.hasFlag('store-unavailable') || flags.hasFlag('store-signed-out') ? null : flags.hasFlag('premium-purchased')
  }

  return { getProduct, purchasePremium, restorePurchases, isPremium, subscribeToPurchases: () => () => {} }
}
