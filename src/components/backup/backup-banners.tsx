import { router } from 'expo-router'
import Archive from 'lucide-react-native/icons/archive'
import { useStore } from 'zustand'

import { Banner } from '@/components/ui/banner'
import { BACKUP_SUGGESTION_DAYS, isBackupSuggested } from '@/domain/backup/backup-dates'
import { useNowMs } from '@/hooks/use-clock'
import { useStores } from '@/hooks/use-stores'

import { DataLossBanner } from './data-loss-banner'

import type { ReactNode } from 'react'

/** Home's notice of unreadable data or, without one, its suggestion to make a backup. */
export function BackupBanners(): ReactNode {
  const { backupStore } = useStores()
  const backupDates = useStore(backupStore)
  const hasDataLoss = useStore(backupStore.automaticBackupStore, state => state.hasDataLoss)
  const nowMs = useNowMs()

  if (hasDataLoss) {
    return <DataLossBanner />
  }
  return isBackupSuggested(backupDates, nowMs) && (
    <Banner
      icon={Archive}
      tone="freezer"
      message={`No backup for ${BACKUP_SUGGESTION_DAYS} days.`}
      action={{ label: 'Back up', onPress: () => router.navigate('/backup') }}
      onDismiss={backupStore.postponeSuggestion}
    />
  )
}
