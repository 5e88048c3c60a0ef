import { createThemedStyles } from '@/hooks/use-theme'
import { MIN_TOUCH_SIZE, radius, spacing } from '@/theme/layout'

import { Icon } from './icon'
import { Text } from './text'
import { Touchable } from './touchable'

import type { TouchableProps } from './touchable'
import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'

interface ChipProps extends Pick<TouchableProps, 'role' | 'aria-label' | 'onPress'> {
  label: string
  icon?: LucideIcon
  /** Makes the chip a checkbox, or a radio with `role="radio"`. Leave undefined for a button. */
  isSelected?: boolean
  isDisabled?: boolean
}

const useStyles = createThemedStyles(colors => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: radius.pill,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentMuted },
  label: { flexShrink: 1 },
}))

export function Chip({ label, icon, isSelected, isDisabled, ...controlProps }: ChipProps): ReactNode {
  const styles = useStyles()
  const color = isSelected ? 'accent' : 'text'
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      {...controlProps}
      disabled={isDisabled}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {icon && <Icon icon={icon} size={16} color={color} />}
      <Text variant="bodySmall" weight="medium" color={color} style={styles.label}>{label}</Text>
    </Touchable>
  )
}
