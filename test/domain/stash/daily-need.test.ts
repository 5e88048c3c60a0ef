import { createLog } from '@/domain/log/log'
import { createFailure, createSuccess } from '@/domain/result'
import { computeDailyNeed, computeDaysLeft, validateDailyNeedForm } from '@/domain/stash/daily-need'
import { DAY_MS } from '@/domain/time'
import { buildFeed, NOW_MS } from '@test/support/builders'

function buildPastFeed(ageDays, amountMl, overrides = {}) {
  return buildFeed({ fedAt: NOW_MS - ageDays * DAY_MS, amountMl, ...overrides })
}

function getDailyNeed(feeds, settings = {}) {
  return computeDailyNeed(createLog({ feeds, settings }), '2027-01-14')
}

describe('computeDailyNeed', () => {
  it.each([
    ['no feed', []],
    ['only a feed today', [buildPastFeed(0, 100)]],
    ['only a feed 8 days ago', [buildPastFeed(8, 100)]],
    ['only formula', [buildPastFeed(1, 100, { source: 'formula' })]],
  ])('returns null with %s', (_description, feeds) => {
    expect(getDailyNeed(feeds)).toBeNull()
  })

  it('averages stash, fresh and pitcher feeds over the days that have one', () => {
    const feeds = [buildPastFeed(1, 300, { source: 'stash' }), buildPastFeed(1, 500), buildPastFeed(7, 600, { source: 'pitcher' })]

    expect(getDailyNeed(feeds)).toEqual({ volumeMl: 700, source: 'feeds', feedDayCount: 2 })
  })

  it.each([
    { ages: [1, 2], isDailyNeedFixed: false, expectedMl: 800 },
    { ages: [1, 2, 3], isDailyNeedFixed: false, expectedMl: 500 },
    { ages: [1, 2, 3], isDailyNeedFixed: true, expectedMl: 800 },
  ])('returns $expectedMl ml for feeds aged $ages days when isDailyNeedFixed is $isDailyNeedFixed', ({ ages, isDailyNeedFixed, expectedMl }) => {
    const feeds = ages.map(ageDays => buildPastFeed(ageDays, 500))

    expect(getDailyNeed(feeds, { dailyNeedMl: 800, isDailyNeedFixed }).volumeMl).toBe(expectedMl)
  })
})

describe('computeDaysLeft', () => {
  it('gives 2.0 days, not 14.0, for 1,400 ml after a first full day of 700 ml', () => {
    expect(computeDaysLeft(1400, getDailyNeed([buildPastFeed(1, 700)]))).toBe(2)
  })

  it('rounds to one decimal', () => {
    expect(computeDaysLeft(2400, getDailyNeed([], { dailyNeedMl: 700 }))).toBe(3.4)
  })
})

describe('validateDailyNeedForm', () => {
  it.each([
    ['700', true, createSuccess({ dailyNeedMl: 700, isDailyNeedFixed: true })],
    ['', false, createSuccess({ dailyNeedMl: null, isDailyNeedFixed: false })],
    ['', true, createFailure('invalid_amount')],
    ['5001', false, createFailure('invalid_amount')],
    ['7o0', false, createFailure('invalid_amount')],
  ])('for "%s" ml and isFixed %s returns %j', (text, isFixed, expected) => {
    expect(validateDailyNeedForm({ amount: { text, unit: 'ml' }, isFixed })).toEqual(expected)
  })
})
