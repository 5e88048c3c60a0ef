import { formatStopwatch } from '@/domain/format/quantity'
import { computeElapsedMs, computeGoalAt, computeTimerLimitAt, getRunningDraft, isTimerPaused } from '@/domain/pump/timer'

import { createNotification } from './planned-notification'

import type { PlannedNotification } from './planned-notification'
import type { Log } from '@/domain/log/log'

/** The notification that stays visible while a timer runs. */
export interface OngoingNotification {
  title: string
  body: string
  /** The instant from which the system counts up, or null for no chronometer. */
  chronometerStartMs: number | null
}

function createTimerNotification(idPrefix: string, dueAt: number, title: string, body: string): PlannedNotification {
  return createNotification(idPrefix, { kind: 'timer', dueAt, title, body, isTimeSensitive: true })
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

export function planOngoingNotification(sessionDraft: Log['sessionDraft'], nowMs: number): OngoingNotification | null {
  const draft = getRunningDraft(sessionDraft)
  if (!draft) {
    return null
  }
  const elapsedMs = computeElapsedMs(draft, nowMs)
  return isTimerPaused(draft)
    ? { title: `Paused at ${formatStopwatch(elapsedMs)}`, body: 'Tap to resume or stop.', chronometerStartMs: null }
    : { title: 'Pumping', body: 'Tap to pause or stop.', chronometerStartMs: nowMs - elapsedMs }
}
