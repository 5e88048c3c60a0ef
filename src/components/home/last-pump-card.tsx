import { router } from 'expo-router'
import Clock from 'lucide-react-native/icons/clock'

import { Metric } from '@/components/ui/metric'
import { MetricCard } from '@/components/ui/metric-card'
import { Text } from '@/components/ui/text'
import { formatDuration } from '@/domain/format/quantity'
import { findLastSession } from '@/domain/log/queries'
import { getSessionTotalMl } from '@/domain/records/session'
import { MINUTE_MS } from '@/domain/time'
import { useNowMs } from '@/hooks/use-clock'
import { useFormatter } from '@/hooks/use-formatter'
import { useLog } from '@/hooks/use-log'

import type { ReactNode } from 'react'

export function LastPumpCard(): ReactNode {
  const { formatTime, formatVolume } = useFormatter()
  const nowMs = useNowMs()
  const sessions = useLog(log => log.sessions)
  const session = findLastSession(sessions, nowMs)

  if (!session) {
    return (
      <MetricCard icon={Clock} title="Last pump" caption="Ready when you are"><Text variant="heading">None yet</Text></MetricCard>
    )
  }
  const elapsedMs = nowMs - session.startedAt
  return (
    <MetricCard
      icon={Clock}
      title="Last pump"
      caption={`${formatTime(session.startedAt, session.utcOffsetMinutes)} · ${formatVolume(getSessionTotalMl(session))}`}
      onPress={() => router.navigate({ pathname: '/session', params: { sessionId: session.id } })}
    >
      {elapsedMs < MINUTE_MS ? <Metric value="Just now" /> : <Metric value={formatDuration(elapsedMs)} unit="ago" />}
    </MetricCard>
  )
}
