import { changeSettings } from '@/domain/log/log'
import { createFailure, createSuccess } from '@/domain/result'
import { moveBag } from '@/domain/stash/bag-lifecycle'
import { isExpired } from '@/domain/stash/expiry'
import { applyMove } from '@/domain/stash/move-bags'
import { updateBags } from '@/domain/stash/update-bags'

import type { Log } from '@/domain/log/log'
import type { Bag } from '@/domain/records/bag'
import type { Result } from '@/domain/result'
import type { MoveError } from '@/domain/stash/bag-lifecycle'
import type { ApplyMoveError, Move } from '@/domain/stash/move-bags'

export type PackBagsError = MoveError | 'bag_not_found'
export type UnpackBagsError = ApplyMoveError | 'bag_not_found'

export interface PackRequest {
  bagIds: readonly string[]
  staysFrozen: boolean
  /** A target that the user changed, within `DAILY_VOLUME_RANGE`. It becomes the default. */
  targetMl?: number
}

export interface UnpackRequest {
  bagIds: readonly string[]
  /** Set if the bags that were packed as "stays frozen" came back thawed. */
  thaw?: Pick<Move, 'movedAt'>
}

export function listPackedBags(bags: Log['bags']): Bag[] {
  return bags.filter(bag => bag.state === 'packed')
}

/** A frozen bag is thawed from `nowMs` on, unless it `staysFrozen`. */
export function packBag(bag: Bag, staysFrozen: boolean, nowMs: number): Result<Bag, MoveError> {
  if (isExpired(bag, nowMs)) {
    return createFailure('bag_expired')
  }
  return moveBag({ ...bag, state: 'packed' }, staysFrozen ? bag.location : 'fridge', nowMs)
}

export function packBags(log: Log, { bagIds, staysFrozen, targetMl }: PackRequest, nowMs: number): Result<Log, PackBagsError> {
  const logWithTarget = targetMl === undefined ? log : changeSettings(log, { daycareTargetMl: targetMl })
  return updateBags(logWithTarget, bagIds, bag => packBag(bag, staysFrozen, nowMs))
}

/** A bag that packing thawed stays thawed and keeps its expiry. */
export function unpackBags(log: Log, { bagIds, thaw }: UnpackRequest, nowMs: number): Result<Log, UnpackBagsError> {
  return updateBags(log, bagIds, (bag) => {
    const activeBag: Bag = { ...bag, state: 'active' }
    return thaw ? applyMove(activeBag, { ...thaw, location: 'fridge' }, nowMs) : createSuccess(activeBag)
  })
}
