import { hasFridgeAndFrozenBags, listBagsInDrawOrder } from '@/domain/feeds/draw-order'
import { getUsablePitcher } from '@/domain/pitcher/pitcher-entries'
import { compareByPumpedAt, isFrozenBag } from '@/domain/records/bag'
import { createBag } from '@/domain/stash/bag-lifecycle'
import { computeThawedLimit } from '@/domain/stash/expiry'
import { listAvailableBags } from '@/domain/stash/stash-totals'
import { DAY_MS } from '@/domain/time'
import { roundMl } from '@/domain/volume'

import type { Log } from '@/domain/log/log'
import type { Bag } from '@/domain/records/bag'

export type ForecastSource = Pick<Log, 'bags' | 'pitcher' | 'settings'>

export interface PerishableVolume {
  volumeMl: number
  expiresAt: number
}

/** The part of `bag` that is not fed. `expiresAt` precedes the bag's own if thawing shortened it. */
export interface BagLoss extends PerishableVolume {
  bag: Bag
}

interface Consumption {
  endsAt: number
  unusedMl: number
}

interface FeedingSimulation {
  /** The instant at which no usable milk remains. */
  endsAt: number
  /** In feeding order. */
  losses: BagLoss[]
}

/** Feeds `milk` at a constant rate from `startsAt`, until it is empty or expires. */
export function consumeMilk(milk: PerishableVolume, startsAt: number, dailyMl: number): Consumption {
  const emptyAt = startsAt + milk.volumeMl / dailyMl * DAY_MS
  const endsAt = Math.max(startsAt, Math.min(emptyAt, milk.expiresAt))
  return { endsAt, unusedMl: roundMl((emptyAt - endsAt) / DAY_MS * dailyMl) }
}

/** Returns the unexpired bags, oldest first. The pitcher is among them as a fridge bag with the pitcher's `id`. */
function listStashAsBags({ bags, pitcher }: ForecastSource, nowMs: number): Bag[] {
  const availableBags = listAvailableBags(bags, nowMs)
  const usablePitcher = getUsablePitcher(pitcher, nowMs)
  if (!usablePitcher) {
    return availableBags
  }
  const { id, volumeMl, startedAt } = usablePitcher
  return [...availableBags, createBag({ id, volumeMl, pumpedAt: startedAt, location: 'fridge' })].sort(compareByPumpedAt)
}

/** Returns true if "Fridge first" is a choice for the simulation. */
export function hasDrawOrderChoice(source: ForecastSource, nowMs: number): boolean {
  return hasFridgeAndFrozenBags(listBagsInDrawOrder(listStashAsBags(source, nowMs), nowMs, false))
}

/**
 * Extends the draw order to the bags that an automatic draw skips. Packed bags come first, because
 * they are set aside for the next feeds. Bags dated after `nowMs` by a clock change come last.
 */
function listBagsInFeedingOrder(source: ForecastSource, nowMs: number): Bag[] {
  const bags = listStashAsBags(source, nowMs)
  const packedBags = bags.filter(bag => bag.state === 'packed')
  return [...new Set([...packedBags, ...listBagsInDrawOrder(bags, nowMs, source.settings.isFridgeFirst), ...bags])]
}

/** Feeds `dailyMl` a day from the stash, one bag after another. A frozen bag thaws when it is reached. */
export function simulateFeeding(source: ForecastSource, dailyMl: number, nowMs: number): FeedingSimulation {
  const losses: BagLoss[] = []
  let endsAt = nowMs

  for (const bag of listBagsInFeedingOrder(source, nowMs)) {
    const expiresAt = isFrozenBag(bag) ? computeThawedLimit(bag.expiresAt, endsAt) : bag.expiresAt
    const consumption = consumeMilk({ volumeMl: bag.remainingMl, expiresAt }, endsAt, dailyMl)
    endsAt = consumption.endsAt
    if (consumption.unusedMl > 0) {
      losses.push({ bag, volumeMl: consumption.unusedMl, expiresAt })
    }
  }
  return { endsAt: Math.round(endsAt), losses }
}
