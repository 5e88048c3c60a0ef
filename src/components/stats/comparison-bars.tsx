import { StyleSheet, View } from 'react-native'

import { Icon } from '@/components/ui/icon'
import { ProportionBar } from '@/components/ui/proportion-bar'
import { Row } from '@/components/ui/row'
import { Text } from '@/components/ui/text'
import { useFormatter } from '@/hooks/use-formatter'
import { spacing } from '@/theme/layout'

import type { ColorName } from '@/theme/colors'
import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'

export interface ComparisonBar {
  label: string
  icon?: LucideIcon
  color: ColorName
  volumeMl: number
}

const styles = StyleSheet.create({
  bars: { gap: 10 },
  bar: { gap: spacing.xs },
  label: { flex: 1 },
})

/** Labelled horizontal bars on a common scale. Each has its own `color`. */
export function ComparisonBars({ bars }: { bars: readonly ComparisonBar[] }): ReactNode {
  const { formatVolume } = useFormatter()
  const maxMl = Math.max(...bars.map(bar => bar.volumeMl))
  return (
    <View accessible role="img" aria-label={bars.map(bar => `${bar.label}: ${formatVolume(bar.volumeMl)}`).join('. ')} style={styles.bars}>
      {bars.map(({ label, icon, color, volumeMl }) => (
        <View key={color} style={styles.bar}>
          <Row gap="sm">
            {icon && <Icon icon={icon} size={16} color={color} />}
            <Text variant="bodySmall" style={styles.label}>{label}</Text>
            <Text variant="bodySmall" weight="semibold">{formatVolume(volumeMl)}</Text>
          </Row>
          <ProportionBar segments={[{ color, value: volumeMl }, { color: 'surfaceMuted', value: maxMl - volumeMl }]} />
        </View>
      ))}
    </View>
  )
}
