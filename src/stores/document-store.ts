import { createStore } from 'zustand/vanilla'

import { createWrite } from '@/storage/storage'

import type { ToastStore } from './toast-store'
import type { DocumentDefinition } from '@/storage/document'
import type { Storage, WriteResult } from '@/storage/storage'
import type { StoreApi } from 'zustand/vanilla'

/** Stored state outside the log: no backup holds it, and writing it does not dismiss Undo. */
export interface DocumentStore<Value> extends Omit<StoreApi<Value>, 'setState'> {
  /** Stores the changes, then updates the state. A failed write shows a toast and changes nothing. */
  updateDocument: (changes: Partial<Value>) => WriteResult
}

export function createDocumentStore<Value extends object>(
  { storage, toastStore }: { storage: Storage, toastStore: ToastStore },
  definition: DocumentDefinition<Value>,
): DocumentStore<Value> {
  const { setState, ...store } = createStore<Value>(() => storage.readDocument(definition))

  function updateDocument(changes: Partial<Value>): WriteResult {
    const value = { ...store.getState(), ...changes }
    const result = storage.commitWrites([createWrite(definition.key, value)])
    if (result.ok) {
      setState(value)
    }
    else {
      toastStore.showWriteFailure()
    }
    return result
  }

  return { ...store, updateDocument }
}
