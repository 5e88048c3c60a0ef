import Clock from 'lucide-react-native/icons/clock'
import { StyleSheet, View } from 'react-native'

import { getExpiryTone } from '@/components/stash/expiry-tone'
import { Badge } from '@/components/ui/badge'
import { Card } from '@/components/ui/card'
import { Metric } from '@/components/ui/metric'
import { MilkDrawing } from '@/components/ui/milk-drawing'
import { Text } from '@/components/ui/text'
import { isExpired } from '@/domain/stash/expiry'
import { useNowMs } from '@/hooks/use-clock'
import { useCompactLayout } from '@/hooks/use-compact-layout'
import { useExpiryText } from '@/hooks/use-expiry-text'
import { useFormatter } from '@/hooks/use-formatter'
import { spacing } from '@/theme/layout'

import type { Pitcher } from '@/domain/records/pitcher'
import type { ReactNode } from 'react'

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.xl },
  figures: { alignItems: 'center', paddingTop: spacing.xs },
})

export function PitcherCard({ pitcher }: { pitcher: Pitcher }): ReactNode {
  const { unit, formatInlineDateTime, formatVolumeValue } = useFormatter()
  const nowMs = useNowMs()
  const jarHeight = useCompactLayout() ? 112 : 176
  const hasExpired = isExpired(pitcher, nowMs)
  const expiryText = useExpiryText(pitcher.expiresAt)
  const expiryTone = getExpiryTone(pitcher.expiresAt, nowMs)

  return (
    <Card style={styles.card}>
      <MilkDrawing container="jar" tone={hasExpired ? 'danger' : 'fridge'} volumeMl={pitcher.volumeMl} height={jarHeight} isAnimated />
      <View style={styles.figures}>
        <Metric variant="displayLarge" value={formatVolumeValue(pitcher.volumeMl)} unit={unit} />
        <Text variant="bodySmall" color="textSecondary" align="center">{`Started ${formatInlineDateTime(pitcher.startedAt)}`}</Text>
      </View>
      <Badge icon={Clock} tone={expiryTone === 'neutral' ? 'fridge' : expiryTone} label={expiryText} />
    </Card>
  )
}
