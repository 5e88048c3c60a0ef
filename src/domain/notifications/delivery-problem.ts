import type { PermissionState } from './permission-state'
import type { Reminder } from '@/domain/records/reminder'

export type DeliveryProblem = 'notifications_refused' | 'alarms_refused' | 'full_screen_refused' | 'inexact_timing'

/** Returns the most serious obstacle to `reminder` that the user can remove, or null. */
export function findDeliveryProblem(reminder: Reminder, permissionState: PermissionState): DeliveryProblem | null {
  const { notifications, alarms, fullScreen, isTimingExact } = permissionState
  if (!reminder.enabled) {
    return null
  }
  if (notifications !== 'granted') {
    return 'notifications_refused'
  }
  if (reminder.style === 'notification') {
    return isTimingExact ? null : 'inexact_timing'
  }
  if (alarms === 'denied' || alarms === 'requestable') {
    return 'alarms_refused'
  }
  return reminder.fullScreen && fullScreen === 'denied' ? 'full_screen_refused' : null
}
