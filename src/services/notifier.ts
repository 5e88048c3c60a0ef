import * as Notifications from 'expo-notifications'
import { Linking } from 'react-native'

import { requireAlarmModule } from './alarm-module'
import {
  dismissDeliveredReminders,
  getNotificationPermission,
  registerChannelsAndActions,
  scheduleLocalNotification,
  setForegroundHandler,
  subscribeToResponses,
} from './local-notifications'

import type { AlarmModule } from './alarm-module'
import type { PermissionName, PermissionState } from '@/domain/notifications/permission-state'
import type { NotificationResponse, PlannedNotification } from '@/domain/notifications/planned-notification'
import type { OngoingNotification } from '@/domain/notifications/timer-notifications'

/** Local notifications and alarms. Nothing passes through a push service. */
export interface Notifier {
  getPermissionState: () => Promise<PermissionState>
  /** Shows the system's prompt for a `requestable` permission, and resolves once it is answered. */
  requestPermission: (name: PermissionName) => Promise<void>
  /** Opens the page of system settings that grants a `denied` permission. */
  openSystemSettings: (name: PermissionName) => Promise<void>
  /** Replaces a pending notification or alarm that has the same id. */
  scheduleNotification: (notification: PlannedNotification) => Promise<void>
  cancelNotification: (id: string) => Promise<void>
  cancelAllNotifications: () => Promise<void>
  /** On Android this can include ids that a force-stop has cancelled, so an id in it is no proof of delivery. */
  listScheduledIds: () => Promise<string[]>
  /** Removes delivered reminders, and ends an alarm that is ringing or snoozed. */
  dismissReminders: () => Promise<void>
  /** Shows, updates or removes the running timer's notification on a platform that has one. */
  setOngoingNotification: (notification: OngoingNotification | null) => Promise<void>
  /** Also reports the response that launched the app. The system can report a response more than once. */
  subscribeToResponses: (listener: (response: NotificationResponse) => void) => () => void
}

/** Returns false if the system refuses the alarm: AlarmKit has an undocumented limit on their number. */
async function tryScheduleAlarm(alarmModule: AlarmModule, notification: PlannedNotification): Promise<boolean> {
  const { id, dueAt, title, body, fullScreen } = notification
  try {
    await alarmModule.scheduleAlarm({ id, dueAt, title, body, fullScreen })
    return true
  }
  catch {
    return false
  }
}

export function createPhoneNotifier(): Notifier {
  const alarmModule = requireAlarmModule()
  let areChannelsRegistered = false
  setForegroundHandler()

  async function ensureChannels(): Promise<void> {
    if (!areChannelsRegistered) {
      await registerChannelsAndActions()
      areChannelsRegistered = true
    }
  }

  async function requestPermission(name: PermissionName): Promise<void> {
    if (name === 'alarms') {
      await alarmModule.requestAlarmPermission?.()
    }
    if (name === 'notifications') {
      await ensureChannels()
      await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } })
    }
  }

  function openSystemSettings(name: PermissionName): Promise<void> {
    if (name === 'alarms' && alarmModule.openAlarmSettings) {
      return alarmModule.openAlarmSettings()
    }
    if (name === 'fullScreen' && alarmModule.openFullScreenSettings) {
      return alarmModule.openFullScreenSettings()
    }
    return Linking.openSettings()
  }

  async function scheduleNotification(notification: PlannedNotification): Promise<void> {
    if (notification.style === 'alarm' && await tryScheduleAlarm(alarmModule, notification)) {
      await Notifications.cancelScheduledNotificationAsync(notification.id)
      return
    }
    await ensureChannels()
    await scheduleLocalNotification(notification)
    await alarmModule.cancelAlarm(notification.id)
  }

  return {
    getPermissionState: async () => ({
      notifications: await getNotificationPermission(),
      ...await alarmModule.getPermissionState(),
    }),
    requestPermission,
    openSystemSettings,
    scheduleNotification,
    cancelNotification: async (id) => {
      await Promise.all([Notifications.cancelScheduledNotificationAsync(id), alarmModule.cancelAlarm(id)])
    },
    cancelAllNotifications: async () => {
      await Notifications.cancelAllScheduledNotificationsAsync()
      const alarmIds = await alarmModule.listAlarmIds()
      await Promise.all(alarmIds.map(id => alarmModule.cancelAlarm(id)))
    },
    listScheduledIds: async () => {
      const requests = await Notifications.getAllScheduledNotificationsAsync()
      return [...requests.map(request => request.identifier), ...await alarmModule.listAlarmIds()]
    },
    dismissReminders: async () => {
      await Promise.all([alarmModule.dismissAlarm(), dismissDeliveredReminders()])
    },
    setOngoingNotification: async notification => alarmModule.setOngoingNotification?.(notification),
    subscribeToResponses,
  }
}
