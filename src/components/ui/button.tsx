import { ActivityIndicator } from 'react-native'

import { useCompactLayout } from '@/hooks/use-compact-layout'
import { createThemedStyles, useTheme } from '@/hooks/use-theme'
import { MIN_TOUCH_SIZE, radius, spacing } from '@/theme/layout'

import { Icon } from './icon'
import { Text } from './text'
import { Touchable } from './touchable'

import type { ColorName } from '@/theme/colors'
import type { TextVariant } from '@/theme/typography'
import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'text'
type ButtonSize = 'large' | 'medium' | 'small'

interface ButtonProps {
  label: string
  onPress: () => void
  variant?: ButtonVariant
  /** `large` for a screen's footer, `medium` in sheets and cards, `small` inside a row. */
  size?: ButtonSize
  icon?: LucideIcon
  isIconFilled?: boolean
  isLoading?: boolean
  isDisabled?: boolean
  /** The button's share of the free width in a `Row`. */
  grow?: number
}

const LABEL_COLORS: Record<ButtonVariant, ColorName> = { primary: 'onPrimary', secondary: 'text', danger: 'danger', text: 'accent' }
const LABEL_VARIANTS: Record<ButtonSize, TextVariant> = { large: 'heading', medium: 'body', small: 'bodySmall' }

const useStyles = createThemedStyles(colors => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    flexShrink: 1,
    gap: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
  },
  large: { minHeight: 64, paddingHorizontal: spacing.xl },
  medium: { minHeight: 54, paddingHorizontal: spacing.xl },
  small: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.lg },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.surfaceMuted },
  danger: { backgroundColor: colors.dangerMuted },
  text: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, paddingHorizontal: spacing.xs },
  label: { flexShrink: 1 },
}))

export function Button(props: ButtonProps): ReactNode {
  const { label, onPress, variant = 'primary', size = 'medium', icon, isIconFilled, isLoading, isDisabled, grow } = props
  const styles = useStyles()
  const { colors } = useTheme()
  const isCompact = useCompactLayout()
  const fittedSize = isCompact && size === 'large' ? 'medium' : size
  const color = LABEL_COLORS[variant]

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[styles.button, styles[fittedSize], styles[variant], { flexGrow: grow }]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {!isLoading && icon && <Icon icon={icon} color={color} isFilled={isIconFilled} />}
      <Text variant={LABEL_VARIANTS[fittedSize]} weight="semibold" color={color} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  )
}
