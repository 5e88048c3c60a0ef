import { useEffect } from 'react'

import { Button } from '@/components/ui/button'
import { EmptyState } from '@/components/ui/empty-state'
import { Screen } from '@/components/ui/screen'
import { closeScreen } from '@/hooks/navigation'
import { useStores } from '@/hooks/use-stores'

import type { ReactNode } from 'react'

export function MissingFeed({ feedId }: { feedId: string }): ReactNode {
  const { feedActions } = useStores()
  // Deleting a pump can delete its feed. That feed's draft would reopen this screen at each launch.
  useEffect(() => feedActions.discardDraft(feedId), [feedActions, feedId])

  return (
    <Screen title="Edit feed" navigation="close">
      <EmptyState container="bottle" title="This feed is no longer in your log" message="It may have been deleted.">
        <Button label="Go back" onPress={closeScreen} />
      </EmptyState>
    </Screen>
  )
}
