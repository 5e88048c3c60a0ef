import { computeDrawMl, computeShortfallMl } from '@/domain/feeds/draw-tolerance'
import { canAddBags } from '@/domain/limits'
import { changeBags } from '@/domain/log/log'
import { BAG_VOLUME_RANGE } from '@/domain/records/bag'
import { createFailure, createSuccess } from '@/domain/result'
import { createBag, moveBag } from '@/domain/stash/bag-lifecycle'
import { isExpired } from '@/domain/stash/expiry'
import { convertToMl, roundMl, sumMl } from '@/domain/volume'
import { resolveVolume } from '@/domain/volume-draft'

import { drawFromPitcher } from './pitcher-draws'
import { getOpenPitcher } from './pitcher-entries'

import type { Log, RuleContext } from '@/domain/log/log'
import type { Bag, BagLocation } from '@/domain/records/bag'
import type { Pitcher } from '@/domain/records/pitcher'
import type { Result } from '@/domain/result'
import type { Unit } from '@/domain/volume'
import type { VolumeDraft } from '@/domain/volume-draft'

export const MAX_BATCH_BAG_COUNT = 30

const SUGGESTED_BAG_SIZES: Record<Unit, number[]> = { ml: [60, 90, 120, 150], oz: [2, 3, 4, 5] }
const DEFAULT_BAG_SIZE: Record<Unit, number> = { ml: 120, oz: 4 }

/** Bags of one size. */
export interface Batch {
  amount: VolumeDraft
  /** Null means as many as the milk fills. */
  bagCount: number | null
}

export interface ResolvedBatch extends Batch {
  index: number
  /** 0 while `amount` is invalid. */
  sizeMl: number
  bagCount: number
}

export type RemainderAction = 'keep' | 'bag' | 'discard'

export interface PortionForm {
  batches: Batch[]
  remainderAction: RemainderAction
  location: BagLocation
}

interface PortionPlan {
  /** One element for each bag, including the remainder's. */
  bagVolumesMl: number[]
  /** What the batches leave. */
  remainderMl: number
}

type PortionPlanError = 'invalid_amount' | 'not_enough_milk' | 'remainder_too_large'
export type PortionError = PortionPlanError | 'pitcher_empty' | 'pitcher_expired' | 'bag_limit'

export function listSuggestedSizesMl(unit: Unit): number[] {
  return SUGGESTED_BAG_SIZES[unit].map(size => convertToMl(size, unit))
}

function createBatch(availableMl: number, unit: Unit): Batch {
  return { amount: Math.min(convertToMl(DEFAULT_BAG_SIZE[unit], unit), availableMl), bagCount: null }
}

/** The defaults suit a hurried save: the fridge has the shortest limit, and no remainder ages the next day's milk. */
export function createPortionForm(pitcherMl: number, unit: Unit): PortionForm {
  return { batches: [createBatch(pitcherMl, unit)], remainderAction: 'bag', location: 'fridge' }
}

/** Adds a batch for `remainderMl`, and fixes the counts of the others so that it cannot change them. */
export function appendBatch(batches: readonly ResolvedBatch[], remainderMl: number, unit: Unit): Batch[] {
  return [...batches.map(({ amount, bagCount }) => ({ amount, bagCount })), createBatch(remainderMl, unit)]
}

function countFilledBags(availableMl: number, sizeMl: number, unit: Unit): number {
  const nearestCount = sizeMl > 0 ? Math.round(availableMl / sizeMl) : 1
  const bagCount = computeShortfallMl(nearestCount * sizeMl, availableMl, unit) > 0 ? nearestCount - 1 : nearestCount
  return Math.min(Math.max(bagCount, 1), MAX_BATCH_BAG_COUNT)
}

