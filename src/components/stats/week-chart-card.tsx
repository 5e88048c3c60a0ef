import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { Card } from '@/components/ui/card'
import { IconButton } from '@/components/ui/icon-button'
import { Row } from '@/components/ui/row'
import { Text } from '@/components/ui/text'
import { openUpgradePrompt } from '@/hooks/navigation'
import { useCompactLayout } from '@/hooks/use-compact-layout'
import { useFormatter } from '@/hooks/use-formatter'
import { spacing } from '@/theme/layout'

import { ChartHeadline } from './chart-headline'
import { DayColumn } from './day-column'
import { DayFigures } from './day-figures'
import { SideLegend } from './side-legend'

import type { Formatter } from '@/domain/format/formatter'
import type { DayStats, WeekStats } from '@/domain/stats/week-stats'
import type { DayKey } from '@/domain/time'
import type { ReactNode } from 'react'

interface WeekChartCardProps {
  week: WeekStats
  isCurrentWeek: boolean
  onChangeWeek: (weekCount: number) => void
}

const styles = StyleSheet.create({
  // Extends into the card's padding, so that each day is as wide a touch target as the screen allows.
  columns: { flexDirection: 'row', marginHorizontal: -spacing.sm },
  emptyMessage: { position: 'absolute', top: '28%', width: '100%' },
})

function describeWeek(week: WeekStats, formatter: Formatter): string {
  const { formatCount, formatVolume } = formatter
  const { sessionCount, totalMl } = week.totals
  const summary = sessionCount === 0
    ? 'no pumps'
    : `${formatVolume(totalMl)} from ${formatCount(sessionCount, 'pump')}, at most ${formatVolume(week.maxDayMl)} in a day`
  return `Daily totals, ${formatter.formatDayRange(week.range)}: ${summary}`
}

function WeekHeadline({ week }: { week: WeekStats }): ReactNode {
  const dates = useFormatter().formatDayRange(week.range)
  const isCompact = useCompactLayout()
  if (week.dailyAverageMl === null) {
    return <ChartHeadline caption={`${dates} · so\u00A0far`} volumeMl={week.totals.totalMl} />
  }
  return isCompact
    ? <ChartHeadline caption={dates} volumeMl={week.dailyAverageMl} unitSuffix=" a day" />
    : <ChartHeadline caption={`${dates} · daily\u00A0average`} volumeMl={week.dailyAverageMl} />
}

export function WeekChartCard({ week, isCurrentWeek, onChangeWeek }: WeekChartCardProps): ReactNode {
  const formatter = useFormatter()
  const [selectedDay, setSelectedDay] = useState<DayKey | null>(null)
  const selectedStats = week.days.find(stats => stats.day === selectedDay && !stats.isHidden)
  const hasPumps = week.totals.sessionCount > 0

  function handleDayPress({ day, isHidden }: DayStats): void {
    if (isHidden) {
      openUpgradePrompt('history')
    }
    else {
      setSelectedDay(day === selectedDay ? null : day)
    }
  }

  return (
    <Card>
      <Row gap="sm">
        {selectedStats
          ? <ChartHeadline caption={formatter.formatLongDate(selectedStats.day)} volumeMl={selectedStats.totals.totalMl} />
          : <WeekHeadline week={week} />}
        <IconButton
          icon={ChevronLeft}
          label="Previous week"
          isDisabled={!week.hasEarlierPumps}
          onPress={() => week.isAtHistoryLimit ? openUpgradePrompt('history') : onChangeWeek(-1)}
        />
        <IconButton icon={ChevronRight} label="Next week" isDisabled={isCurrentWeek} onPress={() => onChangeWeek(1)} />
      </Row>
      <View style={styles.columns}>
        {!hasPumps && <Text color="textSecondary" align="center" style={styles.emptyMessage}>No pumps this week</Text>}
        {week.days.map(stats => (
          <DayColumn
            key={stats.day}
            stats={stats}
            maxMl={week.maxDayMl}
            isSelected={stats === selectedStats}
            isDimmed={selectedStats !== undefined && stats !== selectedStats}
            onPress={() => handleDayPress(stats)}
          />
        ))}
      </View>
      {selectedStats && <DayFigures stats={selectedStats} />}
      {/* The legend carries the summary, because iOS hides the controls inside an accessible container. */}
      {!selectedStats && (
        <Row accessible role="img" aria-label={describeWeek(week, formatter)} justify="space-between" isWrapping>
          <SideLegend hasCombinedVolume={week.totals.combinedMl > 0} />
          <Text variant="caption" color="textSecondary">Tap a day for more</Text>
        </Row>
      )}
    </Card>
  )
}
