import { router } from 'expo-router'

import { ShortcutCard } from '@/components/home/shortcut-card'
import { countContainers, countExpiringContainers, getTabContent } from '@/domain/stash/stash-list'
import { computeStashTotals } from '@/domain/stash/stash-totals'
import { useNowMs } from '@/hooks/use-clock'
import { useFormatter } from '@/hooks/use-formatter'
import { useLog } from '@/hooks/use-log'

import type { ReactNode } from 'react'

export function StashShortcut(): ReactNode {
  const { formatCount, formatNumber, formatVolume } = useFormatter()
  const bags = useLog(log => log.bags)
  const pitcher = useLog(log => log.pitcher)
  const nowMs = useNowMs()
  const stash = { bags, pitcher }
  const { totalMl, bagCount } = computeStashTotals(stash, nowMs)
  const expiringCount = countExpiringContainers(stash, nowMs)
  const expiredCount = countContainers(getTabContent(stash, 'expired', nowMs))

  function getCaption(): string {
    if (expiringCount > 0) {
      return `${formatNumber(expiringCount)} to use soon`
    }
    if (expiredCount > 0) {
      return `${formatNumber(expiredCount)} expired`
    }
    if (bagCount > 0) {
      return formatCount(bagCount, 'bag')
    }
    return totalMl > 0 ? formatVolume(totalMl) : 'Empty'
  }

  return (
    <ShortcutCard
      container="bag"
      tone="freezer"
      volumeMl={totalMl}
      title="Stash"
      caption={getCaption()}
      onPress={() => router.navigate('/stash')}
    />
  )
}
