import { CrashReportsSection } from '@/components/privacy/crash-reports-section'
import { DataTransfersSection } from '@/components/privacy/data-transfers-section'
import { LocalLogCard } from '@/components/privacy/local-log-card'
import { Screen } from '@/components/ui/screen'

import type { ReactNode } from 'react'

export default function PrivacyRoute(): ReactNode {
  return (
    <Screen title="What leaves your phone" navigation="back">
      <LocalLogCard />
      <CrashReportsSection />
      <DataTransfersSection />
    </Screen>
  )
}
