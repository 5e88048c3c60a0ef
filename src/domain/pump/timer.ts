import { createFailure, createSuccess } from '@/domain/result'
import { getUtcOffsetMinutes, MINUTE_MS } from '@/domain/time'

import type { RuleContext } from '@/domain/log/log'
import type { SessionDraft } from '@/domain/records/session-draft'
import type { Settings } from '@/domain/records/settings'
import type { Result } from '@/domain/result'

export const DEFAULT_DURATION_MIN = 20

export function createRunningDraft(settings: Settings, { nowMs, createId }: RuleContext): SessionDraft {
  return {
    id: createId(),
    state: 'running',
    startedAt: nowMs,
    endedAt: null,
    pauses: [],
    pausedMs: 0,
    keptRunningAt: null,
    utcOffsetMinutes: getUtcOffsetMinutes(nowMs),
    side: settings.lastSide,
    goalMin: settings.lastGoalMin,
    leftAmount: 0,
    rightAmount: 0,
    combinedAmount: null,
    destination: settings.lastStorageDestination,
    // The fridge has the shortest limit, so a hurried save never gets too long an expiry.
    location: 'fridge',
    bagAmounts: [null],
    note: '',
  }
}

/** Creates the draft of a pump that was not timed and has just ended. */
export function createManualDraft(settings: Settings, context: RuleContext): SessionDraft {
  const startedAt = context.nowMs - (settings.lastGoalMin ?? DEFAULT_DURATION_MIN) * MINUTE_MS
  return stopTimer(createRunningDraft(settings, { ...context, nowMs: startedAt }), context.nowMs)
}

export function getRunningDraft(draft: SessionDraft | null): SessionDraft | null {
  return draft?.state === 'running' ? draft : null
}

export function isTimerPaused(draft: SessionDraft): boolean {
  return draft.pauses.at(-1)?.endedAt === null
}

function computePausedMs(draft: SessionDraft, untilMs: number): number {
  return draft.pauses.reduce((totalMs, pause) => {
    const overlapMs = Math.min(pause.endedAt ?? untilMs, untilMs) - Math.max(pause.startedAt, draft.startedAt)
    return totalMs + Math.max(overlapMs, 0)
  }, 0)
}

/** Returns the pumping time up to `nowMs`, without pauses. */
export function computeElapsedMs(draft: SessionDraft, nowMs: number): number {
  return Math.max(nowMs - draft.startedAt - computePausedMs(draft, nowMs), 0)
}

export function toggleTimerPause(draft: SessionDraft, nowMs: number): SessionDraft {
  const pauses = isTimerPaused(draft)
    ? draft.pauses.map(pause => ({ ...pause, endedAt: pause.endedAt ?? nowMs }))
    : [...draft.pauses, { startedAt: nowMs, endedAt: null }]
  return { ...draft, pauses }
}

/** Stops the timer at `stoppedAt`. A timer that was already paused by then ends where its pause began. */
export function stopTimer(draft: SessionDraft, stoppedAt: number): SessionDraft {
  const pausedAt = draft.pauses.find(pause => pause.endedAt === null)?.startedAt ?? stoppedAt
  // The lower bound keeps the draft valid if the phone's clock was set back while it ran.
  const endedAt = Math.max(Math.min(pausedAt, stoppedAt), draft.startedAt + 1)
  return { ...draft, state: 'draft', endedAt, pausedMs: computePausedMs(draft, endedAt), pauses: [] }
}

export function correctTimerStart(
  draft: SessionDraft,
  startedAt: number,
  nowMs: number,
): Result<SessionDraft, 'start_in_future'> {
  return startedAt > nowMs
    ? createFailure('start_in_future')
    : createSuccess({ ...draft, startedAt, utcOffsetMinutes: getUtcOffsetMinutes(startedAt) })
}

/** Returns when the goal is reached, or null if there is no goal or the timer is paused. */
export function computeGoalAt(draft: SessionDraft): number | null {
  if (draft.goalMin === null || isTimerPaused(draft)) {
    return null
  }
  return draft.startedAt + computePausedMs(draft, Infinity) + draft.goalMin * MINUTE_MS
}

export function isGoalReached(draft: SessionDraft, nowMs: number): boolean {
  return draft.goalMin !== null && computeElapsedMs(draft, nowMs) >= draft.goalMin * MINUTE_MS
}

/** Returns when the forgotten-timer prompt is due. Pauses count towards the limit. */
export function computeTimerLimitAt(draft: SessionDraft, timerLimitMin: number): number {
  return Math.max(draft.keptRunningAt ?? 0, draft.startedAt) + timerLimitMin * MINUTE_MS
}

export function proposeEndTime(draft: SessionDraft, nowMs: number): number {
  return Math.min(draft.startedAt + (draft.goalMin ?? DEFAULT_DURATION_MIN) * MINUTE_MS, nowMs)
}
