import { StyleSheet, View } from 'react-native'

import { Card } from '@/components/ui/card'
import { LegendItem } from '@/components/ui/legend-item'
import { Metric } from '@/components/ui/metric'
import { Row } from '@/components/ui/row'
import { Text } from '@/components/ui/text'
import { formatMinutes } from '@/domain/format/quantity'
import { listSessionsInRange } from '@/domain/log/queries'
import { computeSessionTotals } from '@/domain/pump/session-totals'
import { useToday } from '@/hooks/use-clock'
import { useFormatter } from '@/hooks/use-formatter'
import { useLog } from '@/hooks/use-log'
import { spacing } from '@/theme/layout'

import { DayTimeline } from './day-timeline'

import type { ColorName } from '@/theme/colors'
import type { ReactNode } from 'react'

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingBottom: spacing.md },
  sides: { gap: spacing.xs, paddingTop: spacing.sm },
})

function SideTotal({ label, color, volumeMl }: { label: string, color: ColorName, volumeMl: number }): ReactNode {
  const { formatVolumeValue } = useFormatter()
  return (
    <Row accessible gap="xl" justify="space-between">
      <LegendItem color={color} label={label} />
      <Text variant="bodySmall" weight="semibold" isTabular>{formatVolumeValue(volumeMl)}</Text>
    </Row>
  )
}

export function TodayCard(): ReactNode {
  const { unit, formatCount, formatVolumeValue } = useFormatter()
  const today = useToday()
  const allSessions = useLog(log => log.sessions)
  const dayStartHour = useLog(log => log.settings.dayStartHour)
  const sessions = listSessionsInRange(allSessions, { firstDay: today, lastDay: today }, dayStartHour)
  const totals = computeSessionTotals(sessions)
  const summary = totals.sessionCount === 0
    ? 'No pumps yet today'
    : `${formatCount(totals.sessionCount, 'pump')} · ${formatMinutes(totals.durationMs)}`

  return (
    <Card style={styles.card}>
      <Row align="flex-start" justify="space-between" isWrapping>
        <View>
          <Metric variant="displayLarge" value={formatVolumeValue(totals.totalMl)} unit={unit} />
          <Text variant="bodySmall" color="textSecondary">{summary}</Text>
        </View>
        <View style={styles.sides}>
          <SideTotal label="Left" color="leftSideFill" volumeMl={totals.leftMl} />
          <SideTotal label="Right" color="rightSideFill" volumeMl={totals.rightMl} />
          {totals.combinedMl > 0 && <SideTotal label="No side" color="combinedFill" volumeMl={totals.combinedMl} />}
        </View>
      </Row>
      <DayTimeline sessions={sessions} dayStartHour={dayStartHour} />
    </Card>
  )
}
