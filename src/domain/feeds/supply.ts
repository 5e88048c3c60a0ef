import { computeFeedableMl, drawFromPitcher } from '@/domain/pitcher/pitcher-draws'
import { getOpenPitcher } from '@/domain/pitcher/pitcher-entries'
import { createFailure, createSuccess } from '@/domain/result'
import { isExpired } from '@/domain/stash/expiry'
import { roundMl, sumMl } from '@/domain/volume'

import { allocateDraws, applyDraws, findBagDrawError, revertDraws } from './bag-draws'
import { listBagsInDrawOrder } from './draw-order'
import { computeDrawMl, computeShortfallMl } from './draw-tolerance'

import type { BagDrawError } from './bag-draws'
import type { Log } from '@/domain/log/log'
import type { Bag } from '@/domain/records/bag'
import type { Draw, Feed } from '@/domain/records/feed'
import type { Pitcher } from '@/domain/records/pitcher'
import type { Result } from '@/domain/result'

export interface SupplyRequest extends Pick<Feed, 'source' | 'amountMl' | 'fedAt'> {
  /** The one bag to draw on. Null means the draw order. */
  bagId: string | null
  /** For a top-up: what the main part, whose feed is not in the log yet, takes from the pitcher. */
  pendingPitcherMl?: number
}

/** What one source gives towards a request. `amountMl` is the supplied volume. */
export interface Supply extends Pick<Feed, 'source' | 'amountMl' | 'draws' | 'pitcherId'> {
  shortfallMl: number
  /** The log after the milk has left its containers. */
  log: Log
}

export type SupplyError = BagDrawError | 'pitcher_expired'
export type SupplyResult = Result<Supply, SupplyError>

/** Supplies the whole request without changing any container. */
export function createUntrackedSupply(log: Log, { source, amountMl }: SupplyRequest): Supply {
  return { source, amountMl, draws: [], pitcherId: null, shortfallMl: 0, log }
}

export function createBagSupply(log: Log, request: SupplyRequest, draws: Draw[]): Supply {
  const amountMl = sumMl(draws.map(draw => draw.volumeMl))
  const shortfallMl = computeShortfallMl(request.amountMl, amountMl, log.settings.unit)
  return { source: 'stash', amountMl, draws, pitcherId: null, shortfallMl, log: applyDraws(log, draws, request.fedAt) }
}

export function createPitcherSupply(log: Log, request: SupplyRequest, pitcher: Pitcher | null, amountMl: number): Supply {
  const shortfallMl = computeShortfallMl(request.amountMl, amountMl, log.settings.unit)
  const suppliedLog = pitcher ? { ...log, pitcher: drawFromPitcher(pitcher, amountMl) } : log
  return { source: 'pitcher', amountMl, draws: [], pitcherId: pitcher?.id ?? null, shortfallMl, log: suppliedLog }
}

/** Returns the bags that a `stash` request draws on, in order. */
export function listRequestBags(log: Log, { bagId, fedAt }: SupplyRequest): Bag[] {
  return bagId === null
    ? listBagsInDrawOrder(log.bags, fedAt, log.settings.isFridgeFirst)
    : log.bags.filter(bag => bag.id === bagId)
}

function supplyFromBags(log: Log, request: SupplyRequest): SupplyResult {
  const bags = listRequestBags(log, request)
  const error = request.bagId === null ? null : findBagDrawError(bags[0], request.fedAt)
  if (error) {
    return createFailure(error)
  }
  return createSuccess(createBagSupply(log, request, allocateDraws(bags, request.amountMl, log.settings.unit)))
}

function supplyFromPitcher(log: Log, request: SupplyRequest): SupplyResult {
  const pitcher = getOpenPitcher(log.pitcher)
  if (pitcher && isExpired(pitcher, request.fedAt)) {
    return createFailure('pitcher_expired')
  }
  const feedableMl = pitcher ? computeFeedableMl(pitcher, log.feeds, request.fedAt, request.pendingPitcherMl) : 0
  return createSuccess(createPitcherSupply(log, request, pitcher, computeDrawMl(feedableMl, request.amountMl, log.settings.unit)))
}

/** Takes as much of the request as its source held at `fedAt`. */
export function supplyMilk(log: Log, request: SupplyRequest): SupplyResult {
  switch (request.source) {
    case 'stash':
      return supplyFromBags(log, request)
    case 'pitcher':
      return supplyFromPitcher(log, request)
    default:
      return createSuccess(createUntrackedSupply(log, request))
  }
}

/** Returns the pitcher that `feed` drew on, if it is still open. */
export function findFeedPitcher(log: Log, feed: Pick<Feed, 'pitcherId'>): Pitcher | null {
  return log.pitcher?.id === feed.pitcherId ? getOpenPitcher(log.pitcher) : null
}

/** Returns a feed's milk to its bags, or to its own pitcher if that is still open. */
export function returnFeedMilk(log: Log, feed: Feed): Log {
  const pitcher = findFeedPitcher(log, feed)
  return pitcher
    ? { ...log, pitcher: { ...pitcher, volumeMl: roundMl(pitcher.volumeMl + feed.amountMl) } }
    : revertDraws(log, feed.draws)
}
