import { z } from 'zod'

import { parseJson } from '@/domain/json'

import type { KeyValueStore } from './key-value-store'

const JOURNAL_KEY = 'journal'

const writeSchema = z.object({ key: z.string(), value: z.string().nullable() })

/** The final value of one key. Null removes the key. */
export type Write = z.infer<typeof writeSchema>

/** Adds transactions to a key-value store. */
export interface JournaledStore {
  getValue: (key: string) => string | null
  listKeys: () => string[]
  /** Commits every write, or throws and commits none. */
  commitWrites: (writes: readonly Write[]) => void
  /** The journal found at launch, if it could not be parsed. The caller quarantines it. */
  unreadableJournal: { key: string, value: string } | null
}

export function openJournaledStore(store: KeyValueStore): JournaledStore {
  const journalText = store.getValue(JOURNAL_KEY)
  const journal = z.array(writeSchema).safeParse(parseJson(journalText ?? '[]'))
  let pendingWrites: readonly Write[] = journal.data ?? []

  function applyWrite({ key, value }: Write): void {
    if (value === null) {
      store.removeValue(key)
    }
    else {
      store.setValue(key, value)
    }
  }

  function replayJournal(): void {
    if (pendingWrites.length > 0) {
      pendingWrites.forEach(applyWrite)
      store.removeValue(JOURNAL_KEY)
      pendingWrites = []
    }
  }

  function tryReplayJournal(): void {
    try {
      replayJournal()
    }
    catch {
      // The transaction is committed: reads see `pendingWrites`, and the next commit replays them first.
    }
  }

  function commitWrites(writes: readonly Write[]): void {
    replayJournal()
    if (writes.length <= 1) {
      writes.forEach(applyWrite)
      return
    }
    // Only `replayJournal` may remove the journal, after it has applied every other write.
    const dataWrites = writes.filter(write => write.key !== JOURNAL_KEY)
    store.setValue(JOURNAL_KEY, JSON.stringify(dataWrites))
    pendingWrites = dataWrites
    tryReplayJournal()
  }

  function getValue(key: string): string | null {
    const pendingWrite = pendingWrites.findLast(write => write.key === key)
    return pendingWrite ? pendingWrite.value : store.getValue(key)
  }

  function listKeys(): string[] {
    const pendingKeys = new Set(pendingWrites.map(write => write.key))
    return [...store.listKeys().filter(key => !pendingKeys.has(key)), ...[...pendingKeys].filter(key => getValue(key) !== null)]
  }

  tryReplayJournal()
  const unreadableJournal = journalText === null || journal.success ? null : { key: JOURNAL_KEY, value: journalText }
  return { getValue, listKeys, commitWrites, unreadableJournal }
}
