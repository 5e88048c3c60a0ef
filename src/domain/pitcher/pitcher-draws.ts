import { listFeedsInRange } from '@/domain/log/queries'
import { createFailure, createSuccess } from '@/domain/result'
import { addDays, getDayKey } from '@/domain/time'
import { roundMl, sumMl } from '@/domain/volume'

import { getOpenPitcher } from './pitcher-entries'

import type { Log } from '@/domain/log/log'
import type { Feed } from '@/domain/records/feed'
import type { Pitcher } from '@/domain/records/pitcher'
import type { Result } from '@/domain/result'

/** Takes milk out of the pitcher, which closes at zero. All milk leaves the pitcher through this function. */
export function drawFromPitcher(pitcher: Pitcher, drawMl: number): Pitcher {
  const volumeMl = roundMl(pitcher.volumeMl - drawMl)
  const entries = pitcher.entries.map(entry => ({ ...entry, isDrawn: true }))
  return { ...pitcher, volumeMl, entries, state: volumeMl === 0 ? 'emptied' : 'open' }
}

export function discardPitcher(log: Log): Result<Log, 'pitcher_empty'> {
  const pitcher = getOpenPitcher(log.pitcher)
  return pitcher ? createSuccess({ ...log, pitcher: drawFromPitcher(pitcher, pitcher.volumeMl) }) : createFailure('pitcher_empty')
}

/** Returns the volume that has been fed or portioned from the pitcher. */
export function computeDrawnMl(pitcher: Pitcher): number {
  return roundMl(sumMl(pitcher.entries.map(entry => entry.volumeMl)) - pitcher.volumeMl)
}

function listPitcherFeeds(feeds: Log['feeds'], { id, startedAt, expiresAt }: Pitcher): Feed[] {
  // The extra day at each end covers any `utcOffsetMinutes`.
  const range = { firstDay: addDays(getDayKey(startedAt, 0, 0), -1), lastDay: addDays(getDayKey(expiresAt, 0, 0), 1) }
  return listFeedsInRange(feeds, range, 0).filter(feed => feed.pitcherId === id)
}

/**
 * Returns what a feed at `fedAt` can take: milk that had been pumped by then, and that no later feed has used.
 * `pendingMl` was drawn at `fedAt` by a feed that is not in `feeds` yet.
 */
export function computeFeedableMl(pitcher: Pitcher, feeds: Log['feeds'], fedAt: number, pendingMl = 0): number {
  if (pitcher.entries.every(entry => entry.pumpedAt <= fedAt)) {
    return pitcher.volumeMl
  }
  const pitcherFeeds = listPitcherFeeds(feeds, pitcher)

  function computeBalanceMl(instantMs: number): number {
    const pumpedMl = sumMl(pitcher.entries.filter(entry => entry.pumpedAt <= instantMs).map(entry => entry.volumeMl))
    const fedMl = sumMl(pitcherFeeds.filter(feed => feed.fedAt <= instantMs).map(feed => feed.amountMl))
    return Math.max(roundMl(pumpedMl - fedMl - pendingMl), 0)
  }

  const laterInstantsMs = pitcherFeeds.map(feed => feed.fedAt).filter(instantMs => instantMs > fedAt)
  return Math.min(pitcher.volumeMl, ...[fedAt, ...laterInstantsMs].map(computeBalanceMl))
}
