import { createLog } from '@/domain/log/log'

import { buildSession } from './builders'

import type { HistorySource } from '@/domain/history/history'
import type { LogContent } from '@/domain/log/log'
import type { Session } from '@/domain/records/session'

/** The day of `NOW_MS`, a Thursday. */
export const TODAY = '2027-01-14'

export function buildHistorySource(content: LogContent, overrides: Partial<HistorySource> = {}): HistorySource {
  const { sessions, feeds, dayTags, settings } = createLog(content)
  return { sessions, feeds, dayTags, dayStartHour: settings.dayStartHour, today: TODAY, firstVisibleDay: null, ...overrides }
}

/** Builds a pump at noon on `day`, with half of `totalMl` on each side. */
export function buildNoonSession(day: string, totalMl = 100, overrides: Partial<Session> = {}): Session {
  return buildSession({ startedAt: Date.parse(`${day}T12:00`), leftMl: totalMl / 2, rightMl: totalMl / 2, ...overrides })
}
