import { changeFeeds, changeSessions } from '@/domain/log/log'
import { listFeedsInRange, listSessionsInRange } from '@/domain/log/queries'
import { getSessionTotalMl } from '@/domain/records/session'
import { addDays, getLocalDayKey } from '@/domain/time'

import { createDemoLog } from './demo-log'

import type { Scenario } from './scenario'
import type { Log } from '@/domain/log/log'
import type { Session } from '@/domain/records/session'
import type { DayRange } from '@/domain/time'

/** The ages in days of a range's first and last day. */
type AgeRange = readonly [number, number]

function getDayRange(nowMs: number, [firstAgeDays, lastAgeDays]: AgeRange): DayRange {
  const today = getLocalDayKey(nowMs, 0)
  return { firstDay: addDays(today, -firstAgeDays), lastDay: addDays(today, -lastAgeDays) }
}

function createDemoScenario(dayCount: number): Scenario {
  return ({ nowMs, updateDevice, updateLog }) => {
    updateDevice({ role: 'parent' })
    updateLog(() => createDemoLog(nowMs, dayCount))
  }
}

function removeRecords(log: Log, range: DayRange): Log {
  const logWithoutSessions = changeSessions(log, { removed: listSessionsInRange(log.sessions, range, 0) })
  const dayTags = log.dayTags.filter(({ date }) => date < range.firstDay || date > range.lastDay)
  return { ...changeFeeds(logWithoutSessions, { removed: listFeedsInRange(log.feeds, range, 0) }), dayTags }
}

function createGapScenario(gaps: readonly AgeRange[]): Scenario {
  return ({ nowMs, updateLog }) => updateLog(log => gaps.map(gap => getDayRange(nowMs, gap)).reduce(removeRecords, log))
}

function varySession(session: Session, index: number): Session {
  const variations: Partial<Session>[] = [
    { leftMl: 0, rightMl: 0, combinedMl: getSessionTotalMl(session), endedAt: null, destination: null },
    { note: 'Slow start in the car, better after a warm compress and a new set of valves' },
    { side: 'left', rightMl: 0, utcOffsetMinutes: session.utcOffsetMinutes - 60 },
    { leftMl: 500, rightMl: 500, destination: 'discard' },
  ]
  return { ...session, ...variations[index % variations.length] }
}

export const STATS_SCENARIOS: Record<string, Scenario> = {
  'first-day': createDemoScenario(1),
  'second-day': createDemoScenario(2),
  'two-years': createDemoScenario(730),
  'log-gaps': createGapScenario([[45, 30], [15, 15], [2, 2]]),
  'log-stopped': createGapScenario([[40, 0]]),
  'unusual-pumps': ({ nowMs, updateLog }) => updateLog((log) => {
    const range = getDayRange(nowMs, [1, 0])
    const dayTags = log.dayTags.map(({ date, tags }) =>
      ({ date, tags: date === range.lastDay ? [...tags, 'travel', 'Trying the new wearable pump'] : tags }))
    return { ...changeSessions(log, { added: listSessionsInRange(log.sessions, range, 0).map(varySession) }), dayTags }
  }),
}
