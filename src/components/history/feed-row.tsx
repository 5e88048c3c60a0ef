import { router } from 'expo-router'
import Baby from 'lucide-react-native/icons/baby'

import { DESTINATIONS } from '@/components/pump/destinations'
import { useFormatter } from '@/hooks/use-formatter'

import { RecordRow } from './record-row'

import type { Feed } from '@/domain/records/feed'
import type { ReactNode } from 'react'

const FEED_SOURCES = {
  stash: { ...DESTINATIONS.bag, label: 'Stash' },
  fresh: { ...DESTINATIONS.fresh, label: 'Fresh' },
  pitcher: DESTINATIONS.pitcher,
  formula: { label: 'Formula', icon: Baby, tone: 'neutral' },
} as const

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
