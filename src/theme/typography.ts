import type { TextStyle } from 'react-native'

export const fontFamilies = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
}
export type FontWeight = keyof typeof fontFamilies

export const textStyles = {
  timerDisplay: { fontSize: 68, lineHeight: 80, letterSpacing: -2, fontFamily: fontFamilies.semibold },
  displayLarge: { fontSize: 48, lineHeight: 54, letterSpacing: -1.4, fontFamily: fontFamilies.bold },
  title: { fontSize: 30, lineHeight: 38, letterSpacing: -0.7, fontFamily: fontFamilies.bold },
  metricValue: { fontSize: 24, lineHeight: 32, letterSpacing: -0.5, fontFamily: fontFamilies.bold },
  heading: { fontSize: 18, lineHeight: 24, letterSpacing: -0.2, fontFamily: fontFamilies.semibold },
  body: { fontSize: 16, lineHeight: 24, fontFamily: fontFamilies.regular },
  bodySmall: { fontSize: 14, lineHeight: 20, fontFamily: fontFamilies.regular },
  caption: { fontSize: 12, lineHeight: 16, fontFamily: fontFamilies.regular },
} satisfies Record<string, TextStyle>
export type TextVariant = keyof typeof textStyles

/** How far the phone's text size enlarges each variant. Figures that are already large grow less. */
export const MAX_FONT_SCALES: Record<TextVariant, number> = {
  timerDisplay: 1,
  displayLarge: 1.2,
  title: 1.3,
  metricValue: 1.4,
  heading: 1.6,
  body: 2,
  bodySmall: 2,
  caption: 2,
}

/** The limit for labels that share a fixed width: tabs, segments and chart axes. */
export const COMPACT_FONT_SCALE = 1.3
