import { Text as NativeText, StyleSheet } from 'react-native'

import { useTheme } from '@/hooks/use-theme'
import { fontFamilies, MAX_FONT_SCALES, textStyles } from '@/theme/typography'

import type { ColorName } from '@/theme/colors'
import type { FontWeight, TextVariant } from '@/theme/typography'
import type { ReactNode } from 'react'
import type { TextProps as NativeTextProps } from 'react-native'

interface TextProps extends NativeTextProps {
  variant?: TextVariant
  color?: ColorName
  weight?: FontWeight
  align?: 'center' | 'right'
  /** Gives every digit the same width, for figures that tick or align in columns. */
  isTabular?: boolean
}

const styles = StyleSheet.create({
  ...textStyles,
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  tabular: { fontVariant: ['tabular-nums'] },
})

export function Text({ variant = 'body', color = 'text', weight, align, isTabular, style, ...props }: TextProps): ReactNode {
  const { colors } = useTheme()
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      {...props}
      style={[
        styles[variant],
        { color: colors[color] },
        weight && { fontFamily: fontFamilies[weight] },
        align && styles[align],
        isTabular && styles.tabular,
        style,
      ]}
    />
  )
}
