import dayjs from 'dayjs'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { Text } from '@/components/ui/text'
import { findNearestPoint, layOutLineChart } from '@/domain/stats/line-chart-layout'
import { useFormatter } from '@/hooks/use-formatter'
import { spacing } from '@/theme/layout'

import { ChartHeadline } from './chart-headline'
import { ChartLabel } from './chart-label'
import { LinePlot } from './line-plot'

import type { LineChartLayout, LineSeries } from '@/domain/stats/line-chart-layout'
import type { DayKey } from '@/domain/time'
import type { ReactNode } from 'react'
import type { GestureResponderEvent } from 'react-native'

interface LineChartProps {
  series: LineSeries
  /** What a screen reader says for the plot. */
  summary: string
  /** Returns the headline's caption for the day that has the marker. */
  getCaption: (day: DayKey) => string
  unitSuffix?: string
  emptyMessage?: string
}

const PLOT_HEIGHT = 168
const MIN_VOLUME_AXIS_WIDTH = 38
const AXIS_WIDTH_PER_DIGIT = 9.5
const DAY_LABEL_WIDTH = 72
const MONTH_PATTERNS = { month: 'MMM', year: 'MMM ’YY' }

const styles = StyleSheet.create({
  // `box-only` makes each touch's `locationX` relative to the plot and not to a label.
  plot: {
    height: PLOT_HEIGHT,
    justifyContent: 'center',
    marginTop: spacing.sm,
    marginBottom: spacing.xxl,
    pointerEvents: 'box-only',
  },
  volumeLabel: { position: 'absolute', marginTop: -spacing.sm },
  dayLabel: { position: 'absolute', top: PLOT_HEIGHT + 6, width: DAY_LABEL_WIDTH, marginLeft: -DAY_LABEL_WIDTH / 2 },
  emptyMessage: { marginLeft: -MIN_VOLUME_AXIS_WIDTH },
})

function getVolumeAxisWidth({ volumeTicks }: LineChartLayout): number {
  return Math.max(MIN_VOLUME_AXIS_WIDTH, ...volumeTicks.map(({ amount }) => String(amount).length * AXIS_WIDTH_PER_DIGIT))
}

function AxisLabels({ layout }: { layout: LineChartLayout }): ReactNode {
  const { volumeTicks, dayTicks, dayTickPrecision } = layout
  const left = -getVolumeAxisWidth(layout)
  const { formatDate, formatNumber } = useFormatter()
  return (
    <>
      {volumeTicks.map(({ y, amount }) => (
        <ChartLabel key={y} style={[styles.volumeLabel, { top: y, left }]}>{formatNumber(amount)}</ChartLabel>
      ))}
      {dayTicks.map(({ x, day }) => (
        <ChartLabel key={day} style={[styles.dayLabel, { left: x }]}>
          {dayTickPrecision === 'day' ? formatDate(day) : dayjs(day).format(MONTH_PATTERNS[dayTickPrecision])}
        </ChartLabel>
      ))}
    </>
  )
}

/** The headline shows the value of the marked day, or of the day that the user touches. */
export function LineChart({ series, summary, getCaption, unitSuffix, emptyMessage }: LineChartProps): ReactNode {
  const { unit } = useFormatter()
  const [width, setWidth] = useState(0)
  const [touchedDay, setTouchedDay] = useState<DayKey>()
  const layout = layOutLineChart(series, { width, height: PLOT_HEIGHT }, unit)
  const point = layout.points.find(({ day }) => day === (touchedDay ?? series.markedDay)) ?? layout.points.at(-1)
  const caption = getCaption(point?.day ?? series.range.lastDay)

  function handleTouch(event: GestureResponderEvent): void {
    setTouchedDay(findNearestPoint(layout.points, event.nativeEvent.locationX)?.day)
  }

  return (
    <>
      <ChartHeadline caption={caption} volumeMl={point?.lineMl ?? null} unitSuffix={unitSuffix} />
      <View
        accessible
        role="img"
        aria-label={summary}
        style={[styles.plot, { marginLeft: getVolumeAxisWidth(layout) }]}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderGrant={handleTouch}
        onResponderMove={handleTouch}
        onResponderTerminate={() => setTouchedDay(undefined)}
      >
        {point && width > 0 && (
          <>
            <LinePlot layout={layout} marker={point} width={width} height={PLOT_HEIGHT} />
            <AxisLabels layout={layout} />
          </>
        )}
        {!point && (
          <Text variant="bodySmall" color="textSecondary" align="center" style={styles.emptyMessage}>{emptyMessage}</Text>
        )}
      </View>
    </>
  )
}
