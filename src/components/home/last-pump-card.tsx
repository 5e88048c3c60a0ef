import { router } from 'expo-router'
import Clock from 'lucide-react-native/icons/clock'
import { useWindowDimensions } from 'react-native'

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

// At full size, "3h 20m ago" fits the card on every regular layout, and "23h 48m ago" only from this window width.
const MIN_LONG_DURATION_WIDTH = 390
const MAX_SHORT_DURATION_LENGTH = 6

function TimeSincePump({ elapsedMs }: { elapsedMs: number }): ReactNode {
  const { width } = useWindowDimensions()
  if (elapsedMs < MINUTE_MS) {
    return <Metric value="Just now" />
  }
  const durationText = formatDuration(elapsedMs)
  const isTooWide = durationText.length > MAX_SHORT_DURATION_LENGTH && width < MIN_LONG_DURATION_WIDTH
  return <Metric variant={isTooWide ? 'heading' : 'metricValue'} value={durationText} unit="ago" />
}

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
  return (
    <MetricCard
      icon={Clock}
      title="Last pump"
      caption={`${formatTime(session.startedAt, session.utcOffsetMinutes)} · ${formatVolume(getSessionTotalMl(session))}`}
      onPress={() => router.navigate({ pathname: '/session', params: { sessionId: session.id } })}
    >
      <TimeSincePump elapsedMs={nowMs - session.startedAt} />
    </MetricCard>
  )
}
