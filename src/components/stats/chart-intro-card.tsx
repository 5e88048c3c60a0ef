import Lock from 'lucide-react-native/icons/lock'
import { StyleSheet, View } from 'react-native'

import { Badge } from '@/components/ui/badge'
import { Card } from '@/components/ui/card'
import { Text } from '@/components/ui/text'
import { spacing } from '@/theme/layout'

import { LinePlot } from './line-plot'

import type { PlotPoint } from '@/domain/stats/line-chart-layout'
import type { ReactNode } from 'react'

interface ChartIntroCardProps {
  /** In the coordinates of `ILLUSTRATION_SIZE`. The line spans the full width. */
  illustration: { linePath: string, dotsPath?: string, marker: Pick<PlotPoint, 'x' | 'lineY'> }
  title: string
  message: string
  isLocked: boolean
}

const ILLUSTRATION_SIZE = { width: 240, height: 96 }
const VOLUME_TICKS = [{ y: 0 }, { y: 48 }, { y: 96 }]

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.xl },
  illustration: { ...ILLUSTRATION_SIZE, marginBottom: spacing.sm },
})

/** Introduces a feature with a drawing of its chart. */
export function ChartIntroCard({ illustration, title, message, isLocked }: ChartIntroCardProps): ReactNode {
  const { linePath, dotsPath = '', marker } = illustration
  const layout = { linePath, dotsPath, areaPath: `${linePath}V${ILLUSTRATION_SIZE.height}H0Z`, volumeTicks: VOLUME_TICKS }
  return (
    <Card style={styles.card}>
      <View aria-hidden style={styles.illustration}>
        <LinePlot {...ILLUSTRATION_SIZE} layout={layout} marker={marker} />
      </View>
      {isLocked && <Badge icon={Lock} tone="accent" label="Premium" />}
      <Text role="heading" variant="heading" align="center">{title}</Text>
      <Text variant="bodySmall" color="textSecondary" align="center">{message}</Text>
    </Card>
  )
}
