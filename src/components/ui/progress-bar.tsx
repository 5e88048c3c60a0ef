import { View } from 'react-native'

import { createThemedStyles } from '@/hooks/use-theme'
import { radius, spacing } from '@/theme/layout'

import { Row } from './row'
import { Text } from './text'

import type { ReactNode } from 'react'

interface ProgressBarProps {
  /** Names the running job, above the bar and for screen readers. */
  label: string
  /** The completed fraction, from 0 to 1. */
  progress: number
}

const useStyles = createThemedStyles(colors => ({
  container: { gap: spacing.sm },
  label: { flex: 1 },
  track: { height: 8, overflow: 'hidden', borderRadius: radius.pill, backgroundColor: colors.border },
  fill: { height: '100%', borderRadius: radius.pill, backgroundColor: colors.accent },
}))

export function ProgressBar({ label, progress }: ProgressBarProps): ReactNode {
  const styles = useStyles()
  const percent = Math.round(progress * 100)
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.container}
    >
      <Row>
        <Text variant="bodySmall" weight="medium" style={styles.label}>{label}</Text>
        <Text variant="bodySmall" color="textSecondary" isTabular>{`${percent}%`}</Text>
      </Row>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
    </View>
  )
}
