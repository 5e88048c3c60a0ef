import dayjs from 'dayjs'

import { HOUR_MS } from '@/domain/time'

import type { Bag, BagLocation } from '@/domain/records/bag'

// The limits are based on CDC guidance. The fridge counts elapsed hours, because four calendar
// days across a clock change are 95 or 97 hours.
const FRIDGE_LIMIT_MS = 96 * HOUR_MS
const THAWED_LIMIT_MS = 24 * HOUR_MS
export const FROZEN_LIMIT_MONTHS = { freezer: 6, deep_freezer: 12 }

export const EXPIRY_WARNING_MS = 24 * HOUR_MS

interface Perishable {
  expiresAt: number
}

/** Returns the expiry of never-thawed milk that is stored in `location`. */
export function computeLocationLimit(pumpedAt: number, location: BagLocation): number {
  return location === 'fridge'
    ? pumpedAt + FRIDGE_LIMIT_MS
    : dayjs(pumpedAt).add(FROZEN_LIMIT_MONTHS[location], 'month').valueOf()
}

/** Returns the expiry of frozen milk that is thawed at `thawedAt`. */
export function computeThawedLimit(frozenExpiresAt: number, thawedAt: number): number {
  return Math.min(frozenExpiresAt, thawedAt + THAWED_LIMIT_MS)
}

/** Replays a bag's moves. A move dated at or after the expiry of that time has no effect. */
export function computeExpiresAt(bag: Pick<Bag, 'pumpedAt' | 'location' | 'previousLocations'>): number {
  const { pumpedAt, location, previousLocations } = bag
  let expiresAt = computeLocationLimit(pumpedAt, previousLocations[0]?.location ?? location)

  for (const [index, { movedAt }] of previousLocations.entries()) {
    if (movedAt >= expiresAt) {
      return expiresAt
    }
    const nextLocation = previousLocations[index + 1]?.location ?? location
    if (nextLocation === 'fridge') {
      return computeThawedLimit(expiresAt, movedAt)
    }
    expiresAt = computeLocationLimit(pumpedAt, nextLocation)
  }
  return expiresAt
}

export function isExpired(milk: Perishable, instantMs: number): boolean {
  return instantMs >= milk.expiresAt
}

/** Returns true for unexpired milk that expires within 24 hours. */
export function isExpiringSoon(milk: Perishable, nowMs: number): boolean {
  return !isExpired(milk, nowMs) && isExpired(milk, nowMs + EXPIRY_WARNING_MS)
}

export function findFirstToExpire<Milk extends Perishable>(containers: readonly Milk[]): Milk | null {
  return containers.reduce<Milk | null>((first, milk) => first && first.expiresAt <= milk.expiresAt ? first : milk, null)
}
