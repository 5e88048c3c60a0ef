import { findBag } from '@/domain/log/queries'
import { createFailure, createSuccess } from '@/domain/result'
import { isExpired } from '@/domain/stash/expiry'
import { DAY_MS } from '@/domain/time'

import { allocateDraws, findBagDrawError } from './bag-draws'
import { listFeedableBags } from './draw-order'
import { createBagSupply, createPitcherSupply, createUntrackedSupply, findFeedPitcher, supplyMilk } from './supply'

import type { SupplyError, SupplyRequest, SupplyResult } from './supply'
import type { Log } from '@/domain/log/log'
import type { Feed } from '@/domain/records/feed'

// An older feed can exceed what its bags held: drawing on other bags would thaw them in the past, and so expire them.
const MAX_TOP_UP_AGE_MS = DAY_MS

/** Checks a changed feed time against those of the feed's containers that the log still has. */
function findRetimingError(log: Log, feed: Feed, fedAt: number): SupplyError | null {
  if (log.pitcher?.id === feed.pitcherId) {
    if (fedAt < log.pitcher.startedAt) {
      return 'fed_before_pumped'
    }
    return isExpired(log.pitcher, fedAt) ? 'pitcher_expired' : null
  }
  return feed.draws
    .flatMap(draw => findBag(log, draw.bagId) ?? [])
    .map(bag => findBagDrawError(bag, fedAt))
    .find(Boolean) ?? null
}

function resupplyFromBags(log: Log, feed: Feed, request: SupplyRequest, nowMs: number): SupplyResult {
  // Only the last draw can grow, so the earlier bags keep their shares.
  const lastBag = listFeedableBags(log.bags, request.fedAt).find(bag => bag.id === feed.draws.at(-1)?.bagId)
  const bags = feed.draws.map(({ bagId, volumeMl }) => bagId === lastBag?.id ? lastBag : { id: bagId, remainingMl: volumeMl })
  const isAmountUnchanged = request.amountMl === feed.amountMl
  const draws = isAmountUnchanged ? feed.draws : allocateDraws(bags, request.amountMl, log.settings.unit)
  const supply = createBagSupply(log, request, draws)

  const canExceedBags = !lastBag || nowMs - feed.fedAt > MAX_TOP_UP_AGE_MS
  const keepsRequestedAmount = isAmountUnchanged || (canExceedBags && supply.shortfallMl > 0)
  return createSuccess(keepsRequestedAmount ? { ...supply, amountMl: request.amountMl, shortfallMl: 0 } : supply)
}

function resupplyFromPitcher(log: Log, feed: Feed, request: SupplyRequest): SupplyResult {
  const pitcher = findFeedPitcher(log, feed)
  if (!pitcher) {
    return createSuccess({ ...createUntrackedSupply(log, request), pitcherId: feed.pitcherId })
  }
  return request.fedAt === feed.fedAt && request.amountMl <= feed.amountMl
    ? createSuccess(createPitcherSupply(log, request, pitcher, request.amountMl))
    : supplyMilk(log, request)
}

/**
 * Supplies an edited feed from its own bags or pitcher, and from no other container.
 * `log` is the result of `returnFeedMilk` for `feed`.
 */
export function resupplyFeed(log: Log, feed: Feed, request: SupplyRequest, nowMs: number): SupplyResult {
  const error = request.fedAt === feed.fedAt ? null : findRetimingError(log, feed, request.fedAt)
  if (error) {
    return createFailure(error)
  }
  switch (feed.source) {
    case 'stash':
      return resupplyFromBags(log, feed, request, nowMs)
    case 'pitcher':
      return resupplyFromPitcher(log, feed, request)
    default:
      return supplyMilk(log, request)
  }
}
