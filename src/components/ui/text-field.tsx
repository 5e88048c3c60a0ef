import { useState } from 'react'
import { TextInput, View } from 'react-native'

import { createThemedStyles, useTheme } from '@/hooks/use-theme'
import { radius, spacing } from '@/theme/layout'
import { fontFamilies, MAX_FONT_SCALES, textStyles } from '@/theme/typography'

import { FieldError } from './field-error'

import type { ReactNode } from 'react'
import type { TextInputProps } from 'react-native'

interface TextFieldProps extends TextInputProps {
  /** Names the input for screen readers. The enclosing `Section` or `Sheet` shows the visible label. */
  label: string
  errorMessage?: string | null
}

const useStyles = createThemedStyles(colors => ({
  field: { gap: spacing.sm },
  input: {
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderRadius: radius.control,
    borderColor: colors.border,
    outlineWidth: 0,
    outlineStyle: 'solid',
    backgroundColor: colors.surface,
    color: colors.text,
    fontFamily: fontFamilies.regular,
    fontSize: textStyles.body.fontSize,
  },
  multiline: { height: 112, textAlignVertical: 'top' },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
}))

export function TextField({ label, errorMessage, style, ...props }: TextFieldProps): ReactNode {
  const styles = useStyles()
  const { colors } = useTheme()
  const [isFocused, setIsFocused] = useState(false)
  const stateStyles = [isFocused && styles.focused, Boolean(errorMessage) && styles.invalid]
  return (
    <View style={styles.field}>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors.leftSideFill}
        maxFontSizeMultiplier={MAX_FONT_SCALES.body}
        {...props}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, props.multiline && styles.multiline, stateStyles, style]}
      />
      <FieldError message={errorMessage} />
    </View>
  )
}
