import { z } from 'zod'

import { idSchema, instantSchema } from './fields'

import type { VolumeRange } from '@/domain/volume-draft'

export const BAG_VOLUME_RANGE: VolumeRange = { minMl: 1, maxMl: 1000 }
export const MAX_LABEL_LENGTH = 60

export const locationSchema = z.enum(['fridge', 'freezer', 'deep_freezer'])
export type BagLocation = z.infer<typeof locationSchema>

export const bagSchema = z.object({
  id: idSchema,
  volumeMl: z.number().positive().max(BAG_VOLUME_RANGE.maxMl),
  remainingMl: z.number().min(0).max(BAG_VOLUME_RANGE.maxMl),
  pumpedAt: instantSchema,
  location: locationSchema,
  locationSince: instantSchema,
  /** Earlier locations, oldest first, so that a corrected `pumpedAt` is checked against each of them. */
  previousLocations: z.array(z.object({ location: locationSchema, movedAt: instantSchema })),
  thawedAt: instantSchema.nullable(),
  expiresAt: instantSchema,
  /** Expiry is not a stored state: `isExpired` derives it from the clock. */
  state: z.enum(['active', 'packed', 'used', 'discarded']),
  label: z.string().max(MAX_LABEL_LENGTH),
  sourceSessionId: idSchema.nullable(),
  /** The sessions whose milk was in the pitcher when this bag was portioned from it. */
  pooledSessionIds: z.array(idSchema),
})
export type Bag = z.infer<typeof bagSchema>

export function isArchivedBag(bag: Bag): boolean {
  return bag.state === 'used' || bag.state === 'discarded'
}

export function isFrozenBag(bag: Bag): boolean {
  return bag.location !== 'fridge'
}

export function compareByPumpedAt(first: Pick<Bag, 'pumpedAt'>, second: Pick<Bag, 'pumpedAt'>): number {
  return first.pumpedAt - second.pumpedAt
}
