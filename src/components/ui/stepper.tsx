import Minus from 'lucide-react-native/icons/minus'
import Plus from 'lucide-react-native/icons/plus'
import { StyleSheet, View } from 'react-native'

import { COMPACT_FONT_SCALE } from '@/theme/typography'

import { IconButton } from './icon-button'
import { Row } from './row'
import { Text } from './text'

import type { ReactNode } from 'react'

interface StepperProps {
  /** Completes the buttons' labels: "Increase goal". */
  label: string
  /** A line above the value, where no row title names it. */
  caption?: string
  value: number
  valueText?: string
  min: number
  max: number
  step?: number
  onChange: (value: number) => void
}

const TEXT_PROPS = { align: 'center', maxFontSizeMultiplier: COMPACT_FONT_SCALE } as const

const styles = StyleSheet.create({
  value: { flexShrink: 1, minWidth: 60 },
})

export function Stepper({ label, caption, value, valueText, min, max, step = 1, onChange }: StepperProps): ReactNode {
  return (
    <Row gap="xs" justify="space-between">
      <IconButton
        icon={Minus}
        label={`Decrease ${label}`}
        isDisabled={value <= min}
        onPress={() => onChange(Math.max(value - step, min))}
      />
      <View style={styles.value}>
        {caption ? <Text {...TEXT_PROPS} variant="bodySmall" color="textSecondary">{caption}</Text> : null}
        <Text {...TEXT_PROPS} aria-live="polite" weight="semibold">{valueText ?? value}</Text>
      </View>
      <IconButton
        icon={Plus}
        label={`Increase ${label}`}
        isDisabled={value >= max}
        onPress={() => onChange(Math.min(value + step, max))}
      />
    </Row>
  )
}
