import { getUsablePitcher } from '@/domain/pitcher/pitcher-entries'
import { sumMl } from '@/domain/volume'

import { isExpired } from './expiry'

import type { Log } from '@/domain/log/log'
import type { Bag, BagLocation } from '@/domain/records/bag'

export interface StashTotals {
  totalMl: number
  volumeMlByLocation: Record<BagLocation, number>
  /** The part of the fridge volume that is in the pitcher. */
  pitcherMl: number
  bagCount: number
}

/** Returns the active and packed bags that have not expired. */
export function listAvailableBags(bags: Log['bags'], nowMs: number): Bag[] {
  return bags.filter(bag => !isExpired(bag, nowMs))
}

export function sumRemainingMl(bags: readonly Bag[]): number {
  return sumMl(bags.map(bag => bag.remainingMl))
}

export function computeStashTotals({ bags, pitcher }: Pick<Log, 'bags' | 'pitcher'>, nowMs: number): StashTotals {
  const availableBags = listAvailableBags(bags, nowMs)
  const pitcherMl = getUsablePitcher(pitcher, nowMs)?.volumeMl ?? 0

  function sumLocationMl(location: BagLocation): number {
    return sumRemainingMl(availableBags.filter(bag => bag.location === location))
  }

  const volumeMlByLocation = {
    fridge: sumMl([pitcherMl, sumLocationMl('fridge')]),
    freezer: sumLocationMl('freezer'),
    deep_freezer: sumLocationMl('deep_freezer'),
  }
  return { totalMl: sumMl(Object.values(volumeMlByLocation)), volumeMlByLocation, pitcherMl, bagCount: availableBags.length }
}
