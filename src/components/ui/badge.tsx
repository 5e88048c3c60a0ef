import { StyleSheet } from 'react-native'

import { useTheme } from '@/hooks/use-theme'
import { TONE_COLORS } from '@/theme/colors'
import { radius, spacing } from '@/theme/layout'
import { COMPACT_FONT_SCALE } from '@/theme/typography'

import { Icon } from './icon'
import { Row } from './row'
import { Text } from './text'

import type { Tone } from '@/theme/colors'
import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'

interface BadgeProps {
  label: string
  tone?: Tone
  icon?: LucideIcon
}

const styles = StyleSheet.create({
  badge: { maxWidth: '100%', paddingHorizontal: 9, paddingVertical: spacing.xs, borderRadius: radius.pill },
  label: { flexShrink: 1 },
})

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactNode {
  const { colors } = useTheme()
  const { foreground, background } = TONE_COLORS[tone]
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: colors[background] }]}>
      {icon && <Icon icon={icon} size={12} color={foreground} />}
      <Text variant="caption" weight="medium" color={foreground} maxFontSizeMultiplier={COMPACT_FONT_SCALE} style={styles.label}>
        {label}
      </Text>
    </Row>
  )
}
