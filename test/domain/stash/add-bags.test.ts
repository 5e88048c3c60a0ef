import { createLog } from '@/domain/log/log'
import { createFailure } from '@/domain/result'
import { addBags, createNewBagForm } from '@/domain/stash/add-bags'
import { DAY_MS, HOUR_MS } from '@/domain/time'
import { buildBags, buildContext, NOW_MS, unwrapResult } from '@test/support/builders'

function submitForm(fields, { bags = [], isPremium = false, isConfirmed = false } = {}) {
  const form = { ...createNewBagForm(NOW_MS), volume: 120, ...fields }
  return addBags(createLog({ bags }), { form, isConfirmed }, buildContext({ isPremium }))
}

describe('addBags', () => {
  it('creates `count` equal bags with distinct ids', () => {
    const { bags } = unwrapResult(submitForm({ count: 12, location: 'freezer', label: ' Work ' }))

    expect(new Set(bags.map(bag => bag.id)).size).toBe(12)
    expect(bags[11]).toMatchObject({ volumeMl: 120, remainingMl: 120, location: 'freezer', label: 'Work' })
  })

  it('gives a bag that was frozen 24 hours from its thaw time', () => {
    const { bags } = unwrapResult(submitForm({ pumpedAt: NOW_MS - 40 * DAY_MS, thawedAt: NOW_MS - 4 * HOUR_MS }))

    expect(bags).toMatchObject([{ location: 'fridge', thawedAt: NOW_MS - 4 * HOUR_MS, expiresAt: NOW_MS + 20 * HOUR_MS }])
  })

  it('ignores the hidden thaw time of a freezer bag', () => {
    expect(unwrapResult(submitForm({ location: 'freezer', thawedAt: NOW_MS })).bags).toMatchObject([{ thawedAt: null }])
  })

  it.each([
    ['invalid_amount', { volume: 0 }],
    ['invalid_amount', { volume: { text: '1001', unit: 'ml' } }],
    ['invalid_amount', { volume: { text: '12x', unit: 'ml' } }],
    ['label_too_long', { label: 'x'.repeat(61) }],
    ['pumped_in_future', { pumpedAt: NOW_MS + 1 }],
    ['pumped_too_early', { pumpedAt: Date.parse('1999-01-01') }],
    ['thaw_in_future', { thawedAt: NOW_MS + 1 }],
    ['thaw_before_freezing', { thawedAt: NOW_MS - HOUR_MS }],
    ['thaw_after_expiry', { pumpedAt: NOW_MS - 200 * DAY_MS, thawedAt: NOW_MS }],
    ['expires_immediately', { pumpedAt: NOW_MS - 5 * DAY_MS }],
  ])('fails with %s for %j', (expectedError, fields) => {
    expect(submitForm(fields)).toEqual(createFailure(expectedError))
  })

  it('adds an expired bag when confirmed', () => {
    expect(submitForm({ pumpedAt: NOW_MS - 5 * DAY_MS }, { isConfirmed: true }).ok).toBe(true)
  })

  it.each([
    { count: 2, isPremium: false, expected: { ok: true } },
    { count: 3, isPremium: false, expected: { error: 'bag_limit' } },
    { count: 3, isPremium: true, expected: { ok: true } },
  ])('returns $expected for 18 + $count bags when isPremium is $isPremium', ({ count, isPremium, expected }) => {
    expect(submitForm({ count }, { bags: buildBags(18), isPremium })).toMatchObject(expected)
  })
})
