import { SECOND_MS } from '@/domain/time'

import { createMemoryNotifier, GRANTED_PERMISSIONS } from '../fakes/notifier'
import { PERMISSION_FLAGS } from '../scenarios/reminder-scenarios'
import { removeNotificationBanner, showNotificationBanner } from './notification-banner'

import type { FlagStore } from '../scenarios/flag-store'
import type { PermissionName, PermissionState } from '@/domain/notifications/permission-state'
import type { Notifier } from '@/services/notifier'

/** Shows due notifications on the page. Its prompt and its system settings grant a permission at once. */
export function createBrowserNotifier(flags: FlagStore): Notifier {
  const { emitResponse, listScheduled, ...memoryNotifier } = createMemoryNotifier()

  function readPermissionState(): PermissionState {
    return Object.entries(PERMISSION_FLAGS)
      .filter(([flagName]) => flags.hasFlag(flagName))
      .reduce((permissionState, [, overrides]) => ({ ...permissionState, ...overrides }), GRANTED_PERMISSIONS)
  }

  async function grantPermission(name: PermissionName): Promise<void> {
    Object.entries(PERMISSION_FLAGS)
      .filter(([, overrides]) => overrides[name] === 'denied')
      .forEach(([flagName]) => flags.clearFlag(flagName))
    // AppState reports this event as a return to the app.
    document.dispatchEvent(new Event('visibilitychange'))
  }

  function deliverDueNotifications(): void {
    for (const notification of listScheduled().filter(({ dueAt }) => dueAt <= Date.now())) {
      const { id, kind } = notification
      void memoryNotifier.cancelNotification(id)
      // As on a phone, the open app shows the timer's alerts itself.
      if (kind !== 'timer' && readPermissionState().notifications === 'granted') {
        showNotificationBanner(notification, action => emitResponse({ notificationId: id, kind, action }))
      }
    }
  }

  setInterval(deliverDueNotifications, SECOND_MS)
  return {
    ...memoryNotifier,
    scheduleNotification: notification => flags.hasFlag('scheduling-failed')
      ? Promise.reject(new Error(`The scheduling-failed flag rejects notification ${notification.id}`))
      : memoryNotifier.scheduleNotification(notification),
    getPermissionState: async () => readPermissionState(),
    requestPermission: grantPermission,
    openSystemSettings: grantPermission,
    dismissReminders: async () => removeNotificationBanner(),
    setOngoingNotification: async () => {},
  }
}
