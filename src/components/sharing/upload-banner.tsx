import TriangleAlert from 'lucide-react-native/icons/triangle-alert'

import { Banner } from '@/components/ui/banner'
import { useSharingStatus } from '@/hooks/use-sharing'
import { useStores } from '@/hooks/use-stores'

import { RetryBanner } from './retry-banner'

import type { SharingState } from '@/domain/sharing/sharing-state'
import type { ReactNode } from 'react'

const UNAUTHORIZED_MESSAGE = 'Sharing needs re-enabling. Your partner isn’t getting updates, and will need a new code.'

function describePendingRequest({ code, revokedCodes, uploadedSnapshot }: SharingState): string {
  if (code === null) {
    return 'Stopping is pending: your partner sees your last totals until Milkwell reconnects.'
  }
  if (revokedCodes.length > 0) {
    return 'The new code replaces the old one when Milkwell reconnects.'
  }
  return uploadedSnapshot ? 'Your latest totals will be sent automatically.' : 'The code starts working when Milkwell reconnects.'
}

/** Explains why a change has not reached the server. */
export function UploadBanner(): ReactNode {
  const { queue } = useStores().sharingStore
  const status = useSharingStatus()

  if (status.isUnauthorized) {
    return <Banner icon={TriangleAlert} tone="warning" message={UNAUTHORIZED_MESSAGE} />
  }
  return status.error && (
    <RetryBanner
      error={status.error}
      consequence={describePendingRequest(status)}
      isRetrying={status.isSending}
      onRetry={queue.flushRequests}
    />
  )
}
