import { changeSessions, changeSettings } from '@/domain/log/log'
import { createFailure, createSuccess } from '@/domain/result'

import { getFormTotalMl, validateSessionForm } from './session-form'
import { findSessionTimeError } from './session-time'
import { getMilkPumpedAt, storeSessionMilk } from './store-milk'
import { createRunningDraft, endTimer, getRunningDraft } from './timer'

import type { SessionFormError } from './session-form'
import type { SessionTimeError } from './session-time'
import type { StoreMilkError } from './store-milk'
import type { Log, RuleContext } from '@/domain/log/log'
import type { SessionDraft } from '@/domain/records/session-draft'
import type { Result } from '@/domain/result'

export type SaveSessionError = SessionFormError | StoreMilkError | 'no_draft'

export interface SaveSessionOptions {
  /** Saves the session with a null `destination`, so that the free bag limit does not apply. */
  isWithoutBags?: boolean
  startsNextTimer?: boolean
}

function rememberChoices(log: Log, { side, goalMin, destination }: SessionDraft): Log {
  const isStored = destination === 'bag' || destination === 'pitcher'
  return changeSettings(log, {
    lastSide: side,
    lastGoalMin: goalMin,
    lastStorageDestination: isStored ? destination : log.settings.lastStorageDestination,
  })
}

/** Replaces the stopped draft with a session and the records that hold its milk. */
export function saveSessionDraft(log: Log, options: SaveSessionOptions, context: RuleContext): Result<Log, SaveSessionError> {
  const draft = log.sessionDraft
  if (draft?.state !== 'draft') {
    return createFailure('no_draft')
  }
  const validation = validateSessionForm(options.isWithoutBags ? { ...draft, destination: null } : draft, context.nowMs)
  if (!validation.ok) {
    return validation
  }
  const session = validation.value
  const savedLog = rememberChoices(changeSessions(log, { added: [session] }), draft)
  const sessionDraft = options.startsNextTimer ? createRunningDraft(savedLog.settings, context) : null
  const pumpedAt = getMilkPumpedAt(session.startedAt, context.nowMs)
  return storeSessionMilk({ ...savedLog, sessionDraft }, { session, form: draft, pumpedAt, replacedBags: [] }, context)
}

export function findForgottenEndError(
  draft: SessionDraft,
  endedAt: number,
  nowMs: number,
): SessionTimeError | 'end_in_future' | null {
  return endedAt > nowMs ? 'end_in_future' : findSessionTimeError({ startedAt: draft.startedAt, endedAt }, nowMs)
}

/**
 * Saves a forgotten timer with the end that the user chose, and leaves an edit draft for its
 * amounts and destination. Its milk is untracked until that draft is saved.
 */
export function saveForgottenTimer(log: Log, endedAt: number, nowMs: number): Result<Log, SaveSessionError | 'end_in_future'> {
  const draft = getRunningDraft(log.sessionDraft)
  if (!draft) {
    return createFailure('no_draft')
  }
  const timeError = findForgottenEndError(draft, endedAt, nowMs)
  if (timeError) {
    return createFailure(timeError)
  }
  const form = endTimer(draft, endedAt)
  // An invalid amount must not block the save. Its text stays in the edit draft.
  const amounts = getFormTotalMl(form) === null ? { leftAmount: 0, rightAmount: 0 } : {}
  const validation = validateSessionForm({ ...form, ...amounts, destination: null }, nowMs)
  if (!validation.ok) {
    return validation
  }
  const savedLog = rememberChoices(changeSessions(log, { added: [validation.value] }), draft)
  return createSuccess({ ...savedLog, sessionDraft: null, sessionEditDrafts: [...log.sessionEditDrafts, form] })
}
