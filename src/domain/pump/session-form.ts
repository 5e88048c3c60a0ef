import { COMBINED_VOLUME_RANGE, getSessionTotalMl, MAX_NOTE_LENGTH, SIDE_VOLUME_RANGE } from '@/domain/records/session'
import { createFailure, createSuccess } from '@/domain/result'
import { resolveVolume } from '@/domain/volume-draft'

import { findSessionTimeError } from './session-time'

import type { SessionTimeError } from './session-time'
import type { Bag } from '@/domain/records/bag'
import type { Session, Side } from '@/domain/records/session'
import type { SessionForm } from '@/domain/records/session-draft'
import type { Result } from '@/domain/result'

export type SessionFormError = SessionTimeError | 'invalid_amount' | 'note_too_long'

type SessionAmounts = Pick<Session, 'leftMl' | 'rightMl' | 'combinedMl'>

function resolveAmounts(form: SessionForm): Result<SessionAmounts, 'invalid_amount'> {
  if (form.combinedAmount !== null) {
    const combined = resolveVolume(form.combinedAmount, COMBINED_VOLUME_RANGE)
    return combined.ok ? createSuccess({ leftMl: 0, rightMl: 0, combinedMl: combined.value }) : combined
  }
  const left = resolveVolume(form.leftAmount, SIDE_VOLUME_RANGE)
  const right = resolveVolume(form.rightAmount, SIDE_VOLUME_RANGE)
  return left.ok && right.ok
    ? createSuccess({ leftMl: left.value, rightMl: right.value, combinedMl: null })
    : createFailure('invalid_amount')
}

/** Returns the form's total, or null while an amount is invalid. */
export function getFormTotalMl(form: SessionForm): number | null {
  const amounts = resolveAmounts(form)
  return amounts.ok ? getSessionTotalMl(amounts.value) : null
}

/** An amount entered for the unselected side overrides the selection. */
function resolveSide(selectedSide: Side, { leftMl, rightMl }: SessionAmounts): Side {
  if (selectedSide === 'both' || leftMl + rightMl === 0) {
    return selectedSide
  }
  if (leftMl > 0 && rightMl > 0) {
    return 'both'
  }
  return leftMl > 0 ? 'left' : 'right'
}

export function isNoteTooLong(note: string): boolean {
  return note.length > MAX_NOTE_LENGTH
}

export function validateSessionForm(form: SessionForm, nowMs: number): Result<Session, SessionFormError> {
  const amounts = resolveAmounts(form)
  if (!amounts.ok) {
    return amounts
  }
  const timeError = findSessionTimeError(form, nowMs)
  if (timeError) {
    return createFailure(timeError)
  }
  if (isNoteTooLong(form.note)) {
    return createFailure('note_too_long')
  }
  return createSuccess({
    id: form.id,
    startedAt: form.startedAt,
    endedAt: form.endedAt,
    pausedMs: form.pausedMs,
    utcOffsetMinutes: form.utcOffsetMinutes,
    side: resolveSide(form.side, amounts.value),
    ...amounts.value,
    goalMin: form.goalMin,
    destination: form.destination,
    note: form.note,
    updatedAt: nowMs,
  })
}

/** Prefills the form from a saved session and its untouched `bags`. */
export function createSessionForm(session: Session, bags: readonly Bag[]): SessionForm {
  const { leftMl, rightMl, combinedMl, updatedAt, ...fields } = session
  return {
    ...fields,
    leftAmount: leftMl,
    rightAmount: rightMl,
    combinedAmount: combinedMl,
    location: bags[0]?.location ?? 'fridge',
    bagAmounts: [...bags.slice(0, -1).map(bag => bag.volumeMl), null],
  }
}
