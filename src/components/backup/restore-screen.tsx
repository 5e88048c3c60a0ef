import { useStore } from 'zustand'

import { JobStatus } from '@/components/export/job-status'
import { Button } from '@/components/ui/button'
import { EmptyState } from '@/components/ui/empty-state'
import { Screen } from '@/components/ui/screen'
import { useServices } from '@/hooks/use-services'
import { useStores } from '@/hooks/use-stores'

import { RestoreComparison } from './restore-comparison'
import { describeRestoreError } from './restore-messages'

import type { RestorePreview } from '@/domain/backup/restore-preview'
import type { RestoreError } from '@/stores/restore-store'
import type { ReactNode } from 'react'

function RestoreFailure({ error }: { error: RestoreError }): ReactNode {
  const { restoreStore } = useStores().backupStore
  const { title, message } = describeRestoreError(error)
  const isWriteError = error.code === 'disk_full' || error.code === 'write_failed'
  return (
    <EmptyState container="jar" tone="warning" title={title} message={`${message} Your log hasn’t changed.`}>
      {isWriteError
        ? <Button label="Back to backups" onPress={restoreStore.cancelRestore} />
        : <Button label="Choose another file" onPress={() => void restoreStore.pickBackupFile()} />}
    </EmptyState>
  )
}

function RestoreActions({ preview }: { preview: RestorePreview }): ReactNode {
  const { haptics } = useServices()
  const { backupStore: { restoreStore }, toastStore } = useStores()
  const { step, progress } = useStore(restoreStore)
  const isLogEmpty = preview.currentSummary.recordCount === 0

  async function handleConfirm(): Promise<void> {
    if (await restoreStore.confirmRestore()) {
      haptics.playSuccess()
      toastStore.showToast('Backup restored')
    }
  }

  if (progress !== null) {
    return <JobStatus label="Restoring your log" progress={progress} />
  }
  return (
    <Button
      size="large"
      variant={isLogEmpty ? 'primary' : 'danger'}
      label={isLogEmpty ? 'Restore this backup' : 'Replace all my data'}
      isLoading={step.name === 'restoring'}
      onPress={() => void handleConfirm()}
    />
  )
}

/** The steps after a backup is chosen: validation, then the confirmation or the reason for a refusal. */
export function RestoreScreen(): ReactNode {
  const { restoreStore } = useStores().backupStore
  const { step, progress } = useStore(restoreStore)
  const preview = 'preview' in step ? step.preview : null

  return (
    <Screen
      title="Restore"
      navigation="close"
      onNavigate={restoreStore.cancelRestore}
      footer={preview && <RestoreActions preview={preview} />}
    >
      {step.name === 'validating' && <JobStatus label="Checking the backup" progress={progress} />}
      {step.name === 'failed' && <RestoreFailure error={step.error} />}
      {preview && <RestoreComparison preview={preview} />}
    </Screen>
  )
}
