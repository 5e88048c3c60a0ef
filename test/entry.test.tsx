import { render, screen } from '@testing-library/react-native'
import { registerRootComponent } from 'expo'
import { scheduleNotificationAsync } from 'expo-notifications'
import { Linking } from 'react-native'

import { advanceTime, enterText, pressButton } from '@test/support/app'
import { NOW_MS } from '@test/support/builders'

// Only native code is replaced. Every service between it and the screens is the real one.
jest.mock('react-native-nitro-modules', () => ({}))
jest.mock('expo-notifications/build/NotificationChannelManager', () => ({ setNotificationChannelAsync: async () => null }))
jest.mock('expo-notifications/build/NotificationChannelGroupManager', () => ({}))
jest.mock('@react-native-community/datetimepicker', () => ({}))
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'))
jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications'),
  getPermissionsAsync: async () => ({ granted: true, status: 'granted' }),
  getAllScheduledNotificationsAsync: async () => [],
  getPresentedNotificationsAsync: async () => [],
  getLastNotificationResponse: () => null,
  scheduleNotificationAsync: jest.fn(async () => 'id'),
}))
jest.mock('expo', () => {
  const expo = jest.requireActual('expo')
  const addListener = () => ({ remove: jest.fn() })
  const localModules = {
    MilkwellAlarm: {
      getPermissionState: async () => ({ alarms: 'granted', fullScreen: 'granted' }),
      listAlarmIds: async () => [],
      cancelAlarm: async () => {},
      dismissAlarm: async () => {},
    },
    MilkwellBilling: { isProductOwned: async () => false, addListener },
    MilkwellPrivacy: { setHiddenInAppSwitcher: jest.fn() },
    MilkwellShortcuts: { writeWidgetSnapshot: jest.fn(), addListener },
  }
  return {
    ...expo,
    isRunningInExpoGo: () => false,
    registerRootComponent: jest.fn(),
    requireNativeModule: name => localModules[name] ?? expo.requireNativeModule(name),
  }
})

async function mountReleaseApp() {
  const [App] = jest.mocked(registerRootComponent).mock.lastCall
  render(<App />)
  await advanceTime(0)
}

it('logs a pump across a relaunch with the release services', async () => {
  jest.useFakeTimers({ now: NOW_MS })
  jest.mocked(Linking.getInitialURL).mockResolvedValue(null)
  // Sentry starts an interval on import, so the entry point loads under the fake timers.
  jest.requireActual('@/entry')
  await mountReleaseApp()
  await pressButton('Continue')
  await pressButton('I understand')
  await pressButton('Start Pump')
  await enterText('Left amount', '2')

  screen.unmount()
  await mountReleaseApp()
  await pressButton('Stop')
  await pressButton('Save')

  expect(screen.getByText('2.0 oz')).toBeOnTheScreen()
  expect(scheduleNotificationAsync).toHaveBeenCalled()
})
