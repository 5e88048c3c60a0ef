import CloudOff from 'lucide-react-native/icons/cloud-off'
import WifiOff from 'lucide-react-native/icons/wifi-off'

import { Banner } from '@/components/ui/banner'

import { REQUEST_ERROR_MESSAGES } from './request-messages'

import type { RequestError } from '@/domain/sharing/request-error'
import type { ReactNode } from 'react'

interface RetryBannerProps {
  error: RequestError
  /** A sentence on what the error means for this screen. */
  consequence: string
  isRetrying: boolean
  onRetry: () => void
}

export function RetryBanner({ error: { kind }, consequence, isRetrying, onRetry }: RetryBannerProps): ReactNode {
  return (
    <Banner
      icon={kind === 'unreachable' ? WifiOff : CloudOff}
      tone="warning"
      message={`${REQUEST_ERROR_MESSAGES[kind]} ${consequence}`}
      action={kind === 'rate_limited' ? undefined : { label: isRetrying ? 'Trying…' : 'Retry', onPress: onRetry }}
    />
  )
}
