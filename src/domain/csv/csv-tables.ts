import { formatUtcOffset } from '@/domain/format/utc-offset'
import { changeRecords, listMonthRecords } from '@/domain/log/monthly-collection'
import { getFeedDay, getSessionDay } from '@/domain/log/queries'
import { isArchivedBag } from '@/domain/records/bag'
import { getSessionDurationMs, getSessionTotalMl } from '@/domain/records/session'
import { isExpired } from '@/domain/stash/expiry'
import { indexTagsByDay } from '@/domain/tags/day-tags'
import { getLocalDayKey, getUtcOffsetMinutes, MINUTE_MS } from '@/domain/time'

import type { Dataset } from './csv-request'
import type { CellValue, CsvColumn } from './csv-writer'
import type { Log } from '@/domain/log/log'
import type { MonthKey, MonthlyCollection } from '@/domain/log/monthly-collection'
import type { Session } from '@/domain/records/session'
import type { DayKey } from '@/domain/time'

export interface ExportRow {
  id: string
  day: DayKey
  /** Deferred, because a preview counts every row and formats only a few. */
  getValues: () => CellValue[]
}

/** One kind of record as columns and rows. */
export interface ExportTable {
  columns: readonly CsvColumn[]
  collection: MonthlyCollection<unknown>
  listRows: (monthKey: MonthKey) => ExportRow[]
}

interface Column<Item> extends CsvColumn {
  getValue: (record: Item, day: DayKey) => CellValue
}

const DAY_COLUMN: Column<unknown> = { name: 'Day', getValue: (_record, day) => day }

/** Formats as `YYYY-MM-DD HH:mm`, in the phone's time zone unless a record's offset is given. */
function formatTimestamp(instantMs: number | null, utcOffsetMinutes?: number): string | null {
  if (instantMs === null) {
    return null
  }
  const offsetMs = (utcOffsetMinutes ?? getUtcOffsetMinutes(instantMs)) * MINUTE_MS
  return new Date(instantMs + offsetMs).toISOString().slice(0, 16).replace('T', ' ')
}

function getDurationMin(session: Session): number | null {
  const durationMs = getSessionDurationMs(session)
  return durationMs === null ? null : Math.round(durationMs / MINUTE_MS)
}

function createTagsColumn(dayTags: Log['dayTags']): Column<unknown> {
  const tagsByDay = indexTagsByDay(dayTags)
  return { name: 'Tags', type: 'text', getValue: (_record, day) => tagsByDay.get(day)?.join(', ') ?? null }
}

function defineTable<Item extends { id: string }>(
  collection: MonthlyCollection<Item>,
  getDay: (record: Item) => DayKey,
  columns: Column<Item>[],
): ExportTable {
  function createRow(record: Item): ExportRow {
    const day = getDay(record)
    return { id: record.id, day, getValues: () => columns.map(column => column.getValue(record, day)) }
  }
  return { columns, collection, listRows: monthKey => listMonthRecords(collection, monthKey).map(createRow) }
}

function createPumpTable({ sessions, dayTags, settings }: Log): ExportTable {
  return defineTable(sessions, session => getSessionDay(session, settings.dayStartHour), [
    DAY_COLUMN,
    { name: 'Start', getValue: session => formatTimestamp(session.startedAt, session.utcOffsetMinutes) },
    { name: 'End', getValue: session => formatTimestamp(session.endedAt, session.utcOffsetMinutes) },
    { name: 'Duration (min)', getValue: getDurationMin },
    { name: 'Side', getValue: session => session.side },
    { name: 'Left', type: 'amount', getValue: session => session.combinedMl === null ? session.leftMl : null },
    { name: 'Right', type: 'amount', getValue: session => session.combinedMl === null ? session.rightMl : null },
    { name: 'Total', type: 'amount', getValue: getSessionTotalMl },
    { name: 'Destination', getValue: session => session.destination },
    createTagsColumn(dayTags),
    { name: 'Note', type: 'text', getValue: session => session.note },
    { name: 'Time zone', getValue: session => formatUtcOffset(session.utcOffsetMinutes) },
  ])
}

function createFeedTable({ feeds, dayTags, settings }: Log): ExportTable {
  return defineTable(feeds, feed => getFeedDay(feed, settings.dayStartHour), [
    DAY_COLUMN,
    { name: 'Time', getValue: feed => formatTimestamp(feed.fedAt, feed.utcOffsetMinutes) },
    { name: 'Amount', type: 'amount', getValue: feed => feed.amountMl },
    { name: 'Source', getValue: feed => feed.source },
    { name: 'Bags used', getValue: feed => feed.draws.length },
    createTagsColumn(dayTags),
    { name: 'Time zone', getValue: feed => formatUtcOffset(feed.utcOffsetMinutes) },
  ])
}

function createBagTable({ bags, archivedBags, dayTags, settings }: Log, nowMs: number): ExportTable {
  const allBags = changeRecords(archivedBags, { added: bags }, bag => bag.pumpedAt)
  return defineTable(allBags, bag => getLocalDayKey(bag.pumpedAt, settings.dayStartHour), [
    DAY_COLUMN,
    { name: 'Pumped', getValue: bag => formatTimestamp(bag.pumpedAt) },
    { name: 'Volume', type: 'amount', getValue: bag => bag.volumeMl },
    { name: 'Remaining', type: 'amount', getValue: bag => bag.remainingMl },
    { name: 'Location', getValue: bag => bag.location.replace('_', ' ') },
    { name: 'State', getValue: bag => !isArchivedBag(bag) && isExpired(bag, nowMs) ? 'expired' : bag.state },
    { name: 'Thawed', getValue: bag => formatTimestamp(bag.thawedAt) },
    { name: 'Expires', getValue: bag => formatTimestamp(bag.expiresAt) },
    createTagsColumn(dayTags),
    { name: 'Label', type: 'text', getValue: bag => bag.label },
    { name: 'Time zone', getValue: bag => formatUtcOffset(getUtcOffsetMinutes(bag.pumpedAt)) },
  ])
}

export function createExportTable(log: Log, dataset: Dataset, nowMs: number): ExportTable {
  switch (dataset) {
    case 'pumps':
      return createPumpTable(log)
    case 'feeds':
      return createFeedTable(log)
    case 'bags':
      return createBagTable(log, nowMs)
  }
}
