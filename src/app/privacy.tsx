import { CrashReportsSection } from '@/components/privacy/crash-reports-section'
import { DataTransfersSection } from '@/components/privacy/data-transfers-section'
import { LocalLogCard } from '@/components/privacy/local-log-card'
import { Screen } from '@/components/ui/screen'
import { useCompactLayout } from '@/hooks/use-compact-layout'

import type { ReactNode } from 'react'

export default function PrivacyRoute(): ReactNode {
  const isCompact = useCompactLayout()
  return (
    <Screen title={isCompact ? 'Privacy' : 'What leaves your phone'} navigation="back">
      <LocalLogCard />
      <CrashReportsSection />
      <DataTransfersSection />
    </Screen>
  )
}
