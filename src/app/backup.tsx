import { Screen } from '@/components/ui/screen'

import type { ReactNode } from 'react'

// Scaffold.
export default function BackupRoute(): ReactNode {
  return <Screen title="Backup" navigation="back">{null}</Screen>
}
