import { createStore } from 'zustand/vanilla'

import { createSuccess } from '@/domain/result'
import { diffLog, readLog } from '@/storage/log-storage'

import type { ToastStore } from './toast-store'
import type { Log, RuleContext } from '@/domain/log/log'
import type { Result } from '@/domain/result'
import type { Storage, WriteResult } from '@/storage/storage'
import type { StoreApi } from 'zustand/vanilla'

interface LogState {
  log: Log
  /** True while a draft in `log` has changes that storage refused. */
  hasUnsavedDraft: boolean
}

/** Each method shows a toast when its write fails, so callers need not handle `write_failed`. */
export interface LogStore extends Omit<StoreApi<LogState>, 'setState'> {
  /** Applies a rule in one undoable transaction. A refused or failed one changes nothing. */
  commitRule: <Reason = never>(rule: (log: Log, context: RuleContext) => Result<Log, Reason>) => WriteResult<Reason>
  /** `commitRule` for a change that cannot be refused. */
  commitChange: (change: (log: Log, context: RuleContext) => Log) => WriteResult
  /** Stores a change to a draft. If the write fails, the change stays in memory and joins the next write. */
  writeDraft: (change: (log: Log) => Log) => void
  /** Replaces the whole log in one transaction that cannot be undone. */
  replaceLog: (log: Log) => WriteResult
  undoTransaction: () => void
}

interface LogStoreDependencies {
  storage: Storage
  toastStore: ToastStore
  createRuleContext: () => RuleContext
}

export function createLogStore({ storage, toastStore, createRuleContext }: LogStoreDependencies): LogStore {
  let storedLog = readLog(storage)
  let undoLog: Log | null = null
  const { setState, ...store } = createStore<LogState>(() => ({ log: storedLog, hasUnsavedDraft: false }))

  function writeLog(log: Log, nextUndoLog: Log | null): WriteResult {
    const result = storage.commitWrites(diffLog(storedLog, log))
    if (!result.ok) {
      toastStore.showWriteFailure()
      return result
    }
    storedLog = log
    undoLog = nextUndoLog
    toastStore.dismissUndoToast()
    setState({ log, hasUnsavedDraft: false })
    return result
  }

  function commitRule<Reason>(rule: (log: Log, context: RuleContext) => Result<Log, Reason>): WriteResult<Reason> {
    const context = createRuleContext()
    const { log } = store.getState()
    const result = rule(log, context)
    return result.ok ? writeLog(result.value, log) : result
  }

  function writeDraft(change: (log: Log) => Log): void {
    const log = change(store.getState().log)
    if (log !== store.getState().log && !writeLog(log, null).ok) {
      undoLog = null
      setState({ log, hasUnsavedDraft: true })
    }
  }

  function undoTransaction(): void {
    if (undoLog) {
      writeLog(undoLog, null)
    }
  }

  return {
    ...store,
    commitRule,
    commitChange: change => commitRule<never>((log, context) => createSuccess(change(log, context))),
    writeDraft,
    replaceLog: log => writeLog(log, null),
    undoTransaction,
  }
}
