import { View } from 'react-native'

import { createThemedStyles, useTheme } from '@/hooks/use-theme'
import { radius } from '@/theme/layout'

import type { ColorName } from '@/theme/colors'
import type { ReactNode } from 'react'

interface ProportionBarProps {
  segments: readonly { color: ColorName, value: number }[]
}

const useStyles = createThemedStyles(colors => ({
  bar: { flexDirection: 'row', gap: 3, height: 10, borderRadius: radius.pill },
  empty: { backgroundColor: colors.surfaceMuted },
  segment: { minWidth: 10, borderRadius: radius.pill },
}))

/** A decorative bar. The caller shows each segment's label and value beside it. */
export function ProportionBar({ segments }: ProportionBarProps): ReactNode {
  const styles = useStyles()
  const { colors } = useTheme()
  const total = segments.reduce((sum, segment) => sum + segment.value, 0)
  return (
    <View aria-hidden style={[styles.bar, total === 0 && styles.empty]}>
      {segments.filter(segment => segment.value > 0).map(({ color, value }) => (
        <View key={color} style={[styles.segment, { flex: value / total * 100, backgroundColor: colors[color] }]} />
      ))}
    </View>
  )
}
