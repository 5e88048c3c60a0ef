import { router } from 'expo-router'
import Droplet from 'lucide-react-native/icons/droplet'

import { DESTINATIONS } from '@/components/pump/destinations'
import { formatMinutes } from '@/domain/format/quantity'
import { hasSideVolume } from '@/domain/history/session-sides'
import { getSessionDurationMs, getSessionTotalMl } from '@/domain/records/session'

import { RecordRow } from './record-row'

import type { Destination, Session } from '@/domain/records/session'
import type { ReactNode } from 'react'

const DESTINATION_LABELS: Record<Destination, string> = { bag: 'Bag', pitcher: 'Pitcher', fresh: 'Fed fresh', discard: 'Discarded' }

export function SessionRow({ session }: { session: Session }): ReactNode {
  const { destination } = session
  const durationMs = getSessionDurationMs(session)
  const appearance = destination && DESTINATIONS[destination]
  const details = [durationMs !== null && formatMinutes(durationMs), destination && DESTINATION_LABELS[destination]]
  const sides = [
    ...hasSideVolume(session, 'left') ? [{ label: 'Left', volumeMl: session.leftMl }] : [],
    ...hasSideVolume(session, 'right') ? [{ label: 'Right', volumeMl: session.rightMl }] : [],
  ]

  return (
    <RecordRow
      icon={appearance?.icon ?? Droplet}
      tone={appearance?.tone}
      instantMs={session.startedAt}
      utcOffsetMinutes={session.utcOffsetMinutes}
      subtitle={details.filter(Boolean).join(' · ')}
      volumeMl={getSessionTotalMl(session)}
      sides={sides}
      note={session.note.trim()}
      onPress={() => router.navigate({ pathname: '/session', params: { sessionId: session.id } })}
    />
  )
}
