import { z } from 'zod'

import { parseJson } from '@/domain/json'
import { createFailure, createSuccess } from '@/domain/result'

import { defineNullableDocument } from './document'
import { openJournaledStore } from './journal'

import type { DocumentDefinition } from './document'
import type { Write } from './journal'
import type { KeyValueStore } from './key-value-store'
import type { Result } from '@/domain/result'

const FORMAT_VERSION = 1
const QUARANTINE_PREFIX = 'quarantine/'

const formatVersionDocument = defineNullableDocument('formatVersion', z.int().positive())

export type WriteResult<Reason = never> = Result<null, Reason | 'write_failed'>

/** Validated, transactional access to the stored documents. */
export interface Storage {
  listKeys: () => string[]
  /** Reads and validates a document. An unreadable value is quarantined and its valid part returned. */
  readDocument: <Value>(definition: DocumentDefinition<Value>) => Value
  commitWrites: (writes: readonly Write[]) => WriteResult
  listQuarantinedKeys: () => string[]
  /** `listener` runs during the read that quarantines a value, which can be inside a render. */
  subscribeToQuarantine: (listener: () => void) => () => void
}

export function createWrite(key: string, value: unknown): Write {
  return { key, value: value === null ? null : JSON.stringify(value) }
}

function createStorage(keyValueStore: KeyValueStore): Storage {
  const store = openJournaledStore(keyValueStore)
  const quarantineListeners = new Set<() => void>()
  // Writes that could not be committed yet. They lead the next transaction, so that an unreadable
  // value is never overwritten before its copy exists.
  let quarantineWrites: Write[] = []

  function commitWrites(writes: readonly Write[]): WriteResult {
    try {
      store.commitWrites([...quarantineWrites, ...writes])
    }
    catch {
      return createFailure('write_failed')
    }
    quarantineWrites = []
    return createSuccess(null)
  }

  function listQuarantinedKeys(): string[] {
    return [...store.listKeys(), ...quarantineWrites.map(write => write.key)].filter(key => key.startsWith(QUARANTINE_PREFIX))
  }

  function quarantineValue(key: string, unreadableText: string, salvagedValue: unknown): void {
    const quarantineKey = `${QUARANTINE_PREFIX}${listQuarantinedKeys().length}/${key}`
    quarantineWrites.push({ key: quarantineKey, value: unreadableText }, createWrite(key, salvagedValue))
    commitWrites([])
    quarantineListeners.forEach(listener => listener())
  }

  function readDocument<Value>({ key, schema, defaultValue, salvageValue }: DocumentDefinition<Value>): Value {
    const text = store.getValue(key)
    if (text === null) {
      return defaultValue
    }
    const json = parseJson(text)
    const validation = schema.safeParse(json)
    if (validation.success) {
      return validation.data
    }
    const salvagedValue = salvageValue(json)
    quarantineValue(key, text, salvagedValue)
    return salvagedValue
  }

  function subscribeToQuarantine(listener: () => void): () => void {
    quarantineListeners.add(listener)
    return () => quarantineListeners.delete(listener)
  }

  if (store.unreadableJournal) {
    quarantineValue(store.unreadableJournal.key, store.unreadableJournal.value, null)
  }
  return { listKeys: store.listKeys, readDocument, commitWrites, listQuarantinedKeys, subscribeToQuarantine }
}

/** Opens the stored data and replays a pending transaction. Data in a newer format is left untouched. */
export function openStorage(keyValueStore: KeyValueStore): Result<Storage, 'newer_format'> {
  if (Number(keyValueStore.getValue(formatVersionDocument.key)) > FORMAT_VERSION) {
    return createFailure('newer_format')
  }
  const storage = createStorage(keyValueStore)
  if (storage.readDocument(formatVersionDocument) === null) {
    // MMKV overwrites an instance that holds a single key in place, so two keys are permanent.
    storage.commitWrites([createWrite('formatName', 'milkwell'), createWrite(formatVersionDocument.key, FORMAT_VERSION)])
  }
  return createSuccess(storage)
}
