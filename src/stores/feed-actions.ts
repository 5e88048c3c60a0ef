import { feedWholeBags } from '@/domain/feeds/feed-whole-bags'

import type { CoreStores } from './core-stores'
import type { FeedWholeBagsError } from '@/domain/feeds/feed-whole-bags'
import type { WriteResult } from '@/storage/storage'

export interface FeedActions {
  /** Logs one feed for each bag, in one transaction. `fedAt` defaults to now. */
  feedWholeBags: (bagIds: readonly string[], fedAt?: number) => WriteResult<FeedWholeBagsError>
}

export function createFeedActions({ logStore }: CoreStores): FeedActions {
  return {
    feedWholeBags: (bagIds, fedAt) =>
      logStore.commitRule((log, context) => feedWholeBags(log, bagIds, fedAt ?? context.nowMs, context)),
  }
}
