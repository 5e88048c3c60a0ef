import type { PermissionState } from '@/domain/notifications/permission-state'
import type { NotificationResponse, PlannedNotification } from '@/domain/notifications/planned-notification'
import type { Notifier } from '@/services/notifier'

type SchedulingMethod = 'scheduleNotification' | 'cancelNotification' | 'cancelAllNotifications' | 'listScheduledIds'

interface MemoryNotifier extends Pick<Notifier, SchedulingMethod | 'subscribeToResponses'> {
  /** Returns the scheduled notifications, soonest first. */
  listScheduled: () => PlannedNotification[]
  /** A response that has no listener yet is kept for the first one, as when a tap launches the app. */
  emitResponse: (response: NotificationResponse) => void
}

export const GRANTED_PERMISSIONS: PermissionState = {
  notifications: 'granted',
  alarms: 'granted',
  fullScreen: 'granted',
  isTimingExact: true,
}

/** The part of a fake `Notifier` that the browser preview and the tests share. */
export function createMemoryNotifier(): MemoryNotifier {
  const scheduledById = new Map<string, PlannedNotification>()
  const listeners = new Set<(response: NotificationResponse) => void>()
  const launchResponses: NotificationResponse[] = []

  return {
    scheduleNotification: async notification => void scheduledById.set(notification.id, notification),
    cancelNotification: async id => void scheduledById.delete(id),
    cancelAllNotifications: async () => scheduledById.clear(),
    listScheduledIds: async () => [...scheduledById.keys()],
    listScheduled: () => [...scheduledById.values()].sort((first, second) => first.dueAt - second.dueAt),
    subscribeToResponses: (listener) => {
      listeners.add(listener)
      launchResponses.splice(0).forEach(response => listener(response))
      return () => listeners.delete(listener)
    },
    emitResponse: (response) => {
      if (listeners.size === 0) {
        launchResponses.push(response)
      }
      listeners.forEach(listener => listener(response))
    },
  }
}
