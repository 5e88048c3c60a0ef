import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/domain/time'

import { computeElapsedMs, computeProgramPositionMs, findCurrentPhase } from './timer'

import type { Phase } from './power-pump'
import type { SessionDraft } from '@/domain/records/session-draft'

function truncateToSecond(durationMs: number): number {
  return durationMs - durationMs % SECOND_MS
}

/** Returns what the clock shows, in whole seconds: the countdown of the current phase, or else the pumping time. */
export function computeClockMs(draft: SessionDraft, nowMs: number): number {
  const phase = findCurrentPhase(draft, nowMs)
  return phase
    ? phase.endMs - truncateToSecond(computeProgramPositionMs(draft, nowMs))
    : truncateToSecond(computeElapsedMs(draft, nowMs))
}

/** Returns the delay until `computeClockMs` changes, for a timer that is not paused. */
export function computeTickDelayMs(draft: SessionDraft, nowMs: number): number {
  const runningMs = findCurrentPhase(draft, nowMs) ? computeProgramPositionMs(draft, nowMs) : computeElapsedMs(draft, nowMs)
  return SECOND_MS - runningMs % SECOND_MS
}

/** Returns the progress from 0 to 1 towards the goal, or over one hour if there is none. */
export function computeGoalProgress(draft: SessionDraft, nowMs: number): number {
  return Math.min(computeElapsedMs(draft, nowMs) / (draft.goalMin === null ? HOUR_MS : draft.goalMin * MINUTE_MS), 1)
}

/** Returns the progress from 0 to 1 through a phase. */
export function computePhaseProgress(draft: SessionDraft, { startMs, endMs }: Phase, nowMs: number): number {
  return Math.min(Math.max(computeProgramPositionMs(draft, nowMs) - startMs, 0) / (endMs - startMs), 1)
}
