import type { Unsubscribe } from './subscription'

// Scaffold.
export function startPrivacySubscriber(): Unsubscribe {
  return () => {}
}
