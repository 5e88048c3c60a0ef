import { View } from 'react-native'

import { Text } from '@/components/ui/text'
import { useFormatter } from '@/hooks/use-formatter'
import { useLog } from '@/hooks/use-log'
import { useStashSummary } from '@/hooks/use-stash-summary'
import { createThemedStyles } from '@/hooks/use-theme'
import { radius, spacing } from '@/theme/layout'

import { describeDailyNeedSource } from './daily-need-messages'

import type { ReactNode } from 'react'

const useStyles = createThemedStyles(colors => ({
  panel: { gap: spacing.xs, padding: spacing.md, borderRadius: radius.control, backgroundColor: colors.accentMuted },
}))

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
      <Text variant="bodySmall" color="textSecondary" align="center">{describeDailyNeedSource(dailyNeed, isFixed, formatter)}</Text>
    </View>
  )
}
