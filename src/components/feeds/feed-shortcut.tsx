import { router } from 'expo-router'

import { ShortcutCard } from '@/components/home/shortcut-card'
import { findLastFeed } from '@/domain/feeds/feed-queries'
import { formatDuration } from '@/domain/format/quantity'
import { MINUTE_MS } from '@/domain/time'
import { useNowMs } from '@/hooks/use-clock'
import { useLog } from '@/hooks/use-log'

import type { ReactNode } from 'react'

function formatElapsedTime(elapsedMs: number): string {
  return elapsedMs < MINUTE_MS ? 'Just now' : `${formatDuration(elapsedMs)} ago`
}

export function FeedShortcut(): ReactNode {
  const nowMs = useNowMs()
  const feeds = useLog(log => log.feeds)
  const lastFeed = findLastFeed(feeds, nowMs)
  return (
    <ShortcutCard
      container="bottle"
      tone="accent"
      volumeMl={lastFeed?.amountMl ?? 0}
      title="Feed"
      caption={lastFeed ? formatElapsedTime(nowMs - lastFeed.fedAt) : 'Log a bottle'}
      onPress={() => router.navigate('/feed')}
    />
  )
}
