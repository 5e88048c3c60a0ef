import { combineSubscriptions, subscribeToForeground } from './subscription'

import type { Unsubscribe } from './subscription'
import type { Services } from '@/services/services'
import type { Stores } from '@/stores/stores'

/** Picks up approvals, refunds and purchases made on another phone. */
export function startPremiumSubscriber({ premiumStore }: Stores, { appLifecycle, billing }: Services): Unsubscribe {
  function syncEntitlement(): void {
    void premiumStore.syncEntitlement()
  }

  syncEntitlement()
  return combineSubscriptions([
    subscribeToForeground(appLifecycle, syncEntitlement),
    billing.subscribeToPurchases(syncEntitlement),
  ])
}
