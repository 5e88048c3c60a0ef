import { StyleSheet, View } from 'react-native'

import { Metric } from '@/components/ui/metric'
import { Text } from '@/components/ui/text'
import { useFormatter } from '@/hooks/use-formatter'

import type { ReactNode } from 'react'

interface ChartHeadlineProps {
  caption: string
  volumeMl: number | null
  unitSuffix?: string
}

const styles = StyleSheet.create({
  headline: { flexGrow: 1, flexShrink: 1, gap: 2 },
})

export function ChartHeadline({ caption, volumeMl, unitSuffix = '' }: ChartHeadlineProps): ReactNode {
  const { unit, formatVolumeValue } = useFormatter()
  return (
    <View accessible style={styles.headline}>
      <Text variant="bodySmall" color="textSecondary">{caption}</Text>
      {volumeMl === null
        ? <Metric variant="title" value="–" />
        : <Metric variant="title" value={formatVolumeValue(volumeMl)} unit={unit + unitSuffix} />}
    </View>
  )
}
