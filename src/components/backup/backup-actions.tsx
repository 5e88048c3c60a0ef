import { FileActions } from '@/components/export/file-actions'
import { useStores } from '@/hooks/use-stores'

import type { ReactNode } from 'react'

export function BackupActions(): ReactNode {
  const { backupStore } = useStores()
  return (
    <FileActions
      shareLabel="Share backup"
      deliveryStore={backupStore.deliveryStore}
      onDeliver={method => method === 'share' ? backupStore.shareBackup() : backupStore.saveBackup()}
    />
  )
}
