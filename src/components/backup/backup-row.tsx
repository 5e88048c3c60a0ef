import { router } from 'expo-router'
import Archive from 'lucide-react-native/icons/archive'
import { useStore } from 'zustand'

import { ListRow } from '@/components/ui/list-row'
import { useFormatter } from '@/hooks/use-formatter'
import { useStores } from '@/hooks/use-stores'

import type { ReactNode } from 'react'

export function BackupRow(): ReactNode {
  const { formatDate } = useFormatter()
  const { lastBackupAt } = useStore(useStores().backupStore)
  return (
    <ListRow
      icon={Archive}
      tone="freezer"
      title="Backup and restore"
      value={lastBackupAt === null ? 'None yet' : formatDate(lastBackupAt)}
      onPress={() => router.navigate('/backup')}
    />
  )
}
