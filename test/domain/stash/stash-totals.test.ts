import { computeStashTotals } from '@/domain/stash/stash-totals'
import { DAY_MS } from '@/domain/time'
import { buildBag, buildPitcher, NOW_MS } from '@test/support/builders'

describe('computeStashTotals', () => {
  it('sums remainingMl of active and packed bags by location', () => {
    const bags = [buildBag({ remainingMl: 70 }), buildBag({ state: 'packed' }), buildBag({ location: 'deep_freezer', volumeMl: 150 })]

    expect(computeStashTotals({ bags, pitcher: null }, NOW_MS))
      .toMatchObject({ totalMl: 320, volumeMlByLocation: { fridge: 170, freezer: 0, deep_freezer: 150 } })
  })

  it('counts the open pitcher as fridge milk', () => {
    const totals = computeStashTotals({ bags: [buildBag({ volumeMl: 100 })], pitcher: buildPitcher([{ volumeMl: 80 }]) }, NOW_MS)

    expect(totals.volumeMlByLocation.fridge).toBe(180)
  })

  it('excludes expired bags, packed or not, and an expired pitcher', () => {
    const pumpedAt = NOW_MS - 4 * DAY_MS
    const bags = [buildBag({ pumpedAt }), buildBag({ pumpedAt, state: 'packed' })]

    expect(computeStashTotals({ bags, pitcher: buildPitcher([{ pumpedAt }]) }, NOW_MS)).toMatchObject({ totalMl: 0, bagCount: 0 })
  })
})
