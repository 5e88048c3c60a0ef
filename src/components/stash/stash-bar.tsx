import { StyleSheet, View } from 'react-native'

import { LegendItem } from '@/components/ui/legend-item'
import { ProportionBar } from '@/components/ui/proportion-bar'
import { Row } from '@/components/ui/row'
import { useFormatter } from '@/hooks/use-formatter'
import { spacing } from '@/theme/layout'

import { LOCATION_OPTIONS } from './locations'

import type { BagLocation } from '@/domain/records/bag'
import type { ReactNode } from 'react'

interface StashBarProps {
  volumeMlByLocation: Record<BagLocation, number>
  hasLegend?: boolean
}

const LEGEND_LABELS: Record<BagLocation, string> = { fridge: 'Fridge', freezer: 'Freezer', deep_freezer: 'Deep' }

const styles = StyleSheet.create({
  bar: { gap: spacing.sm },
})

/** The stash's volume by location, as a bar with its legend. */
export function StashBar({ volumeMlByLocation, hasLegend = true }: StashBarProps): ReactNode {
  const { formatVolume, formatVolumeValue } = useFormatter()
  const summary = LOCATION_OPTIONS.map(({ value, label }) => `${label} ${formatVolume(volumeMlByLocation[value])}`).join(', ')

  return (
    <View accessible role="img" aria-label={summary} style={styles.bar}>
      <ProportionBar segments={LOCATION_OPTIONS.map(({ value, tone }) => ({ color: tone, value: volumeMlByLocation[value] }))} />
      {hasLegend && (
        <Row gap="sm" justify="space-between" isWrapping>
          {LOCATION_OPTIONS.map(({ value, tone }) => (
            <LegendItem
              key={value}
              variant="caption"
              color={tone}
              label={`${LEGEND_LABELS[value]} ${formatVolumeValue(volumeMlByLocation[value])}`}
            />
          ))}
        </Row>
      )}
    </View>
  )
}
