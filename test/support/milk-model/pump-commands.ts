import fc from 'fast-check'

import { createLog } from '@/domain/log/log'
import { createSessionForm } from '@/domain/pump/session-form'
import { findSessionMilk, listMilkBags } from '@/domain/pump/session-milk'
import { HOUR_MS, MINUTE_MS } from '@/domain/time'

import {
  defineTransaction,
  durationArbitrary,
  indexArbitrary,
  locationArbitrary,
  selectItem,
  shiftArbitrary,
  volumeArbitrary,
} from './command'
import { listAllBags } from './invariants'

import type { FlatLog } from './invariants'
import type { Session } from '@/domain/records/session'

const destinationArbitrary = fc.constantFrom('bag', 'bag', 'pitcher', 'pitcher', 'pitcher', 'fresh', 'discard')
const amountArbitrary = fc.oneof({ weight: 9, arbitrary: volumeArbitrary }, { weight: 1, arbitrary: fc.constant(0) })

function getStoredMl({ destination, leftMl }: Pick<Session, 'destination' | 'leftMl'>): number {
  return destination === 'bag' || destination === 'pitcher' ? leftMl : 0
}

function isMilkTouched(log: FlatLog, session: Session): boolean {
  return findSessionMilk(createLog({ bags: log.bags, pitcher: log.pitcher, feeds: log.feeds }), session).kind === 'touched'
}

const savePump = defineTransaction('savePump', {
  weight: 4,
  inputs: {
    leftMl: amountArbitrary,
    ageMs: durationArbitrary,
    destination: destinationArbitrary,
    location: locationArbitrary,
    bagCount: fc.integer({ min: 1, max: 3 }),
  },
  writeDraft: ({ leftMl, ageMs, bagCount, ...choices }, { pumpActions }) => {
    // The smallest ages date the session in the future.
    const startedAt = Date.now() + HOUR_MS - ageMs
    const bagAmounts = Array.from({ length: bagCount }, () => null)
    pumpActions.startManualDraft()
    pumpActions.updateDraft({ ...choices, startedAt, endedAt: startedAt + 20 * MINUTE_MS, leftAmount: leftMl, bagAmounts })
  },
  callAction: (_input, { pumpActions }) => pumpActions.saveDraft(),
  computeDeltaMl: getStoredMl,
})

const editPump = defineTransaction('editPump', {
  weight: 2,
  inputs: { index: indexArbitrary, leftMl: amountArbitrary, shiftMs: shiftArbitrary, destination: destinationArbitrary },
  isApplicable: log => log.sessions.length > 0,
  callAction: ({ index, leftMl, shiftMs, destination }, { logStore, sessionEditActions }, log) => {
    const session = selectItem(log.sessions, index)
    const form = createSessionForm(session, listMilkBags(findSessionMilk(logStore.getState().log, session)))
    const times = { startedAt: session.startedAt + shiftMs, endedAt: session.endedAt + shiftMs }
    return sessionEditActions.saveSession({ ...form, ...times, leftAmount: leftMl, destination })
  },
  computeDeltaMl: (input, before) => {
    const session = selectItem(before.sessions, input.index)
    return isMilkTouched(before, session) ? 0 : getStoredMl(input) - getStoredMl(session)
  },
  checkOutcome: ({ index, shiftMs }, before, after) => {
    const { id, startedAt } = selectItem(before.sessions, index)
    const containers = [
      ...listAllBags(after).filter(bag => bag.sourceSessionId === id || bag.pooledSessionIds.includes(id)),
      ...after.pitcher?.state === 'open' ? after.pitcher.entries.filter(entry => entry.sessionId === id) : [],
    ]
    expect(containers.filter(({ pumpedAt }) => shiftMs < 0 && pumpedAt > startedAt + shiftMs)).toEqual([])
  },
})

const deletePump = defineTransaction('deletePump', {
  inputs: { index: indexArbitrary, removesMilk: fc.boolean() },
  isApplicable: log => log.sessions.length > 0,
  callAction: ({ index, removesMilk }, { sessionEditActions }, log) =>
    sessionEditActions.deleteSession(selectItem(log.sessions, index).id, removesMilk),
  computeDeltaMl: ({ index, removesMilk }, before) => {
    const session = selectItem(before.sessions, index)
    return removesMilk && !isMilkTouched(before, session) ? -getStoredMl(session) : 0
  },
})

export const PUMP_COMMANDS = [savePump, editPump, deletePump]
