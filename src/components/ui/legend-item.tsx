import { StyleSheet, View } from 'react-native'

import { useTheme } from '@/hooks/use-theme'
import { radius } from '@/theme/layout'

import { Text } from './text'

import type { ColorName } from '@/theme/colors'
import type { TextVariant } from '@/theme/typography'
import type { ReactNode } from 'react'

interface LegendItemProps {
  label: string
  color?: ColorName
  variant?: TextVariant
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', alignItems: 'center', flexShrink: 1, gap: 6 },
  dot: { width: 8, height: 8, borderRadius: radius.pill },
  label: { flexShrink: 1 },
})

export function LegendItem({ label, color, variant = 'bodySmall' }: LegendItemProps): ReactNode {
  const { colors } = useTheme()
  return (
    <View style={styles.item}>
      {color && <View style={[styles.dot, { backgroundColor: colors[color] }]} />}
      <Text variant={variant} color="textSecondary" style={styles.label}>{label}</Text>
    </View>
  )
}
