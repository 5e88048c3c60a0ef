import { useState } from 'react'
import { View } from 'react-native'

import { DayTagsButton } from '@/components/tags/day-tags-button'
import { DayTagsSheet } from '@/components/tags/day-tags-sheet'
import { LegendItem } from '@/components/ui/legend-item'
import { Row } from '@/components/ui/row'
import { Text } from '@/components/ui/text'
import { formatMinutes } from '@/domain/format/quantity'
import { useFormatter } from '@/hooks/use-formatter'
import { createThemedStyles } from '@/hooks/use-theme'
import { spacing } from '@/theme/layout'

import type { DayStats } from '@/domain/stats/week-stats'
import type { ColorName } from '@/theme/colors'
import type { ReactNode } from 'react'

const useStyles = createThemedStyles(colors => ({
  panel: { marginBottom: -10, paddingTop: spacing.md, borderTopWidth: 1, borderColor: colors.border },
  figures: { rowGap: spacing.sm },
  figure: { minWidth: '30%' },
}))

function Figure({ label, value, color }: { label: string, value: string, color?: ColorName }): ReactNode {
  const styles = useStyles()
  return (
    <View accessible style={styles.figure}>
      <LegendItem variant="caption" color={color} label={label} />
      <Text weight="semibold">{value}</Text>
    </View>
  )
}

export function DayFigures({ stats: { day, totals, fedMilkMl, formulaMl, tags } }: { stats: DayStats }): ReactNode {
  const styles = useStyles()
  const { formatNumber, formatVolume } = useFormatter()
  const [isEditingTags, setIsEditingTags] = useState(false)
  return (
    <View style={styles.panel}>
      <Row gap="sm" isWrapping style={styles.figures}>
        <Figure label="Left" color="leftSideFill" value={formatVolume(totals.leftMl)} />
        <Figure label="Right" color="rightSideFill" value={formatVolume(totals.rightMl)} />
        {totals.combinedMl > 0 && <Figure label="No side" color="combinedFill" value={formatVolume(totals.combinedMl)} />}
        <Figure label="Pumps" value={formatNumber(totals.sessionCount)} />
        {totals.durationMs > 0 && <Figure label="Time" value={formatMinutes(totals.durationMs)} />}
        {fedMilkMl > 0 && <Figure label="Milk fed" value={formatVolume(fedMilkMl)} />}
        {formulaMl > 0 && <Figure label="Formula" value={formatVolume(formulaMl)} />}
      </Row>
      <DayTagsButton day={day} tags={tags} onPress={() => setIsEditingTags(true)} />
      {isEditingTags && <DayTagsSheet day={day} onClose={() => setIsEditingTags(false)} />}
    </View>
  )
}
