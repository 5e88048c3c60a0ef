import Clock from 'lucide-react-native/icons/clock'

import { Badge } from '@/components/ui/badge'
import { formatCountdown } from '@/domain/stash/countdown'
import { useNowMs } from '@/hooks/use-clock'

import { getExpiryTone } from './expiry-tone'

import type { ReactNode } from 'react'

export function CountdownBadge({ expiresAt }: { expiresAt: number }): ReactNode {
  const nowMs = useNowMs()
  return <Badge icon={Clock} tone={getExpiryTone(expiresAt, nowMs)} label={formatCountdown(expiresAt, nowMs)} />
}