export function resolveBatches(pitcherMl: number, batches: readonly Batch[], unit: Unit): ResolvedBatch[] {
  const sizedBatches = batches.map((batch, index) => {
    const size = resolveVolume(batch.amount, BAG_VOLUME_RANGE)
    return { ...batch, index, sizeMl: size.ok ? size.value : 0 }
  })
  // Each batch first reserves its stated bags, or one; the automatic counts then share the rest in order.
  let unreservedMl = pitcherMl - sumMl(sizedBatches.map(({ sizeMl, bagCount }) => sizeMl * (bagCount ?? 1)))

  return sizedBatches.map((batch) => {
    const bagCount = batch.bagCount ?? countFilledBags(unreservedMl + batch.sizeMl, batch.sizeMl, unit)
    unreservedMl -= (bagCount - (batch.bagCount ?? 1)) * batch.sizeMl
    return { ...batch, bagCount }
  })
}

export function planPortions(pitcherMl: number, form: PortionForm, unit: Unit): Result<PortionPlan, PortionPlanError> {
  const sizesMl = resolveBatches(pitcherMl, form.batches, unit)
    .flatMap(({ sizeMl, bagCount }) => Array.from({ length: bagCount }, () => sizeMl))
  if (sizesMl.includes(0)) {
    return createFailure('invalid_amount')
  }
  const drawMl = computeDrawMl(pitcherMl, sumMl(sizesMl), unit)
  // The last bag absorbs the display tolerance, so the bags hold exactly what leaves the pitcher.
  const leadingVolumesMl = sizesMl.slice(0, -1)
  const lastVolumeMl = roundMl(drawMl - sumMl(leadingVolumesMl))
  if (computeShortfallMl(sumMl(sizesMl), drawMl, unit) > 0 || lastVolumeMl <= 0) {
    return createFailure('not_enough_milk')
  }
  const remainderMl = roundMl(pitcherMl - drawMl)
  const bagsRemainder = remainderMl > 0 && form.remainderAction === 'bag'
  const bagVolumesMl = [...leadingVolumesMl, lastVolumeMl, ...bagsRemainder ? [remainderMl] : []]
  return Math.max(...bagVolumesMl) > BAG_VOLUME_RANGE.maxMl
    ? createFailure('remainder_too_large')
    : createSuccess({ bagVolumesMl, remainderMl })
}

/** The bag starts in the fridge and is moved, so that a corrected pump time is checked against its time in the pitcher. */
function createPortionedBag(pitcher: Pitcher, volumeMl: number, location: BagLocation, { nowMs, createId }: RuleContext): Bag {
  const pooledSessionIds = pitcher.entries.map(entry => entry.sessionId)
  const bag = createBag({ id: createId(), volumeMl, pumpedAt: pitcher.startedAt, location: 'fridge', pooledSessionIds })
  // `nowMs` precedes the pump time if the phone's clock was set back.
  const move = moveBag(bag, location, Math.max(nowMs, bag.pumpedAt))
  return move.ok ? move.value : bag
}

export function portionPitcher(log: Log, form: PortionForm, context: RuleContext): Result<Log, PortionError> {
  const pitcher = getOpenPitcher(log.pitcher)
  if (!pitcher) {
    return createFailure('pitcher_empty')
  }
  if (isExpired(pitcher, context.nowMs)) {
    return createFailure('pitcher_expired')
  }
  const plan = planPortions(pitcher.volumeMl, form, log.settings.unit)
  if (!plan.ok) {
    return plan
  }
  const { bagVolumesMl } = plan.value
  if (!canAddBags(log.bags, bagVolumesMl.length, context)) {
    return createFailure('bag_limit')
  }
  const bags = bagVolumesMl.map(volumeMl => createPortionedBag(pitcher, volumeMl, form.location, context))
  const drawMl = form.remainderAction === 'keep' ? sumMl(bagVolumesMl) : pitcher.volumeMl
  return createSuccess({ ...changeBags(log, { added: bags }), pitcher: drawFromPitcher(pitcher, drawMl) })
}
