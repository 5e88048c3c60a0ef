import { groupByDay } from '@/domain/history/day-groups'
import { isDayVisible } from '@/domain/history/history'
import { getFeedDay, getSessionDay, listFeedsInRange, listSessionsInRange } from '@/domain/log/queries'
import { computeSessionTotals } from '@/domain/pump/session-totals'
import { indexTagsByDay } from '@/domain/tags/day-tags'
import { addDays, getUtcMidnightMs, listDays } from '@/domain/time'
import { sumMl } from '@/domain/volume'

import { computeMean, computePumpAverages } from './averages'

import type { PumpAverages } from './averages'
import type { HistorySource } from '@/domain/history/history'
import type { SessionTotals } from '@/domain/pump/session-totals'
import type { Session } from '@/domain/records/session'
import type { DayKey, DayRange } from '@/domain/time'

const WEEK_DAY_COUNT = 7

interface FeedTotals {
  fedMilkMl: number
  formulaMl: number
}

export interface DayStats extends FeedTotals {
  day: DayKey
  sessions: Session[]
  totals: SessionTotals
  tags: readonly string[]
  /** The free version hides this day, and its figures are empty. */
  isHidden: boolean
  /** The day is visible, is over, and does not precede the first pump. Without a pump it counts as 0 ml. */
  isAveraged: boolean
}

export interface WeekStats extends FeedTotals {
  range: DayRange
  days: DayStats[]
  totals: SessionTotals
  maxDayMl: number
  dailyAverageMl: number | null
  pumpAverages: PumpAverages
  /** The averaged days against the same weekdays a week earlier. Null unless those are all averaged too. */
  changePercent: number | null
  hasEarlierPumps: boolean
  /** The free version hides pumps, and every day before this week. */
  isAtHistoryLimit: boolean
}

/** Returns the week that lies `weekOffset` weeks after the one that contains `day`. `firstWeekday` 0 is Sunday. */
export function getWeekRange(day: DayKey, firstWeekday: number, weekOffset: number): DayRange {
  const dayIndex = (new Date(getUtcMidnightMs(day)).getUTCDay() - firstWeekday + WEEK_DAY_COUNT) % WEEK_DAY_COUNT
  const firstDay = addDays(day, weekOffset * WEEK_DAY_COUNT - dayIndex)
  return { firstDay, lastDay: addDays(firstDay, WEEK_DAY_COUNT - 1) }
}

function listDayStats(source: HistorySource, range: DayRange, firstPumpDay: DayKey): DayStats[] {
  const { dayStartHour } = source
  const rangeSessions = listSessionsInRange(source.sessions, range, dayStartHour)
  const rangeFeeds = listFeedsInRange(source.feeds, range, dayStartHour)
  const sessionGroups = groupByDay(rangeSessions, session => getSessionDay(session, dayStartHour))
  const feedGroups = groupByDay(rangeFeeds, feed => getFeedDay(feed, dayStartHour))
  const tagsByDay = indexTagsByDay(source.dayTags)

  return listDays(range).map((day) => {
    const isVisible = isDayVisible(day, source)
    const sessions = sessionGroups.find(group => isVisible && group.day === day)?.records ?? []
    const feeds = feedGroups.find(group => isVisible && group.day === day)?.records ?? []
    return {
      day,
      sessions,
      totals: computeSessionTotals(sessions),
      fedMilkMl: sumMl(feeds.filter(feed => feed.source !== 'formula').map(feed => feed.amountMl)),
      formulaMl: sumMl(feeds.filter(feed => feed.source === 'formula').map(feed => feed.amountMl)),
      tags: isVisible ? tagsByDay.get(day) ?? [] : [],
      isHidden: !isVisible,
      isAveraged: isVisible && day >= firstPumpDay && day < source.today,
    }
  })
}

function computeChangePercent(days: readonly DayStats[], previousDays: readonly DayStats[]): number | null {
  const comparedDays = previousDays.filter((_, index) => days[index]?.isAveraged)
  const previousMl = sumMl(comparedDays.map(day => day.totals.totalMl))
  if (previousMl === 0 || comparedDays.some(day => !day.isAveraged)) {
    return null
  }
  const currentMl = sumMl(days.filter(day => day.isAveraged).map(day => day.totals.totalMl))
  return Math.round(currentMl / previousMl * 100) - 100
}

export function computeWeekStats(source: HistorySource, range: DayRange, firstPumpDay: DayKey): WeekStats {
  const previousRange = { firstDay: addDays(range.firstDay, -WEEK_DAY_COUNT), lastDay: addDays(range.firstDay, -1) }
  const days = listDayStats(source, range, firstPumpDay)
  const averagedDays = days.filter(day => day.isAveraged)
  return {
    range,
    days,
    totals: computeSessionTotals(days.flatMap(day => day.sessions)),
    maxDayMl: Math.max(...days.map(day => day.totals.totalMl)),
    fedMilkMl: sumMl(days.map(day => day.fedMilkMl)),
    formulaMl: sumMl(days.map(day => day.formulaMl)),
    dailyAverageMl: computeMean(averagedDays.map(day => day.totals.totalMl)),
    pumpAverages: computePumpAverages(averagedDays.flatMap(day => day.sessions)),
    changePercent: computeChangePercent(days, listDayStats(source, previousRange, firstPumpDay)),
    hasEarlierPumps: firstPumpDay < range.firstDay,
    isAtHistoryLimit: !isDayVisible(firstPumpDay, source) && !isDayVisible(previousRange.lastDay, source),
  }
}
