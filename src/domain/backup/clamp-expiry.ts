import { computeExpiresAt, computeLocationLimit } from '@/domain/stash/expiry'

import type { Bag } from '@/domain/records/bag'
import type { Pitcher } from '@/domain/records/pitcher'

/** Returns the latest expiry that any bag thawed at `thawedAt` can have. */
function computeThawedLimit(pumpedAt: number, thawedAt: number): number {
  return computeExpiresAt({ pumpedAt, location: 'fridge', previousLocations: [{ location: 'deep_freezer', movedAt: thawedAt }] })
}

/** Returns a bag from a file with no event after `nowMs`, and no later expiry than its history allows. */
export function clampBagExpiry(bag: Bag, nowMs: number): Bag {
  const clampedBag: Bag = {
    ...bag,
    pumpedAt: Math.min(bag.pumpedAt, nowMs),
    locationSince: Math.min(bag.locationSince, nowMs),
    previousLocations: bag.previousLocations.map(move => ({ ...move, movedAt: Math.min(move.movedAt, nowMs) })),
    thawedAt: bag.thawedAt === null ? null : Math.min(bag.thawedAt, nowMs),
  }
  // A file can state `thawedAt` and omit the move that thawed the bag.
  const thawedLimit = clampedBag.thawedAt === null ? Infinity : computeThawedLimit(clampedBag.pumpedAt, clampedBag.thawedAt)
  return { ...clampedBag, expiresAt: Math.min(bag.expiresAt, computeExpiresAt(clampedBag), thawedLimit) }
}

/** Returns a pitcher from a file with no entry after `nowMs`, and no later expiry than its oldest entry allows. */
export function clampPitcherExpiry(pitcher: Pitcher, nowMs: number): Pitcher {
  const entries = pitcher.entries.map(entry => ({ ...entry, pumpedAt: Math.min(entry.pumpedAt, nowMs) }))
  const startedAt = entries.reduce((earliestMs, entry) => Math.min(earliestMs, entry.pumpedAt), pitcher.startedAt)
  return { ...pitcher, entries, startedAt, expiresAt: Math.min(pitcher.expiresAt, computeLocationLimit(startedAt, 'fridge')) }
}
