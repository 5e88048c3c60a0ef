import type { FlagStore } from '../scenarios/flag-store'
import type { Notifier } from '@/services/notifier'

// Scaffold.
export function createBrowserNotifier(_flags: FlagStore): Notifier {
  return {}
}
