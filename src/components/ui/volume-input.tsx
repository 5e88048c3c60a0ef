import Minus from 'lucide-react-native/icons/minus'
import Plus from 'lucide-react-native/icons/plus'
import { useState } from 'react'
import { TextInput } from 'react-native'

import { getVolumeDraftText, stepVolumeDraft } from '@/domain/volume-draft'
import { useCompactLayout } from '@/hooks/use-compact-layout'
import { useFormatter } from '@/hooks/use-formatter'
import { createThemedStyles, useTheme } from '@/hooks/use-theme'
import { MIN_TOUCH_SIZE, spacing } from '@/theme/layout'
import { fontFamilies, textStyles } from '@/theme/typography'

import { Card } from './card'
import { IconButton } from './icon-button'
import { LegendItem } from './legend-item'
import { Row } from './row'
import { Text } from './text'

import type { VolumeDraft } from '@/domain/volume-draft'
import type { ColorName } from '@/theme/colors'
import type { ReactNode } from 'react'
import type { LayoutChangeEvent } from 'react-native'

interface VolumeInputProps {
  /** The input's accessible name: "Left amount", "Amount", "Volume". */
  label: string
  /** The visible caption, if it is shorter than `label`. */
  caption?: string
  dotColor?: ColorName
  /** `half` shares a `Row` with another input. */
  size?: 'half' | 'full'
  value: VolumeDraft
  /** Where the plus button stops. Typed amounts are never clamped. */
  maxMl: number
  isInvalid?: boolean
  onChange: (value: VolumeDraft) => void
}

// The width of an Inter Bold digit, as a fraction of the font size.
const DIGIT_WIDTH_RATIO = 0.66
const INPUT_METRICS = {
  half: { maxFontSize: textStyles.title.fontSize, maxWidth: 60, unitWidth: 0 },
  full: { maxFontSize: textStyles.displayLarge.fontSize, maxWidth: 160, unitWidth: 26 },
}

const useStyles = createThemedStyles(colors => ({
  half: { flex: 1, gap: spacing.xs, paddingHorizontal: spacing.sm, paddingVertical: spacing.md },
  full: { gap: 2, paddingHorizontal: spacing.xxl, paddingVertical: 14 },
  compactHalf: { paddingHorizontal: 3, paddingVertical: spacing.sm },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  controls: { columnGap: 0 },
  value: { flex: 1 },
  input: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
    color: colors.text,
    fontFamily: fontFamilies.bold,
    textAlign: 'center',
  },
}))

export function VolumeInput(props: VolumeInputProps): ReactNode {
  const { label, caption, dotColor, size = 'full', value, maxMl, isInvalid, onChange } = props
  const styles = useStyles()
  const { colors } = useTheme()
  const { unit, locale } = useFormatter()
  const isCompact = useCompactLayout()
  const [isFocused, setIsFocused] = useState(false)
  const [availableWidth, setAvailableWidth] = useState(Infinity)

  const isHalf = size === 'half'
  const text = getVolumeDraftText(value, unit, locale.decimalSeparator)
  const { maxFontSize, maxWidth, unitWidth } = INPUT_METRICS[size]
  const widthRatio = Math.max(text.length - (/[.,]/.test(text) ? 0.5 : 0), 1) * DIGIT_WIDTH_RATIO
  const width = Math.min(maxFontSize * widthRatio, maxWidth, availableWidth - unitWidth)
  const stateStyles = [isHalf && isCompact && styles.compactHalf, isFocused && styles.focused, isInvalid && styles.invalid]

  function handleStep(direction: 1 | -1): void {
    onChange(stepVolumeDraft(value, direction, unit, maxMl))
  }

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setAvailableWidth(layout.width)
  }

  return (
    <Card style={[styles[size], stateStyles]}>
      <Row justify="center">
        <LegendItem color={dotColor} label={[caption ?? label, ...isHalf ? [unit] : []].join(' · ')} />
      </Row>
      <Row style={styles.controls}>
        <IconButton icon={Minus} label={`Decrease ${label.toLowerCase()}`} onPress={() => handleStep(-1)} />
        <Row gap="xs" align="baseline" justify="center" onLayout={handleLayout} style={styles.value}>
          <TextInput
            aria-label={label}
            inputMode="decimal"
            enterKeyHint="done"
            selectTextOnFocus
            allowFontScaling={false}
            placeholder="0"
            placeholderTextColor={colors.textSecondary}
            selectionColor={colors.leftSideFill}
            value={text}
            onChangeText={nextText => onChange({ text: nextText, unit })}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            style={[styles.input, { width: width + 2, fontSize: Math.max(width / widthRatio, textStyles.caption.fontSize) }]}
          />
          {!isHalf && <Text weight="medium" color="textSecondary">{unit}</Text>}
        </Row>
        <IconButton icon={Plus} label={`Increase ${label.toLowerCase()}`} onPress={() => handleStep(1)} />
      </Row>
    </Card>
  )
}
