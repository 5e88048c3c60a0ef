import { listFeedsInRange } from '@/domain/log/queries'
import { createFailure, createSuccess } from '@/domain/result'
import { addDays, getLocalDayKey } from '@/domain/time'

import { removeBagDraft } from './bag-drafts'
import { applyBagContent, applyThawTime, findPumpTimeError, getFedMl } from './bag-form'
import { setBagPumpedAt } from './bag-lifecycle'
import { computeExpiresAt } from './expiry'
import { applyMove, isExpiredByChange } from './move-bags'
import { updateBags } from './update-bags'

import type { BagContentError, PumpTimeError, ThawTimeError } from './bag-form'
import type { ApplyMoveError } from './move-bags'
import type { Log } from '@/domain/log/log'
import type { Bag } from '@/domain/records/bag'
import type { BagForm } from '@/domain/records/bag-draft'
import type { Result } from '@/domain/result'

export type BagStorageError = PumpTimeError | ThawTimeError | ApplyMoveError | 'pumped_after_use' | 'thaw_postponed'
/** A change that is saved only after the user confirms it. */
export type ExpiryWarning = 'expires_immediately' | 'expiry_extended'
export type EditBagError = BagStorageError | BagContentError | ExpiryWarning | 'bag_not_found'

export interface EditBagRequest {
  bagId: string
  changes: Partial<BagForm>
  /** The user has accepted the `ExpiryWarning`. */
  isConfirmed?: boolean
}

interface EditContext {
  feeds: Log['feeds']
  nowMs: number
}

export function createBagForm(bag: Bag, changes: Partial<BagForm> = {}): BagForm {
  const { remainingMl, pumpedAt, location, thawedAt, label } = bag
  return { volume: remainingMl, count: 1, pumpedAt, location, movedAt: null, thawedAt, label, ...changes }
}

/** Returns true if the bag was moved or drawn on before `instantMs`. */
function isUsedBefore(bag: Bag, instantMs: number, feeds: Log['feeds']): boolean {
  if (bag.previousLocations.some(({ movedAt }) => movedAt < instantMs)) {
    return true
  }
  // The extra day at each end covers feeds that were logged in another time zone.
  const range = { firstDay: addDays(getLocalDayKey(bag.pumpedAt, 0), -1), lastDay: addDays(getLocalDayKey(instantMs, 0), 1) }
  return getFedMl(bag) > 0
    && listFeedsInRange(feeds, range, 0).some(feed => feed.fedAt < instantMs && feed.draws.some(draw => draw.bagId === bag.id))
}

function correctPumpTime(bag: Bag, pumpedAt: number, { feeds, nowMs }: EditContext): Result<Bag, BagStorageError> {
  if (pumpedAt === bag.pumpedAt) {
    return createSuccess(bag)
  }
  const error = findPumpTimeError(pumpedAt, nowMs)
  if (error) {
    return createFailure(error)
  }
  if (pumpedAt > bag.pumpedAt && isUsedBefore(bag, pumpedAt, feeds)) {
    return createFailure('pumped_after_use')
  }
  return createSuccess(setBagPumpedAt(bag, pumpedAt))
}

/** Returns a thawed bag as it was before its last move, so that the move can be repeated at another time. */
function revertThaw(bag: Bag): Bag {
  const previousLocations = bag.previousLocations.slice(0, -1)
  const frozenBag: Bag = {
    ...bag,
    location: bag.previousLocations.at(-1)?.location ?? 'freezer',
    locationSince: previousLocations.at(-1)?.movedAt ?? bag.pumpedAt,
    previousLocations,
    thawedAt: null,
  }
  return { ...frozenBag, expiresAt: computeExpiresAt(frozenBag) }
}

/** An edit can make `thawedAt` earlier. Setting, clearing or postponing it could each extend the expiry. */
function correctThawTime(bag: Bag, thawedAt: number | null, nowMs: number): Result<Bag, BagStorageError> {
  if (bag.thawedAt === null || thawedAt === null || thawedAt === bag.thawedAt) {
    return createSuccess(bag)
  }
  return thawedAt > bag.thawedAt ? createFailure('thaw_postponed') : applyThawTime(revertThaw(bag), thawedAt, nowMs)
}

/** Applies the form's times and then its location, so that a move is judged by the corrected expiry. */
export function applyBagStorage(bag: Bag, form: BagForm, context: EditContext): Result<Bag, BagStorageError> {
  const pumpResult = correctPumpTime(bag, form.pumpedAt, context)
  const thawResult = pumpResult.ok ? correctThawTime(pumpResult.value, form.thawedAt, context.nowMs) : pumpResult
  return thawResult.ok && form.location !== bag.location ? applyMove(thawResult.value, form, context.nowMs) : thawResult
}

function findExpiryWarning(bag: Bag, editedBag: Bag, nowMs: number): ExpiryWarning | null {
  if (isExpiredByChange(bag, editedBag, nowMs)) {
    return 'expires_immediately'
  }
  return editedBag.pumpedAt > bag.pumpedAt && editedBag.expiresAt > bag.expiresAt ? 'expiry_extended' : null
}

export function editBag(log: Log, { bagId, changes, isConfirmed }: EditBagRequest, nowMs: number): Result<Log, EditBagError> {
  return updateBags<EditBagError>(removeBagDraft(log, bagId), [bagId], (bag) => {
    const form = createBagForm(bag, changes)
    const storageResult = applyBagStorage(bag, form, { feeds: log.feeds, nowMs })
    const result = storageResult.ok ? applyBagContent(storageResult.value, form) : storageResult
    const warning = result.ok && !isConfirmed ? findExpiryWarning(bag, result.value, nowMs) : null
    return warning ? createFailure(warning) : result
  })
}
