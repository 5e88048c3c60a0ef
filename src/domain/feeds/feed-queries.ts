import { findLatestRecord, getMonthKey, listMonthRecords } from '@/domain/log/monthly-collection'

import type { Log } from '@/domain/log/log'
import type { Feed } from '@/domain/records/feed'

export function findFeed(feeds: Log['feeds'], feedId: string): Feed | null {
  return findLatestRecord(feeds, feed => feed.id === feedId)
}

/** Returns the latest feed up to `nowMs`. Of a topped-up bottle's two feeds, it returns the first. */
export function findLastFeed(feeds: Log['feeds'], nowMs: number): Feed | null {
  const latestFeed = findLatestRecord(feeds, feed => feed.fedAt <= nowMs)
  if (!latestFeed) {
    return null
  }
  return listMonthRecords(feeds, getMonthKey(latestFeed.fedAt)).find(feed => feed.fedAt === latestFeed.fedAt) ?? latestFeed
}
