import { getFeedDay, getSessionDay } from '@/domain/log/queries'
import { getSessionTotalMl } from '@/domain/records/session'
import { indexTagsByDay } from '@/domain/tags/day-tags'
import { sumMl } from '@/domain/volume'

import { compareByDayDescending, iterateDayGroups } from './day-groups'

import type { DayGroup } from './day-groups'
import type { Log } from '@/domain/log/log'
import type { Feed } from '@/domain/records/feed'
import type { Session } from '@/domain/records/session'
import type { DayKey } from '@/domain/time'

/** The number of records that History lists at first, and adds each time it nears its end. */
export const HISTORY_PAGE_SIZE = 100

export type HistoryKind = 'pump' | 'feed'
type HistoryRecord = Session | Feed

/** The parts of the log that History and Stats read, and the days that they may show. */
export interface HistorySource extends Pick<Log, 'sessions' | 'feeds' | 'dayTags'> {
  dayStartHour: number
  today: DayKey
  /** Null when every day is visible. */
  firstVisibleDay: DayKey | null
}

export interface DayItem {
  type: 'day'
  day: DayKey
  totalMl: number
  recordCount: number
  tags: readonly string[]
}

interface RecordItem {
  type: 'record'
  record: HistoryRecord
  isFirst: boolean
  isLast: boolean
}

export type HistoryItem = DayItem | RecordItem

interface HistoryExtent {
  recordCount: number
  /** Whether records precede the listed ones, and if so whether the free version hides them. */
  olderRecords: 'none' | 'available' | 'hidden'
}

interface History extends HistoryExtent {
  /** Each day followed by its records, newest first. */
  items: HistoryItem[]
}

interface Page extends HistoryExtent {
  groups: DayGroup<HistoryRecord>[]
}

export function isDayVisible(day: DayKey, { firstVisibleDay }: HistorySource): boolean {
  return firstVisibleDay === null || day >= firstVisibleDay
}

export function isFeed(record: HistoryRecord): record is Feed {
  return 'fedAt' in record
}

function readPage(source: HistorySource, kind: HistoryKind, minRecordCount: number): Page {
  const allGroups = kind === 'pump'
    ? iterateDayGroups(source.sessions, session => getSessionDay(session, source.dayStartHour))
    : iterateDayGroups(source.feeds, feed => getFeedDay(feed, source.dayStartHour))
  const groups: Page['groups'] = []
  let recordCount = 0

  for (const group of allGroups) {
    if (!isDayVisible(group.day, source)) {
      return { groups, recordCount, olderRecords: 'hidden' }
    }
    if (recordCount >= minRecordCount) {
      return { groups, recordCount, olderRecords: 'available' }
    }
    groups.push(group)
    recordCount += group.records.length
  }
  return { groups, recordCount, olderRecords: 'none' }
}

/** Returns the days that are listed without a record, so that their tags can be edited: today, and for pumps each tagged day. */
function listEmptyDays(source: HistorySource, kind: HistoryKind, { groups, olderRecords }: Page): DayKey[] {
  const taggedDays = kind === 'pump' ? source.dayTags.map(dayTag => dayTag.date) : []
  const recordDays = new Set(groups.map(group => group.day))
  const pageEndDay = olderRecords === 'available' ? groups.at(-1)?.day : undefined
  return [...new Set([source.today, ...taggedDays])]
    .filter(day => !recordDays.has(day) && isDayVisible(day, source) && (pageEndDay === undefined || day > pageEndDay))
}

/** Lists whole days, newest first, until they hold `minRecordCount` records. Older months stay unloaded. */
export function buildHistory(source: HistorySource, kind: HistoryKind, minRecordCount: number): History {
  const page = readPage(source, kind, minRecordCount)
  const tagsByDay = indexTagsByDay(source.dayTags)
  const items = page.groups
    .concat(listEmptyDays(source, kind, page).map(day => ({ day, records: [] })))
    .sort(compareByDayDescending)
    .flatMap(({ day, records }): HistoryItem[] => {
      const totalMl = sumMl(records.map(record => isFeed(record) ? record.amountMl : getSessionTotalMl(record)))
      const recordItems = [...records].reverse().map((record, index): RecordItem =>
        ({ type: 'record', record, isFirst: index === 0, isLast: index === records.length - 1 }))
      return [{ type: 'day', day, totalMl, recordCount: records.length, tags: tagsByDay.get(day) ?? [] }, ...recordItems]
    })
  return { items, recordCount: page.recordCount, olderRecords: page.olderRecords }
}
