import { View } from 'react-native'

import { Text } from '@/components/ui/text'
import { MIN_FEED_DAY_COUNT } from '@/domain/stash/daily-need'
import { useFormatter } from '@/hooks/use-formatter'
import { useLog } from '@/hooks/use-log'
import { useStashSummary } from '@/hooks/use-stash-summary'
import { createThemedStyles } from '@/hooks/use-theme'
import { radius, spacing } from '@/theme/layout'

import type { Formatter } from '@/domain/format/formatter'
import type { DailyNeed } from '@/domain/stash/daily-need'
import type { ReactNode } from 'react'

const useStyles = createThemedStyles(colors => ({
  panel: { gap: spacing.xs, padding: spacing.md, borderRadius: radius.control, backgroundColor: colors.accentMuted },
}))

function describeSource(dailyNeed: DailyNeed | null, isFixed: boolean, { formatCount }: Formatter): string {
  if (!dailyNeed) {
    return 'Enter how much breast milk your baby drinks in a day, or log feeds and Milkwell works it out.'
  }
  if (dailyNeed.source === 'feeds') {
    return `Based on your average over ${formatCount(dailyNeed.feedDayCount, 'day')} of feeds in the past week. Today and formula don’t count.`
  }
  return isFixed
    ? 'Based on your number, whatever feeds you log.'
    : `Based on your number, until the past week has ${MIN_FEED_DAY_COUNT} days of logged feeds.`
}

/** Shows how days left is calculated, and which daily need it uses. */
export function DaysLeftExplanation(): ReactNode {
  const styles = useStyles()
  const formatter = useFormatter()
  const isFixed = useLog(log => log.settings.isDailyNeedFixed)
  const { totalMl, dailyNeed, daysLeft } = useStashSummary()
  const { formatNumber, formatVolume } = formatter
  const title = dailyNeed && daysLeft !== null
    ? `${formatVolume(totalMl)} lasts ${formatNumber(daysLeft, 1)} days at ${formatVolume(dailyNeed.volumeMl)} a day`
    : 'How long will your stash last?'

  return (
    <View style={styles.panel}>
      <Text weight="semibold" color="accent" align="center">{title}</Text>
      <Text variant="bodySmall" color="textSecondary" align="center">{describeSource(dailyNeed, isFixed, formatter)}</Text>
    </View>
  )
}
