import type { CoreStores } from './core-stores'
import type { Services } from '@/services/services'

// Scaffold.
export type PremiumStore = object

export function createPremiumStore(_core: CoreStores, _services: Services): PremiumStore {
  return {}
}
