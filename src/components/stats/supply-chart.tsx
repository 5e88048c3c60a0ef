import dayjs from 'dayjs'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { Text } from '@/components/ui/text'
import { formatDayRange } from '@/domain/format/day-range'
import { findNearestPoint, layOutSupplyChart } from '@/domain/stats/supply-chart-layout'
import { useFormatter } from '@/hooks/use-formatter'
import { spacing } from '@/theme/layout'

import { ChartHeadline } from './chart-headline'
import { ChartLabel } from './chart-label'
import { SupplyPlot } from './supply-plot'

import type { Formatter } from '@/domain/format/formatter'
import type { SupplyChartLayout } from '@/domain/stats/supply-chart-layout'
import type { Trends } from '@/domain/stats/trends'
import type { DayKey } from '@/domain/time'
import type { ReactNode } from 'react'
import type { GestureResponderEvent } from 'react-native'

const PLOT_HEIGHT = 168
const VOLUME_AXIS_WIDTH = 38
const DAY_LABEL_WIDTH = 72
const MONTH_PATTERNS = { month: 'MMM', year: 'MMM ’YY' }

const styles = StyleSheet.create({
  // `box-only` makes each touch's `locationX` relative to the plot and not to a label.
  plot: {
    height: PLOT_HEIGHT,
    justifyContent: 'center',
    marginTop: spacing.sm,
    marginBottom: spacing.xxl,
    marginLeft: VOLUME_AXIS_WIDTH,
    pointerEvents: 'box-only',
  },
  volumeLabel: { position: 'absolute', left: -VOLUME_AXIS_WIDTH, marginTop: -spacing.sm },
  dayLabel: { position: 'absolute', top: PLOT_HEIGHT + 6, width: DAY_LABEL_WIDTH, marginLeft: -DAY_LABEL_WIDTH / 2 },
  emptyMessage: { marginLeft: -VOLUME_AXIS_WIDTH },
})

function describeSupply({ range, supplySegments }: Trends, formatter: Formatter): string {
  const endPoints = new Set([supplySegments.at(0)?.at(0), supplySegments.at(-1)?.at(-1)].filter(point => point !== undefined))
  const averages = [...endPoints].map(point => `${formatter.formatVolume(point.averageMl)} on ${formatter.formatDate(point.day)}`)
  return `Supply as a 7-day average, ${formatDayRange(range, formatter)}: ${averages.join(', then ') || 'no pumps'}`
}

function AxisLabels({ layout: { volumeTicks, dayTicks, dayTickPrecision } }: { layout: SupplyChartLayout }): ReactNode {
  const { formatDate, formatNumber } = useFormatter()
  return (
    <>
      {volumeTicks.map(({ y, amount }) => (
        <ChartLabel key={y} style={[styles.volumeLabel, { top: y }]}>{formatNumber(amount)}</ChartLabel>
      ))}
      {dayTicks.map(({ x, day }) => (
        <ChartLabel key={day} style={[styles.dayLabel, { left: x }]}>
          {dayTickPrecision === 'day' ? formatDate(day) : dayjs(day).format(MONTH_PATTERNS[dayTickPrecision])}
        </ChartLabel>
      ))}
    </>
  )
}

/** The headline shows the latest average, or that of the day that the user touches. */
export function SupplyChart({ trends }: { trends: Trends }): ReactNode {
  const formatter = useFormatter()
  const [width, setWidth] = useState(0)
  const [touchedDay, setTouchedDay] = useState<DayKey>()
  const layout = layOutSupplyChart(trends, { width, height: PLOT_HEIGHT }, formatter.unit)
  const point = layout.points.find(({ day }) => day === touchedDay) ?? layout.points.at(-1)
  const subject = point && point.day !== trends.range.lastDay ? formatter.formatDate(point.day) : 'Supply'

  function handleTouch(event: GestureResponderEvent): void {
    setTouchedDay(findNearestPoint(layout.points, event.nativeEvent.locationX)?.day)
  }

  return (
    <>
      <ChartHeadline caption={`${subject} · 7-day average`} volumeMl={point?.averageMl ?? null} unitSuffix=" a day" />
      <View
        accessible
        role="img"
        aria-label={describeSupply(trends, formatter)}
        style={styles.plot}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderGrant={handleTouch}
        onResponderMove={handleTouch}
        onResponderTerminate={() => setTouchedDay(undefined)}
      >
        {point && width > 0 && (
          <>
            <SupplyPlot layout={layout} marker={point} width={width} height={PLOT_HEIGHT} />
            <AxisLabels layout={layout} />
          </>
        )}
        {!point && (
          <Text variant="bodySmall" color="textSecondary" align="center" style={styles.emptyMessage}>
            {'No pumps in this period.\nChoose a longer one below.'}
          </Text>
        )}
      </View>
    </>
  )
}
