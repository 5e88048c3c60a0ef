import { StatusBar } from 'expo-status-bar'
import { useEffect } from 'react'
import { useColorScheme } from 'react-native'

import { darkColors, lightColors } from '@/theme/colors'

import { ThemeContext } from './contexts'

import type { Settings } from '@/domain/records/settings'
import type { AppearanceService } from '@/services/appearance'
import type { ReactNode } from 'react'

interface ThemeProviderProps {
  preference: Settings['theme']
  appearance: AppearanceService
  children: ReactNode
}

export function ThemeProvider({ preference, appearance, children }: ThemeProviderProps): ReactNode {
  const systemScheme = useColorScheme()
  const isDark = (preference === 'system' ? systemScheme : preference) === 'dark'
  const colors = isDark ? darkColors : lightColors

  useEffect(() => {
    appearance.setColorScheme(preference)
    appearance.setBackgroundColor(colors.background)
  }, [appearance, colors, preference])

  return (
    <ThemeContext value={{ colors, isDark }}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  )
}
