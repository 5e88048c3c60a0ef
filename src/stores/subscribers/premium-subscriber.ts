import type { Unsubscribe } from './subscription'

// Scaffold.
export function startPremiumSubscriber(): Unsubscribe {
  return () => {}
}
