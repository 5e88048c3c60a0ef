import { createLog } from '@/domain/log/log'
import { deleteSession, saveSessionEdit } from '@/domain/pump/edit-session'
import { createSessionForm } from '@/domain/pump/session-form'
import { applyPickedStart } from '@/domain/pump/session-time'
import { moveBag } from '@/domain/stash/bag-lifecycle'
import { DAY_MS, HOUR_MS } from '@/domain/time'
import { buildBag, buildContext, buildFeed, buildPitcher, buildSession, NOW_MS, unwrapResult } from '@test/support/builders'
import { flattenLog } from '@test/support/installation'

const SESSION_ID = 'session'
const EARLIER_START_MS = NOW_MS - 2 * DAY_MS

function tryEditSession(sessionOverrides, content, changes) {
  const session = buildSession({ id: SESSION_ID, ...sessionOverrides })
  const times = applyPickedStart(session, changes.startedAt ?? session.startedAt)
  const form = { ...createSessionForm(session, []), ...times, ...changes }
  return saveSessionEdit(createLog({ ...content, sessions: [session] }), form, buildContext())
}

function editSession(sessionOverrides, content, changes) {
  return flattenLog(unwrapResult(tryEditSession(sessionOverrides, content, changes)))
}

describe('editing a session whose milk is untouched', () => {
  it('updates its bag and keeps the label', () => {
    const bags = [buildBag({ sourceSessionId: SESSION_ID, label: 'Night' })]

    expect(editSession({ destination: 'bag' }, { bags }, { leftAmount: 80 }).bags).toMatchObject([{ remainingMl: 120, label: 'Night' }])
  })

  it('does not change the location of its bag', () => {
    const bags = [buildBag({ sourceSessionId: SESSION_ID })]

    expect(editSession({ destination: 'bag' }, { bags }, { location: 'freezer' }).bags).toEqual(bags)
  })

  it('keeps the pump time of a bag that was backdated in Stash', () => {
    const bags = [buildBag({ sourceSessionId: SESSION_ID, pumpedAt: EARLIER_START_MS })]

    expect(editSession({ destination: 'bag' }, { bags }, { note: 'Sore' }).bags).toEqual(bags)
  })

  it('updates its pitcher entry', () => {
    const pitcher = buildPitcher([{ volumeMl: 80 }, { sessionId: SESSION_ID, volumeMl: 100 }])

    expect(editSession({ destination: 'pitcher' }, { pitcher }, { leftAmount: 80 }).pitcher.volumeMl).toBe(200)
  })

  it('updates its linked feed', () => {
    const feeds = [buildFeed({ sessionId: SESSION_ID })]

    expect(editSession({ destination: 'fresh' }, { feeds }, { leftAmount: 80 }).feeds).toMatchObject([{ amountMl: 120 }])
  })

  it('keeps the corrected time of its linked feed', () => {
    const feeds = [buildFeed({ sessionId: SESSION_ID, fedAt: NOW_MS })]

    expect(editSession({ destination: 'fresh' }, { feeds }, { note: 'Sore' }).feeds).toEqual(feeds)
  })

  it('moves the milk to a new destination', () => {
    const bags = [buildBag({ sourceSessionId: SESSION_ID })]

    const log = editSession({ destination: 'bag' }, { bags }, { destination: 'pitcher' })

    expect(log).toMatchObject({ bags: [], pitcher: { volumeMl: 100 } })
  })

  it('refuses to bag milk that expired in the pitcher', () => {
    const pitcher = buildPitcher([{ pumpedAt: NOW_MS - 4 * DAY_MS }, { sessionId: SESSION_ID, volumeMl: 100 }])

    expect(tryEditSession({ destination: 'pitcher' }, { pitcher }, { destination: 'bag' }).error).toBe('milk_expired')
  })

  it('refuses to put frozen milk in the pitcher', () => {
    const bags = [buildBag({ sourceSessionId: SESSION_ID, location: 'freezer' })]

    expect(tryEditSession({ destination: 'bag' }, { bags }, { destination: 'pitcher' }).error).toBe('milk_frozen')
  })

  it('creates no milk for an imported session', () => {
    expect(editSession({ destination: null }, {}, { note: 'Sore' })).toMatchObject({ bags: [], feeds: [], pitcher: null })
  })
})

describe('editing a session whose milk was touched', () => {
  it('leaves the volume of a bag that was drawn on', () => {
    const bags = [buildBag({ sourceSessionId: SESSION_ID, remainingMl: 30 })]

    expect(editSession({ destination: 'bag' }, { bags }, { leftAmount: 80 })).toMatchObject({ bags, sessions: [{ leftMl: 80 }] })
  })

  it('shortens the expiry of a bag that was portioned from its pitcher', () => {
    const bags = [buildBag({ pooledSessionIds: [SESSION_ID] })]

    const log = editSession({ destination: 'pitcher' }, { bags }, { startedAt: EARLIER_START_MS })

    expect(log.bags).toMatchObject([{ expiresAt: EARLIER_START_MS + 96 * HOUR_MS }])
  })

  it('expires a bag that turns out to have been frozen after its fridge limit', () => {
    const bags = [unwrapResult(moveBag(buildBag({ sourceSessionId: SESSION_ID }), 'freezer', NOW_MS))]

    const log = editSession({ destination: 'bag' }, { bags }, { startedAt: NOW_MS - 5 * DAY_MS })

    expect(log.bags).toMatchObject([{ expiresAt: NOW_MS - DAY_MS }])
  })

  it('does not lengthen the expiry for a later start', () => {
    const bags = [buildBag({ sourceSessionId: SESSION_ID, remainingMl: 30 })]

    expect(editSession({ destination: 'bag' }, { bags }, { startedAt: NOW_MS }).bags).toEqual(bags)
  })
})

it.each([[true, 0], [false, 1]])('deleteSession with removesMilk %s leaves %i bags', (removesMilk, expectedCount) => {
  const log = createLog({
    sessions: [buildSession({ id: SESSION_ID, destination: 'bag' })],
    bags: [buildBag({ sourceSessionId: SESSION_ID })],
  })

  expect(unwrapResult(deleteSession(log, SESSION_ID, removesMilk)).bags).toHaveLength(expectedCount)
})
