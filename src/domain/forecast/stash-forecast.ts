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
  bags: Bag[]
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
  /** One for each bag of `freezeProposal`. `volumeMl` is 0 if the bag expires only after the others are frozen. */
  freezableLosses: BagLoss[]
  /** The rest of `lostMl`: frozen, thawed and packed bags, and the pitcher. */
  otherLosses: BagLoss[]
  freezeProposal: FreezeProposal | null
}

/** Returns false for a remainder so small that the bag's last feed takes it too. */
function exceedsDrawTolerance({ bag, volumeMl }: BagLoss, unit: Unit): boolean {
  return computeDrawMl(bag.remainingMl, bag.remainingMl - volumeMl, unit) < bag.remainingMl
}

/** Returns true if the bag's present expiry causes the loss, and not the 24 hours after a simulated thaw. */
function isExpiryLoss(loss: BagLoss): boolean {
  return loss.expiresAt === loss.bag.expiresAt
}

/** Returns the unpacked fridge bags of `losses` that the move rule accepts, as they would be in the freezer. */
function previewFreezing(losses: readonly BagLoss[], { pitcher, settings }: ForecastSource, nowMs: number): Bag[] {
  const fridgeBags = losses
    .filter(loss => exceedsDrawTolerance(loss, settings.unit))
    .map(({ bag }) => bag)
    .filter(bag => !isFrozenBag(bag) && bag.state === 'active' && bag.id !== pitcher?.id)
  return previewMove(fridgeBags, FREEZE_MOVE, nowMs).movedBags
}

/** Feeding `frozenBags` delays the fridge bags behind them, so this recurses until no further bag needs freezing. */
function createFreezeProposal(source: ForecastSource, frozenBags: Bag[], dailyMl: number, nowMs: number): FreezeProposal {
  const frozenBagsById = new Map(frozenBags.map(bag => [bag.id, bag]))
  const nextSource = { ...source, bags: source.bags.map(bag => frozenBagsById.get(bag.id) ?? bag) }
  const { endsAt, losses } = simulateFeeding(nextSource, dailyMl, nowMs)
  const delayedBags = previewFreezing(losses, nextSource, nowMs)
  const rest = delayedBags.length > 0 ? createFreezeProposal(nextSource, delayedBags, dailyMl, nowMs) : { bags: [], endsAt }
  return { bags: [...source.bags.filter(bag => frozenBagsById.has(bag.id)), ...rest.bags], endsAt: rest.endsAt }
}

export function createFreezeRequest({ bags }: FreezeProposal): MoveRequest {
  return { ...FREEZE_MOVE, bagIds: bags.map(bag => bag.id) }
}

/** Forecasts the stash as it is at `nowMs`, without further pumping. */
export function computeStashForecast(source: ForecastSource, dailyNeed: DailyNeed, nowMs: number): StashForecast {
  const simulation = simulateFeeding(source, dailyNeed.volumeMl, nowMs)
  const losses = simulation.losses.filter(loss => exceedsDrawTolerance(loss, source.settings.unit))
  const lostMl = sumMl(losses.map(loss => loss.volumeMl))
  const fedMl = roundMl(computeStashTotals(source, nowMs).totalMl - lostMl)
  const frozenBags = previewFreezing(losses, source, nowMs)
  const freezeProposal = frozenBags.length > 0 ? createFreezeProposal(source, frozenBags, dailyNeed.volumeMl, nowMs) : null
  const proposedBags = new Set(freezeProposal?.bags)
  const lostMlByBag = new Map(losses.map(({ bag, volumeMl }) => [bag, volumeMl]))

  return {
    endsAt: simulation.endsAt,
    dayCount: computeDaysLeft(fedMl, dailyNeed) ?? 0,
    fedMl,
    lostMl,
    thawLossMl: sumMl(losses.filter(loss => !isExpiryLoss(loss)).map(loss => loss.volumeMl)),
    freezableLosses: Array.from(proposedBags, bag => ({ bag, expiresAt: bag.expiresAt, volumeMl: lostMlByBag.get(bag) ?? 0 })),
    otherLosses: losses.filter(loss => isExpiryLoss(loss) && !proposedBags.has(loss.bag)),
    freezeProposal,
  }
}
