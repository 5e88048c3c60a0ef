import X from 'lucide-react-native/icons/x'
import { StyleSheet } from 'react-native'

import { useCompactLayout } from '@/hooks/use-compact-layout'
import { useTheme } from '@/hooks/use-theme'
import { TONE_COLORS } from '@/theme/colors'
import { MIN_TOUCH_SIZE, radius, spacing } from '@/theme/layout'

import { Icon } from './icon'
import { Row } from './row'
import { Text } from './text'
import { Touchable } from './touchable'

import type { Tone } from '@/theme/colors'
import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'

interface BannerProps {
  icon: LucideIcon
  message: string
  tone?: Tone
  action?: { label: string, onPress: () => void }
  onDismiss?: () => void
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: 14, borderRadius: radius.control },
  content: { flex: 1 },
  message: { flex: 1, paddingVertical: spacing.md },
  wrappingMessage: { flexGrow: 1, flexShrink: 1, alignSelf: 'flex-start', paddingTop: spacing.md },
  action: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  dismiss: { marginHorizontal: -spacing.md },
})

export function Banner({ icon, message, tone = 'neutral', action, onDismiss }: BannerProps): ReactNode {
  const { colors } = useTheme()
  const { foreground, background } = TONE_COLORS[tone]
  const role = tone === 'warning' || tone === 'danger' ? 'alert' : undefined
  // In a compact layout, the action moves below a message that does not fit on one line beside it.
  const isWrapping = useCompactLayout() && action !== undefined
  return (
    <Row style={[styles.banner, { backgroundColor: colors[background] }]}>
      <Icon icon={icon} size={18} color={foreground} />
      <Row isWrapping={isWrapping} style={styles.content}>
        <Text
          role={role}
          variant="bodySmall"
          weight="medium"
          color={foreground}
          style={isWrapping ? styles.wrappingMessage : styles.message}
        >
          {message}
        </Text>
        {action && (
          <Touchable onPress={action.onPress} style={styles.action}>
            <Text variant="bodySmall" weight="bold" color={foreground}>{action.label}</Text>
          </Touchable>
        )}
      </Row>
      {onDismiss && (
        <Touchable aria-label="Dismiss" onPress={onDismiss} style={[styles.action, styles.dismiss]}>
          <Icon icon={X} size={18} color={foreground} />
        </Touchable>
      )}
    </Row>
  )
}
