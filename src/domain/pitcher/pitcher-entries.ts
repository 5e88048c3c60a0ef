import { createFailure, createSuccess } from '@/domain/result'
import { computeLocationLimit, isExpired } from '@/domain/stash/expiry'
import { roundMl } from '@/domain/volume'

import type { RuleContext } from '@/domain/log/log'
import type { Pitcher, PitcherEntry } from '@/domain/records/pitcher'
import type { Result } from '@/domain/result'

export type AddToPitcherError = 'pitcher_expired' | 'too_old_for_pitcher'

/** Returns the pitcher if it holds milk, expired or not. */
export function getOpenPitcher(pitcher: Pitcher | null): Pitcher | null {
  return pitcher?.state === 'open' ? pitcher : null
}

/** Returns the pitcher if it holds milk that has not expired at `instantMs`. */
export function getUsablePitcher(pitcher: Pitcher | null, instantMs: number): Pitcher | null {
  return pitcher && !isExpired(pitcher, instantMs) ? getOpenPitcher(pitcher) : null
}

function buildOpenPitcher(id: string, volumeMl: number, entries: PitcherEntry[]): Pitcher {
  const startedAt = Math.min(...entries.map(entry => entry.pumpedAt))
  const expiresAt = computeLocationLimit(startedAt, 'fridge')
  return { id, startedAt, volumeMl: roundMl(volumeMl), expiresAt, state: 'open', entries }
}

export function findAddToPitcherError(pitcher: Pitcher | null, pumpedAt: number, nowMs: number): AddToPitcherError | null {
  if (getOpenPitcher(pitcher) && !getUsablePitcher(pitcher, nowMs)) {
    return 'pitcher_expired'
  }
  return isExpired({ expiresAt: computeLocationLimit(pumpedAt, 'fridge') }, nowMs) ? 'too_old_for_pitcher' : null
}

/** Adds milk to the open pitcher, or starts a new one. */
export function addPitcherEntry(
  pitcher: Pitcher | null,
  milk: Pick<PitcherEntry, 'sessionId' | 'volumeMl' | 'pumpedAt'>,
  { nowMs, createId }: RuleContext,
): Result<Pitcher, AddToPitcherError> {
  const error = findAddToPitcherError(pitcher, milk.pumpedAt, nowMs)
  if (error) {
    return createFailure(error)
  }
  const { id, volumeMl, entries } = getOpenPitcher(pitcher) ?? { id: createId(), volumeMl: 0, entries: [] }
  const entry = { ...milk, id: createId(), pitcherId: id, isDrawn: false }
  return createSuccess(buildOpenPitcher(id, volumeMl + milk.volumeMl, [...entries, entry]))
}

export function updatePitcherEntry(
  pitcher: Pitcher,
  entry: PitcherEntry,
  changes: Partial<Pick<PitcherEntry, 'volumeMl' | 'pumpedAt'>>,
): Pitcher {
  const updatedEntry = { ...entry, ...changes }
  const entries = pitcher.entries.map(other => other.id === entry.id ? updatedEntry : other)
  return buildOpenPitcher(pitcher.id, pitcher.volumeMl - entry.volumeMl + updatedEntry.volumeMl, entries)
}

/** Removes an entry that has not been drawn on. Returns null if no milk remains. */
export function removePitcherEntry(pitcher: Pitcher, entry: PitcherEntry): Pitcher | null {
  const volumeMl = roundMl(pitcher.volumeMl - entry.volumeMl)
  return volumeMl > 0 ? buildOpenPitcher(pitcher.id, volumeMl, pitcher.entries.filter(other => other.id !== entry.id)) : null
}
