import { createMemoryNotifier, GRANTED_PERMISSIONS } from '@dev/fakes/notifier'

import type { PermissionState } from '@/domain/notifications/permission-state'

export const NOTIFICATIONS_DENIED: Partial<PermissionState> = { notifications: 'denied' }
export const EXACT_ALARMS_REFUSED: Partial<PermissionState> = { alarms: 'denied', isTimingExact: false }

/** Records schedules in memory. A prompt leaves its permission at `promptResult`. */
export function createTestNotifier(permissions: Partial<PermissionState> = {}, promptResult = 'granted') {
  const memoryNotifier = createMemoryNotifier()
  const permissionState = { ...GRANTED_PERMISSIONS, ...permissions }

  function setPermissions(changes: Partial<PermissionState>) {
    Object.assign(permissionState, changes)
  }

  return {
    ...memoryNotifier,
    setPermissions,
    getPermissionState: async () => ({ ...permissionState }),
    requestPermission: jest.fn(async name => setPermissions({ [name]: promptResult })),
    openSystemSettings: jest.fn(async () => {}),
    scheduleNotification: jest.fn(memoryNotifier.scheduleNotification),
    listScheduledIds: jest.fn(memoryNotifier.listScheduledIds),
    dismissReminders: jest.fn(async () => {}),
    setOngoingNotification: jest.fn(async () => {}),
  }
}
