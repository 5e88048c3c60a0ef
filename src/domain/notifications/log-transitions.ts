import type { PermissionName } from './permission-state'
import type { Log } from '@/domain/log/log'

function isAlarmEnabled({ reminder }: Log): boolean {
  return reminder.enabled && reminder.style === 'alarm'
}

function hasNewDraft(previousLog: Log, log: Log): boolean {
  return log.sessionDraft !== null && log.sessionDraft.id !== previousLog.sessionDraft?.id
}

export function hasTimerStarted(previousLog: Log, log: Log): boolean {
  return hasNewDraft(previousLog, log) && log.sessionDraft?.state === 'running'
}

/** Returns the permissions for what is switched on in `log` and was off in `previousLog`. */
export function listNewlyNeededPermissions(previousLog: Log, log: Log): PermissionName[] {
  if (isAlarmEnabled(log) && !isAlarmEnabled(previousLog)) {
    return ['notifications', 'alarms']
  }
  const hasEnabledReminders = log.reminder.enabled && !previousLog.reminder.enabled
  const hasEnabledExpiryAlerts = log.settings.areExpiryAlertsEnabled && !previousLog.settings.areExpiryAlertsEnabled
  return hasEnabledReminders || hasEnabledExpiryAlerts ? ['notifications'] : []
}

/** Returns true if a pump has begun, or reminders were paused or switched off: a snoozed alarm must not ring again. */
export function shouldDismissReminders(previousLog: Log, log: Log): boolean {
  const { enabled, pausedUntil } = log.reminder
  return hasNewDraft(previousLog, log)
    || (previousLog.reminder.enabled && !enabled)
    || (pausedUntil !== null && pausedUntil !== previousLog.reminder.pausedUntil)
}
