import { changeFeeds } from '@/domain/log/log'
import { FEED_VOLUME_RANGE, feedSourceSchema } from '@/domain/records/feed'
import { sumMl } from '@/domain/volume'
import { resolveVolume } from '@/domain/volume-draft'

import { resupplyFeed } from './resupply'
import { findFeedPitcher, returnFeedMilk, supplyMilk } from './supply'

import type { SupplyRequest, SupplyResult } from './supply'
import type { Log } from '@/domain/log/log'
import type { Feed, FeedSource } from '@/domain/records/feed'
import type { FeedDraft } from '@/domain/records/feed-draft'
import type { VolumeDraft } from '@/domain/volume-draft'

/** One source of a bottle. */
export interface FeedPart {
  /** The log before this part's milk leaves it. */
  log: Log
  /** `amountMl` is 0 while the typed amount is blank or invalid. */
  request: SupplyRequest
  /** True if the part is limited to a stored feed's own bags or pitcher. */
  keepsContainers: boolean
  supply: SupplyResult
}

/** What saving a draft would do. The preview and the save both use it. */
export interface FeedPlan {
  fedAt: number
  main: FeedPart
  topUp: FeedPart | null
  totalMl: number
}

function getRequestedMl(amount: VolumeDraft): number {
  const volume = resolveVolume(amount, FEED_VOLUME_RANGE)
  return volume.ok ? volume.value : 0
}

/** Removes a feed and returns its milk. */
export function removeFeed(log: Log, feed: Feed): Log {
  return returnFeedMilk(changeFeeds(log, { removed: [feed] }), feed)
}

function planNewPart(log: Log, request: SupplyRequest): FeedPart {
  return { log, request, keepsContainers: false, supply: supplyMilk(log, request) }
}

function planEditedPart(storedLog: Log, storedFeed: Feed, request: SupplyRequest, nowMs: number): FeedPart {
  const log = removeFeed(storedLog, storedFeed)
  return request.source === storedFeed.source && request.bagId === null
    ? { log, request, keepsContainers: true, supply: resupplyFeed(log, storedFeed, request, nowMs) }
    : planNewPart(log, request)
}

function planTopUp({ log, request: { fedAt }, supply }: FeedPart, source: FeedSource, amountMl: number): FeedPart {
  const pendingPitcherMl = supply.ok && findFeedPitcher(log, supply.value) ? supply.value.amountMl : 0
  return planNewPart(supply.ok ? supply.value.log : log, { source, bagId: null, amountMl, fedAt, pendingPitcherMl })
}

export function planFeed(log: Log, draft: FeedDraft, storedFeed: Feed | null, nowMs: number): FeedPlan {
  const fedAt = draft.fedAt ?? nowMs
  const bagId = draft.source === 'stash' ? draft.bagId : null
  const request = { source: draft.source, bagId, amountMl: getRequestedMl(draft.amount), fedAt }
  const main = storedFeed ? planEditedPart(log, storedFeed, request, nowMs) : planNewPart(log, request)
  const topUp = draft.topUp && planTopUp(main, draft.topUp.source, getRequestedMl(draft.topUp.amount))
  return { fedAt, main, topUp, totalMl: sumMl([request.amountMl, topUp?.request.amountMl ?? 0]) }
}

/** Returns true if the source or chosen bag of `request` holds any milk at its `fedAt`. */
export function hasAvailableMilk(log: Log, request: Omit<SupplyRequest, 'amountMl'>): boolean {
  const supply = supplyMilk(log, { ...request, amountMl: FEED_VOLUME_RANGE.minMl })
  return supply.ok && supply.value.amountMl > 0
}

export function listAvailableSources(log: Log, fedAt: number): FeedSource[] {
  return feedSourceSchema.options.filter(source => hasAvailableMilk(log, { source, bagId: null, fedAt }))
}

/** Returns the sources that still hold milk after `main` is supplied. */
export function listTopUpSources(main: FeedPart): FeedSource[] {
  return feedSourceSchema.options.filter((source) => {
    const { log, request } = planTopUp(main, source, 0)
    return hasAvailableMilk(log, request)
  })
}
