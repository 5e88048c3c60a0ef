import { BAG_VOLUME_RANGE, MAX_LABEL_LENGTH } from '@/domain/records/bag'
import { MIN_INSTANT_MS } from '@/domain/records/fields'
import { createFailure, createSuccess } from '@/domain/result'
import { roundMl } from '@/domain/volume'
import { resolveVolume } from '@/domain/volume-draft'

import { moveBag } from './bag-lifecycle'

import type { Bag } from '@/domain/records/bag'
import type { BagForm } from '@/domain/records/bag-draft'
import type { Result } from '@/domain/result'
import type { VolumeRange } from '@/domain/volume-draft'

export type BagContentError = 'invalid_amount' | 'label_too_long'
export type PumpTimeError = 'pumped_in_future' | 'pumped_too_early'
export type ThawTimeError = 'thaw_in_future' | 'thaw_before_freezing' | 'thaw_after_expiry'

export function getFedMl(bag: Bag): number {
  return roundMl(bag.volumeMl - bag.remainingMl)
}

/** Returns the range of an existing bag's `remainingMl`. It leaves room for the milk that deleting a feed returns. */
export function getRemainingVolumeRange(bag: Bag): VolumeRange {
  return { minMl: Math.min(BAG_VOLUME_RANGE.minMl, bag.remainingMl), maxMl: roundMl(BAG_VOLUME_RANGE.maxMl - getFedMl(bag)) }
}

export function isLabelTooLong(label: string): boolean {
  return label.trim().length > MAX_LABEL_LENGTH
}

/** Validates the fields that have no effect on expiry, and applies them to `bag`. */
export function applyBagContent(bag: Bag, form: BagForm): Result<Bag, BagContentError> {
  const volume = resolveVolume(form.volume, getRemainingVolumeRange(bag))
  if (!volume.ok) {
    return volume
  }
  if (isLabelTooLong(form.label)) {
    return createFailure('label_too_long')
  }
  const volumeMl = roundMl(getFedMl(bag) + volume.value)
  return createSuccess({ ...bag, volumeMl, remainingMl: volume.value, label: form.label.trim() })
}

export function findPumpTimeError(pumpedAt: number, nowMs: number): PumpTimeError | null {
  if (pumpedAt > nowMs) {
    return 'pumped_in_future'
  }
  return pumpedAt < MIN_INSTANT_MS ? 'pumped_too_early' : null
}

/** Moves a frozen bag to the fridge at a thaw time from the form. */
export function applyThawTime(frozenBag: Bag, thawedAt: number, nowMs: number): Result<Bag, ThawTimeError> {
  if (thawedAt > nowMs) {
    return createFailure('thaw_in_future')
  }
  const result = moveBag(frozenBag, 'fridge', thawedAt)
  return result.ok ? result : createFailure(result.error === 'bag_expired' ? 'thaw_after_expiry' : 'thaw_before_freezing')
}
