import { randomUUID } from 'node:crypto'

import { createRunningDraft, stopTimer } from '@/domain/pump/timer'
import { DEFAULT_SETTINGS } from '@/domain/records/settings'
import { createBag } from '@/domain/stash/bag-lifecycle'
import { computeLocationLimit } from '@/domain/stash/expiry'
import { getUtcOffsetMinutes, HOUR_MS, MINUTE_MS } from '@/domain/time'
import { sumMl } from '@/domain/volume'

import type { Locale } from '@/domain/format/locale'
import type { RuleContext } from '@/domain/log/log'
import type { Bag } from '@/domain/records/bag'
import type { Feed } from '@/domain/records/feed'
import type { Pitcher, PitcherEntry } from '@/domain/records/pitcher'
import type { Session } from '@/domain/records/session'
import type { SessionDraft } from '@/domain/records/session-draft'
import type { Result } from '@/domain/result'

/** Thursday, January 14, 2027 at 2:40 PM in New York, the default time zone of every test. */
export const NOW_MS = Date.parse('2027-01-14T14:40:00-05:00')

export const US_LOCALE: Locale = {
  decimalSeparator: '.',
  groupSeparator: ',',
  uses24HourClock: false,
  isDayBeforeMonth: false,
  firstWeekday: 0,
  defaultUnit: 'oz',
}

export const GERMAN_LOCALE: Locale = {
  decimalSeparator: ',',
  groupSeparator: '.',
  uses24HourClock: true,
  isDayBeforeMonth: true,
  firstWeekday: 1,
  defaultUnit: 'ml',
}

export function buildContext(overrides: Partial<RuleContext> = {}): RuleContext {
  return { nowMs: NOW_MS, isPremium: false, createId: randomUUID, ...overrides }
}

export function buildSession(overrides: Partial<Session> = {}): Session {
  const startedAt = overrides.startedAt ?? NOW_MS - HOUR_MS
  return {
    id: randomUUID(),
    startedAt,
    endedAt: startedAt + 20 * MINUTE_MS,
    pausedMs: 0,
    utcOffsetMinutes: getUtcOffsetMinutes(startedAt),
    side: 'both',
    leftMl: 60,
    rightMl: 40,
    combinedMl: null,
    goalMin: 20,
    destination: 'discard',
    note: '',
    updatedAt: startedAt,
    ...overrides,
  }
}

export function buildRunningDraft(overrides: Partial<SessionDraft> = {}): SessionDraft {
  return { ...createRunningDraft(DEFAULT_SETTINGS, buildContext({ nowMs: overrides.startedAt ?? NOW_MS })), ...overrides }
}

export function buildStoppedDraft(overrides: Partial<SessionDraft> = {}): SessionDraft {
  const startedAt = overrides.startedAt ?? NOW_MS - 20 * MINUTE_MS
  return { ...stopTimer(buildRunningDraft({ startedAt }), startedAt + 20 * MINUTE_MS), ...overrides }
}

export function buildBag(overrides: Partial<Bag> = {}): Bag {
  const bag = createBag({ id: randomUUID(), volumeMl: 100, pumpedAt: NOW_MS - HOUR_MS, location: 'fridge', ...overrides })
  return { ...bag, ...overrides }
}

export function buildBags(count: number, overrides: Partial<Bag> = {}): Bag[] {
  return Array.from({ length: count }, () => buildBag(overrides))
}

export function buildFeed(overrides: Partial<Feed> = {}): Feed {
  const fedAt = overrides.fedAt ?? NOW_MS - HOUR_MS
  return {
    id: randomUUID(),
    fedAt,
    utcOffsetMinutes: getUtcOffsetMinutes(fedAt),
    amountMl: 100,
    source: 'fresh',
    draws: [],
    pitcherId: null,
    sessionId: null,
    ...overrides,
  }
}

export function buildPitcher(entryOverrides: Partial<PitcherEntry>[]): Pitcher {
  const id = randomUUID()
  const entries = entryOverrides.map(overrides => ({
    id: randomUUID(),
    pitcherId: id,
    sessionId: randomUUID(),
    volumeMl: 80,
    pumpedAt: NOW_MS - HOUR_MS,
    isDrawn: false,
    ...overrides,
  }))
  const startedAt = Math.min(...entries.map(entry => entry.pumpedAt))
  const volumeMl = sumMl(entries.map(entry => entry.volumeMl))
  return { id, startedAt, volumeMl, expiresAt: computeLocationLimit(startedAt, 'fridge'), state: 'open', entries }
}

export function unwrapResult<Value>(result: Result<Value, unknown>): Value {
  if (!result.ok) {
    throw new Error(`Expected a success; received error ${JSON.stringify(result.error)}`)
  }
  return result.value
}
