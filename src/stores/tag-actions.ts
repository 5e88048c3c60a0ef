import type { CoreStores } from './core-stores'

// Scaffold.
export type TagActions = object

export function createTagActions(_core: CoreStores): TagActions {
  return {}
}
