import type { Unsubscribe } from './subscription'

// Scaffold.
export function startSharingSubscriber(): Unsubscribe {
  return () => {}
}
