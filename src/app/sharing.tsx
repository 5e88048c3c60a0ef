import RefreshCw from 'lucide-react-native/icons/refresh-cw'

import { SharingControls } from '@/components/sharing/sharing-controls'
import { SharingUnavailable } from '@/components/sharing/sharing-unavailable'
import { Button } from '@/components/ui/button'
import { Screen } from '@/components/ui/screen'
import { useServices } from '@/hooks/use-services'
import { useSharingStatus, useStartSharing } from '@/hooks/use-sharing'

import type { ReactNode } from 'react'

export default function SharingRoute(): ReactNode {
  const { sharingApi } = useServices()
  const { code, isUnauthorized } = useSharingStatus()
  const startSharing = useStartSharing()

  return (
    <Screen
      title="Partner sharing"
      navigation="back"
      footer={isUnauthorized && <Button size="large" icon={RefreshCw} label="Re-enable sharing" onPress={startSharing} />}
    >
      {/* Sharing that is on can always be switched off. */}
      {sharingApi.isAvailable || code !== null ? <SharingControls /> : <SharingUnavailable />}
    </Screen>
  )
}
