import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router'
import { useReducedMotion } from 'react-native-reanimated'

import { useDevice } from '@/hooks/use-device'
import { useTheme } from '@/hooks/use-theme'

import type { ReactNode } from 'react'

/** Declares which role can open each route. A refused route falls back to the first allowed one. */
export function RootStack(): ReactNode {
  const { role } = useDevice()
  const { colors, isDark } = useTheme()
  const isMotionReduced = useReducedMotion()
  const baseTheme = isDark ? DarkTheme : DefaultTheme
  // Tasks slide up as cards. A native modal would cover the toast, the sheet and the lock screen.
  const taskOptions = { animation: isMotionReduced ? 'none' : 'slide_from_bottom', animationDuration: 250 } as const
  // iOS's back swipe would skip the "Discard changes?" sheet.
  const formOptions = { ...taskOptions, gestureEnabled: false }

  return (
    <ThemeProvider value={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}>
      <Stack screenOptions={{ headerShown: false, animation: isMotionReduced ? 'none' : 'default' }}>
        <Stack.Protected guard={role === 'parent'}>
          <Stack.Screen name="(tabs)" />
          <Stack.Screen name="bag" options={formOptions} />
          <Stack.Screen name="daycare" options={taskOptions} />
          <Stack.Screen name="feed" options={formOptions} />
          <Stack.Screen name="portion" options={formOptions} />
          <Stack.Screen name="backup" />
          <Stack.Screen name="export" />
          <Stack.Screen name="forecast" />
          <Stack.Screen name="import" />
          <Stack.Screen name="pitcher" />
          <Stack.Screen name="reminders" />
          <Stack.Screen name="sharing" />
          <Stack.Screen name="shortcuts" />
          <Stack.Screen name="weaning" />
        </Stack.Protected>
        <Stack.Protected guard={role === null}>
          <Stack.Screen name="welcome" />
          <Stack.Screen name="setup" />
        </Stack.Protected>
        <Stack.Protected guard={role !== null}>
          <Stack.Screen name="partner" />
          <Stack.Screen name="privacy" />
          <Stack.Screen name="storage-guide" />
        </Stack.Protected>
        {/* The start link works in every role and before first run, so a pump's screens do too. */}
        <Stack.Screen name="pump" dangerouslySingular options={taskOptions} />
        <Stack.Screen name="session" options={formOptions} />
        <Stack.Screen name="premium" options={taskOptions} />
      </Stack>
    </ThemeProvider>
  )
}
