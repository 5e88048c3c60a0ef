import { router } from 'expo-router'

import { FEED_SOURCES } from '@/components/feeds/feed-sources'
import { useFormatter } from '@/hooks/use-formatter'

import { RecordRow } from './record-row'

import type { Feed } from '@/domain/records/feed'
import type { ReactNode } from 'react'

export function FeedRow({ feed }: { feed: Feed }): ReactNode {
  const { formatCount } = useFormatter()
  const { label, icon, tone } = FEED_SOURCES[feed.source]
  return (
    <RecordRow
      icon={icon}
      tone={tone}
      instantMs={feed.fedAt}
      utcOffsetMinutes={feed.utcOffsetMinutes}
      subtitle={feed.draws.length > 0 ? `${label} · ${formatCount(feed.draws.length, 'bag')}` : label}
      volumeMl={feed.amountMl}
      onPress={() => router.navigate({ pathname: '/feed', params: { feedId: feed.id } })}
    />
  )
}
