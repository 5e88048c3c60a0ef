import type { Unsubscribe } from './subscription'

// Scaffold.
export function startNotificationSubscriber(): Unsubscribe {
  return () => {}
}
