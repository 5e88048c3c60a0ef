import { MIN_INSTANT_MS } from '@/domain/records/fields'
import { getUtcOffsetMinutes, MINUTE_MS } from '@/domain/time'

import type { Feed } from '@/domain/records/feed'

export type FeedTimeError = 'fed_in_future' | 'fed_too_far_back'

export function findFeedTimeError(fedAt: number, nowMs: number): FeedTimeError | null {
  if (fedAt > nowMs) {
    return 'fed_in_future'
  }
  return fedAt < MIN_INSTANT_MS ? 'fed_too_far_back' : null
}

/** Returns what to add to a stored feed's time so that the phone's time zone shows the clock time at which it was logged. */
export function getFeedZoneShiftMs(storedFeed: Feed | null): number {
  return storedFeed ? (storedFeed.utcOffsetMinutes - getUtcOffsetMinutes(storedFeed.fedAt)) * MINUTE_MS : 0
}

/** A feed that was logged in another time zone keeps its offset. */
export function resolveFeedOffsetMinutes(storedFeed: Feed | null, fedAt: number): number {
  return storedFeed && getFeedZoneShiftMs(storedFeed) !== 0 ? storedFeed.utcOffsetMinutes : getUtcOffsetMinutes(fedAt)
}

/** Returns a draft's `fedAt` for a picked minute. Picking the minute that the form opened with restores its exact value. */
export function resolvePickedFedAt(pickedMs: number, storedFeed: Feed | null, nowMs: number): number | null {
  const fedAt = pickedMs - getFeedZoneShiftMs(storedFeed)
  const initialFedAt = storedFeed?.fedAt ?? null
  const initialMs = initialFedAt ?? nowMs
  return fedAt === initialMs - initialMs % MINUTE_MS ? initialFedAt : fedAt
}
