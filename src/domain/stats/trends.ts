import { iterateDayGroups } from '@/domain/history/day-groups'
import { getSessionDay } from '@/domain/log/queries'
import { getSessionTotalMl } from '@/domain/records/session'
import { addDays, countDaysBetween } from '@/domain/time'
import { sumMl } from '@/domain/volume'

import { findFirstPumpDay } from './first-pump-day'
import { computeSupplySegments, MOVING_AVERAGE_DAYS } from './supply-series'
import { compareTaggedDays } from './tag-comparisons'
import { computeTimeOfDayAverage, TIMES_OF_DAY } from './time-of-day'

import type { DayTotal, SupplyPoint } from './supply-series'
import type { TagComparison } from './tag-comparisons'
import type { TimeOfDayAverage } from './time-of-day'
import type { HistorySource } from '@/domain/history/history'
import type { Job } from '@/domain/job'
import type { Session } from '@/domain/records/session'
import type { DayRange } from '@/domain/time'

// One window for the first day's average, and one more to tell whether that window follows a break.
const LOOKBACK_DAYS = 2 * MOVING_AVERAGE_DAYS

export interface Trends {
  range: DayRange
  /** Empty when `range` lies in a break in the log. */
  supplySegments: SupplyPoint[][]
  timeOfDayAverages: TimeOfDayAverage[]
  tagComparisons: TagComparison[]
}

type TrendsSource = Pick<HistorySource, 'sessions' | 'dayTags' | 'dayStartHour' | 'today'>

interface PumpDay extends DayTotal {
  sessions: Session[]
}

/** Returns the days in `range` that have a session, oldest first. */
function* readPumpDays(source: TrendsSource, { firstDay, lastDay }: DayRange): Job<PumpDay[]> {
  const dayCount = countDaysBetween(firstDay, lastDay) + 1
  const pumpDays: PumpDay[] = []
  for (const { day, records } of iterateDayGroups(source.sessions, session => getSessionDay(session, source.dayStartHour))) {
    if (day < firstDay) {
      break
    }
    if (day <= lastDay) {
      pumpDays.push({ day, totalMl: sumMl(records.map(getSessionTotalMl)), sessions: records })
      yield countDaysBetween(day, lastDay) / dayCount
    }
  }
  return pumpDays.reverse()
}

/** Computes the trends of at most `maxDayCount` days that end yesterday. Returns null until a day with a pump is over. */
export function* computeTrends(source: TrendsSource, maxDayCount: number): Job<Trends | null> {
  const { today } = source
  const dayCount = Math.min(maxDayCount, countDaysBetween(findFirstPumpDay(source) ?? today, today))
  if (dayCount < 1) {
    return null
  }
  const range = { firstDay: addDays(today, -dayCount), lastDay: addDays(today, -1) }
  const pumpDays = yield* readPumpDays(source, { ...range, firstDay: addDays(range.firstDay, -LOOKBACK_DAYS) })
  const rangeDays = pumpDays.filter(({ day }) => day >= range.firstDay)
  const sessions = rangeDays.flatMap(day => day.sessions)

  const timeOfDayAverages: TimeOfDayAverage[] = []
  for (const timeOfDay of TIMES_OF_DAY) {
    timeOfDayAverages.push(computeTimeOfDayAverage(sessions, timeOfDay))
    yield 1
  }
  return {
    range,
    supplySegments: computeSupplySegments(pumpDays, range),
    timeOfDayAverages,
    tagComparisons: compareTaggedDays(rangeDays, source.dayTags),
  }
}
