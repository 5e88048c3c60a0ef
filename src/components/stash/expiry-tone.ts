import { isExpired, isExpiringSoon } from '@/domain/stash/expiry'

import type { Tone } from '@/theme/colors'

export function getExpiryTone(expiresAt: number, nowMs: number): Tone {
  if (isExpired({ expiresAt }, nowMs)) {
    return 'danger'
  }
  return isExpiringSoon({ expiresAt }, nowMs) ? 'warning' : 'neutral'
}
