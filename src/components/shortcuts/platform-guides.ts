import type { ShortcutCapabilities } from '@/services/shortcuts'

interface PlatformGuide {
  panelName: string
  quickStartTitle: string
  quickStartDescription: string
  quickStartSteps: string[]
  widgetSteps: string[]
}

export const PLATFORM_GUIDES: Record<ShortcutCapabilities['platform'], PlatformGuide> = {
  android: {
    panelName: 'Quick Settings',
    quickStartTitle: 'Quick Settings tile',
    quickStartDescription: 'Start a pump from any screen. The tile stays lit while your timer runs.',
    quickStartSteps: [
      'Swipe down twice from the top.',
      'Tap the pencil, or Edit.',
      'Drag Start Pump in among your tiles.',
    ],
    widgetSteps: [
      'Touch and hold an empty spot on your home screen.',
      'Tap Widgets, then Milkwell.',
      'Drag the widget into place.',
    ],
  },
  ios: {
    panelName: 'Control Center',
    quickStartTitle: 'Control Center button',
    quickStartDescription: 'Start a pump from any screen. It also fits the Lock Screen and the Action button.',
    quickStartSteps: [
      'Open Control Center.',
      'Tap +, then Add a Control.',
      'Search for Milkwell and tap Start Pump.',
    ],
    widgetSteps: [
      'Touch and hold an empty spot on your Home Screen.',
      'Tap Edit and Add Widget, or +.',
      'Search for Milkwell and add it.',
    ],
  },
}
