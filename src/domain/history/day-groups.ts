import { listMonthKeys, listMonthRecords } from '@/domain/log/monthly-collection'

import type { MonthlyCollection } from '@/domain/log/monthly-collection'
import type { DayKey } from '@/domain/time'

export interface DayGroup<Item> {
  day: DayKey
  /** Oldest first. */
  records: Item[]
}

export function compareByDayDescending(first: { day: DayKey }, second: { day: DayKey }): number {
  return first.day < second.day ? 1 : -1
}

/** Returns the days that `records` cover, newest first. */
export function groupByDay<Item>(records: readonly Item[], getDay: (record: Item) => DayKey): DayGroup<Item>[] {
  const groups = new Map<DayKey, DayGroup<Item>>()
  for (const record of records) {
    const day = getDay(record)
    const group = groups.get(day) ?? { day, records: [] }
    group.records.push(record)
    groups.set(day, group)
  }
  return [...groups.values()].sort(compareByDayDescending)
}

/** Yields each day that has records, newest first. A month is loaded only when the iteration reaches it. */
export function* iterateDayGroups<Item>(
  collection: MonthlyCollection<Item>,
  getDay: (record: Item) => DayKey,
): Generator<DayGroup<Item>, void, void> {
  let pendingRecords: Item[] = []
  for (const monthKey of listMonthKeys(collection).reverse()) {
    const groups = groupByDay([...listMonthRecords(collection, monthKey), ...pendingRecords], getDay)
    // Months are partitioned in UTC, so an older month can hold records of this month's first day.
    const lastIncompleteDay = `${monthKey}-01`
    yield* groups.filter(group => group.day > lastIncompleteDay)
    pendingRecords = groups.filter(group => group.day <= lastIncompleteDay).flatMap(group => group.records)
  }
  yield* groupByDay(pendingRecords, getDay)
}
