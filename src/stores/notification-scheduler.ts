import { shallow } from 'zustand/vanilla/shallow'

import { SECOND_MS } from '@/domain/time'

import type { PlannedNotification } from '@/domain/notifications/planned-notification'
import type { Notifier } from '@/services/notifier'

export interface NotificationScheduler {
  /**
   * Makes the pending notifications equal to `plan`. Returns false if the system refused an entry;
   * the others are still applied, and the next call retries it. Calls must not overlap.
   * An entry that is past or due within `MIN_LEAD_TIME_MS` is neither scheduled nor cancelled.
   */
  applyPlan: (plan: readonly PlannedNotification[]) => Promise<boolean>
  /** Makes the next `applyPlan` schedule every entry, changed or not. */
  clearCache: () => void
}

// iOS truncates a trigger to whole seconds and refuses one that is then not in the future.
const MIN_LEAD_TIME_MS = 2 * SECOND_MS

export function createNotificationScheduler(notifier: Notifier): NotificationScheduler {
  let scheduledById = new Map<string, PlannedNotification>()

  async function cancelUnplanned(plan: readonly PlannedNotification[]): Promise<void> {
    if (plan.length === 0) {
      return notifier.cancelAllNotifications()
    }
    const plannedIds = new Set(plan.map(notification => notification.id))
    const scheduledIds = await notifier.listScheduledIds()
    await Promise.all(scheduledIds.filter(id => !plannedIds.has(id)).map(id => notifier.cancelNotification(id)))
  }

  async function applyPlan(plan: readonly PlannedNotification[]): Promise<boolean> {
    const changedNotifications = plan.filter(notification => !shallow(notification, scheduledById.get(notification.id)))
    scheduledById = new Map(plan.map(notification => [notification.id, notification]))

    // Cancelling comes first, so that the pending count never exceeds the system's limit.
    const [cancellation] = await Promise.allSettled([cancelUnplanned(plan)])
    // Scheduling is sequential, so that the soonest entries exist if the app is suspended midway.
    for (const notification of changedNotifications) {
      if (notification.dueAt > Date.now() + MIN_LEAD_TIME_MS) {
        await notifier.scheduleNotification(notification).catch(() => scheduledById.delete(notification.id))
      }
    }
    return cancellation.status === 'fulfilled' && scheduledById.size === plan.length
  }

  return { applyPlan, clearCache: () => scheduledById.clear() }
}
