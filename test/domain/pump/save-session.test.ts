import { createLog } from '@/domain/log/log'
import { saveForgottenTimer, saveSessionDraft } from '@/domain/pump/save-session'
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time'
import { buildBag, buildBags, buildContext, buildPitcher, buildRunningDraft, buildStoppedDraft, NOW_MS, unwrapResult } from '@test/support/builders'
import { flattenLog } from '@test/support/installation'

function trySaveDraft(draftOverrides, content = {}) {
  const sessionDraft = buildStoppedDraft({ leftAmount: 50, rightAmount: 40, ...draftOverrides })
  return saveSessionDraft(createLog({ ...content, sessionDraft }), {}, buildContext())
}

function saveDraft(draftOverrides, content = {}) {
  return flattenLog(unwrapResult(trySaveDraft(draftOverrides, content)))
}

describe('saveSessionDraft', () => {
  it('dates a new bag from the start of the pump', () => {
    const startedAt = NOW_MS - 2 * HOUR_MS

    expect(saveDraft({ startedAt }).bags).toMatchObject([{ pumpedAt: startedAt, expiresAt: startedAt + 96 * HOUR_MS }])
  })

  it('dates the milk of a future session at its creation', () => {
    expect(saveDraft({ startedAt: NOW_MS + 5 * HOUR_MS }).bags).toMatchObject([{ pumpedAt: NOW_MS }])
  })

  it.each(['bag', 'pitcher', 'fresh'])('creates nothing for 0 ml to %s', (destination) => {
    const log = saveDraft({ destination, leftAmount: 0, rightAmount: 0 })

    expect(log).toMatchObject({ sessions: [{ leftMl: 0 }], bags: [], feeds: [], pitcher: null })
  })

  it('logs one linked feed and leaves the stash for Fed fresh', () => {
    const bags = [buildBag({ volumeMl: 300 })]

    const log = saveDraft({ id: 'session', destination: 'fresh' }, { bags })

    expect(log).toMatchObject({ bags, feeds: [{ amountMl: 90, source: 'fresh', sessionId: 'session' }] })
  })

  it('keeps the pitcher’s expiry when newer milk is added', () => {
    const pitcher = buildPitcher([{ volumeMl: 80, pumpedAt: NOW_MS - DAY_MS }])

    expect(saveDraft({ destination: 'pitcher' }, { pitcher }).pitcher).toMatchObject({ volumeMl: 170, expiresAt: pitcher.expiresAt })
  })

  it('splits equally and gives the last bag the remainder', () => {
    const { bags } = saveDraft({ leftAmount: 60, bagAmounts: [null, null, null] })

    expect(bags.map(bag => bag.volumeMl)).toEqual([33, 33, 34])
  })

  it.each([['pitcher', 'pitcher'], ['fresh', 'bag'], ['discard', 'bag']])('after %s defaults to %s', (destination, expected) => {
    expect(saveDraft({ destination }).settings.lastStorageDestination).toBe(expected)
  })

  it('records both sides when both have an amount', () => {
    expect(saveDraft({ side: 'left' }).sessions).toMatchObject([{ side: 'both' }])
  })

  it.each([
    ['invalid_split', { bagAmounts: [90, null] }, {}],
    ['note_too_long', { note: 'x'.repeat(2001) }, {}],
    ['bag_limit', { bagAmounts: [null, null] }, { bags: buildBags(19) }],
    ['pitcher_expired', { destination: 'pitcher' }, { pitcher: buildPitcher([{ pumpedAt: NOW_MS - 4 * DAY_MS }]) }],
    ['too_old_for_pitcher', { destination: 'pitcher', startedAt: NOW_MS - 5 * DAY_MS }, {}],
    ['no_draft', { state: 'running' }, {}],
  ])('refuses with %s', (error, draftOverrides, content) => {
    expect(trySaveDraft(draftOverrides, content)).toEqual({ ok: false, error })
  })
})

describe('saveForgottenTimer', () => {
  it('keeps an invalid amount as typed in the edit draft', () => {
    const leftAmount = { text: '600', unit: 'ml' } as const
    const log = createLog({ sessionDraft: buildRunningDraft({ leftAmount }) })

    const savedLog = unwrapResult(saveForgottenTimer(log, NOW_MS + 20 * MINUTE_MS, NOW_MS + 2 * HOUR_MS))

    expect(flattenLog(savedLog)).toMatchObject({ sessions: [{ leftMl: 0 }], sessionEditDrafts: [{ leftAmount }] })
  })

  it('refuses an end in the future', () => {
    const log = createLog({ sessionDraft: buildRunningDraft() })

    expect(saveForgottenTimer(log, NOW_MS + 3 * HOUR_MS, NOW_MS + 2 * HOUR_MS)).toEqual({ ok: false, error: 'end_in_future' })
  })
})
