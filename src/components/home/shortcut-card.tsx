import { StyleSheet, View } from 'react-native'

import { Card } from '@/components/ui/card'
import { MilkDrawing } from '@/components/ui/milk-drawing'
import { Text } from '@/components/ui/text'
import { spacing } from '@/theme/layout'
import { COMPACT_FONT_SCALE } from '@/theme/typography'

import type { Container } from '@/components/ui/milk-shapes'
import type { Tone } from '@/theme/colors'
import type { ReactNode } from 'react'

interface ShortcutCardProps {
  container: Container
  tone: Tone
  volumeMl: number
  title: string
  caption: string
  onPress: () => void
}

const styles = StyleSheet.create({
  card: { flex: 1, alignItems: 'center', gap: 6, paddingHorizontal: spacing.xs, paddingVertical: spacing.md },
})

export function ShortcutCard({ title, caption, onPress, ...drawingProps }: ShortcutCardProps): ReactNode {
  return (
    <Card aria-label={`${title}, ${caption}`} onPress={onPress} style={styles.card}>
      <MilkDrawing {...drawingProps} height={40} isAnimated />
      <View>
        <Text variant="bodySmall" weight="medium" align="center" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>{title}</Text>
        <Text variant="caption" color="textSecondary" align="center">{caption}</Text>
      </View>
    </Card>
  )
}
