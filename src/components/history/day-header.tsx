import { StyleSheet, View } from 'react-native'

import { DayTagsButton } from '@/components/tags/day-tags-button'
import { Card } from '@/components/ui/card'
import { Metric } from '@/components/ui/metric'
import { Row } from '@/components/ui/row'
import { Text } from '@/components/ui/text'
import { useToday } from '@/hooks/use-clock'
import { useDayName } from '@/hooks/use-day-name'
import { useFormatter } from '@/hooks/use-formatter'
import { spacing } from '@/theme/layout'

import type { DayItem, HistoryKind } from '@/domain/history/history'
import type { ReactNode } from 'react'

interface DayHeaderProps {
  item: DayItem
  kind: HistoryKind
  onEditTags: () => void
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.xs },
  emptyCard: { marginBottom: spacing.lg },
})

export function DayHeader({ item: { day, totalMl, recordCount, tags }, kind, onEditTags }: DayHeaderProps): ReactNode {
  const { unit, formatCount, formatVolume, formatVolumeValue } = useFormatter()
  const dayName = useDayName(day)
  const isToday = useToday() === day
  return (
    <View>
      <View style={styles.header}>
        <Row accessible role="heading" aria-label={`${dayName}, ${formatVolume(totalMl)}`} justify="space-between" isWrapping>
          <Text variant="heading">{dayName}</Text>
          <Metric variant="heading" value={formatVolumeValue(totalMl)} unit={unit} />
        </Row>
        <Row justify="space-between">
          <DayTagsButton day={day} tags={tags} onPress={onEditTags} />
          {recordCount > 0 && <View><Text variant="caption" color="textSecondary">{formatCount(recordCount, kind)}</Text></View>}
        </Row>
      </View>
      {recordCount === 0 && (
        <Card style={styles.emptyCard}>
          <Text variant="bodySmall" color="textSecondary" align="center">{`No ${kind}s ${isToday ? 'yet today' : 'logged'}`}</Text>
        </Card>
      )}
    </View>
  )
}
