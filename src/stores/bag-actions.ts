import type { CoreStores } from './core-stores'

// Scaffold.
export type BagActions = object

export function createBagActions(_core: CoreStores): BagActions {
  return {}
}
