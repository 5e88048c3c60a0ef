import { createStore } from 'zustand/vanilla'

import type { CoreStores } from './core-stores'
import type { Product, PurchaseOutcome, RestoreOutcome } from '@/services/billing'
import type { Services } from '@/services/services'
import type { StoreApi } from 'zustand/vanilla'

export type BillingNotice = 'pending' | 'purchase_cancelled' | 'purchase_failed' | 'nothing_to_restore' | 'restore_failed'

interface PremiumState {
  product: Product | 'loading' | 'unavailable'
  activeRequest: 'purchase' | 'restore' | null
  /** Why the latest request did not grant Premium. */
  notice: BillingNotice | null
}

/** The state of the upgrade prompt. The entitlement itself is `isPremium` in the device store. */
export interface PremiumStore extends Omit<StoreApi<PremiumState>, 'setState'> {
  loadProduct: () => Promise<void>
  purchasePremium: () => Promise<void>
  restorePurchases: () => Promise<void>
  /** Follows the store's answer. A failed query changes nothing. */
  syncEntitlement: () => Promise<void>
}

const PURCHASED_MESSAGE = 'Premium is on. Thank you!'

const PURCHASE_NOTICES: Record<PurchaseOutcome, BillingNotice | null> = {
  purchased: null,
  pending: 'pending',
  cancelled: 'purchase_cancelled',
  failed: 'purchase_failed',
}

const RESTORE_NOTICES: Record<RestoreOutcome, BillingNotice | null> = {
  purchased: null,
  pending: 'pending',
  cancelled: null,
  failed: 'restore_failed',
  not_purchased: 'nothing_to_restore',
}

export function createPremiumStore({ deviceStore, toastStore }: CoreStores, { billing }: Services): PremiumStore {
  const { setState, ...store } = createStore<PremiumState>(() => ({ product: 'loading', activeRequest: null, notice: null }))

  function grantPremium(message: string): void {
    if (deviceStore.updateDocument({ isPremium: true }).ok) {
      toastStore.showToast(message)
    }
  }

  async function loadProduct(): Promise<void> {
    // A pending payment outlasts the prompt; any other notice belongs to an earlier visit.
    setState(({ notice }) => ({ product: 'loading', notice: notice === 'pending' ? notice : null }))
    setState({ product: await billing.getProduct() ?? 'unavailable' })
  }

  async function purchasePremium(): Promise<void> {
    if (store.getState().activeRequest) {
      return
    }
    setState({ activeRequest: 'purchase', notice: null })
    const outcome = await billing.purchasePremium()
    setState({ activeRequest: null, notice: PURCHASE_NOTICES[outcome] })
    if (outcome === 'purchased') {
      grantPremium(PURCHASED_MESSAGE)
    }
  }

  async function restorePurchases(): Promise<void> {
    if (store.getState().activeRequest) {
      return
    }
    setState({ activeRequest: 'restore', notice: null })
    const outcome = await billing.restorePurchases()
    setState({ activeRequest: null, notice: RESTORE_NOTICES[outcome] })
    if (outcome === 'purchased') {
      grantPremium('Premium is restored. Welcome back!')
    }
  }

  async function syncEntitlement(): Promise<void> {
    // Compared with the value before the query, so that a stale answer cannot undo a purchase made meanwhile.
    const wasPremium = deviceStore.getState().isPremium
    const isPremium = await billing.isPremium() ?? wasPremium
    if (isPremium === wasPremium) {
      return
    }
    if (isPremium && store.getState().notice === 'pending') {
      setState({ notice: null })
      grantPremium(PURCHASED_MESSAGE)
    }
    else {
      deviceStore.updateDocument({ isPremium })
    }
  }

  return { ...store, loadProduct, purchasePremium, restorePurchases, syncEntitlement }
}
