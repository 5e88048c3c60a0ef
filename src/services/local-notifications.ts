import * as Notifications from 'expo-notifications'
import { Platform } from 'react-native'

import { notificationKindSchema } from '@/domain/notifications/planned-notification'

import type { PermissionState } from '@/domain/notifications/permission-state'
import type { NotificationKind, NotificationResponse, PlannedNotification } from '@/domain/notifications/planned-notification'

const REMINDER_CATEGORY_ID = 'reminder'
const START_PUMP_ACTION_ID = 'start_pump'

// Android fixes a channel's importance and sound at creation, so a change to either needs a new id.
const REMINDER_CHANNEL = { id: 'reminders-v1', name: 'Pump reminders', hasSound: true }
const TIMER_CHANNEL = { id: 'timer-alerts-v1', name: 'Goal and timer alerts', hasSound: true }
// Milk that was pumped at night has its expiry alert at night.
const EXPIRY_CHANNEL = { id: 'expiry-alerts-v1', name: 'Expiry alerts', hasSound: false }

const CHANNELS_BY_KIND: Record<NotificationKind, typeof REMINDER_CHANNEL> = {
  reminder: REMINDER_CHANNEL,
  renewal: REMINDER_CHANNEL,
  timer: TIMER_CHANNEL,
  bag_expiry: EXPIRY_CHANNEL,
  pitcher_expiry: EXPIRY_CHANNEL,
}

function parseKind({ request }: Notifications.Notification): NotificationKind | undefined {
  return notificationKindSchema.safeParse(request.content.data?.kind).data
}

/** Without a handler, a notification that arrives while the app is open is dropped. */
export function setForegroundHandler(): void {
  Notifications.setNotificationHandler({
    handleNotification: async (notification) => {
      // The open app shows the goal and the forgotten timer itself, so those only play their sound.
      const isVisible = parseKind(notification) !== 'timer'
      return { shouldShowBanner: isVisible, shouldShowList: isVisible, shouldPlaySound: true, shouldSetBadge: false }
    },
  })
}

export async function registerChannelsAndActions(): Promise<void> {
  await Notifications.setNotificationCategoryAsync(REMINDER_CATEGORY_ID, [
    // A button that does not open the app reaches no listener after the app was killed.
    { identifier: START_PUMP_ACTION_ID, buttonTitle: 'Start Pump', options: { opensAppToForeground: true } },
  ])
  if (Platform.OS !== 'android') {
    return
  }
  for (const { id, name, hasSound } of new Set(Object.values(CHANNELS_BY_KIND))) {
    const behavior = hasSound
      ? { importance: Notifications.AndroidImportance.HIGH, enableVibrate: true }
      : { importance: Notifications.AndroidImportance.DEFAULT, enableVibrate: false, sound: null }
    await Notifications.setNotificationChannelAsync(id, { name, ...behavior })
  }
}

export async function getNotificationPermission(): Promise<PermissionState['notifications']> {
  const { status, canAskAgain } = await Notifications.getPermissionsAsync()
  if (status === 'granted') {
    return 'granted'
  }
  // Android 13 and later report `denied` before the first prompt too.
  return canAskAgain ? 'requestable' : 'denied'
}

export async function scheduleLocalNotification(notification: PlannedNotification): Promise<void> {
  const { id, kind, dueAt, title, body, isTimeSensitive } = notification
  const channel = CHANNELS_BY_KIND[kind]
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: {
      title,
      body,
      data: { kind },
      sound: channel.hasSound,
      interruptionLevel: isTimeSensitive ? 'timeSensitive' : 'active',
      ...kind === 'reminder' && { categoryIdentifier: REMINDER_CATEGORY_ID },
    },
    trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: dueAt, channelId: channel.id },
  })
}

export async function dismissDeliveredReminders(): Promise<void> {
  const notifications = await Notifications.getPresentedNotificationsAsync()
  const reminders = notifications.filter(notification => parseKind(notification) === 'reminder')
  await Promise.all(reminders.map(({ request }) => Notifications.dismissNotificationAsync(request.identifier)))
}

export function subscribeToResponses(listener: (response: NotificationResponse) => void): () => void {
  function handleResponse({ actionIdentifier, notification }: Notifications.NotificationResponse): void {
    const notificationId = notification.request.identifier
    const kind = parseKind(notification)
    Notifications.clearLastNotificationResponse()
    if (kind) {
      // Android keeps a notification visible after a tap on its button.
      void Notifications.dismissNotificationAsync(notificationId)
      listener({ notificationId, kind, action: actionIdentifier === START_PUMP_ACTION_ID ? 'start_pump' : 'open' })
    }
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse)
  const launchResponse = Notifications.getLastNotificationResponse()
  if (launchResponse) {
    handleResponse(launchResponse)
  }
  return () => subscription.remove()
}
