import { DAY_MS } from '@/domain/time'

import { createFlagScenarios } from './scenario'

import type { Scenario } from './scenario'
import type { PermissionState } from '@/domain/notifications/permission-state'
import type { Reminder } from '@/domain/records/reminder'

/** How each flag changes the browser's permissions. Without one, it acts as an Android phone that allows everything. */
export const PERMISSION_FLAGS: Record<string, Partial<PermissionState>> = {
  'notifications-denied': { notifications: 'denied' },
  'exact-alarms-refused': { alarms: 'denied', isTimingExact: false },
  'full-screen-refused': { fullScreen: 'denied' },
  'ios-26-alarms': { fullScreen: 'unsupported' },
  'ios-18-alarms': { alarms: 'unsupported', fullScreen: 'unsupported' },
}

function createReminderScenario(getChanges: (nowMs: number) => Partial<Reminder>): Scenario {
  return ({ nowMs, updateLog }) =>
    updateLog(log => ({ ...log, reminder: { ...log.reminder, enabled: true, enabledAt: nowMs, ...getChanges(nowMs) } }))
}

export const REMINDER_SCENARIOS: Record<string, Scenario> = {
  ...createFlagScenarios([...Object.keys(PERMISSION_FLAGS), 'scheduling-failed']),
  'alarm-reminders': createReminderScenario(() => ({ style: 'alarm', fullScreen: true })),
  'paused-reminders': createReminderScenario(nowMs => ({ pausedUntil: nowMs + DAY_MS })),
  'workday-reminders': createReminderScenario(() => ({
    mode: 'interval',
    weekdays: [1, 2, 3, 4, 5],
    activeHours: { startTime: '09:00', endTime: '17:00' },
  })),
}
