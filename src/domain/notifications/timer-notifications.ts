import { formatStopwatch } from '@/domain/format/quantity'
import { describePhaseChange, formatPhaseName, PHASE_LABELS } from '@/domain/pump/phase-text'
import { listPhaseChanges } from '@/domain/pump/power-pump'
import {
  computeElapsedMs,
  computeGoalAt,
  computeProgramPositionMs,
  computeTimerLimitAt,
  findCurrentPhase,
  getRunningDraft,
  getRunningProgram,
  isTimerPaused,
} from '@/domain/pump/timer'
import { computeClockMs } from '@/domain/pump/timer-display'

import { createNotification } from './planned-notification'

import type { PlannedNotification } from './planned-notification'
import type { Formatter } from '@/domain/format/formatter'
import type { Log } from '@/domain/log/log'
import type { PowerPump } from '@/domain/records/session-draft'

/** The notification that stays visible while a timer runs. */
export interface OngoingNotification {
  title: string
  body: string
  /** The instant from which the system counts up, or null for no chronometer. */
  chronometerStartMs: number | null
}

const STOP_HINT = 'Stop the timer when you’re done.'

function createTimerNotification(idPrefix: string, dueAt: number, title: string, body: string): PlannedNotification {
  return createNotification(idPrefix, { kind: 'timer', dueAt, title, body, isTimeSensitive: true })
}

function planPhaseNotifications(program: PowerPump): PlannedNotification[] {
  return listPhaseChanges(program, program.anchoredAt).map(({ dueAt, nextPhase }) => {
    const body = nextPhase ? `Power pump · ${formatPhaseName(nextPhase)}` : STOP_HINT
    return createTimerNotification('power-pump', dueAt, describePhaseChange(nextPhase), body)
  })
}

/** Returns the notifications of the running timer, past ones included. */
export function planTimerNotifications(log: Pick<Log, 'sessionDraft' | 'settings'>): PlannedNotification[] {
  const draft = getRunningDraft(log.sessionDraft)
  if (!draft) {
    return []
  }
  const program = getRunningProgram(draft)
  const goalAt = computeGoalAt(draft)
  const limitAt = computeTimerLimitAt(draft, log.settings.timerLimitMin)
  return [
    ...goalAt === null ? [] : [createTimerNotification('goal', goalAt, 'Goal reached', STOP_HINT)],
    ...program ? planPhaseNotifications(program) : [],
    createTimerNotification('forgotten-timer', limitAt, 'Still pumping?', 'Your timer is still running. Tap to set the end time.'),
  ]
}

/** Formats the remaining phase changes as "Pump 3:30 PM · Done 3:40 PM". */
function formatSchedule(program: PowerPump, nowMs: number, { formatTime }: Formatter): string {
  return listPhaseChanges(program, nowMs)
    .map(({ dueAt, nextPhase }) => `${nextPhase ? PHASE_LABELS[nextPhase.kind] : 'Done'} ${formatTime(dueAt)}`)
    .join(' · ')
}

export function planOngoingNotification(
  sessionDraft: Log['sessionDraft'],
  nowMs: number,
  formatter: Formatter,
): OngoingNotification | null {
  const draft = getRunningDraft(sessionDraft)
  if (!draft) {
    return null
  }
  const phase = findCurrentPhase(draft, nowMs)
  if (isTimerPaused(draft)) {
    const clockText = formatStopwatch(computeClockMs(draft, nowMs))
    const title = phase ? `${formatPhaseName(phase)} paused, ${clockText} left` : `Paused at ${clockText}`
    return { title, body: 'Tap to resume or stop.', chronometerStartMs: null }
  }
  if (phase) {
    // A suspended app cannot update this text, so it states the schedule instead of the current phase.
    const body = formatSchedule(draft.powerPump, nowMs, formatter)
    return { title: 'Power pump', body, chronometerStartMs: nowMs - computeProgramPositionMs(draft, nowMs) }
  }
  return { title: 'Pumping', body: 'Tap to pause or stop.', chronometerStartMs: nowMs - computeElapsedMs(draft, nowMs) }
}
