import { useLocalSearchParams } from 'expo-router'

import { FeedForm } from '@/components/feeds/feed-form'
import { MissingFeed } from '@/components/feeds/missing-feed'
import { findFeed } from '@/domain/feeds/feed-queries'
import { idSchema } from '@/domain/records/fields'
import { useFormLog } from '@/hooks/use-form-log'

import type { FeedPreset } from '@/domain/feeds/feed-drafts'
import type { ReactNode } from 'react'

function getPreset(bagId: string | undefined, source: string | undefined): FeedPreset | null {
  const bagIdResult = idSchema.safeParse(bagId)
  if (bagIdResult.success) {
    return { source: 'stash', bagId: bagIdResult.data }
  }
  return source === 'pitcher' ? { source, bagId: null } : null
}

export default function FeedRoute(): ReactNode {
  const { feedId, bagId, source } = useLocalSearchParams<{ feedId?: string, bagId?: string, source?: string }>()
  const { log, closeForm } = useFormLog()

  if (!feedId) {
    return <FeedForm key={bagId ?? source} log={log} storedFeed={null} preset={getPreset(bagId, source)} onFinish={closeForm} />
  }
  const storedFeed = findFeed(log.feeds, feedId)
  return storedFeed
    ? <FeedForm key={feedId} log={log} storedFeed={storedFeed} preset={null} onFinish={closeForm} />
    : <MissingFeed feedId={feedId} />
}
