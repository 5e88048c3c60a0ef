import { createFakeBilling } from '@dev/fakes/billing'
import { createMemoryStore } from '@dev/fakes/memory-store'
import { createFlagStore } from '@dev/scenarios/flag-store'

export function createTestBilling(isPurchased = false) {
  const flags = createFlagStore(createMemoryStore())
  const billing = createFakeBilling(flags)
  const listeners = new Set<() => void>()

  /** Changes the purchase from outside the app, as an approval or a refund does. */
  function setPurchased(isOwned: boolean) {
    const writeFlag = isOwned ? flags.setFlag : flags.clearFlag
    writeFlag('premium-purchased')
    listeners.forEach(listener => listener())
  }

  setPurchased(isPurchased)
  return {
    getProduct: jest.fn(billing.getProduct),
    purchasePremium: jest.fn(billing.purchasePremium),
    restorePurchases: jest.fn(billing.restorePurchases),
    isPremium: jest.fn(billing.isPremium),
    subscribeToPurchases: (listener) => {
      listeners.add(listener)
      return () => listeners.delete(listener)
    },
    setPurchased,
  }
}
