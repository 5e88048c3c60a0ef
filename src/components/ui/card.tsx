import { View } from 'react-native'

import { createThemedStyles } from '@/hooks/use-theme'
import { radius, spacing } from '@/theme/layout'

import { Touchable } from './touchable'

import type { ReactNode } from 'react'
import type { ViewProps } from 'react-native'

interface CardProps extends ViewProps {
  onPress?: () => void
  isSelected?: boolean
}

const useStyles = createThemedStyles(colors => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderWidth: 1,
    borderRadius: radius.card,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentMuted },
}))

export function Card({ onPress, isSelected, style, ...props }: CardProps): ReactNode {
  const styles = useStyles()
  const cardStyle = [styles.card, isSelected && styles.selected, style]
  return onPress ? <Touchable {...props} onPress={onPress} style={cardStyle} /> : <View {...props} style={cardStyle} />
}
