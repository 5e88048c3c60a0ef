import { useLocalSearchParams } from 'expo-router'

import { MissingSession } from '@/components/pump/missing-session'
import { SessionEditor } from '@/components/pump/session-editor'
import { findSession } from '@/domain/log/queries'
import { useLog } from '@/hooks/use-log'
import { useRetainedValue } from '@/hooks/use-retained-value'

import type { ReactNode } from 'react'

export default function SessionRoute(): ReactNode {
  const { sessionId } = useLocalSearchParams<{ sessionId: string }>()
  const sessions = useLog(log => log.sessions)
  const session = useRetainedValue(findSession(sessions, sessionId))

  return session ? <SessionEditor key={session.id} session={session} /> : <MissingSession sessionId={sessionId} />
}
