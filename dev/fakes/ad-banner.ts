import type { FlagStore } from '../scenarios/flag-store'
import type { Services } from '@/services/services'

// Scaffold.
export function createFakeAdBanner(_flags: FlagStore): Services['AdBanner'] {
  return () => null
}
