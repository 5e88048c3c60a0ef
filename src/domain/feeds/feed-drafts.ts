import { FEED_VOLUME_RANGE } from '@/domain/records/feed'

import { listAvailableSources } from './feed-plan'
import { findLastFeed } from './feed-queries'
import { supplyMilk } from './supply'

import type { LastFeed } from './feed-queries'
import type { Log } from '@/domain/log/log'
import type { Feed, FeedSource } from '@/domain/records/feed'
import type { FeedDraft, TopUp } from '@/domain/records/feed-draft'

/** The source that the opening screen chose. */
export type FeedPreset = Pick<FeedDraft, 'source' | 'bagId'>

export function removeFeedDraft(log: Log, feedId: string | null): Log {
  const feedDrafts = log.feedDrafts.filter(draft => draft.feedId !== feedId)
  return feedDrafts.length === log.feedDrafts.length ? log : { ...log, feedDrafts }
}

export function putFeedDraft(log: Log, draft: FeedDraft): Log {
  return { ...log, feedDrafts: [...removeFeedDraft(log, draft.feedId).feedDrafts, draft] }
}

export function createEditFeedDraft({ id, amountMl, fedAt, source }: Feed): FeedDraft {
  return { feedId: id, amount: amountMl, fedAt, source, bagId: null, topUp: null }
}

function selectDefaultSource(log: Log, lastFeed: LastFeed | null, nowMs: number): FeedSource {
  const availableSources = listAvailableSources(log, nowMs)
  // "Fed fresh" logs its own feeds, so one of those says nothing about the next use of this form.
  const preferredSources: FeedSource[] = [lastFeed?.sessionId === null ? lastFeed.source : 'stash', 'stash', 'pitcher']
  return preferredSources.find(source => availableSources.includes(source)) ?? 'fresh'
}

/** Proposes the last feed's source and amount, as far as there is milk for them. */
export function createNewFeedDraft(log: Log, preset: FeedPreset | null, nowMs: number): FeedDraft {
  const lastFeed = findLastFeed(log.feeds, nowMs)
  const { source, bagId } = preset ?? { source: selectDefaultSource(log, lastFeed, nowMs), bagId: null }
  const amountMl = lastFeed?.amountMl ?? 0
  const supply = supplyMilk(log, { source, bagId, amountMl, fedAt: nowMs })
  const amount = supply.ok && supply.value.shortfallMl === 0 ? amountMl : 0
  return { feedId: null, amount, fedAt: null, source, bagId, topUp: null }
}

export function createTopUp(mainSource: FeedSource): TopUp {
  return { source: mainSource === 'formula' ? 'stash' : 'formula', amount: 0 }
}

/** Returns a computed volume as a form amount. A fraction that displays as 1 ml becomes that minimum. */
export function getValidAmountMl(volumeMl: number): number {
  return Math.max(volumeMl, FEED_VOLUME_RANGE.minMl)
}
