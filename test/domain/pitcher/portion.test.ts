import { createLog } from '@/domain/log/log'
import { planPortions, portionPitcher } from '@/domain/pitcher/portion'
import { backdateSessionMilk } from '@/domain/pump/session-milk'
import { computeStashTotals } from '@/domain/stash/stash-totals'
import { DAY_MS, HOUR_MS } from '@/domain/time'
import { buildBags, buildContext, buildPitcher, buildSession, NOW_MS, unwrapResult } from '@test/support/builders'

import type { Log } from '@/domain/log/log'
import type { PortionForm } from '@/domain/pitcher/portion'

function buildForm(overrides: Partial<PortionForm> = {}): PortionForm {
  return { batches: [{ amount: 60, bagCount: null }], remainderAction: 'keep', location: 'fridge', ...overrides }
}

function applyPortions(log: Log, overrides: Partial<PortionForm> = {}): Log {
  return unwrapResult(portionPitcher(log, buildForm(overrides), buildContext()))
}

describe('planPortions', () => {
  it.each([
    { pitcherMl: 240, sizesMl: [120], unit: 'ml', bagVolumesMl: [120, 120], remainderMl: 0 },
    { pitcherMl: 350, sizesMl: [120], unit: 'ml', bagVolumesMl: [120, 120], remainderMl: 110 },
    { pitcherMl: 300, sizesMl: [150, 60], unit: 'ml', bagVolumesMl: [150, 60, 60], remainderMl: 30 },
    { pitcherMl: 236, sizesMl: [118.29], unit: 'oz', bagVolumesMl: [118.29, 117.71], remainderMl: 0 },
    { pitcherMl: 238, sizesMl: [118.29], unit: 'oz', bagVolumesMl: [118.29, 119.71], remainderMl: 0 },
  ] as const)('fills $bagVolumesMl from $pitcherMl ml', ({ pitcherMl, sizesMl, unit, ...expectedPlan }) => {
    const form = buildForm({ batches: sizesMl.map(amount => ({ amount, bagCount: null })) })

    expect(planPortions(pitcherMl, form, unit)).toEqual({ ok: true, value: expectedPlan })
  })

  it.each([
    [{ amount: 0, bagCount: null }, 'invalid_amount'],
    [{ amount: { text: '12o', unit: 'ml' }, bagCount: 1 }, 'invalid_amount'],
    [{ amount: 150, bagCount: 9 }, 'not_enough_milk'],
    [{ amount: 150, bagCount: 1 }, 'remainder_too_large'],
  ] as const)('refuses %j from 1,200 ml with %s', (batch, error) => {
    expect(planPortions(1200, buildForm({ batches: [batch], remainderAction: 'bag' }), 'ml')).toEqual({ ok: false, error })
  })
})

describe('portionPitcher', () => {
  it.each([
    ['fridge', '2027-01-16T08:00-05:00'],
    ['freezer', '2027-07-12T08:00-04:00'],
    ['deep_freezer', '2028-01-12T08:00-05:00'],
  ] as const)('dates %s bags by the oldest entry', (location, expectedExpiry) => {
    const pumpedAt = Date.parse('2027-01-12T08:00-05:00')
    const pitcher = buildPitcher([{ volumeMl: 30 }, { volumeMl: 30, pumpedAt }])

    const log = applyPortions(createLog({ pitcher }), { location })

    expect(log.bags).toMatchObject([{ location, pumpedAt, thawedAt: null, expiresAt: Date.parse(expectedExpiry) }])
  })

  it.each([
    { remainderAction: 'keep', expectedVolumesMl: [60], expectedPitcher: { volumeMl: 20, state: 'open' } },
    { remainderAction: 'bag', expectedVolumesMl: [60, 20], expectedPitcher: { volumeMl: 0, state: 'emptied' } },
    { remainderAction: 'discard', expectedVolumesMl: [60], expectedPitcher: { volumeMl: 0, state: 'emptied' } },
  ] as const)('applies the remainder action $remainderAction', ({ remainderAction, expectedVolumesMl, expectedPitcher }) => {
    const log = applyPortions(createLog({ pitcher: buildPitcher([{ volumeMl: 80 }]) }), { remainderAction })

    expect(log.bags.map(bag => bag.volumeMl)).toEqual(expectedVolumesMl)
    expect(log.pitcher).toMatchObject({ ...expectedPitcher, entries: [{ isDrawn: true }] })
  })

  it('keeps the expiry of the remainder', () => {
    const pitcher = buildPitcher([{ pumpedAt: NOW_MS - 3 * DAY_MS }, {}])

    expect(applyPortions(createLog({ pitcher })).pitcher.expiresAt).toBe(NOW_MS + DAY_MS)
  })

  it('changes no total', () => {
    const log = applyPortions(createLog({ pitcher: buildPitcher([{ volumeMl: 160 }]) }))

    expect(computeStashTotals(log, NOW_MS)).toMatchObject({ totalMl: 160, volumeMlByLocation: { fridge: 160 } })
  })

  it('expires a frozen bag once a corrected pump time shows that it expired in the pitcher', () => {
    const log = applyPortions(createLog({ pitcher: buildPitcher([{ sessionId: 'session' }]) }), { location: 'freezer' })

    const correctedLog = backdateSessionMilk(log, buildSession({ id: 'session', startedAt: NOW_MS - 5 * DAY_MS }))

    expect(correctedLog.bags[0].expiresAt).toBe(NOW_MS - DAY_MS)
  })

  it.each([
    { pitcher: null, error: 'pitcher_empty' },
    { pitcher: buildPitcher([{ pumpedAt: NOW_MS - 96 * HOUR_MS }]), error: 'pitcher_expired' },
  ])('refuses with $error', ({ pitcher, error }) => {
    expect(portionPitcher(createLog({ pitcher }), buildForm(), buildContext())).toEqual({ ok: false, error })
  })

  it.each([
    { bagCount: 18, isPremium: false, expected: { ok: true } },
    { bagCount: 19, isPremium: false, expected: { ok: false, error: 'bag_limit' } },
    { bagCount: 19, isPremium: true, expected: { ok: true } },
  ])('applies the free limit to two more than $bagCount bags when isPremium is $isPremium', ({ bagCount, isPremium, expected }) => {
    const log = createLog({ bags: buildBags(bagCount), pitcher: buildPitcher([{ volumeMl: 120 }]) })

    expect(portionPitcher(log, buildForm(), buildContext({ isPremium }))).toMatchObject(expected)
  })
})
