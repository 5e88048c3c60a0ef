import { StyleSheet, View } from 'react-native'

import { LOCATION_OPTIONS } from '@/components/stash/locations'
import { StashBar } from '@/components/stash/stash-bar'
import { Card } from '@/components/ui/card'
import { ListGroup } from '@/components/ui/list-group'
import { ListRow } from '@/components/ui/list-row'
import { Metric } from '@/components/ui/metric'
import { MilkDrawing } from '@/components/ui/milk-drawing'
import { Row } from '@/components/ui/row'
import { Text } from '@/components/ui/text'
import { getStashTotalMl, getUpdatedAtMs, isFromEarlierDay } from '@/domain/sharing/snapshot'
import { useNowMs } from '@/hooks/use-clock'
import { useCompactLayout } from '@/hooks/use-compact-layout'
import { useFormatter } from '@/hooks/use-formatter'
import { spacing } from '@/theme/layout'

import type { Snapshot } from '@/domain/sharing/snapshot'
import type { ReactNode } from 'react'

// The drawing stands for a whole day's milk, which would overflow one bottle.
const BOTTLES_PER_DAY = 4

const styles = StyleSheet.create({
  card: { padding: spacing.xl },
  figures: { flex: 1 },
  drawing: { paddingRight: spacing.md },
})

function PumpedCard({ snapshot }: { snapshot: Snapshot }): ReactNode {
  const formatter = useFormatter()
  const nowMs = useNowMs()
  const isCompact = useCompactLayout()
  const updatedAtMs = getUpdatedAtMs(snapshot)
  const bottleMl = snapshot.todayMl / BOTTLES_PER_DAY
  const dayText = isFromEarlierDay(snapshot, nowMs) ? `on ${formatter.formatWeekdayDate(updatedAtMs)}` : 'today'

  return (
    <Card style={styles.card}>
      <Row>
        <View accessible style={styles.figures}>
          <Text variant="bodySmall" weight="medium" color="textSecondary">{`Pumped ${dayText}`}</Text>
          <Metric variant="displayLarge" value={formatter.formatVolumeValue(snapshot.todayMl)} unit={formatter.unit} />
          <Text variant="bodySmall" color="textSecondary">{`Updated ${formatter.formatTime(updatedAtMs)}`}</Text>
        </View>
        <View style={!isCompact && styles.drawing}>
          <MilkDrawing container="bottle" tone="accent" volumeMl={bottleMl} height={isCompact ? 76 : 108} isAnimated />
        </View>
      </Row>
    </Card>
  )
}

function DaysLeftCard({ snapshot }: { snapshot: Snapshot }): ReactNode {
  const { unit, formatNumber, formatVolumeValue } = useFormatter()
  return (
    <Card style={styles.card}>
      <View accessible>
        <Text variant="bodySmall" weight="medium" color="textSecondary">Milk left</Text>
        {snapshot.daysLeft === null
          ? <Metric variant="displayLarge" value={formatVolumeValue(getStashTotalMl(snapshot))} unit={unit} />
          : <Metric variant="displayLarge" value={formatNumber(snapshot.daysLeft, 1)} unit="days" />}
        {snapshot.daysLeft === null && (
          <Text variant="bodySmall" color="textSecondary">Your partner hasn’t set a daily need.</Text>
        )}
      </View>
      <StashBar volumeMlByLocation={snapshot.stash} hasLegend={false} />
    </Card>
  )
}

export function SnapshotCards({ snapshot }: { snapshot: Snapshot }): ReactNode {
  const { formatVolume } = useFormatter()
  return (
    <>
      <PumpedCard snapshot={snapshot} />
      <DaysLeftCard snapshot={snapshot} />
      <ListGroup>
        {LOCATION_OPTIONS.map(({ value, label, icon, tone }) => (
          <ListRow
            key={value}
            icon={icon}
            tone={tone}
            title={label}
            trailing={<Text weight="semibold">{formatVolume(snapshot.stash[value])}</Text>}
          />
        ))}
      </ListGroup>
      <Text variant="caption" color="textSecondary" align="center">View only · Check each bag’s date before a feed</Text>
    </>
  )
}
