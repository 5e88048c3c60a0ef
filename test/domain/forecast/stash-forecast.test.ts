import fc from 'fast-check'

import { computeStashForecast } from '@/domain/forecast/stash-forecast'
import { createLog } from '@/domain/log/log'
import { DAY_MS, HOUR_MS } from '@/domain/time'
import { buildFrozenBag, buildThawedBag } from '@test/support/bag-builders'
import { buildBag, buildBags, buildPitcher, NOW_MS } from '@test/support/builders'

// 240 ml a day is 10 ml an hour.
const DAILY_NEED = { volumeMl: 240, source: 'settings', feedDayCount: 0 } as const
const HOURLY_NEED_ML = 10

function getForecast(content) {
  return computeStashForecast(createLog(content), DAILY_NEED, NOW_MS)
}

function addHours(hourCount) {
  return NOW_MS + hourCount * HOUR_MS
}

/** A fridge bag keeps for 96 hours. */
function buildFridgeBag(volumeMl, remainingHours, overrides = {}) {
  return buildBag({ volumeMl, pumpedAt: addHours(remainingHours - 96), ...overrides })
}

/** 4 × 120 ml, which takes 48 hours to feed. */
function buildOlderFrozenBags() {
  return buildBags(4, { volumeMl: 120, location: 'freezer', pumpedAt: NOW_MS - 60 * DAY_MS })
}

function listLosses(losses) {
  return losses.map(({ bag, volumeMl }) => [bag.id, volumeMl])
}

describe('computeStashForecast', () => {
  it('equals days left when no milk expires', () => {
    // (480 + 120) ml / 10 = 60 h, within the fridge bag's 90 h.
    const forecast = getForecast({ bags: [...buildOlderFrozenBags(), buildFridgeBag(120, 90)] })

    expect(forecast).toMatchObject({ endsAt: addHours(60), dayCount: 2.5, fedMl: 600, lostMl: 0, freezeProposal: null })
  })

  it('does not count a bag that expires before it is reached', () => {
    // The fridge bag expires at 30 h and is reached at 48 h.
    const forecast = getForecast({ bags: [...buildOlderFrozenBags(), buildFridgeBag(120, 30, { id: 'fridge' })] })

    expect(forecast).toMatchObject({ endsAt: addHours(48), dayCount: 2, fedMl: 480, lostMl: 120 })
    expect(listLosses(forecast.freezableLosses)).toEqual([['fridge', 120]])
  })

  it('counts a bag only until it expires', () => {
    // From 48 h to 53 h, 50 ml is fed; 120 - 50 = 70 ml remains.
    const forecast = getForecast({ bags: [...buildOlderFrozenBags(), buildFridgeBag(120, 53, { id: 'fridge' })] })

    expect(forecast.endsAt).toBe(addHours(53))
    expect(listLosses(forecast.freezableLosses)).toEqual([['fridge', 70]])
  })

  it('follows Fridge first', () => {
    // The fridge bag is empty at 12 h, before its 30 h; 12 + 48 = 60 h.
    const bags = [...buildOlderFrozenBags(), buildFridgeBag(120, 30)]

    expect(getForecast({ bags, settings: { isFridgeFirst: true } })).toMatchObject({ endsAt: addHours(60), lostMl: 0 })
  })

  it('feeds packed bags first', () => {
    // The packed bag is empty at 12 h, before its 30 h; 12 + 48 = 60 h.
    const bags = [...buildOlderFrozenBags(), buildFridgeBag(120, 30, { state: 'packed' })]

    expect(getForecast({ bags })).toMatchObject({ endsAt: addHours(60), lostMl: 0 })
  })

  it('counts the pitcher as fridge milk that cannot be frozen as it is', () => {
    // It expires at 96 - 36 = 60 h. From 48 h to 60 h, 120 ml is fed; 300 - 120 = 180 ml remains.
    const pitcher = buildPitcher([{ volumeMl: 300, pumpedAt: addHours(-36) }])

    const forecast = getForecast({ bags: buildOlderFrozenBags(), pitcher })

    expect(forecast).toMatchObject({ endsAt: addHours(60), freezeProposal: null })
    expect(listLosses(forecast.otherLosses)).toEqual([[pitcher.id, 180]])
  })

  it('applies the freezer limit', () => {
    // July 15, 14:40 plus 6 months is 24 h after NOW_MS: 240 of 3 × 100 ml is fed.
    const bags = buildBags(3, { location: 'freezer', pumpedAt: Date.parse('2026-07-15T14:40:00-04:00') })

    expect(getForecast({ bags })).toMatchObject({ endsAt: addHours(24), lostMl: 60, thawLossMl: 0, freezeProposal: null })
  })

  it('loses what remains of a frozen bag 24 hours after it is reached', () => {
    // 300 - 24 × 10 = 60 ml.
    const forecast = getForecast({ bags: [buildFrozenBag({ volumeMl: 300 })] })

    expect(forecast).toMatchObject({ endsAt: addHours(24), lostMl: 60, thawLossMl: 60, otherLosses: [] })
  })

  it('ignores milk that has already expired', () => {
    const forecast = getForecast({ bags: [buildFridgeBag(100, 0)], pitcher: buildPitcher([{ pumpedAt: addHours(-96) }]) })

    expect(forecast).toMatchObject({ endsAt: NOW_MS, fedMl: 0, lostMl: 0 })
  })

  it('counts a bag that is dated in the future, as the stash total does', () => {
    expect(getForecast({ bags: [buildBag({ volumeMl: 100, pumpedAt: addHours(2) })] }).endsAt).toBe(addHours(10))
  })

  it('does not report a remainder that would be displayed as 0', () => {
    // 100.3 - 10 × 10 = 0.3 ml.
    expect(getForecast({ bags: [buildFridgeBag(100.3, 10)] })).toMatchObject({ lostMl: 0, freezableLosses: [] })
  })

  it('agrees with feeding the oldest unexpired bag once an hour', () => {
    function countFedHours(specs) {
      const bags = specs.map(spec => ({ ...spec }))
      for (let hour = 0; ; hour += 1) {
        const bag = bags.find(({ feedCount, expiryHour }) => feedCount > 0 && hour < expiryHour)
        if (!bag) {
          return hour
        }
        bag.feedCount -= 1
        bag.expiryHour = bag.location === 'freezer' ? Math.min(bag.expiryHour, hour + 24) : bag.expiryHour
      }
    }
    const specArbitrary = fc.record({
      feedCount: fc.integer({ min: 1, max: 40 }),
      expiryHour: fc.integer({ min: 1, max: 200 }),
      location: fc.constantFrom('fridge', 'freezer'),
    })

    fc.assert(fc.property(fc.array(specArbitrary, { maxLength: 20 }), (specs) => {
      const bags = specs.map(({ feedCount, expiryHour, location }, index) => buildBag({
        location,
        volumeMl: feedCount * HOURLY_NEED_ML,
        pumpedAt: addHours(index - 50),
        expiresAt: addHours(expiryHour),
      }))
      const expectedHours = countFedHours(specs)

      expect(getForecast({ bags })).toMatchObject({ endsAt: addHours(expectedHours), fedMl: expectedHours * HOURLY_NEED_ML })
    }), { seed: 10, numRuns: 200 })
  })
})

