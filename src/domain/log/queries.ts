import { DAY_MS, getDayKey, getUtcMidnightMs } from '@/domain/time'

import { findLatestRecord, getMonthKey, listMonthKeys, listMonthRecords } from './monthly-collection'

import type { Log } from './log'
import type { MonthKey, MonthlyCollection } from './monthly-collection'
import type { Bag } from '@/domain/records/bag'
import type { Feed } from '@/domain/records/feed'
import type { Session } from '@/domain/records/session'
import type { DayKey, DayRange } from '@/domain/time'

// Covers the largest UTC offset plus the latest "Day starts at".
const QUERY_MARGIN_MS = 2 * DAY_MS

export function getSessionDay(session: Session, dayStartHour: number): DayKey {
  return getDayKey(session.startedAt, session.utcOffsetMinutes, dayStartHour)
}

export function getFeedDay(feed: Feed, dayStartHour: number): DayKey {
  return getDayKey(feed.fedAt, feed.utcOffsetMinutes, dayStartHour)
}

function widenRange({ firstDay, lastDay }: DayRange): { startMs: number, endMs: number } {
  return { startMs: getUtcMidnightMs(firstDay) - QUERY_MARGIN_MS, endMs: getUtcMidnightMs(lastDay) + QUERY_MARGIN_MS }
}

/** Returns the stored months that can hold a record of the days in `range`, oldest first. */
export function listMonthKeysInRange(collection: MonthlyCollection<unknown>, range: DayRange): MonthKey[] {
  const { startMs, endMs } = widenRange(range)
  const firstMonthKey = getMonthKey(startMs)
  const lastMonthKey = getMonthKey(endMs)
  return listMonthKeys(collection).filter(monthKey => monthKey >= firstMonthKey && monthKey <= lastMonthKey)
}

function listRecordsInRange<Item extends { utcOffsetMinutes: number }>(
  collection: MonthlyCollection<Item>,
  range: DayRange,
  dayStartHour: number,
  getInstantMs: (record: Item) => number,
): Item[] {
  const { startMs, endMs } = widenRange(range)
  return listMonthKeysInRange(collection, range)
    .flatMap(monthKey => listMonthRecords(collection, monthKey))
    .filter(record => getInstantMs(record) >= startMs && getInstantMs(record) <= endMs)
    .filter((record) => {
      const day = getDayKey(getInstantMs(record), record.utcOffsetMinutes, dayStartHour)
      return day >= range.firstDay && day <= range.lastDay
    })
}

/** Returns the sessions of the days in `range`, oldest first. */
export function listSessionsInRange(sessions: Log['sessions'], range: DayRange, dayStartHour: number): Session[] {
  return listRecordsInRange(sessions, range, dayStartHour, session => session.startedAt)
}

/** Returns the feeds of the days in `range`, oldest first. */
export function listFeedsInRange(feeds: Log['feeds'], range: DayRange, dayStartHour: number): Feed[] {
  return listRecordsInRange(feeds, range, dayStartHour, feed => feed.fedAt)
}

/** Returns the latest session that has started by `nowMs`. */
export function findLastSession(sessions: Log['sessions'], nowMs: number): Session | null {
  return findLatestRecord(sessions, session => session.startedAt <= nowMs)
}

export function findSession(sessions: Log['sessions'], sessionId: string): Session | null {
  return findLatestRecord(sessions, session => session.id === sessionId)
}

/** Finds a bag in any state. */
export function findBag(log: Pick<Log, 'bags' | 'archivedBags'>, bagId: string): Bag | null {
  return log.bags.find(bag => bag.id === bagId) ?? findLatestRecord(log.archivedBags, bag => bag.id === bagId)
}
