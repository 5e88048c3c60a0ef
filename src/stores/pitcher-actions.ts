import type { CoreStores } from './core-stores'

// Scaffold.
export type PitcherActions = object

export function createPitcherActions(_core: CoreStores): PitcherActions {
  return {}
}
