import { findBag } from '@/domain/log/queries'
import { roundMl, sumMl } from '@/domain/volume'

import { findSkippedExpiringBag, hasFridgeAndFrozenBags } from './draw-order'
import { listRequestBags } from './supply'

import type { FeedPart, FeedPlan } from './feed-plan'
import type { Supply } from './supply'
import type { Bag } from '@/domain/records/bag'

interface BagDrawsPreview {
  /** Each bag as it is before the feed. */
  draws: { bag: Bag, drawMl: number, remainingMl: number }[]
  /** The rest of a frozen bag that the feed thaws. */
  thawedBag: Bag | null
  /** The part of an edited feed that no bag accounts for. */
  untrackedMl: number
}

/** Describes the draws of a `stash` part. Before an amount is entered, it describes the bag that comes first. */
export function previewBagDraws({ log, request, keepsContainers }: FeedPart, supply: Supply): BagDrawsPreview {
  const pendingDraws = request.amountMl === 0 && !keepsContainers
    ? listRequestBags(log, request).slice(0, 1).map(bag => ({ bagId: bag.id, volumeMl: 0 }))
    : supply.draws
  const draws = pendingDraws.flatMap(({ bagId, volumeMl }) => {
    const bag = findBag(log, bagId)
    const remainingBag = supply.log.bags.find(({ id }) => id === bagId)
    return bag ? [{ bag, remainingBag, drawMl: volumeMl, remainingMl: remainingBag?.remainingMl ?? 0 }] : []
  })
  const thawingDraw = draws.find(({ bag, remainingBag }) => remainingBag && remainingBag.thawedAt !== bag.thawedAt)
  return {
    draws,
    thawedBag: thawingDraw?.remainingBag ?? null,
    untrackedMl: roundMl(supply.amountMl - sumMl(draws.map(draw => draw.drawMl))),
  }
}

function listParts({ main, topUp }: FeedPlan): FeedPart[] {
  return topUp ? [main, topUp] : [main]
}

function usesDrawOrder({ request, keepsContainers }: FeedPart): boolean {
  return request.source === 'stash' && request.bagId === null && !keepsContainers
}

export function offersFridgeFirst(plan: FeedPlan): boolean {
  return listParts(plan).filter(usesDrawOrder).some(({ log, request }) => hasFridgeAndFrozenBags(listRequestBags(log, request)))
}

/** Returns a bag that expires within 24 hours and that the main part's automatic draw passes over. */
export function findSkippedBag(plan: FeedPlan, nowMs: number): Bag | null {
  if (!usesDrawOrder(plan.main)) {
    return null
  }
  const drawnBagIds = listParts(plan)
    .flatMap(part => part.supply.ok && part.request.source === 'stash' ? previewBagDraws(part, part.supply.value).draws : [])
    .map(draw => draw.bag.id)
  return findSkippedExpiringBag(listRequestBags(plan.main.log, plan.main.request), drawnBagIds, nowMs)
}
