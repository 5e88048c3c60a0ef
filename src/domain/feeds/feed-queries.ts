import { findLatestRecord, getMonthKey, listMonthRecords } from '@/domain/log/monthly-collection'
import { sumMl } from '@/domain/volume'

import type { Log } from '@/domain/log/log'
import type { Feed } from '@/domain/records/feed'

export type LastFeed = Pick<Feed, 'amountMl' | 'fedAt' | 'sessionId' | 'source'>

export function findFeed(feeds: Log['feeds'], feedId: string): Feed | null {
  return findLatestRecord(feeds, feed => feed.id === feedId)
}

/**
 * Returns the latest feed up to `nowMs`. Of a topped-up bottle's two feeds it returns the first,
 * with the amount of both if they are breast milk from two sources.
 */
export function findLastFeed(feeds: Log['feeds'], nowMs: number): LastFeed | null {
  const latestFeed = findLatestRecord(feeds, feed => feed.fedAt <= nowMs)
  if (!latestFeed) {
    return null
  }
  const { fedAt } = latestFeed
  const firstFeed = listMonthRecords(feeds, getMonthKey(fedAt)).find(feed => feed.fedAt === fedAt) ?? latestFeed
  const sources = new Set([firstFeed.source, latestFeed.source])
  const isMilkTopUp = sources.size > 1 && !sources.has('formula')
  return isMilkTopUp ? { ...firstFeed, amountMl: sumMl([firstFeed.amountMl, latestFeed.amountMl]) } : firstFeed
}
