import { z } from 'zod'
import { createStore } from 'zustand/vanilla'

import {
  getAutomaticBackupName,
  isDailyBackupDue,
  listAutomaticBackups,
  listObsoleteBackups,
} from '@/domain/backup/automatic-backups'
import { countRecords } from '@/domain/backup/backup-format'
import { createBackup, serializeBackup } from '@/domain/backup/create-backup'
import { createFailure, createSuccess } from '@/domain/result'
import { defineObjectDocument } from '@/storage/document'
import { createWrite } from '@/storage/storage'

import { createDocumentStore } from './document-store'
import { runInSlices } from './run-in-slices'

import type { CoreStores } from './core-stores'
import type { AutomaticBackup } from '@/domain/backup/automatic-backups'
import type { Backup } from '@/domain/backup/backup-format'
import type { Result } from '@/domain/result'
import type { BackupFiles, WriteFileError } from '@/services/files'
import type { WriteResult } from '@/storage/storage'
import type { StoreApi } from 'zustand/vanilla'

const dataLossDocument = defineObjectDocument(
  'dataLoss',
  z.object({
    acknowledgedQuarantineCount: z.int().nonnegative(),
    /** Backup files that exist while this is false have outlived the stored data. */
    areBackupFilesExpected: z.boolean(),
  }),
  { acknowledgedQuarantineCount: 0, areBackupFilesExpected: false },
)

interface AutomaticBackupState {
  /** Newest first. */
  backups: readonly AutomaticBackup[]
  /** Stored data was unreadable or missing, and the user has neither restored a backup nor dismissed the notice. */
  hasDataLoss: boolean
}

export interface AutomaticBackupStore extends Omit<StoreApi<AutomaticBackupState>, 'setState'> {
  refreshState: () => Promise<void>
  /** Writes nothing for an empty log. */
  writeBackup: (kind: AutomaticBackup['kind'], backup: Backup) => Promise<Result<null, WriteFileError>>
  /** Writes today's backup unless it exists or `hasDataLoss` is set. After a failure it waits for the next call. */
  ensureDailyBackup: () => Promise<void>
  acknowledgeDataLoss: () => Promise<void>
  /** Deletes every automatic backup and every quarantined value. */
  eraseRecoveryData: () => Promise<WriteResult>
}

export function createAutomaticBackupStore(core: CoreStores, files: BackupFiles): AutomaticBackupStore {
  const { clockStore, logStore, storage } = core
  const dataLossStore = createDocumentStore(core, dataLossDocument)
  const { setState, ...store } = createStore<AutomaticBackupState>(() => ({ backups: [], hasDataLoss: false }))
  let pendingDailyBackup: Promise<void> | null = null

  async function refreshState(): Promise<void> {
    const fileNames = await files.listBackupFiles()
    const backups = fileNames.ok ? listAutomaticBackups(fileNames.value) : []
    const { acknowledgedQuarantineCount, areBackupFilesExpected } = dataLossStore.getState()
    const hasNewQuarantine = storage.listQuarantinedKeys().length > acknowledgedQuarantineCount
    setState({ backups, hasDataLoss: hasNewQuarantine || (backups.length > 0 && !areBackupFilesExpected) })
  }

  async function writeBackup(kind: AutomaticBackup['kind'], backup: Backup): Promise<Result<null, WriteFileError>> {
    const recordCount = countRecords(backup)
    if (recordCount === 0) {
      return createSuccess(null)
    }
    const newBackup = { kind, createdAt: backup.createdAt, recordCount, quarantineCount: storage.listQuarantinedKeys().length }
    const obsoleteBackups = listObsoleteBackups(store.getState().backups, newBackup)
    const result = await files.writeBackupFile({ name: getAutomaticBackupName(newBackup), text: serializeBackup(backup) })
    if (result.ok) {
      dataLossStore.updateDocument({ areBackupFilesExpected: true })
      await files.deleteBackupFiles(obsoleteBackups.map(getAutomaticBackupName))
      await refreshState()
    }
    return result
  }

  async function writeDailyBackup(): Promise<void> {
    await refreshState()
    const { nowMs } = clockStore.getState()
    if (store.getState().hasDataLoss || !isDailyBackupDue(store.getState().backups, nowMs)) {
      return
    }
    const backup = await runInSlices(createBackup(logStore.getState().log, nowMs))
    // Reading every month can reveal an unreadable one.
    await refreshState()
    if (!store.getState().hasDataLoss) {
      await writeBackup('daily', backup)
    }
  }

  function ensureDailyBackup(): Promise<void> {
    pendingDailyBackup ??= writeDailyBackup().finally(() => pendingDailyBackup = null)
    return pendingDailyBackup
  }

  function acknowledgeDataLoss(): Promise<void> {
    const acknowledgedQuarantineCount = storage.listQuarantinedKeys().length
    dataLossStore.updateDocument({ acknowledgedQuarantineCount, areBackupFilesExpected: true })
    return refreshState()
  }

  async function eraseRecoveryData(): Promise<WriteResult> {
    await pendingDailyBackup
    const fileNames = await files.listBackupFiles()
    const results = [
      fileNames.ok ? await files.deleteBackupFiles(fileNames.value) : fileNames,
      storage.commitWrites(storage.listQuarantinedKeys().map(key => createWrite(key, null))),
      dataLossStore.updateDocument(dataLossDocument.defaultValue),
    ]
    await refreshState()
    return results.every(result => result.ok) ? createSuccess(null) : createFailure('write_failed')
  }

  return { ...store, refreshState, writeBackup, ensureDailyBackup, acknowledgeDataLoss, eraseRecoveryData }
}
