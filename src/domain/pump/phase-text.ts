import { formatMinutes } from '@/domain/format/quantity'

import { PHASES } from './power-pump'

import type { Phase } from './power-pump'

export const PHASE_LABELS: Record<Phase['kind'], string> = { pump: 'Pump', rest: 'Rest' }
export const PROGRAM_END_TEXT = 'Power pump done'

/** Formats as "Pump 2 of 3". */
export function formatPhaseName({ kind, ordinal }: Phase): string {
  return `${PHASE_LABELS[kind]} ${ordinal} of ${PHASES.filter(phase => phase.kind === kind).length}`
}

/** Returns the alert for the start of `nextPhase`, or for the end of the program if it is null. */
export function describePhaseChange(nextPhase: Phase | null): string {
  return nextPhase
    ? `${PHASE_LABELS[nextPhase.kind]} for ${formatMinutes(nextPhase.endMs - nextPhase.startMs)}`
    : PROGRAM_END_TEXT
}
