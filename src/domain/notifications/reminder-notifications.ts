import { canSoundAlarms } from './permission-state'
import { createNotification } from './planned-notification'

import type { PermissionState } from './permission-state'
import type { PlannedNotification } from './planned-notification'
import type { Reminder } from '@/domain/records/reminder'

type Delivery = Pick<PlannedNotification, 'style' | 'fullScreen' | 'isTimeSensitive'>

/** An alarm that the phone cannot sound falls back to a time-sensitive notification. */
export function resolveDelivery(reminder: Reminder, permissionState: PermissionState): Delivery {
  const isAlarm = reminder.style === 'alarm' && canSoundAlarms(permissionState)
  return {
    style: isAlarm ? 'alarm' : 'notification',
    fullScreen: isAlarm && reminder.fullScreen && permissionState.fullScreen === 'granted',
    isTimeSensitive: reminder.style === 'alarm',
  }
}

export function createPumpReminder(dueAt: number, delivery: Delivery): PlannedNotification {
  const text = { title: 'Time to pump', body: 'Ready when you are.' }
  return createNotification('reminder', { kind: 'reminder', dueAt, ...text, ...delivery })
}

export function createTestReminder(dueAt: number, delivery: Delivery): PlannedNotification {
  const text = { title: 'Test reminder', body: 'This is how your reminders will arrive.' }
  return createNotification('test-reminder', { kind: 'reminder', dueAt, ...text, ...delivery })
}
