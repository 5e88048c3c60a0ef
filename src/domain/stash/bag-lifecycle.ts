import { createFailure, createSuccess } from '@/domain/result'

import { computeExpiresAt, computeLocationLimit, isExpired } from './expiry'

import type { Bag, BagLocation } from '@/domain/records/bag'
import type { Result } from '@/domain/result'

type NewBag = Pick<Bag, 'id' | 'volumeMl' | 'pumpedAt' | 'location'>
  & Partial<Pick<Bag, 'label' | 'sourceSessionId' | 'pooledSessionIds'>>

export type MoveError = 'bag_expired' | 'refreeze_refused' | 'move_before_previous'

export function createBag(fields: NewBag): Bag {
  return {
    label: '',
    sourceSessionId: null,
    pooledSessionIds: [],
    ...fields,
    remainingMl: fields.volumeMl,
    locationSince: fields.pumpedAt,
    previousLocations: [],
    thawedAt: null,
    expiresAt: computeLocationLimit(fields.pumpedAt, fields.location),
    state: 'active',
  }
}

/** Moves a bag at `movedAt`. Every change of location, thawing included, goes through this function. */
export function moveBag(bag: Bag, location: BagLocation, movedAt: number): Result<Bag, MoveError> {
  if (location === bag.location) {
    return createSuccess(bag)
  }
  if (bag.thawedAt !== null) {
    return createFailure('refreeze_refused')
  }
  if (isExpired(bag, movedAt)) {
    return createFailure('bag_expired')
  }
  if (movedAt < bag.locationSince) {
    return createFailure('move_before_previous')
  }
  const movedBag: Bag = {
    ...bag,
    location,
    locationSince: movedAt,
    previousLocations: [...bag.previousLocations, { location: bag.location, movedAt }],
    thawedAt: location === 'fridge' ? movedAt : null,
  }
  return createSuccess({ ...movedBag, expiresAt: computeExpiresAt(movedBag) })
}

export function setBagPumpedAt(bag: Bag, pumpedAt: number): Bag {
  return {
    ...bag,
    pumpedAt,
    locationSince: bag.previousLocations.length === 0 ? pumpedAt : bag.locationSince,
    expiresAt: computeExpiresAt({ ...bag, pumpedAt }),
  }
}
