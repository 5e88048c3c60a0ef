import * as Notifications from 'expo-notifications'
import { Linking, Platform } from 'react-native'

import { createNotification } from '@/domain/notifications/planned-notification'
import { requireAlarmModule } from '@/services/alarm-module'
import { createPhoneNotifier } from '@/services/notifier'

jest.mock('@/services/alarm-module')
jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5, HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}))

const library = jest.mocked(Notifications)
const REMINDER = createNotification('reminder', { kind: 'reminder', dueAt: 1000, title: 'Title', body: 'Body' })
const ALARM = { ...REMINDER, style: 'alarm', fullScreen: true, isTimeSensitive: true }

function createNotifier(platformFunctions = {}) {
  const alarmModule = {
    getPermissionState: jest.fn(async () => ({ alarms: 'denied', fullScreen: 'granted', isTimingExact: false })),
    scheduleAlarm: jest.fn(),
    cancelAlarm: jest.fn(),
    listAlarmIds: jest.fn(async () => ['alarm-1']),
    dismissAlarm: jest.fn(),
    ...platformFunctions,
  }
  jest.mocked(requireAlarmModule).mockReturnValue(alarmModule)
  return { alarmModule, notifier: createPhoneNotifier() }
}

function buildDeliveredNotification(kind) {
  return { request: { identifier: `${kind}-1`, content: { data: { kind } } } }
}

afterEach(() => {
  jest.restoreAllMocks()
  jest.resetAllMocks()
})

describe('scheduleNotification', () => {
  it('schedules a reminder with a date trigger and the reminder category', async () => {
    await createNotifier().notifier.scheduleNotification(REMINDER)

    expect(library.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: 'reminder-1000',
      content: { title: 'Title', body: 'Body', data: { kind: 'reminder' }, sound: true, interruptionLevel: 'active', categoryIdentifier: 'reminder' },
      trigger: { type: 'date', date: 1000, channelId: 'reminders-v1' },
    })
  })

  it('registers a Start Pump action that opens the app', async () => {
    await createNotifier().notifier.scheduleNotification(REMINDER)

    expect(library.setNotificationCategoryAsync).toHaveBeenCalledWith('reminder', [
      { identifier: 'start_pump', buttonTitle: 'Start Pump', options: { opensAppToForeground: true } },
    ])
  })

  it('creates each Android channel once', async () => {
    jest.replaceProperty(Platform, 'OS', 'android')
    const { notifier } = createNotifier()

    await notifier.scheduleNotification(REMINDER)
    await notifier.scheduleNotification(REMINDER)

    expect(library.setNotificationChannelAsync.mock.calls).toMatchObject([
      ['reminders-v1', { importance: 6 }],
      ['timer-alerts-v1', { importance: 6 }],
      ['expiry-alerts-v1', { importance: 5, sound: null }],
    ])
  })

  it('schedules an expiry alert without sound or action', async () => {
    await createNotifier().notifier.scheduleNotification({ ...REMINDER, kind: 'bag_expiry' })

    expect(library.scheduleNotificationAsync.mock.lastCall[0].content)
      .toEqual({ title: 'Title', body: 'Body', data: { kind: 'bag_expiry' }, sound: false, interruptionLevel: 'active' })
  })

  it('passes an alarm to the module only', async () => {
    const { alarmModule, notifier } = createNotifier()

    await notifier.scheduleNotification(ALARM)

    expect(alarmModule.scheduleAlarm).toHaveBeenCalledWith({ id: 'reminder-1000', dueAt: 1000, title: 'Title', body: 'Body', fullScreen: true })
    expect(library.scheduleNotificationAsync).not.toHaveBeenCalled()
  })

  it('cancels the notification that an alarm replaces', async () => {
    await createNotifier().notifier.scheduleNotification(ALARM)

    expect(library.cancelScheduledNotificationAsync).toHaveBeenCalledWith('reminder-1000')
  })

  it('cancels the alarm that a notification replaces', async () => {
    const { alarmModule, notifier } = createNotifier()

    await notifier.scheduleNotification(REMINDER)

    expect(alarmModule.cancelAlarm).toHaveBeenCalledWith('reminder-1000')
  })

  it('falls back to a time-sensitive notification when the module rejects an alarm', async () => {
    const { alarmModule, notifier } = createNotifier()
    alarmModule.scheduleAlarm.mockRejectedValue(new Error('maximumLimitReached'))

    await notifier.scheduleNotification(ALARM)

    expect(library.scheduleNotificationAsync.mock.lastCall[0].content.interruptionLevel).toBe('timeSensitive')
  })
})

