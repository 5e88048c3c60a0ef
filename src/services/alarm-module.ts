import { requireNativeModule } from 'expo'

import type { PermissionState } from '@/domain/notifications/permission-state'
import type { PlannedNotification } from '@/domain/notifications/planned-notification'
import type { OngoingNotification } from '@/domain/notifications/timer-notifications'

/** The native code in modules/alarm. An optional function exists on one platform only. */
export interface AlarmModule {
  getPermissionState: () => Promise<Omit<PermissionState, 'notifications'>>
  /** Rejects if the system refuses the alarm. */
  scheduleAlarm: (alarm: Pick<PlannedNotification, 'id' | 'dueAt' | 'title' | 'body' | 'fullScreen'>) => Promise<void>
  cancelAlarm: (id: string) => Promise<void>
  /** Omits an alarm that is ringing or snoozed. */
  listAlarmIds: () => Promise<string[]>
  /** Ends an alarm that is ringing or snoozed. */
  dismissAlarm: () => Promise<void>
  /** iOS only. */
  requestAlarmPermission?: () => Promise<void>
  /** Android only. */
  openAlarmSettings?: () => Promise<void>
  /** Android only. */
  openFullScreenSettings?: () => Promise<void>
  /** Android only. */
  setOngoingNotification?: (notification: OngoingNotification | null) => Promise<void>
}

export function requireAlarmModule(): AlarmModule {
  return requireNativeModule<AlarmModule>('MilkwellAlarm')
}
