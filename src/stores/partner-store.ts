import type { CoreStores } from './core-stores'
import type { Services } from '@/services/services'

// Scaffold.
export type PartnerStore = object

export function createPartnerStore(_core: CoreStores, _services: Services): PartnerStore {
  return {}
}
