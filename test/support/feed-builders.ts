import { saveFeed } from '@/domain/feeds/save-feed'

import { buildContext, unwrapResult } from './builders'

import type { Log } from '@/domain/log/log'
import type { FeedDraft } from '@/domain/records/feed-draft'

export function buildFeedDraft(overrides: Partial<FeedDraft> = {}): FeedDraft {
  return { feedId: null, amount: 60, fedAt: null, source: 'stash', bagId: null, topUp: null, ...overrides }
}

/** Returns `log` with a new feed saved in it. */
export function addFeed(log: Log, overrides: Partial<FeedDraft> = {}): Log {
  return unwrapResult(saveFeed(log, buildFeedDraft(overrides), buildContext()))
}
