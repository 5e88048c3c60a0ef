import { getSessionDay, listSessionsInRange } from '@/domain/log/queries'
import { getSessionTotalMl } from '@/domain/records/session'
import { computeSupplySegments, MOVING_AVERAGE_DAYS } from '@/domain/stats/supply-series'
import { addDays } from '@/domain/time'
import { roundMl } from '@/domain/volume'

import type { Log } from '@/domain/log/log'
import type { DayKey } from '@/domain/time'

export interface RecentSupply {
  dailyMl: number
  /** How many days the average covers, at most `MOVING_AVERAGE_DAYS`. */
  dayCount: number
}

/** Returns yesterday's moving average, as in Trends but without discarded milk, or null if it is 0. */
export function computeRecentSupply(sessions: Log['sessions'], today: DayKey, dayStartHour: number): RecentSupply | null {
  const range = { firstDay: addDays(today, -MOVING_AVERAGE_DAYS), lastDay: addDays(today, -1) }
  // The preceding window decides whether the first days of `range` are days off or a break in logging.
  const queryRange = { ...range, firstDay: addDays(range.firstDay, -MOVING_AVERAGE_DAYS) }
  const totalsByDay = new Map<DayKey, number>()

  for (const session of listSessionsInRange(sessions, queryRange, dayStartHour)) {
    const day = getSessionDay(session, dayStartHour)
    const keptMl = session.destination === 'discard' ? 0 : getSessionTotalMl(session)
    totalsByDay.set(day, (totalsByDay.get(day) ?? 0) + keptMl)
  }

  const pumpDays = [...totalsByDay.keys()].sort().map(day => ({ day, totalMl: totalsByDay.get(day) ?? 0 }))
  const points = computeSupplySegments(pumpDays, range).flat()
  const dailyMl = roundMl(points.at(-1)?.averageMl ?? 0)
  return dailyMl > 0 ? { dailyMl, dayCount: points.length } : null
}