describe('freezeProposal', () => {
  it('moves the expiring fridge bags and forecasts the result', () => {
    // The second fridge bag is fed from 48 h to 58 h. With the first frozen: 48 + 12 + 10 = 70 h.
    const bags = [...buildOlderFrozenBags(), buildFridgeBag(120, 30, { id: 'expiring' }), buildFridgeBag(100, 90)]

    expect(getForecast({ bags }).freezeProposal).toMatchObject({ bags: [{ id: 'expiring' }], endsAt: addHours(70) })
  })

  it('includes a bag that freezing the others would delay past its expiry', () => {
    // The second fridge bag is fed from 48 h to 58 h. With the first frozen, it would be fed from 60 h to 70 h, past its 65 h.
    const fridgeBags = [buildFridgeBag(120, 30, { id: 'expiring' }), buildFridgeBag(100, 65, { id: 'delayed' })]

    const forecast = getForecast({ bags: [...buildOlderFrozenBags(), ...fridgeBags] })

    expect(forecast.freezeProposal).toEqual({ bags: fridgeBags, endsAt: addHours(70) })
    expect(listLosses(forecast.freezableLosses)).toEqual([['expiring', 120], ['delayed', 0]])
  })

  // Each bag expires at 4 h: 100 - 4 × 10 = 60 ml remains.
  it.each([
    ['thawed', buildThawedBag(addHours(-20))],
    ['packed', buildFridgeBag(100, 4, { state: 'packed' })],
  ])('excludes a %s bag', (_, bag) => {
    const forecast = getForecast({ bags: [bag] })

    expect(forecast.freezeProposal).toBeNull()
    expect(listLosses(forecast.otherLosses)).toEqual([[bag.id, 60]])
  })
})
