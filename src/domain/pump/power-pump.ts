import { MINUTE_MS } from '@/domain/time'

import type { PowerPump } from '@/domain/records/session-draft'

export interface Phase {
  kind: 'pump' | 'rest'
  /** Counts from 1 among the phases of the same `kind`. */
  ordinal: number
  /** `startMs` and `endMs` are positions in the program. */
  startMs: number
  endMs: number
}

interface PhaseChange {
  dueAt: number
  endingPhase: Phase
  /** Null at the end of the program. */
  nextPhase: Phase | null
}

export const FIRST_PHASE_END_MS = 20 * MINUTE_MS
export const PROGRAM_DURATION_MS = 60 * MINUTE_MS

export const PHASES: readonly Phase[] = [
  { kind: 'pump', ordinal: 1, startMs: 0, endMs: FIRST_PHASE_END_MS },
  { kind: 'rest', ordinal: 1, startMs: FIRST_PHASE_END_MS, endMs: 30 * MINUTE_MS },
  { kind: 'pump', ordinal: 2, startMs: 30 * MINUTE_MS, endMs: 40 * MINUTE_MS },
  { kind: 'rest', ordinal: 2, startMs: 40 * MINUTE_MS, endMs: 50 * MINUTE_MS },
  { kind: 'pump', ordinal: 3, startMs: 50 * MINUTE_MS, endMs: PROGRAM_DURATION_MS },
]

/** Returns the phase that contains `positionMs`, or null once the program has ended. */
export function findPhase(positionMs: number): Phase | null {
  return PHASES.find(({ endMs }) => positionMs < endMs) ?? null
}

/** Returns when `program` reaches `positionMs` if it runs without a pause from `anchoredAt`. */
export function computePositionAt(program: PowerPump, positionMs: number): number {
  return program.anchoredAt + Math.max(positionMs - program.positionMs, 0)
}

/** Returns the changes of a running `program` that are due after `afterMs`, soonest first. */
export function listPhaseChanges(program: PowerPump, afterMs: number): PhaseChange[] {
  return PHASES
    .map(phase => ({ dueAt: computePositionAt(program, phase.endMs), endingPhase: phase, nextPhase: findPhase(phase.endMs) }))
    .filter(({ dueAt }) => dueAt > Math.max(afterMs, program.anchoredAt))
}

/** Returns the intervals that a running `program` rests between `anchoredAt` and `untilMs`. */
export function listRests(program: PowerPump, untilMs: number): { startedAt: number, endedAt: number }[] {
  return PHASES
    .filter(({ kind }) => kind === 'rest')
    .map(({ startMs, endMs }) => ({
      startedAt: computePositionAt(program, startMs),
      endedAt: Math.min(computePositionAt(program, endMs), untilMs),
    }))
    .filter(({ startedAt, endedAt }) => startedAt < endedAt)
}
