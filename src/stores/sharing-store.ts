import type { CoreStores } from './core-stores'
import type { Services } from '@/services/services'

// Scaffold.
export type SharingStore = object

export function createSharingStore(_core: CoreStores, _services: Services): SharingStore {
  return {}
}
