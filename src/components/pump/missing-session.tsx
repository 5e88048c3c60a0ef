import { useEffect } from 'react'

import { MissingRecordScreen } from '@/components/ui/missing-record-screen'
import { useStores } from '@/hooks/use-stores'

import type { ReactNode } from 'react'

export function MissingSession({ sessionId }: { sessionId: string }): ReactNode {
  const { sessionEditActions } = useStores()
  // A draft without its session would otherwise reopen this screen at each launch.
  useEffect(() => sessionEditActions.discardDraft(sessionId), [sessionEditActions, sessionId])

  return (
    <MissingRecordScreen
      screenTitle="Edit pump"
      container="bottle"
      title="This pump is no longer in your log"
      message="It may have been deleted."
    />
  )
}
