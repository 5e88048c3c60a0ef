import { putFeedDraft, removeFeedDraft } from '@/domain/feeds/feed-drafts'
import { feedWholeBags } from '@/domain/feeds/feed-whole-bags'
import { deleteFeed, saveFeed } from '@/domain/feeds/save-feed'

import type { CoreStores } from './core-stores'
import type { FeedWholeBagsError } from '@/domain/feeds/feed-whole-bags'
import type { SaveFeedError } from '@/domain/feeds/save-feed'
import type { FeedDraft } from '@/domain/records/feed-draft'
import type { WriteResult } from '@/storage/storage'

export interface FeedActions {
  putDraft: (draft: FeedDraft) => void
  discardDraft: (feedId: string | null) => void
  saveFeed: (draft: FeedDraft) => WriteResult<SaveFeedError>
  deleteFeed: (feedId: string) => WriteResult<'feed_not_found'>
  /** Logs one feed for each bag, in one transaction. `fedAt` defaults to now. */
  feedWholeBags: (bagIds: readonly string[], fedAt?: number) => WriteResult<FeedWholeBagsError>
}

export function createFeedActions({ logStore }: CoreStores): FeedActions {
  return {
    putDraft: draft => logStore.writeDraft(log => putFeedDraft(log, draft)),
    discardDraft: feedId => logStore.writeDraft(log => removeFeedDraft(log, feedId)),
    saveFeed: draft => logStore.commitRule((log, context) => saveFeed(log, draft, context)),
    deleteFeed: feedId => logStore.commitRule(log => deleteFeed(log, feedId)),
    feedWholeBags: (bagIds, fedAt) =>
      logStore.commitRule((log, context) => feedWholeBags(log, bagIds, fedAt ?? context.nowMs, context)),
  }
}
