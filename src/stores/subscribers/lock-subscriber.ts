import type { Unsubscribe } from './subscription'

// Scaffold.
export function startLockSubscriber(): Unsubscribe {
  return () => {}
}
