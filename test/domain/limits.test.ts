import { canAddBags, getEntitlements, getFirstVisibleDay, PREMIUM_FEATURES } from '@/domain/limits'
import { DAY_MS } from '@/domain/time'
import { buildBags, buildContext, NOW_MS } from '@test/support/builders'

describe('getEntitlements', () => {
  it.each(PREMIUM_FEATURES)('grants %s only with Premium', (feature) => {
    expect(getEntitlements(false)[feature]).toBe(false)
    expect(getEntitlements(true)[feature]).toBe(true)
  })
})

describe('getFirstVisibleDay', () => {
  it.each([
    ['2027-01-30', '2027-01-01'],
    ['2027-01-14', '2026-12-16'],
    ['2026-11-15', '2026-10-17'],
    ['2028-03-01', '2028-02-01'],
  ])('counts %s as day 1 and returns day 30, %s', (today, expected) => {
    expect(getFirstVisibleDay(today, false)).toBe(expected)
  })

  it('returns null with Premium', () => {
    expect(getFirstVisibleDay('2027-01-14', true)).toBeNull()
  })
})

describe('canAddBags', () => {
  it.each([
    { bagCount: 19, addedCount: 1, expected: true },
    { bagCount: 19, addedCount: 2, expected: false },
    { bagCount: 20, addedCount: 1, expected: false },
    { bagCount: 25, addedCount: 0, expected: true },
    { bagCount: 25, addedCount: -1, expected: true },
  ])('returns $expected for $bagCount bags and addedCount $addedCount', ({ bagCount, addedCount, expected }) => {
    expect(canAddBags(buildBags(bagCount), addedCount, buildContext())).toBe(expected)
  })

  it('counts packed bags', () => {
    expect(canAddBags(buildBags(20, { state: 'packed' }), 1, buildContext())).toBe(false)
  })

  it('does not count expired bags', () => {
    expect(canAddBags(buildBags(20, { pumpedAt: NOW_MS - 5 * DAY_MS }), 20, buildContext())).toBe(true)
  })

  it('has no limit with Premium', () => {
    expect(canAddBags(buildBags(20), 100, buildContext({ isPremium: true }))).toBe(true)
  })
})
