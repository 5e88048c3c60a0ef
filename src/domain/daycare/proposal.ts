import { allocateDraws } from '@/domain/feeds/bag-draws'
import { computeShortfallMl } from '@/domain/feeds/draw-tolerance'
import { isFrozenBag } from '@/domain/records/bag'
import { isExpiringSoon } from '@/domain/stash/expiry'
import { sumRemainingMl } from '@/domain/stash/stash-totals'

import { packBag } from './pack-bags'

import type { Bag } from '@/domain/records/bag'
import type { Settings } from '@/domain/records/settings'
import type { DailyNeed } from '@/domain/stash/daily-need'
import type { Unit } from '@/domain/volume'

interface PackingOptions {
  targetMl: number
  staysFrozen: boolean
  unit: Unit
}

export interface PackingSummary {
  bagCount: number
  frozenBagCount: number
  totalMl: number
  shortfallMl: number
  surplusMl: number
  /** The bags that expire within 24 hours once they are packed, as they would be then. */
  expiringBags: Bag[]
}

/** Returns the user's last target, else the daily need, else 0. */
export function getDefaultTargetMl(settings: Pick<Settings, 'daycareTargetMl'>, dailyNeed: DailyNeed | null): number {
  return settings.daycareTargetMl ?? dailyNeed?.volumeMl ?? 0
}

/** Moves the bags in `priorityBagIds` to the start of `orderedBags`. */
export function prioritizeBags(orderedBags: readonly Bag[], priorityBagIds: readonly string[]): Bag[] {
  const hasPriority = (bag: Bag): boolean => priorityBagIds.includes(bag.id)
  return [...orderedBags.filter(hasPriority), ...orderedBags.filter(bag => !hasPriority(bag))]
}

/** Takes whole bags from the start of `orderedBags` until they hold `targetMl`. */
export function proposeBagIds(orderedBags: readonly Bag[], targetMl: number, unit: Unit): ReadonlySet<string> {
  return new Set(allocateDraws(orderedBags, targetMl, unit).map(draw => draw.bagId))
}

export function summarizePacking(bags: readonly Bag[], options: PackingOptions, nowMs: number): PackingSummary {
  const { targetMl, staysFrozen, unit } = options
  const totalMl = sumRemainingMl(bags)
  const packedBags = bags.map(bag => packBag(bag, staysFrozen, nowMs)).flatMap(result => result.ok ? [result.value] : [])
  return {
    bagCount: bags.length,
    frozenBagCount: bags.filter(isFrozenBag).length,
    totalMl,
    shortfallMl: computeShortfallMl(targetMl, totalMl, unit),
    surplusMl: targetMl > 0 ? computeShortfallMl(totalMl, targetMl, unit) : 0,
    expiringBags: packedBags.filter(bag => isExpiringSoon(bag, nowMs)),
  }
}
