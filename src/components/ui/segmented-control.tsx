import { View } from 'react-native'

import { useCompactLayout } from '@/hooks/use-compact-layout'
import { createThemedStyles } from '@/hooks/use-theme'
import { MIN_TOUCH_SIZE, radius, spacing } from '@/theme/layout'
import { COMPACT_FONT_SCALE } from '@/theme/typography'

import { Text } from './text'
import { Touchable } from './touchable'

import type { ReactNode } from 'react'

export interface Option<Value> {
  value: Value
  label: string
}

export interface ChoiceProps<Value, Item = Option<Value>> {
  /** Names the group for screen readers. */
  label: string
  options: readonly Item[]
  value: Value | null
  onChange: (value: Value) => void
}

const useStyles = createThemedStyles(colors => ({
  track: { flexDirection: 'row', borderRadius: radius.pill, backgroundColor: colors.surfaceMuted },
  segment: { flexGrow: 1, flexShrink: 1, minWidth: 48, minHeight: MIN_TOUCH_SIZE, padding: 3 },
  thumb: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: spacing.xs, borderRadius: radius.pill },
  selectedThumb: { backgroundColor: colors.surfaceRaised, boxShadow: '0 1px 3px rgba(0, 0, 0, 0.12)' },
}))

export function SegmentedControl<Value>({ label, options, value, onChange }: ChoiceProps<Value>): ReactNode {
  const styles = useStyles()
  const isDense = useCompactLayout() && options.length > 2
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View style={[styles.thumb, isSelected && styles.selectedThumb]}>
              <Text
                variant={isDense ? 'caption' : 'bodySmall'}
                weight={isSelected ? 'semibold' : 'medium'}
                color={isSelected ? 'text' : 'textSecondary'}
                align="center"
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        )
      })}
    </View>
  )
}
