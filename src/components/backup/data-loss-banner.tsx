import { router } from 'expo-router'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { useStore } from 'zustand'

import { Banner } from '@/components/ui/banner'
import { findLatestDailyBackup } from '@/domain/backup/automatic-backups'
import { useFormatter } from '@/hooks/use-formatter'
import { useStores } from '@/hooks/use-stores'

import type { ReactNode } from 'react'

/** Says that stored data was unreadable, and offers the latest daily backup or else the file picker. */
export function DataLossBanner(): ReactNode {
  const { automaticBackupStore, restoreStore } = useStores().backupStore
  const { formatDate } = useFormatter()
  const { backups, hasDataLoss } = useStore(automaticBackupStore)
  const dailyBackup = findLatestDailyBackup(backups)
  const offer = dailyBackup
    ? `There’s a backup from ${formatDate(dailyBackup.createdAt)}.`
    : 'If something is missing, restore a backup file.'

  function handleRestore(): void {
    router.navigate('/backup')
    void (dailyBackup ? restoreStore.openAutomaticBackup(dailyBackup) : restoreStore.pickBackupFile())
  }

  return hasDataLoss && (
    <Banner
      icon={TriangleAlert}
      tone="warning"
      message={`Some saved data couldn’t be read. ${offer}`}
      action={{ label: dailyBackup ? 'Review' : 'Restore', onPress: handleRestore }}
      onDismiss={() => void automaticBackupStore.acknowledgeDataLoss()}
    />
  )
}
