import { setBackgroundColorAsync } from 'expo-system-ui'
import { Appearance } from 'react-native'

import type { Settings } from '@/domain/records/settings'

/** Themes what the system draws: the window, the keyboard, pickers and sheets. */
export interface AppearanceService {
  setColorScheme: (theme: Settings['theme']) => void
  setBackgroundColor: (color: string) => void
}

export function createPhoneAppearance(): AppearanceService {
  return {
    setColorScheme: theme => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
    setBackgroundColor: color => void setBackgroundColorAsync(color),
  }
}
