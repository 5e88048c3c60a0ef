import { SharingControls } from '@/components/sharing/sharing-controls'
import { SharingUnavailable } from '@/components/sharing/sharing-unavailable'
import { StartSharingButton } from '@/components/sharing/start-sharing-button'
import { Screen } from '@/components/ui/screen'
import { useServices } from '@/hooks/use-services'
import { useSharingStatus } from '@/hooks/use-sharing'

import type { ReactNode } from 'react'

export default function SharingRoute(): ReactNode {
  const { isAvailable } = useServices().sharingApi
  const { code, isUnauthorized } = useSharingStatus()
  const canStart = isAvailable && (code === null || isUnauthorized)

  return (
    <Screen title="Partner sharing" navigation="back" footer={canStart && <StartSharingButton isUnauthorized={isUnauthorized} />}>
      {/* Sharing that is on can always be switched off. */}
      {isAvailable || code !== null ? <SharingControls /> : <SharingUnavailable />}
    </Screen>
  )
}
