import { computeDrawMl } from '@/domain/feeds/draw-tolerance'
import { isFrozenBag } from '@/domain/records/bag'
import { computeDaysLeft } from '@/domain/stash/daily-need'
import { previewMove } from '@/domain/stash/move-bags'
import { computeStashTotals } from '@/domain/stash/stash-totals'
import { roundMl, sumMl } from '@/domain/volume'

import { simulateFeeding } from './simulate-feeding'

import type { BagLoss, ForecastSource } from './simulate-feeding'
import type { Bag } from '@/domain/records/bag'
import type { DailyNeed } from '@/domain/stash/daily-need'
import type { Move, MoveRequest } from '@/domain/stash/move-bags'
import type { Unit } from '@/domain/volume'

const FREEZE_MOVE: Move = { location: 'freezer', movedAt: null }

export interface FreezeProposal {
  request: MoveRequest
  /** The forecast's `endsAt` after the move. */
  endsAt: number
}

export interface StashForecast {
  endsAt: number
  /** The days until `endsAt`, to one decimal. */
  dayCount: number
  fedMl: number
  /** The volume that expires before it is fed. */
  lostMl: number
  /** The part of `lostMl` that remains in frozen bags 24 hours after they thaw, because they exceed the daily need. */
  thawLossMl: number
  /** The part of `lostMl` that `freezeProposal` covers. */
  freezableLosses: BagLoss[]
  /** The rest of `lostMl`: frozen, thawed and packed bags, and the pitcher. */
  otherLosses: BagLoss[]
  freezeProposal: FreezeProposal | null
}

/** Returns false for a remainder so small that the bag's last feed takes it too. */
function exceedsDrawTolerance({ bag, volumeMl }: BagLoss, unit: Unit): boolean {
  return computeDrawMl(bag.remainingMl, bag.remainingMl - volumeMl, unit) < bag.remainingMl
}

/** Returns the unpacked fridge bags of `losses` that the move rule accepts, as they would be in the freezer. */
function previewFreezing(losses: readonly BagLoss[], { pitcher }: ForecastSource, nowMs: number): Map<string, Bag> {
  const fridgeBags = losses.map(({ bag }) => bag).filter(bag => !isFrozenBag(bag) && bag.state === 'active' && bag.id !== pitcher?.id)
  return new Map(previewMove(fridgeBags, FREEZE_MOVE, nowMs).movedBags.map(bag => [bag.id, bag]))
}

/** Forecasts the stash as it is at `nowMs`, without further pumping. */
export function computeStashForecast(source: ForecastSource, dailyNeed: DailyNeed, nowMs: number): StashForecast {
  const simulation = simulateFeeding(source, dailyNeed.volumeMl, nowMs)
  const losses = simulation.losses.filter(loss => exceedsDrawTolerance(loss, source.settings.unit))
  const expiryLosses = losses.filter(loss => loss.expiresAt === loss.bag.expiresAt)
  const lostMl = sumMl(losses.map(loss => loss.volumeMl))
  const fedMl = roundMl(computeStashTotals(source, nowMs).totalMl - lostMl)
  const frozenBagsById = previewFreezing(expiryLosses, source, nowMs)

  function createFreezeProposal(): FreezeProposal {
    const bags = source.bags.map(bag => frozenBagsById.get(bag.id) ?? bag)
    return {
      request: { ...FREEZE_MOVE, bagIds: [...frozenBagsById.keys()] },
      endsAt: simulateFeeding({ ...source, bags }, dailyNeed.volumeMl, nowMs).endsAt,
    }
  }

  return {
    endsAt: simulation.endsAt,
    dayCount: computeDaysLeft(fedMl, dailyNeed) ?? 0,
    fedMl,
    lostMl,
    thawLossMl: roundMl(lostMl - sumMl(expiryLosses.map(loss => loss.volumeMl))),
    freezableLosses: expiryLosses.filter(({ bag }) => frozenBagsById.has(bag.id)),
    otherLosses: expiryLosses.filter(({ bag }) => !frozenBagsById.has(bag.id)),
    freezeProposal: frozenBagsById.size > 0 ? createFreezeProposal() : null,
  }
}
