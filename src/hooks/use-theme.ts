import { StyleSheet } from 'react-native'

import { ThemeContext } from '@/providers/contexts'
import { darkColors, lightColors } from '@/theme/colors'

import { useRequiredContext } from './use-required-context'

import type { Theme } from '@/providers/contexts'
import type { Colors } from '@/theme/colors'

export function useTheme(): Theme {
  return useRequiredContext(ThemeContext, 'ThemeContext')
}

/** Builds a style sheet for each theme once, and returns the hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  getStyles: (colors: Colors) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(getStyles(lightColors))
  const darkStyles = StyleSheet.create(getStyles(darkColors))
  return function useStyles() {
    'use no memo'
    return useTheme().isDark ? darkStyles : lightStyles
  }
}
