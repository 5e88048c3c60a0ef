import { isExpired } from '@/domain/stash/expiry'

import { useNowMs } from './use-clock'
import { useFormatter } from './use-formatter'

/** Returns "Use by tomorrow, 3:10 AM", or "Expired today, 3:10 AM" once `expiresAt` has passed. */
export function useExpiryText(expiresAt: number): string {
  const { formatInlineDateTime } = useFormatter()
  const nowMs = useNowMs()
  return `${isExpired({ expiresAt }, nowMs) ? 'Expired' : 'Use by'} ${formatInlineDateTime(expiresAt)}`
}
