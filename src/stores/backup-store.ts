import { backupDatesSchema, DEFAULT_BACKUP_DATES } from '@/domain/backup/backup-dates'
import { createBackupFile } from '@/domain/backup/create-backup'
import { createSuccess } from '@/domain/result'
import { defineObjectDocument } from '@/storage/document'

import { createAutomaticBackupStore } from './automatic-backup-store'
import { createDocumentStore } from './document-store'
import { createFileDeliveryStore } from './file-delivery-store'
import { createRestoreStore } from './restore-store'

import type { AutomaticBackupStore } from './automatic-backup-store'
import type { CoreStores } from './core-stores'
import type { DeliveryMethod, DeliveryResult, FileDeliveryStore } from './file-delivery-store'
import type { RestoreStore } from './restore-store'
import type { BackupDates } from '@/domain/backup/backup-dates'
import type { Services } from '@/services/services'
import type { WriteResult } from '@/storage/storage'
import type { StoreApi } from 'zustand/vanilla'

export const backupDatesDocument = defineObjectDocument('backupDates', backupDatesSchema, DEFAULT_BACKUP_DATES)

export interface BackupStore extends Omit<StoreApi<BackupDates>, 'setState'> {
  automaticBackupStore: AutomaticBackupStore
  deliveryStore: FileDeliveryStore
  restoreStore: RestoreStore
  shareBackup: () => Promise<DeliveryResult>
  saveBackup: () => Promise<DeliveryResult>
  /** Writes today's automatic backup. The first one starts the interval after which Home suggests a backup. */
  runDailyBackup: () => Promise<void>
  postponeSuggestion: () => void
  /** Deletes the automatic backups, the cached exports, the quarantined values and the backup dates. */
  eraseBackups: () => Promise<WriteResult>
}

export function createBackupStore(core: CoreStores, services: Pick<Services, 'files' | 'random'>): BackupStore {
  const { clockStore, logStore } = core
  const { updateDocument, ...store } = createDocumentStore(core, backupDatesDocument)
  const automaticBackupStore = createAutomaticBackupStore(core, services.files)
  const deliveryStore = createFileDeliveryStore(services.files)

  async function deliverBackup(method: DeliveryMethod): Promise<DeliveryResult> {
    const nowMs = clockStore.refreshClock()
    const result = await deliveryStore.deliverFile(createBackupFile(logStore.getState().log, nowMs), method)
    if (result.ok) {
      updateDocument({ lastBackupAt: nowMs, suggestionIntervalStartedAt: nowMs })
    }
    return result
  }

  function postponeSuggestion(): void {
    updateDocument({ suggestionIntervalStartedAt: clockStore.getState().nowMs })
  }

  async function runDailyBackup(): Promise<void> {
    await automaticBackupStore.ensureDailyBackup()
    if (store.getState().suggestionIntervalStartedAt === null && automaticBackupStore.getState().backups.length > 0) {
      postponeSuggestion()
    }
  }

  async function eraseBackups(): Promise<WriteResult> {
    const results = [
      await automaticBackupStore.eraseRecoveryData(),
      await services.files.deleteSharedFiles(Infinity),
      updateDocument(DEFAULT_BACKUP_DATES),
    ]
    return results.find(result => !result.ok) ?? createSuccess(null)
  }

  return {
    ...store,
    automaticBackupStore,
    deliveryStore,
    restoreStore: createRestoreStore(core, services, automaticBackupStore),
    shareBackup: () => deliverBackup('share'),
    saveBackup: () => deliverBackup('save'),
    runDailyBackup,
    postponeSuggestion,
    eraseBackups,
  }
}
