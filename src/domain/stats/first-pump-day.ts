import { listMonthKeys, listMonthRecords } from '@/domain/log/monthly-collection'
import { getSessionDay, listSessionsInRange } from '@/domain/log/queries'
import { addDays } from '@/domain/time'

import type { HistorySource } from '@/domain/history/history'
import type { DayKey } from '@/domain/time'

/** Returns the earliest day that has a session, or null without sessions. Loads only the oldest months. */
export function findFirstPumpDay({ sessions, dayStartHour }: Pick<HistorySource, 'sessions' | 'dayStartHour'>): DayKey | null {
  for (const monthKey of listMonthKeys(sessions)) {
    const [oldestSession] = listMonthRecords(sessions, monthKey)
    if (oldestSession) {
      // After a flight to the west, a later session can belong to an earlier day.
      const lastDay = getSessionDay(oldestSession, dayStartHour)
      return listSessionsInRange(sessions, { firstDay: addDays(lastDay, -2), lastDay }, dayStartHour)
        .map(session => getSessionDay(session, dayStartHour))
        .reduce((earliestDay, day) => day < earliestDay ? day : earliestDay, lastDay)
    }
  }
  return null
}
