import { getDayFraction } from '@/domain/pump/day-timeline'
import { computeSessionTotals } from '@/domain/pump/session-totals'

import type { SessionTotals } from '@/domain/pump/session-totals'
import type { Session } from '@/domain/records/session'

/** The quarters of the clock, from midnight. */
export const TIMES_OF_DAY = ['night', 'morning', 'afternoon', 'evening'] as const
export type TimeOfDay = typeof TIMES_OF_DAY[number]

/** The volumes are those of the average pump, so the parts add up to `totalMl`. */
export interface TimeOfDayAverage extends Omit<SessionTotals, 'durationMs'> {
  timeOfDay: TimeOfDay
  startHour: number
}

/** Averages those of `sessions` that started in `timeOfDay`, each by the clock of its own time zone. */
export function computeTimeOfDayAverage(sessions: readonly Session[], timeOfDay: TimeOfDay): TimeOfDayAverage {
  const quarterIndex = TIMES_OF_DAY.indexOf(timeOfDay)
  const totals = computeSessionTotals(sessions.filter(({ startedAt, utcOffsetMinutes }) =>
    Math.floor(getDayFraction(startedAt, utcOffsetMinutes, 0) * TIMES_OF_DAY.length) === quarterIndex))
  const divisor = Math.max(totals.sessionCount, 1)
  return {
    timeOfDay,
    startHour: quarterIndex * 24 / TIMES_OF_DAY.length,
    sessionCount: totals.sessionCount,
    totalMl: totals.totalMl / divisor,
    leftMl: totals.leftMl / divisor,
    rightMl: totals.rightMl / divisor,
    combinedMl: totals.combinedMl / divisor,
  }
}
