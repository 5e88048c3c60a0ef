import { StyleSheet, View } from 'react-native'

import { useCompactLayout } from '@/hooks/use-compact-layout'
import { useTheme } from '@/hooks/use-theme'
import { TONE_COLORS } from '@/theme/colors'
import { radius, spacing } from '@/theme/layout'

import { MilkDrawing } from './milk-drawing'
import { Text } from './text'

import type { Container } from './milk-shapes'
import type { Tone } from '@/theme/colors'
import type { ReactNode } from 'react'

interface EmptyStateProps {
  container: Container
  tone?: Tone
  title: string
  message: string
  /** The next action: a `Button`. */
  children?: ReactNode
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.md, padding: spacing.lg },
  circle: { alignItems: 'center', justifyContent: 'center', marginBottom: spacing.xs, borderRadius: radius.pill },
  text: { maxWidth: 300 },
  action: { gap: spacing.sm, marginTop: spacing.xs },
})

/** Fills a screen that is empty or has failed with a drawing, a sentence and the next action. */
export function EmptyState({ container, tone = 'accent', title, message, children }: EmptyStateProps): ReactNode {
  const { colors } = useTheme()
  const diameter = useCompactLayout() ? 104 : 168
  const circleStyle = { width: diameter, height: diameter, backgroundColor: colors[TONE_COLORS[tone].background] }
  return (
    <View style={styles.state}>
      <View style={[styles.circle, circleStyle]}>
        <MilkDrawing container={container} tone={tone} volumeMl={0} height={diameter * 0.62} />
      </View>
      <Text role="heading" variant="heading" align="center" style={styles.text}>{title}</Text>
      <Text variant="bodySmall" color="textSecondary" align="center" style={styles.text}>{message}</Text>
      {children ? <View style={styles.action}>{children}</View> : null}
    </View>
  )
}