describe('listing and cancelling', () => {
  it('lists the ids of notifications and alarms', async () => {
    library.getAllScheduledNotificationsAsync.mockResolvedValue([{ identifier: 'goal-1' }])

    expect(await createNotifier().notifier.listScheduledIds()).toEqual(['goal-1', 'alarm-1'])
  })

  it('cancels an id as a notification and as an alarm', async () => {
    const { alarmModule, notifier } = createNotifier()

    await notifier.cancelNotification('reminder-1')

    expect(library.cancelScheduledNotificationAsync).toHaveBeenCalledWith('reminder-1')
    expect(alarmModule.cancelAlarm).toHaveBeenCalledWith('reminder-1')
  })

  it('cancels all notifications and alarms', async () => {
    const { alarmModule, notifier } = createNotifier()

    await notifier.cancelAllNotifications()

    expect(library.cancelAllScheduledNotificationsAsync).toHaveBeenCalled()
    expect(alarmModule.cancelAlarm).toHaveBeenCalledWith('alarm-1')
  })

  it('dismisses the alarm and delivered reminders, but no expiry alert', async () => {
    const { alarmModule, notifier } = createNotifier()
    library.getPresentedNotificationsAsync.mockResolvedValue(['reminder', 'bag_expiry'].map(buildDeliveredNotification))

    await notifier.dismissReminders()

    expect(alarmModule.dismissAlarm).toHaveBeenCalled()
    expect(library.dismissNotificationAsync.mock.calls).toEqual([['reminder-1']])
  })
})

describe('permissions', () => {
  it.each([
    [{ status: 'granted', canAskAgain: true }, 'granted'],
    [{ status: 'undetermined', canAskAgain: true }, 'requestable'],
    [{ status: 'denied', canAskAgain: true }, 'requestable'],
    [{ status: 'denied', canAskAgain: false }, 'denied'],
  ])('reports %j as %s', async (response, expectedStatus) => {
    library.getPermissionsAsync.mockResolvedValue(response)

    expect(await createNotifier().notifier.getPermissionState())
      .toEqual({ notifications: expectedStatus, alarms: 'denied', fullScreen: 'granted', isTimingExact: false })
  })

  it('requests alerts and sound, but no badge', async () => {
    await createNotifier().notifier.requestPermission('notifications')

    expect(library.requestPermissionsAsync).toHaveBeenCalledWith({ ios: { allowAlert: true, allowSound: true } })
  })

  it.each([
    ['requestPermission', 'alarms', 'requestAlarmPermission'],
    ['openSystemSettings', 'alarms', 'openAlarmSettings'],
    ['openSystemSettings', 'fullScreen', 'openFullScreenSettings'],
  ])('passes %s(%s) to the module\'s %s', async (methodName, permissionName, functionName) => {
    const { alarmModule, notifier } = createNotifier({ [functionName]: jest.fn() })

    await notifier[methodName](permissionName)

    expect(alarmModule[functionName]).toHaveBeenCalled()
  })

  it('opens the app\'s settings where a permission has no page of its own', async () => {
    await createNotifier().notifier.openSystemSettings('alarms')

    expect(Linking.openSettings).toHaveBeenCalled()
  })
})

describe('delivery', () => {
  it('passes the ongoing notification to the module', async () => {
    const { alarmModule, notifier } = createNotifier({ setOngoingNotification: jest.fn() })
    const notification = { title: 'Title', body: 'Body', chronometerStartMs: 1000 }

    await notifier.setOngoingNotification(notification)

    expect(alarmModule.setOngoingNotification).toHaveBeenCalledWith(notification)
  })

  it.each([['reminder', true], ['timer', false]])('plays a %s in the open app with shouldShowBanner %s', async (kind, shouldShowBanner) => {
    createNotifier()
    const [{ handleNotification }] = library.setNotificationHandler.mock.lastCall

    expect(await handleNotification(buildDeliveredNotification(kind))).toMatchObject({ shouldShowBanner, shouldPlaySound: true })
  })

  it('reports and clears the response that launched the app', () => {
    const listener = jest.fn()
    library.getLastNotificationResponse.mockReturnValue({ actionIdentifier: 'start_pump', notification: buildDeliveredNotification('reminder') })

    createNotifier().notifier.subscribeToResponses(listener)

    expect(listener).toHaveBeenCalledWith({ notificationId: 'reminder-1', kind: 'reminder', action: 'start_pump' })
    expect(library.clearLastNotificationResponse).toHaveBeenCalled()
  })

  it.each([
    ['timer', [[{ notificationId: 'timer-1', kind: 'timer', action: 'open' }]]],
    ['unknown', []],
  ])('reports a tap on a notification of kind %s as %j', (kind, expectedCalls) => {
    const listener = jest.fn()
    createNotifier().notifier.subscribeToResponses(listener)
    const [emitResponse] = library.addNotificationResponseReceivedListener.mock.lastCall

    emitResponse({ actionIdentifier: 'expo.modules.notifications.actions.DEFAULT', notification: buildDeliveredNotification(kind) })

    expect(listener.mock.calls).toEqual(expectedCalls)
  })
})
