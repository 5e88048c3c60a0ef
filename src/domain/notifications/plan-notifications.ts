import { getEntitlements } from '@/domain/limits'
import { listReminderTimes } from '@/domain/reminders/reminder-times'
import { SECOND_MS } from '@/domain/time'

import { planExpiryAlerts } from './expiry-alerts'
import { createNotification } from './planned-notification'
import { createPumpReminder, createTestReminder, resolveDelivery } from './reminder-notifications'
import { planTimerNotifications } from './timer-notifications'

import type { PermissionState } from './permission-state'
import type { PlannedNotification } from './planned-notification'
import type { Log } from '@/domain/log/log'

export interface PlanContext {
  nowMs: number
  isPremium: boolean
  permissionState: PermissionState
  /** When the latest test reminder is due, or null if the user has not asked for one. */
  testDueAt: number | null
}

// iOS truncates a trigger to whole seconds and refuses one that is then not in the future.
const MIN_LEAD_TIME_MS = 2 * SECOND_MS

// iOS drops pending notifications beyond 64 without an error. The timer's two, the test reminder
// and the renewal notice bring these limits to 62.
const MAX_REMINDER_COUNT = 44
const MAX_EXPIRY_ALERT_COUNT = 14

function listUpcoming(notifications: PlannedNotification[], afterMs: number): PlannedNotification[] {
  return notifications.filter(({ dueAt }) => dueAt > afterMs).sort((first, second) => first.dueAt - second.dueAt)
}

function createRenewalNotice(dueAt: number): PlannedNotification {
  const text = { title: 'Keep your reminders coming', body: 'Open Milkwell so that your reminders and alerts continue.' }
  return createNotification('renewal', { kind: 'renewal', dueAt, ...text })
}

/**
 * Returns every notification that should be pending at `nowMs`, soonest first. If some do not fit,
 * a renewal notice follows as the last entry, due in place of the first one omitted.
 */
export function planNotifications(log: Log, context: PlanContext): PlannedNotification[] {
  const { nowMs, isPremium, permissionState, testDueAt } = context
  const afterMs = nowMs + MIN_LEAD_TIME_MS
  const delivery = resolveDelivery(log.reminder, permissionState)
  const hasExpiryAlerts = log.settings.areExpiryAlertsEnabled && getEntitlements(isPremium).expiry_alerts
  const reminders = listReminderTimes(log, afterMs, MAX_REMINDER_COUNT + 1).map(dueAt => createPumpReminder(dueAt, delivery))
  const expiryAlerts = hasExpiryAlerts ? listUpcoming(planExpiryAlerts(log), afterMs) : []

  const plan = listUpcoming([
    ...planTimerNotifications(log),
    ...testDueAt !== null && log.reminder.enabled ? [createTestReminder(testDueAt, delivery)] : [],
    ...reminders.slice(0, MAX_REMINDER_COUNT),
    ...expiryAlerts.slice(0, MAX_EXPIRY_ALERT_COUNT),
  ], afterMs)
  const omittedNotifications = [...reminders.slice(MAX_REMINDER_COUNT), ...expiryAlerts.slice(MAX_EXPIRY_ALERT_COUNT)]
  const [firstOmitted] = listUpcoming(omittedNotifications, afterMs)
  return firstOmitted ? [...plan, createRenewalNotice(firstOmitted.dueAt)] : plan
}
