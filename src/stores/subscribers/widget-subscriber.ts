import type { Unsubscribe } from './subscription'

// Scaffold.
export function startWidgetSubscriber(): Unsubscribe {
  return () => {}
}
