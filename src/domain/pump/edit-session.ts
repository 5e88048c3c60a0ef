import { changeFeeds, changeSessions } from '@/domain/log/log'
import { findSession } from '@/domain/log/queries'
import { updatePitcherEntry } from '@/domain/pitcher/pitcher-entries'
import { getSessionTotalMl } from '@/domain/records/session'
import { createFailure, createSuccess } from '@/domain/result'
import { isExpired } from '@/domain/stash/expiry'

import { validateSessionForm } from './session-form'
import { backdateSessionMilk, findSessionMilk, listMilkBags, removeSessionMilk } from './session-milk'
import { createFreshFeed, getMilkPumpedAt, storeSessionMilk } from './store-milk'

import type { SessionFormError } from './session-form'
import type { SessionMilk } from './session-milk'
import type { StoreMilkError } from './store-milk'
import type { Log, RuleContext } from '@/domain/log/log'
import type { Feed } from '@/domain/records/feed'
import type { Destination, Session } from '@/domain/records/session'
import type { SessionForm } from '@/domain/records/session-draft'
import type { Result } from '@/domain/result'

export type TransferError = 'milk_expired' | 'milk_frozen'
export type EditSessionError = SessionFormError | StoreMilkError | TransferError | 'session_not_found' | 'milk_touched'

interface SessionEdit {
  storedSession: Session
  session: Session
  form: SessionForm
  milk: SessionMilk
}

export function removeSessionEditDraft(log: Log, sessionId: string): Log {
  return { ...log, sessionEditDrafts: log.sessionEditDrafts.filter(form => form.id !== sessionId) }
}

export function putSessionEditDraft(log: Log, form: SessionForm): Log {
  return { ...log, sessionEditDrafts: [...removeSessionEditDraft(log, form.id).sessionEditDrafts, form] }
}

/** Refuses a change between bags and the pitcher that would give the milk a later expiry than a move does. */
export function findTransferError(milk: SessionMilk, destination: Destination | null, nowMs: number): TransferError | null {
  if (milk.kind === 'pitcher' && destination === 'bag' && isExpired(milk.pitcher, nowMs)) {
    return 'milk_expired'
  }
  return destination === 'pitcher' && listMilkBags(milk).some(bag => bag.location !== 'fridge') ? 'milk_frozen' : null
}

/** Returns the milk's pump time after an edit. It moves later only if the session's start does. */
function resolvePumpedAt({ storedSession, session, milk }: SessionEdit, nowMs: number): number {
  const pumpedAt = getMilkPumpedAt(session.startedAt, nowMs)
  const containers = milk.kind === 'pitcher' ? [milk.entry] : listMilkBags(milk)
  return session.startedAt > storedSession.startedAt
    ? pumpedAt
    : Math.min(pumpedAt, ...containers.map(container => container.pumpedAt))
}

/** The feed keeps its own time unless the session's end has changed. */
function updateFreshFeed(feed: Feed, { storedSession, session }: SessionEdit, context: RuleContext): Feed {
  const timedFeed = session.endedAt === storedSession.endedAt ? feed : createFreshFeed(session, context)
  return { ...timedFeed, id: feed.id, amountMl: getSessionTotalMl(session) }
}

function updateTouchedMilk(log: Log, { storedSession, session }: SessionEdit): Result<Log, 'milk_touched'> {
  // A session of 0 ml counts as having no milk, so its next edit would store the same milk again.
  if (getSessionTotalMl(session) === 0) {
    return createFailure('milk_touched')
  }
  return createSuccess(session.startedAt < storedSession.startedAt ? backdateSessionMilk(log, session) : log)
}

function updateUntouchedMilk(log: Log, edit: SessionEdit, context: RuleContext): Result<Log, EditSessionError> {
  const { session, form, milk } = edit
  const transferError = findTransferError(milk, session.destination, context.nowMs)
  if (transferError) {
    return createFailure(transferError)
  }
  const pumpedAt = resolvePumpedAt(edit, context.nowMs)
  const keepsDestination = milk.kind === session.destination && getSessionTotalMl(session) > 0
  if (keepsDestination && milk.kind === 'pitcher') {
    const pitcher = updatePitcherEntry(milk.pitcher, milk.entry, { volumeMl: getSessionTotalMl(session), pumpedAt })
    return createSuccess({ ...log, pitcher })
  }
  if (keepsDestination && milk.kind === 'fresh') {
    return createSuccess(changeFeeds(log, { removed: [milk.feed], added: [updateFreshFeed(milk.feed, edit, context)] }))
  }
  return keepsDestination
    ? storeSessionMilk(log, { session, form, pumpedAt, replacedBags: listMilkBags(milk) }, context)
    : storeSessionMilk(removeSessionMilk(log, milk), { session, form, pumpedAt, replacedBags: [] }, context)
}

/** Saves an edited session. Untouched milk follows the edit; touched milk keeps its volume and destination. */
export function saveSessionEdit(log: Log, form: SessionForm, context: RuleContext): Result<Log, EditSessionError> {
  const storedSession = findSession(log.sessions, form.id)
  if (!storedSession) {
    return createFailure('session_not_found')
  }
  const milk = findSessionMilk(log, storedSession)
  const { destination } = milk.kind === 'touched' ? storedSession : form
  const validation = validateSessionForm({ ...form, destination }, context.nowMs)
  if (!validation.ok) {
    return validation
  }
  const session = validation.value
  const savedLog = changeSessions(removeSessionEditDraft(log, form.id), { removed: [storedSession], added: [session] })
  const edit = { storedSession, session, form, milk }
  return milk.kind === 'touched' ? updateTouchedMilk(savedLog, edit) : updateUntouchedMilk(savedLog, edit, context)
}

/** Deletes a session and, if `removesMilk` is set, its untouched milk. */
export function deleteSession(log: Log, sessionId: string, removesMilk: boolean): Result<Log, 'session_not_found'> {
  const session = findSession(log.sessions, sessionId)
  if (!session) {
    return createFailure('session_not_found')
  }
  const logWithoutSession = changeSessions(removeSessionEditDraft(log, sessionId), { removed: [session] })
  return createSuccess(removesMilk ? removeSessionMilk(logWithoutSession, findSessionMilk(log, session)) : logWithoutSession)
}
