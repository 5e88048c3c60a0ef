import { useState } from 'react'
import { useStore } from 'zustand'

import { CodeEntry } from '@/components/partner/code-entry'
import { PartnerScreen } from '@/components/partner/partner-screen'
import { SnapshotView } from '@/components/partner/snapshot-view'
import { SharingUnavailable } from '@/components/sharing/sharing-unavailable'
import { useServices } from '@/hooks/use-services'
import { useStores } from '@/hooks/use-stores'

import type { ReactNode } from 'react'

export default function PartnerRoute(): ReactNode {
  const { sharingApi } = useServices()
  const { code, snapshot } = useStore(useStores().partnerStore)
  const [isChangingCode, setIsChangingCode] = useState(false)

  if (!sharingApi.isAvailable) {
    return <PartnerScreen><SharingUnavailable /></PartnerScreen>
  }
  if (code === null || isChangingCode) {
    return <CodeEntry isCancellable={code !== null} onClose={() => setIsChangingCode(false)} />
  }
  return <SnapshotView code={code} snapshot={snapshot} onChangeCode={() => setIsChangingCode(true)} />
}
