import type { AppearanceService } from '@/services/appearance'

export function createBrowserAppearance(): AppearanceService {
  return {
    setColorScheme: (theme) => {
      document.documentElement.style.colorScheme = theme === 'system' ? 'light dark' : theme
    },
    setBackgroundColor: (color) => {
      document.body.style.backgroundColor = color
    },
  }
}
