import { View } from 'react-native'

import { getTagAppearance, TAG_COLOR } from '@/components/tags/tag-appearance'
import { Text } from '@/components/ui/text'
import { useFormatter } from '@/hooks/use-formatter'
import { createThemedStyles } from '@/hooks/use-theme'
import { spacing } from '@/theme/layout'

import { ComparisonBars } from './comparison-bars'
import { TitledCard } from './titled-card'

import type { ComparisonBar } from './comparison-bars'
import type { Formatter } from '@/domain/format/formatter'
import type { TagComparison } from '@/domain/stats/tag-comparisons'
import type { ReactNode } from 'react'

const useStyles = createThemedStyles(colors => ({
  comparison: { paddingBottom: spacing.lg, borderBottomWidth: 1, borderColor: colors.border },
}))

function listBars({ tag, taggedDays, otherDays }: TagComparison, { formatCount }: Formatter): ComparisonBar[] {
  const { label, icon } = getTagAppearance(tag)
  const bars: ComparisonBar[] = [
    { label: `${label} · ${formatCount(taggedDays.dayCount, 'day')}`, icon, color: TAG_COLOR, volumeMl: taggedDays.averageMl },
  ]
  if (otherDays) {
    bars.push({ label: formatCount(otherDays.dayCount, 'other day'), color: 'combinedFill', volumeMl: otherDays.averageMl })
  }
  return bars
}

export function TaggedDaysCard({ comparisons }: { comparisons: readonly TagComparison[] }): ReactNode {
  const styles = useStyles()
  const formatter = useFormatter()

  if (comparisons.length === 0) {
    return (
      <TitledCard title="Tagged days">
        <Text variant="bodySmall">Tag a day in History, like “little sleep” or “work”, to see it beside your other days.</Text>
      </TitledCard>
    )
  }
  return (
    <TitledCard
      title="Tagged days · daily average"
      footnote="Days without a pump are left out. A difference here doesn’t show what caused it."
    >
      {comparisons.map(comparison => (
        <View key={comparison.tag} style={styles.comparison}><ComparisonBars bars={listBars(comparison, formatter)} /></View>
      ))}
    </TitledCard>
  )
}
