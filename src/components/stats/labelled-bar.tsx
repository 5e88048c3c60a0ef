import { StyleSheet, View } from 'react-native'

import { StackedSideBar } from '@/components/pump/stacked-side-bar'
import { spacing } from '@/theme/layout'

import { ChartLabel } from './chart-label'

import type { SessionTotals } from '@/domain/pump/session-totals'
import type { ReactNode } from 'react'

interface LabelledBarProps {
  volumes: Omit<SessionTotals, 'durationMs'>
  /** Shown above a bar that has at least one session. */
  valueLabel: string
  /** The volume of the chart's tallest bar, which is `maxHeight` high. */
  maxMl: number
  maxHeight: number
  isDimmed?: boolean
}

const LABEL_HEIGHT = 24

const styles = StyleSheet.create({
  column: { alignSelf: 'stretch', alignItems: 'center', justifyContent: 'flex-end', gap: spacing.xs },
  bar: { width: '60%' },
  dimmed: { opacity: 0.35 },
})

export function LabelledBar({ volumes, valueLabel, maxMl, maxHeight, isDimmed }: LabelledBarProps): ReactNode {
  return (
    <View style={[styles.column, { height: maxHeight + LABEL_HEIGHT }]}>
      {volumes.sessionCount > 0 && <ChartLabel>{valueLabel}</ChartLabel>}
      <View style={[styles.bar, isDimmed && styles.dimmed]}>
        <StackedSideBar volumes={volumes} pointsPerMl={maxHeight / Math.max(maxMl, 1)} />
      </View>
    </View>
  )
}
