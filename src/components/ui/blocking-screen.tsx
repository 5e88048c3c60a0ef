import { ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useCompactLayout } from '@/hooks/use-compact-layout'
import { createThemedStyles } from '@/hooks/use-theme'
import { radius, SCREEN_GUTTER, spacing } from '@/theme/layout'

import { Icon } from './icon'
import { MilkDrawing } from './milk-drawing'
import { Text } from './text'

import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'

interface BlockingScreenProps {
  /** Drawn as a badge on the bottle. */
  icon: LucideIcon
  title: string
  message: string
  /** The actions, in thumb reach. */
  children: ReactNode
}

const useStyles = createThemedStyles(colors => ({
  screen: { position: 'absolute', inset: 0, backgroundColor: colors.background },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm, padding: SCREEN_GUTTER },
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  drawing: { marginBottom: spacing.lg, backgroundColor: colors.accentMuted },
  badge: {
    position: 'absolute',
    right: -spacing.xs,
    bottom: -spacing.xs,
    padding: spacing.md,
    borderWidth: 4,
    borderColor: colors.background,
    backgroundColor: colors.primary,
  },
  message: { maxWidth: 300 },
  footer: { gap: spacing.sm, paddingHorizontal: SCREEN_GUTTER, paddingBottom: spacing.md },
}))

/** Covers the whole app with a message and its actions. Unlike `Screen`, it needs no navigator. */
export function BlockingScreen({ icon, title, message, children }: BlockingScreenProps): ReactNode {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const isCompact = useCompactLayout()
  const diameter = isCompact ? 136 : 184
  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <ScrollView contentContainerStyle={styles.content}>
        <View style={[styles.circle, styles.drawing, { width: diameter, height: diameter }]}>
          <MilkDrawing container="bottle" tone="accent" volumeMl={150} height={diameter * 0.62} />
          <View style={[styles.circle, styles.badge]}><Icon icon={icon} size={diameter / 7} color="onPrimary" /></View>
        </View>
        <Text role="heading" variant="metricValue" align="center">{title}</Text>
        <Text color="textSecondary" align="center" style={styles.message}>{message}</Text>
      </ScrollView>
      <View style={styles.footer}>{children}</View>
    </View>
  )
}
