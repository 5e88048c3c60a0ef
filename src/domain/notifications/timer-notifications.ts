import { computeGoalAt, computeTimerLimitAt, getRunningDraft } from '@/domain/pump/timer'

import type { PlannedNotification } from './planned-notification'
import type { Log } from '@/domain/log/log'

function createTimerNotification(name: string, dueAt: number, title: string, body: string): PlannedNotification {
  return { id: `${name}-${dueAt}`, kind: 'timer', dueAt, title, body, style: 'notification', fullScreen: false }
}

/** Returns the notifications of the running timer, past ones included. */
export function planTimerNotifications(log: Pick<Log, 'sessionDraft' | 'settings'>): PlannedNotification[] {
  const draft = getRunningDraft(log.sessionDraft)
  if (!draft) {
    return []
  }
  const goalAt = computeGoalAt(draft)
  const limitAt = computeTimerLimitAt(draft, log.settings.timerLimitMin)
  return [
    ...goalAt === null ? [] : [createTimerNotification('goal', goalAt, 'Goal reached', 'Stop the timer when you’re done.')],
    createTimerNotification('forgotten-timer', limitAt, 'Still pumping?', 'Your timer is still running. Tap to set the end time.'),
  ]
}
