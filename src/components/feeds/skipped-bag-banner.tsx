import Clock from 'lucide-react-native/icons/clock'

import { LOCATIONS } from '@/components/stash/locations'
import { Banner } from '@/components/ui/banner'
import { useFormatter } from '@/hooks/use-formatter'

import type { Bag } from '@/domain/records/bag'
import type { ReactNode } from 'react'

interface SkippedBagBannerProps {
  /** The result of `findSkippedExpiringBag`. */
  bag: Bag
  actionLabel: string
  onSelect: () => void
}

export function SkippedBagBanner({ bag, actionLabel, onSelect }: SkippedBagBannerProps): ReactNode {
  const { formatInlineDateTime, formatVolume } = useFormatter()
  const locationName = LOCATIONS[bag.location].label.toLowerCase()
  const message = `A bag of ${formatVolume(bag.remainingMl)} in the ${locationName} expires ${formatInlineDateTime(bag.expiresAt)}.`
  return <Banner icon={Clock} tone="warning" message={message} action={{ label: actionLabel, onPress: onSelect }} />
}
