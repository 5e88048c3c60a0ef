/** A UTC month as `YYYY-MM`. */
export type MonthKey = string

/** The records of one month, oldest first. Storage loads them on the first call. */
export interface Partition<Item> {
  getRecords: () => readonly Item[]
}

/** An immutable collection. A change replaces only the partitions that it affects. */
export type MonthlyCollection<Item> = ReadonlyMap<MonthKey, Partition<Item>>

interface Identified {
  id: string
}

export interface RecordChanges<Item> {
  /** Records as they are stored now. An update lists the stored version here and the new one in `added`. */
  removed?: readonly Item[]
  added?: readonly Item[]
}

export function getMonthKey(instantMs: number): MonthKey {
  return new Date(instantMs).toISOString().slice(0, 7)
}

/** Returns the months that have a partition, oldest first, without loading any. */
export function listMonthKeys(collection: MonthlyCollection<unknown>): MonthKey[] {
  return [...collection.keys()].sort()
}

export function listMonthRecords<Item>(collection: MonthlyCollection<Item>, monthKey: MonthKey): readonly Item[] {
  return collection.get(monthKey)?.getRecords() ?? []
}

/** Returns every record, oldest first. Loads every month. */
export function listAllRecords<Item>(collection: MonthlyCollection<Item>): Item[] {
  return listMonthKeys(collection).flatMap(monthKey => listMonthRecords(collection, monthKey))
}

/** Returns the newest matching record. Loads months, newest first, only until it finds one. */
export function findLatestRecord<Item>(collection: MonthlyCollection<Item>, isMatch: (record: Item) => boolean): Item | null {
  for (const monthKey of listMonthKeys(collection).reverse()) {
    const record = listMonthRecords(collection, monthKey).findLast(isMatch)
    if (record) {
      return record
    }
  }
  return null
}

function groupByMonth<Item>(records: readonly Item[], getInstantMs: (record: Item) => number): Map<MonthKey, Item[]> {
  const groups = new Map<MonthKey, Item[]>()
  for (const record of records) {
    const monthKey = getMonthKey(getInstantMs(record))
    const group = groups.get(monthKey) ?? []
    group.push(record)
    groups.set(monthKey, group)
  }
  return groups
}

export function changeRecords<Item extends Identified>(
  collection: MonthlyCollection<Item>,
  { removed = [], added = [] }: RecordChanges<Item>,
  getInstantMs: (record: Item) => number,
): MonthlyCollection<Item> {
  if (removed.length + added.length === 0) {
    return collection
  }
  const replacedIds = new Set([...removed, ...added].map(record => record.id))
  const addedByMonth = groupByMonth(added, getInstantMs)
  const changedCollection = new Map(collection)

  for (const monthKey of new Set([...groupByMonth(removed, getInstantMs).keys(), ...addedByMonth.keys()])) {
    const records = listMonthRecords(collection, monthKey)
      .filter(record => !replacedIds.has(record.id))
      .concat(addedByMonth.get(monthKey) ?? [])
      .sort((first, second) => getInstantMs(first) - getInstantMs(second))
    if (records.length === 0) {
      changedCollection.delete(monthKey)
    }
    else {
      changedCollection.set(monthKey, { getRecords: () => records })
    }
  }
  return changedCollection
}
