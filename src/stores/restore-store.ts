import { getAutomaticBackupName } from '@/domain/backup/automatic-backups'
import { MAX_BACKUP_BYTE_COUNT } from '@/domain/backup/backup-format'
import { createBackup } from '@/domain/backup/create-backup'
import { restoreLog } from '@/domain/backup/restore-log'
import { createRestorePreview } from '@/domain/backup/restore-preview'
import { createFailure } from '@/domain/result'

import { runInSlices } from './run-in-slices'
import { createStepController } from './step-store'

import type { AutomaticBackupStore } from './automatic-backup-store'
import type { CoreStores } from './core-stores'
import type { StepStore } from './step-store'
import type { AutomaticBackup } from '@/domain/backup/automatic-backups'
import type { Backup } from '@/domain/backup/backup-format'
import type { ParseBackupError } from '@/domain/backup/parse-backup'
import type { RestorePreview } from '@/domain/backup/restore-preview'
import type { Result } from '@/domain/result'
import type { Files, ReadFileError, WriteFileError } from '@/services/files'
import type { Services } from '@/services/services'

export interface RestoreError extends Pick<ParseBackupError, 'path'> {
  code: ParseBackupError['code'] | ReadFileError | WriteFileError
}

type RestoreStep
  = | { name: 'idle' | 'picking' | 'validating' }
    | { name: 'confirming' | 'restoring', preview: RestorePreview }
    | { name: 'failed', error: RestoreError }

/** Opens a backup, previews it, and restores it once the user confirms. */
export interface RestoreStore extends StepStore<RestoreStep> {
  pickBackupFile: () => Promise<void>
  openAutomaticBackup: (backup: AutomaticBackup) => Promise<void>
  /** Resolves with true if the log was replaced. */
  confirmRestore: () => Promise<boolean>
  /** Leaves the log as it is, from any step. */
  cancelRestore: () => void
}

export function createRestoreStore(
  { clockStore, logStore }: CoreStores,
  { files, random }: Pick<Services, 'files' | 'random'>,
  automaticBackupStore: AutomaticBackupStore,
): RestoreStore {
  const { store, enterStep, reportProgress } = createStepController<RestoreStep>({ name: 'idle' })

  async function openBackup(readFile: () => ReturnType<Files['pickTextFile']>): Promise<void> {
    if (store.getState().step.name === 'picking') {
      return
    }
    const pickingSignal = enterStep({ name: 'picking' })
    const file = await readFile()
    if (pickingSignal.aborted) {
      return
    }
    if (!file.ok) {
      enterStep(file.error === 'cancelled' ? { name: 'idle' } : { name: 'failed', error: { code: file.error } })
      return
    }
    const job = createRestorePreview(file.value.text, logStore.getState().log, clockStore.refreshClock())
    const preview = await runInSlices(job, { signal: enterStep({ name: 'validating' }), onProgress: reportProgress })
    if (preview) {
      enterStep(preview.ok ? { name: 'confirming', preview: preview.value } : { name: 'failed', error: preview.error })
    }
  }

  async function replaceLog(backup: Backup, signal: AbortSignal): Promise<Result<null, WriteFileError | 'cancelled'>> {
    const { log } = logStore.getState()
    const nowMs = clockStore.refreshClock()
    const currentBackup = await runInSlices(createBackup(log, nowMs), { signal, onProgress: reportProgress })
    const writeResult = currentBackup && await automaticBackupStore.writeBackup('before-restore', currentBackup)
    if (!writeResult || signal.aborted) {
      return createFailure('cancelled')
    }
    if (!writeResult.ok) {
      return writeResult
    }
    // A record that was saved in the meantime is not in the file that was just written.
    return logStore.getState().log === log
      ? logStore.replaceLog(restoreLog(log, backup, { nowMs, createId: random.createId }))
      : replaceLog(backup, signal)
  }

  async function confirmRestore(): Promise<boolean> {
    const { step } = store.getState()
    if (step.name !== 'confirming') {
      return false
    }
    const result = await replaceLog(step.preview.backup, enterStep({ ...step, name: 'restoring' }))
    if (result.ok) {
      await automaticBackupStore.acknowledgeDataLoss()
      enterStep({ name: 'idle' })
    }
    else if (result.error !== 'cancelled') {
      enterStep({ name: 'failed', error: { code: result.error } })
    }
    return result.ok
  }

  return {
    ...store,
    pickBackupFile: () => openBackup(() => files.pickTextFile(MAX_BACKUP_BYTE_COUNT)),
    openAutomaticBackup: backup => openBackup(() => files.readBackupFile(getAutomaticBackupName(backup))),
    confirmRestore,
    cancelRestore: () => void enterStep({ name: 'idle' }),
  }
}
