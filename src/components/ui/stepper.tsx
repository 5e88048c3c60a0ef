import Minus from 'lucide-react-native/icons/minus'
import Plus from 'lucide-react-native/icons/plus'
import { StyleSheet } from 'react-native'

import { COMPACT_FONT_SCALE } from '@/theme/typography'

import { IconButton } from './icon-button'
import { Row } from './row'
import { Text } from './text'

import type { ReactNode } from 'react'

interface StepperProps {
  /** Completes the buttons' labels: "Increase goal". */
  label: string
  value: number
  valueText?: string
  min: number
  max: number
  step?: number
  onChange: (value: number) => void
}

const styles = StyleSheet.create({
  value: { minWidth: 60 },
})

export function Stepper({ label, value, valueText, min, max, step = 1, onChange }: StepperProps): ReactNode {
  return (
    <Row gap="xs">
      <IconButton
        icon={Minus}
        label={`Decrease ${label}`}
        isDisabled={value <= min}
        onPress={() => onChange(Math.max(value - step, min))}
      />
      <Text aria-live="polite" weight="semibold" align="center" maxFontSizeMultiplier={COMPACT_FONT_SCALE} style={styles.value}>
        {valueText ?? value}
      </Text>
      <IconButton
        icon={Plus}
        label={`Increase ${label}`}
        isDisabled={value >= max}
        onPress={() => onChange(Math.min(value + step, max))}
      />
    </Row>
  )
}
