import { buildStashItems, countExpiringContainers, findInitialTab } from '@/domain/stash/stash-list'
import { DAY_MS, HOUR_MS } from '@/domain/time'
import { buildFrozenBag } from '@test/support/bag-builders'
import { buildBag, buildBags, buildPitcher, NOW_MS } from '@test/support/builders'

function listItemKinds(bags, tab) {
  return buildStashItems(bags, tab, new Map()).map(item => item.kind)
}

describe('buildStashItems', () => {
  const bags = ['2026-11-01T00:00-04:00', '2026-11-30T23:59-05:00', '2026-12-01T00:00-05:00']
    .map(pumpTime => buildFrozenBag({ pumpedAt: Date.parse(pumpTime) }))

  it('groups frozen bags by their month in the phone’s time zone', () => {
    expect(listItemKinds(bags, 'freezer')).toEqual(['month', 'bag', 'bag', 'month', 'bag'])
  })

  it.each(['fridge', 'expired'])('does not group the %s tab', (tab) => {
    expect(listItemKinds(bags, tab)).toEqual(['bag', 'bag', 'bag'])
  })

  it('expands only the oldest month of more than 30 bags', () => {
    const januaryBags = buildBags(28, { location: 'freezer' })

    expect(listItemKinds([...bags, ...januaryBags], 'freezer')).toEqual(['month', 'bag', 'bag', 'month', 'month'])
  })
})

describe('findInitialTab', () => {
  it.each([
    ['fridge', []],
    ['fridge', [buildFrozenBag(), buildBag()]],
    ['freezer', [buildFrozenBag(), buildBag({ pumpedAt: NOW_MS - 5 * DAY_MS })]],
  ])('returns %s (case %#)', (expectedTab, bags) => {
    expect(findInitialTab({ bags, pitcher: null }, NOW_MS)).toBe(expectedTab)
  })
})

describe('countExpiringContainers', () => {
  it('counts the bags and the pitcher that expire within 24 hours', () => {
    const pumpedAt = NOW_MS - 80 * HOUR_MS
    const stash = { bags: [buildBag({ pumpedAt }), buildBag()], pitcher: buildPitcher([{ pumpedAt }]) }

    expect(countExpiringContainers(stash, NOW_MS)).toBe(2)
  })
})
