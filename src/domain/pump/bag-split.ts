import { BAG_VOLUME_RANGE } from '@/domain/records/bag'
import { createFailure, createSuccess } from '@/domain/result'
import { getDisplayStepMl, roundMl, sumMl } from '@/domain/volume'
import { parseVolumeDraft } from '@/domain/volume-draft'

import type { SessionForm } from '@/domain/records/session-draft'
import type { Result } from '@/domain/result'
import type { Unit } from '@/domain/volume'

export const MAX_SPLIT_BAG_COUNT = 10

type BagAmounts = SessionForm['bagAmounts']

/** Returns each bag's volume, unvalidated. The last bag takes the remainder, so the volumes sum to `totalMl`. */
export function computeBagVolumes(totalMl: number, bagAmounts: BagAmounts, unit: Unit): number[] {
  const enteredVolumesMl = bagAmounts.slice(0, -1).map(amount => amount === null ? null : parseVolumeDraft(amount) ?? 0)
  const shareCount = enteredVolumesMl.filter(volumeMl => volumeMl === null).length + 1
  const sharedMl = Math.max(totalMl - sumMl(enteredVolumesMl.map(volumeMl => volumeMl ?? 0)), 0)
  const stepMl = getDisplayStepMl(unit)
  const shareMl = roundMl(Math.round(sharedMl / shareCount / stepMl) * stepMl)
  const leadingVolumesMl = enteredVolumesMl.map(volumeMl => volumeMl ?? shareMl)
  return [...leadingVolumesMl, roundMl(totalMl - sumMl(leadingVolumesMl))]
}

export function resolveBagSplit(totalMl: number, bagAmounts: BagAmounts, unit: Unit): Result<number[], 'invalid_split'> {
  const volumesMl = computeBagVolumes(totalMl, bagAmounts, unit)
  const isValid = volumesMl.length === 1 || volumesMl.every(volumeMl => volumeMl >= BAG_VOLUME_RANGE.minMl)
  return isValid ? createSuccess(volumesMl) : createFailure('invalid_split')
}
