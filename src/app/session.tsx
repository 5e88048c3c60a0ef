import { useLocalSearchParams } from 'expo-router'

import { SessionEditor } from '@/components/pump/session-editor'
import { MissingRecordScreen } from '@/components/ui/missing-record-screen'
import { findSession } from '@/domain/log/queries'
import { useLog } from '@/hooks/use-log'
import { useRetainedValue } from '@/hooks/use-retained-value'

import type { ReactNode } from 'react'

export default function SessionRoute(): ReactNode {
  const { sessionId } = useLocalSearchParams<{ sessionId: string }>()
  const sessions = useLog(log => log.sessions)
  const session = useRetainedValue(findSession(sessions, sessionId))

  if (session) {
    return <SessionEditor key={session.id} session={session} />
  }
  return (
    <MissingRecordScreen
      screenTitle="Edit pump"
      container="bottle"
      title="This pump is no longer in your log"
      message="It may have been deleted."
    />
  )
}
