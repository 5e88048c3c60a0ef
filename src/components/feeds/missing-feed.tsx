import { useEffect } from 'react'

import { MissingRecordScreen } from '@/components/ui/missing-record-screen'
import { useStores } from '@/hooks/use-stores'

import type { ReactNode } from 'react'

export function MissingFeed({ feedId }: { feedId: string }): ReactNode {
  const { feedActions } = useStores()
  // Deleting a pump can delete its feed. That feed's draft would reopen this screen at each launch.
  useEffect(() => feedActions.discardDraft(feedId), [feedActions, feedId])

  return (
    <MissingRecordScreen
      screenTitle="Edit feed"
      container="bottle"
      title="This feed is no longer in your log"
      message="It may have been deleted."
    />
  )
}
