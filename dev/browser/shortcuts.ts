import type { FlagStore } from '../scenarios/flag-store'
import type { Shortcuts } from '@/services/shortcuts'

// Scaffold.
export function createBrowserShortcuts(_flags: FlagStore): Shortcuts {
  return {}
}
