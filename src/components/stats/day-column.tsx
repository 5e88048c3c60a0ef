import dayjs from 'dayjs'
import Lock from 'lucide-react-native/icons/lock'
import { StyleSheet, View } from 'react-native'

import { getTagAppearance, TAG_COLOR } from '@/components/tags/tag-appearance'
import { Icon } from '@/components/ui/icon'
import { Touchable } from '@/components/ui/touchable'
import { useToday } from '@/hooks/use-clock'
import { useFormatter } from '@/hooks/use-formatter'
import { spacing } from '@/theme/layout'

import { ChartLabel } from './chart-label'
import { LabelledBar } from './labelled-bar'

import type { DayStats } from '@/domain/stats/week-stats'
import type { ReactNode } from 'react'

interface DayColumnProps {
  stats: DayStats
  maxMl: number
  isSelected: boolean
  isDimmed: boolean
  onPress: () => void
}

const MAX_BAR_HEIGHT = 148
const ICON_SIZE = 14

const styles = StyleSheet.create({
  column: { flex: 1, alignItems: 'center', gap: spacing.xs },
  icons: { flexDirection: 'row', alignItems: 'center', gap: 2, minHeight: 16 },
})

export function DayColumn({ stats, maxMl, isSelected, isDimmed, onPress }: DayColumnProps): ReactNode {
  const { day, totals, tags, isHidden } = stats
  const { formatLongDate, formatVolume, formatVolumeValue } = useFormatter()
  const today = useToday()
  const [firstTag, ...otherTags] = tags
  const spokenVolume = totals.sessionCount > 0 ? formatVolume(totals.totalMl) : 'no pumps'

  return (
    <Touchable
      aria-label={[formatLongDate(day), isHidden ? 'needs Premium' : spokenVolume, ...tags].join(', ')}
      aria-expanded={isSelected}
      disabled={day > today && totals.sessionCount === 0 && tags.length === 0}
      onPress={onPress}
      style={styles.column}
    >
      <LabelledBar
        volumes={totals}
        valueLabel={formatVolumeValue(totals.totalMl)}
        maxMl={maxMl}
        maxHeight={MAX_BAR_HEIGHT}
        isDimmed={isDimmed}
      />
      <ChartLabel weight={day === today || isSelected ? 'bold' : 'medium'} color={isSelected ? 'accent' : 'textSecondary'}>
        {dayjs(day).format('ddd')}
      </ChartLabel>
      <View style={styles.icons}>
        {isHidden && <Icon icon={Lock} size={ICON_SIZE} color="textSecondary" />}
        {firstTag !== undefined && <Icon icon={getTagAppearance(firstTag).icon} size={ICON_SIZE} color={TAG_COLOR} />}
        {otherTags.length > 0 && <ChartLabel color={TAG_COLOR}>{`+${otherTags.length}`}</ChartLabel>}
      </View>
    </Touchable>
  )
}
