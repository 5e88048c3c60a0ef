import { SECOND_MS } from '@/domain/time'

import { planTimerNotifications } from './timer-notifications'

import type { PlannedNotification } from './planned-notification'
import type { Log } from '@/domain/log/log'

// iOS truncates a trigger to whole seconds and refuses one that is then not in the future.
const MIN_LEAD_TIME_MS = 2 * SECOND_MS

/** Returns every notification that should be pending at `nowMs`, soonest first. */
export function planNotifications(log: Log, nowMs: number): PlannedNotification[] {
  return planTimerNotifications(log)
    .filter(notification => notification.dueAt >= nowMs + MIN_LEAD_TIME_MS)
    .sort((first, second) => first.dueAt - second.dueAt)
}
