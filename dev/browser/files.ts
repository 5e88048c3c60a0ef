import type { FlagStore } from '../scenarios/flag-store'
import type { Files } from '@/services/files'

// Scaffold.
export function createBrowserFiles(_flags: FlagStore): Files {
  return {}
}
