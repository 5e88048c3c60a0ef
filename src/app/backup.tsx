import { useEffect } from 'react'
import { useStore } from 'zustand'

import { BackupOverview } from '@/components/backup/backup-overview'
import { RestoreScreen } from '@/components/backup/restore-screen'
import { useStores } from '@/hooks/use-stores'

import type { ReactNode } from 'react'

export default function BackupRoute(): ReactNode {
  const { restoreStore } = useStores().backupStore
  const stepName = useStore(restoreStore, state => state.step.name)

  // Leaving the screen abandons a restore that has not replaced the log yet.
  useEffect(() => restoreStore.cancelRestore, [restoreStore])

  return stepName === 'idle' || stepName === 'picking' ? <BackupOverview /> : <RestoreScreen />
}
