import { StyleSheet, View } from 'react-native'

import { useCompactLayout } from '@/hooks/use-compact-layout'
import { useFormatter } from '@/hooks/use-formatter'
import { spacing } from '@/theme/layout'

import { ChartLabel } from './chart-label'
import { LabelledBar } from './labelled-bar'
import { SideLegend } from './side-legend'
import { TitledCard } from './titled-card'

import type { TimeOfDay, TimeOfDayAverage } from '@/domain/stats/time-of-day'
import type { ReactNode } from 'react'

const TITLE = 'Average pump by time of day'
const LABELS: Record<TimeOfDay, string> = { night: 'Night', morning: 'Morning', afternoon: 'Afternoon', evening: 'Evening' }
const MAX_BAR_HEIGHT = 80

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', marginHorizontal: -spacing.md },
  column: { flex: 1, alignItems: 'center' },
  label: { paddingTop: 6 },
})

export function TimeOfDayCard({ averages }: { averages: readonly TimeOfDayAverage[] }): ReactNode {
  const { formatHour, formatVolume } = useFormatter()
  const isCompact = useCompactLayout()
  const maxMl = Math.max(...averages.map(average => average.totalMl))
  const spokenAverages = averages.map(({ timeOfDay, sessionCount, totalMl }) =>
    `${timeOfDay} ${sessionCount > 0 ? formatVolume(totalMl) : 'no pumps'}`)

  return (
    <TitledCard title={TITLE}>
      <View accessible role="img" aria-label={`${TITLE}: ${spokenAverages.join(', ')}`} style={styles.columns}>
        {averages.map(average => (
          <View key={average.timeOfDay} style={styles.column}>
            <LabelledBar volumes={average} valueLabel={formatVolume(average.totalMl)} maxMl={maxMl} maxHeight={MAX_BAR_HEIGHT} />
            <ChartLabel weight="medium" color="text" style={styles.label}>{LABELS[average.timeOfDay]}</ChartLabel>
            {!isCompact && <ChartLabel>{`from ${formatHour(average.startHour)}`}</ChartLabel>}
          </View>
        ))}
      </View>
      <SideLegend hasCombinedVolume={averages.some(average => average.combinedMl > 0)} />
    </TitledCard>
  )
}
