import { bagSchema } from '@/domain/records/bag'
import { bagDraftSchema } from '@/domain/records/bag-draft'
import { dayTagSchema } from '@/domain/records/day-tag'
import { feedSchema } from '@/domain/records/feed'
import { feedDraftSchema } from '@/domain/records/feed-draft'
import { pitcherSchema } from '@/domain/records/pitcher'
import { DEFAULT_REMINDER, reminderSchema } from '@/domain/records/reminder'
import { sessionSchema } from '@/domain/records/session'
import { sessionDraftSchema, sessionFormSchema } from '@/domain/records/session-draft'
import { DEFAULT_SETTINGS, settingsSchema } from '@/domain/records/settings'

import { defineListDocument, defineNullableDocument, defineObjectDocument } from './document'
import { createWrite } from './storage'

import type { Write } from './journal'
import type { Storage } from './storage'
import type { Log } from '@/domain/log/log'
import type { MonthlyCollection, Partition } from '@/domain/log/monthly-collection'
import type { z } from 'zod'

// Each part of the log is stored under its property name; a collection under `<name>/<YYYY-MM>`.
const COLLECTION_NAMES = ['sessions', 'feeds', 'archivedBags'] as const
type CollectionName = typeof COLLECTION_NAMES[number]

function createLazyPartition<Item>(storage: Storage, key: string, schema: z.ZodType<Item>): Partition<Item> {
  let records: readonly Item[] | undefined
  return { getRecords: () => records ??= storage.readDocument(defineListDocument(key, schema)) }
}

/** Reads the log's documents. Each month of a collection is read on first use. */
export function readLog(storage: Storage): Log {
  const keys = storage.listKeys()

  function openCollection<Item>(name: CollectionName, schema: z.ZodType<Item>): MonthlyCollection<Item> {
    const prefix = `${name}/`
    const partitionKeys = keys.filter(key => key.startsWith(prefix))
    return new Map(partitionKeys.map(key => [key.slice(prefix.length), createLazyPartition(storage, key, schema)]))
  }

  return {
    sessions: openCollection('sessions', sessionSchema),
    feeds: openCollection('feeds', feedSchema),
    archivedBags: openCollection('archivedBags', bagSchema),
    bags: storage.readDocument(defineListDocument('bags', bagSchema)),
    pitcher: storage.readDocument(defineNullableDocument('pitcher', pitcherSchema)),
    dayTags: storage.readDocument(defineListDocument('dayTags', dayTagSchema)),
    reminder: storage.readDocument(defineObjectDocument('reminder', reminderSchema, DEFAULT_REMINDER)),
    settings: storage.readDocument(defineObjectDocument('settings', settingsSchema, DEFAULT_SETTINGS)),
    sessionDraft: storage.readDocument(defineNullableDocument('sessionDraft', sessionDraftSchema)),
    sessionEditDrafts: storage.readDocument(defineListDocument('sessionEditDrafts', sessionFormSchema)),
    bagDrafts: storage.readDocument(defineListDocument('bagDrafts', bagDraftSchema)),
    feedDrafts: storage.readDocument(defineListDocument('feedDrafts', feedDraftSchema)),
  }
}

function diffCollection(name: CollectionName, stored: MonthlyCollection<unknown>, next: MonthlyCollection<unknown>): Write[] {
  if (stored === next) {
    return []
  }
  return [...new Set([...stored.keys(), ...next.keys()])]
    .filter(monthKey => stored.get(monthKey) !== next.get(monthKey))
    .map(monthKey => createWrite(`${name}/${monthKey}`, next.get(monthKey)?.getRecords() ?? null))
}

function getDocuments({ sessions, feeds, archivedBags, ...documents }: Log): Record<string, unknown> {
  return documents
}

/** Returns the writes that turn `storedLog` into `nextLog`. Parts are compared by identity. */
export function diffLog(storedLog: Log, nextLog: Log): Write[] {
  const storedDocuments = getDocuments(storedLog)
  return [
    ...COLLECTION_NAMES.flatMap(name => diffCollection(name, storedLog[name], nextLog[name])),
    ...Object.entries(getDocuments(nextLog))
      .filter(([key, value]) => value !== storedDocuments[key])
      .map(([key, value]) => createWrite(key, value)),
  ]
}
