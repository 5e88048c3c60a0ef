import { useLocalSearchParams } from 'expo-router'

import { LandingRedirect } from '@/components/navigation/landing-redirect'
import { PumpTimer } from '@/components/pump/pump-timer'
import { SessionEntry } from '@/components/pump/session-entry'
import { useLog } from '@/hooks/use-log'
import { useRetainedValue } from '@/hooks/use-retained-value'

import type { ReactNode } from 'react'

export default function PumpRoute(): ReactNode {
  const { intent } = useLocalSearchParams<{ intent?: 'start' }>()
  const draft = useRetainedValue(useLog(log => log.sessionDraft))

  if (!draft) {
    return <LandingRedirect />
  }
  return draft.state === 'running'
    ? <PumpTimer draft={draft} />
    : <SessionEntry draft={draft} offersNextTimer={intent === 'start'} />
}
