import type { Unsubscribe } from './subscription'

// Scaffold.
export function startBackupSubscriber(): Unsubscribe {
  return () => {}
}
