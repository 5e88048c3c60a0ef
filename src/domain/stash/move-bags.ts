import { createFailure } from '@/domain/result'

import { moveBag } from './bag-lifecycle'
import { isExpired } from './expiry'
import { updateBags } from './update-bags'

import type { MoveError } from './bag-lifecycle'
import type { Log } from '@/domain/log/log'
import type { Bag, BagLocation } from '@/domain/records/bag'
import type { Result } from '@/domain/result'

export interface Move {
  location: BagLocation
  /** Null means the time of saving. */
  movedAt: number | null
}

export interface MoveRequest extends Move {
  bagIds: readonly string[]
  /** The user has accepted that a bag expires as soon as it is moved. */
  isConfirmed?: boolean
}

export type ApplyMoveError = MoveError | 'move_in_future'
export type MoveBagsError = ApplyMoveError | 'expires_immediately' | 'bag_not_found'

interface MovePreview {
  /** The bags that can move, as they would be afterwards. */
  movedBags: Bag[]
  /** The distinct reasons why the other bags cannot. */
  errors: ApplyMoveError[]
  /** How many of `movedBags` would be expired. */
  expiredCount: number
}

/** Applies a move whose time the user chose. */
export function applyMove(bag: Bag, move: Move, nowMs: number): Result<Bag, ApplyMoveError> {
  const movedAt = move.movedAt ?? nowMs
  return movedAt > nowMs ? createFailure('move_in_future') : moveBag(bag, move.location, movedAt)
}

/** Returns true if a change turns usable milk into expired milk. */
export function isExpiredByChange(bag: Bag, changedBag: Bag, nowMs: number): boolean {
  return !isExpired(bag, nowMs) && isExpired(changedBag, nowMs)
}

export function previewMove(bags: readonly Bag[], move: Move, nowMs: number): MovePreview {
  const results = bags.map(bag => applyMove(bag, move, nowMs))
  const movedBags = results.flatMap(result => result.ok ? [result.value] : [])
  return {
    movedBags,
    expiredCount: movedBags.filter(bag => isExpired(bag, nowMs)).length,
    errors: [...new Set(results.flatMap(result => result.ok ? [] : [result.error]))],
  }
}

export function moveBags(log: Log, request: MoveRequest, nowMs: number): Result<Log, MoveBagsError> {
  return updateBags<MoveBagsError>(log, request.bagIds, (bag) => {
    const result = applyMove(bag, request, nowMs)
    const needsConfirmation = result.ok && !request.isConfirmed && isExpiredByChange(bag, result.value, nowMs)
    return needsConfirmation ? createFailure('expires_immediately') : result
  })
}
