import { palette } from './palette'

export const lightColors = {
  background: palette.stone[50],
  surface: palette.white,
  surfaceMuted: palette.stone[100],
  surfaceRaised: palette.white,
  border: palette.stone[200],
  controlBorder: palette.stone[500],
  text: palette.stone[900],
  textSecondary: palette.stone[600],
  accent: palette.berry[600],
  accentMuted: palette.berry[50],
  primary: palette.berry[600],
  onPrimary: palette.white,
  leftSideFill: palette.berry[500],
  rightSideFill: palette.apricot[300],
  combinedFill: palette.stone[400],
  fridge: palette.teal[700],
  fridgeMuted: palette.teal[50],
  freezer: palette.blue[700],
  freezerMuted: palette.blue[50],
  deepFreezer: palette.violet[700],
  deepFreezerMuted: palette.violet[50],
  warning: palette.amber[700],
  warningMuted: palette.amber[50],
  danger: palette.red[700],
  dangerMuted: palette.red[50],
  milkFill: palette.cream[100],
  toast: palette.stone[900],
  onToast: palette.white,
  toastAccent: palette.berry[300],
}

export type Colors = typeof lightColors
export type ColorName = keyof Colors

export const darkColors: Colors = {
  background: palette.black,
  surface: palette.stone[950],
  surfaceMuted: palette.stone[850],
  surfaceRaised: palette.stone[700],
  border: palette.stone[800],
  controlBorder: palette.stone[500],
  text: palette.stone[250],
  textSecondary: palette.stone[400],
  accent: palette.berry[300],
  accentMuted: palette.berry[950],
  primary: palette.berry[800],
  onPrimary: palette.berry[100],
  leftSideFill: palette.berry[400],
  rightSideFill: palette.apricot[400],
  combinedFill: palette.stone[600],
  fridge: palette.teal[300],
  fridgeMuted: palette.teal[950],
  freezer: palette.blue[300],
  freezerMuted: palette.blue[950],
  deepFreezer: palette.violet[300],
  deepFreezerMuted: palette.violet[950],
  warning: palette.amber[300],
  warningMuted: palette.amber[950],
  danger: palette.red[300],
  dangerMuted: palette.red[950],
  milkFill: palette.cream[500],
  toast: palette.stone[700],
  onToast: palette.stone[250],
  toastAccent: palette.berry[300],
}

/** Pairs of a foreground and the muted background on which it is readable. */
export const TONE_COLORS = {
  neutral: { foreground: 'textSecondary', background: 'surfaceMuted' },
  accent: { foreground: 'accent', background: 'accentMuted' },
  success: { foreground: 'fridge', background: 'fridgeMuted' },
  warning: { foreground: 'warning', background: 'warningMuted' },
  danger: { foreground: 'danger', background: 'dangerMuted' },
  fridge: { foreground: 'fridge', background: 'fridgeMuted' },
  freezer: { foreground: 'freezer', background: 'freezerMuted' },
  deepFreezer: { foreground: 'deepFreezer', background: 'deepFreezerMuted' },
} as const satisfies Record<string, Record<'foreground' | 'background', ColorName>>

export type Tone = keyof typeof TONE_COLORS
