import { DEFAULT_POWER_PUMP } from '@/domain/records/session-draft'
import { createFailure, createSuccess } from '@/domain/result'
import { getUtcOffsetMinutes, MINUTE_MS } from '@/domain/time'

import { computePositionAt, findPhase, FIRST_PHASE_END_MS, listRests, PROGRAM_DURATION_MS } from './power-pump'

import type { Phase } from './power-pump'
import type { RuleContext } from '@/domain/log/log'
import type { PowerPump, SessionDraft } from '@/domain/records/session-draft'
import type { Settings } from '@/domain/records/settings'
import type { Result } from '@/domain/result'

const DEFAULT_DURATION_MIN = 20
// The program is as long as the default timer limit, so its last alert and the prompt would otherwise coincide.
const PROGRAM_GRACE_PERIOD_MS = 10 * MINUTE_MS

export function createRunningDraft(settings: Settings, { nowMs, createId }: RuleContext): SessionDraft {
  return {
    id: createId(),
    state: 'running',
    startedAt: nowMs,
    endedAt: null,
    pauses: [],
    pausedMs: 0,
    keptRunningAt: null,
    powerPump: DEFAULT_POWER_PUMP,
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

/** Returns the power pump program if it is enabled and the timer is not paused. */
export function getRunningProgram(draft: SessionDraft | null): PowerPump | null {
  return draft?.powerPump.isEnabled && !isTimerPaused(draft) ? draft.powerPump : null
}

export function computeProgramPositionMs(draft: SessionDraft, nowMs: number): number {
  const { positionMs, anchoredAt } = draft.powerPump
  return getRunningProgram(draft) ? Math.min(positionMs + Math.max(nowMs - anchoredAt, 0), PROGRAM_DURATION_MS) : positionMs
}

/** Returns the phase at `nowMs`, or null if the program is off or has ended. */
export function findCurrentPhase(draft: SessionDraft, nowMs: number): Phase | null {
  return draft.powerPump.isEnabled ? findPhase(computeProgramPositionMs(draft, nowMs)) : null
}

/** Returns the stored pauses, followed by the program's rests up to `untilMs`. */
function listPauses(draft: SessionDraft, untilMs: number): SessionDraft['pauses'] {
  const program = getRunningProgram(draft)
  return program ? [...draft.pauses, ...listRests(program, untilMs)] : draft.pauses
}

function computePausedMs(draft: SessionDraft, untilMs: number): number {
  return listPauses(draft, untilMs).reduce((totalMs, pause) => {
    const overlapMs = Math.min(pause.endedAt ?? untilMs, untilMs) - Math.max(pause.startedAt, draft.startedAt)
    return totalMs + Math.max(overlapMs, 0)
  }, 0)
}

/** Returns the pumping time up to `nowMs`, without pauses and rests. */
export function computeElapsedMs(draft: SessionDraft, nowMs: number): number {
  return Math.max(nowMs - draft.startedAt - computePausedMs(draft, nowMs), 0)
}

/**
 * Stores the program's position and rests as of `nowMs`, so that a change to the timer cannot alter
 * its past. A program that has ended stays anchored at its end.
 */
function anchorProgram(draft: SessionDraft, nowMs: number): SessionDraft {
  const positionMs = computeProgramPositionMs(draft, nowMs)
  const anchoredAt = positionMs < PROGRAM_DURATION_MS ? nowMs : computePositionAt(draft.powerPump, PROGRAM_DURATION_MS)
  return { ...draft, pauses: listPauses(draft, nowMs), powerPump: { ...draft.powerPump, positionMs, anchoredAt } }
}

/** Counts the pumping time of a draft anchored at `nowMs` towards the first phase. An excess never becomes rest. */
function alignFirstPhase(draft: SessionDraft, nowMs: number): SessionDraft {
  const elapsedMs = computeElapsedMs(draft, nowMs)
  const positionMs = elapsedMs < FIRST_PHASE_END_MS ? elapsedMs : Math.max(draft.powerPump.positionMs, FIRST_PHASE_END_MS)
  const isUnchanged = positionMs === draft.powerPump.positionMs
  return isUnchanged ? draft : { ...draft, powerPump: { ...draft.powerPump, positionMs, anchoredAt: nowMs } }
}

/** Switches the program on or off. The pumping time is unchanged, and a program continues from where it was switched off. */
export function togglePowerPump(draft: SessionDraft, nowMs: number): SessionDraft {
  const anchoredDraft = anchorProgram(draft, nowMs)
  const isEnabled = !draft.powerPump.isEnabled
  const toggledDraft = { ...anchoredDraft, powerPump: { ...anchoredDraft.powerPump, isEnabled } }
  // The timer limit can have passed during the program, so it restarts.
  return isEnabled ? alignFirstPhase(toggledDraft, nowMs) : { ...toggledDraft, keptRunningAt: nowMs }
}

export function toggleTimerPause(draft: SessionDraft, nowMs: number): SessionDraft {
  const anchoredDraft = anchorProgram(draft, nowMs)
  const pauses = isTimerPaused(draft)
    ? anchoredDraft.pauses.map(pause => ({ ...pause, endedAt: pause.endedAt ?? nowMs }))
    : [...anchoredDraft.pauses, { startedAt: nowMs, endedAt: null }]
  return { ...anchoredDraft, pauses }
}

/** Ends the timer at exactly `endedAt`, also inside a pause or a rest. */
export function endTimer(draft: SessionDraft, endedAt: number): SessionDraft {
  const pausedMs = computePausedMs(draft, endedAt)
  return { ...draft, state: 'draft', endedAt, pausedMs, pauses: [], powerPump: DEFAULT_POWER_PUMP }
}

/** Stops the timer at `stoppedAt`. A timer that is paused or resting by then ends where the pumping ended. */
export function stopTimer(draft: SessionDraft, stoppedAt: number): SessionDraft {
  const pumpingEndedAt = listPauses(draft, stoppedAt).reduceRight(
    (endMs, pause) => (pause.endedAt ?? endMs) >= endMs ? Math.min(pause.startedAt, endMs) : endMs,
    stoppedAt,
  )
  // The lower bound keeps the draft valid if the phone's clock was set back while it ran.
  return endTimer(draft, Math.max(pumpingEndedAt, draft.startedAt + 1))
}

/** Moves the start. The program follows only during its first phase, since later rests have already been taken. */
export function correctTimerStart(
  draft: SessionDraft,
  startedAt: number,
  nowMs: number,
): Result<SessionDraft, 'start_in_future'> {
  if (startedAt > nowMs) {
    return createFailure('start_in_future')
  }
  const correctedDraft = { ...anchorProgram(draft, nowMs), startedAt, utcOffsetMinutes: getUtcOffsetMinutes(startedAt) }
  const isInFirstPhase = findCurrentPhase(draft, nowMs)?.startMs === 0
  return createSuccess(isInFirstPhase ? alignFirstPhase(correctedDraft, nowMs) : correctedDraft)
}

/** Returns when the goal is reached, or null if there is no goal, the program replaces it or the timer is paused. */
export function computeGoalAt(draft: SessionDraft): number | null {
  if (draft.goalMin === null || draft.powerPump.isEnabled || isTimerPaused(draft)) {
    return null
  }
  return draft.startedAt + computePausedMs(draft, Infinity) + draft.goalMin * MINUTE_MS
}

/** Returns when the program ends, or null if it is off or paused before its end. */
export function computeProgramEndAt(draft: SessionDraft): number | null {
  const { powerPump } = draft
  const isInterrupted = isTimerPaused(draft) && powerPump.positionMs < PROGRAM_DURATION_MS
  return powerPump.isEnabled && !isInterrupted ? computePositionAt(powerPump, PROGRAM_DURATION_MS) : null
}

/**
 * Returns when the forgotten-timer prompt is due. Pauses count towards the limit. A program defers
 * it until after its end or, while paused, until the pause has lasted `timerLimitMin`.
 */
export function computeTimerLimitAt(draft: SessionDraft, timerLimitMin: number): number {
  const limitMs = timerLimitMin * MINUTE_MS
  const limitAt = Math.max(draft.keptRunningAt ?? 0, draft.startedAt) + limitMs
  if (!draft.powerPump.isEnabled) {
    return limitAt
  }
  const programEndAt = computeProgramEndAt(draft)
  return Math.max(limitAt, programEndAt === null ? draft.powerPump.anchoredAt + limitMs : programEndAt + PROGRAM_GRACE_PERIOD_MS)
}

/** Returns the likely end of a forgotten timer: the program's end or its pause, or else the start plus the goal. */
export function proposeEndTime(draft: SessionDraft, nowMs: number): number {
  const endedAt = draft.powerPump.isEnabled
    ? computeProgramEndAt(draft) ?? draft.powerPump.anchoredAt
    : draft.startedAt + (draft.goalMin ?? DEFAULT_DURATION_MIN) * MINUTE_MS
  return Math.min(endedAt, nowMs)
}
