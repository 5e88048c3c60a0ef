import { computeLocationLimit, findFirstToExpire, isExpired, isExpiringSoon } from '@/domain/stash/expiry'
import { DAY_MS } from '@/domain/time'
import { NOW_MS } from '@test/support/builders'

describe('computeLocationLimit', () => {
  it.each([
    ['fridge', '2027-01-11T07:05-05:00', '2027-01-15T07:05-05:00'],
    ['fridge', '2026-10-30T12:00-04:00', '2026-11-03T11:00-05:00'],
    ['fridge', '2027-03-12T12:00-05:00', '2027-03-16T13:00-04:00'],
    ['freezer', '2027-01-11T07:05-05:00', '2027-07-11T07:05-04:00'],
    ['freezer', '2026-08-31T09:00-04:00', '2027-02-28T09:00-05:00'],
    ['deep_freezer', '2026-08-31T09:00-04:00', '2027-08-31T09:00-04:00'],
    ['deep_freezer', '2028-02-29T09:00-05:00', '2029-02-28T09:00-05:00'],
  ] as const)('expires %s milk pumped at %s at %s', (location, pumpTime, expectedExpiry) => {
    expect(computeLocationLimit(Date.parse(pumpTime), location)).toBe(Date.parse(expectedExpiry))
  })
})

describe('isExpired', () => {
  it.each([[1, false], [0, true], [-1, true]])('with %d ms remaining returns %s', (remainingMs, expected) => {
    expect(isExpired({ expiresAt: NOW_MS + remainingMs }, NOW_MS)).toBe(expected)
  })
})

describe('isExpiringSoon', () => {
  it.each([[DAY_MS + 1, false], [DAY_MS, true], [1, true], [0, false]])('with %d ms remaining returns %s', (remainingMs, expected) => {
    expect(isExpiringSoon({ expiresAt: NOW_MS + remainingMs }, NOW_MS)).toBe(expected)
  })
})

describe('findFirstToExpire', () => {
  it('returns the container with the earliest expiresAt', () => {
    expect(findFirstToExpire([{ expiresAt: 3 }, { expiresAt: 1 }, { expiresAt: 2 }])).toEqual({ expiresAt: 1 })
  })
})
