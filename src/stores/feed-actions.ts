import type { CoreStores } from './core-stores'

// Scaffold.
export type FeedActions = object

export function createFeedActions(_core: CoreStores): FeedActions {
  return {}
}
