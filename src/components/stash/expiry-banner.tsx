import Clock from 'lucide-react-native/icons/clock'

import { Banner } from '@/components/ui/banner'
import { isFrozenBag } from '@/domain/records/bag'
import { isExpired, isExpiringSoon } from '@/domain/stash/expiry'
import { useNowMs } from '@/hooks/use-clock'
import { useFormatter } from '@/hooks/use-formatter'

import { getExpiryTone } from './expiry-tone'

import type { Formatter } from '@/domain/format/formatter'
import type { Bag } from '@/domain/records/bag'
import type { ReactNode } from 'react'

function describeExpiry(bag: Bag, nowMs: number, { formatDate, formatInlineDateTime }: Formatter): string {
  const expiryText = formatInlineDateTime(bag.expiresAt)
  if (isExpired(bag, nowMs)) {
    return `Expired ${expiryText}. Don’t feed this milk.`
  }
  if (isFrozenBag(bag)) {
    return `Use by ${isExpiringSoon(bag, nowMs) ? expiryText : formatDate(bag.expiresAt)}`
  }
  return bag.thawedAt === null ? `Use or freeze by ${expiryText}` : `Use by ${expiryText}. Thawed milk can’t be frozen again.`
}

export function ExpiryBanner({ bag }: { bag: Bag }): ReactNode {
  const formatter = useFormatter()
  const nowMs = useNowMs()
  return <Banner icon={Clock} tone={getExpiryTone(bag.expiresAt, nowMs)} message={describeExpiry(bag, nowMs, formatter)} />
}
