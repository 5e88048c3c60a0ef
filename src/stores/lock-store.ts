import type { CoreStores } from './core-stores'
import type { Services } from '@/services/services'

// Scaffold.
export type LockStore = object

export function createLockStore(_core: CoreStores, _services: Services): LockStore {
  return {}
}
