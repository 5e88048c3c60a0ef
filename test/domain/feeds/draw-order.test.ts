import { findSkippedExpiringBag, hasFridgeAndFrozenBags, listBagsInDrawOrder } from '@/domain/feeds/draw-order'
import { DAY_MS, HOUR_MS } from '@/domain/time'
import { buildBag, NOW_MS } from '@test/support/builders'

import type { BagLocation } from '@/domain/records/bag'

describe('listBagsInDrawOrder', () => {
  it.each([
    { isFridgeFirst: false, expectedIds: ['deep', 'freezer', 'older', 'newer'] },
    { isFridgeFirst: true, expectedIds: ['older', 'newer', 'deep', 'freezer'] },
  ])('returns $expectedIds when isFridgeFirst is $isFridgeFirst', ({ isFridgeFirst, expectedIds }) => {
    const bags = [
      buildBag({ id: 'deep', location: 'deep_freezer', pumpedAt: NOW_MS - 60 * DAY_MS }),
      buildBag({ id: 'freezer', location: 'freezer', pumpedAt: NOW_MS - 30 * DAY_MS }),
      buildBag({ id: 'older', pumpedAt: NOW_MS - DAY_MS }),
      buildBag({ id: 'newer' }),
    ]

    expect(listBagsInDrawOrder(bags, NOW_MS, isFridgeFirst).map(bag => bag.id)).toEqual(expectedIds)
  })

  it.each([
    ['is packed', { state: 'packed' }],
    ['expires at that instant', { pumpedAt: NOW_MS - 96 * HOUR_MS }],
    ['was pumped later', { pumpedAt: NOW_MS + 1 }],
  ] as const)('skips a bag that %s', (_description, overrides) => {
    expect(listBagsInDrawOrder([buildBag(overrides)], NOW_MS, false)).toEqual([])
  })
})

describe('hasFridgeAndFrozenBags', () => {
  it.each<[BagLocation[], boolean]>([
    [[], false],
    [['fridge'], false],
    [['freezer', 'deep_freezer'], false],
    [['fridge', 'deep_freezer'], true],
  ])('maps bags in %j to %s', (locations, expected) => {
    expect(hasFridgeAndFrozenBags(locations.map(location => buildBag({ location })))).toBe(expected)
  })
})

describe('findSkippedExpiringBag', () => {
  it.each([
    { drawnBagIds: [], expectedId: 'in-2-hours' },
    { drawnBagIds: ['in-2-hours'], expectedId: 'in-24-hours' },
    { drawnBagIds: ['in-2-hours', 'in-24-hours'], expectedId: undefined },
  ])('returns $expectedId when $drawnBagIds are drawn on', ({ drawnBagIds, expectedId }) => {
    const bags = [25, 24, 2].map(hours => buildBag({ id: `in-${hours}-hours`, expiresAt: NOW_MS + hours * HOUR_MS }))

    expect(findSkippedExpiringBag(bags, drawnBagIds, NOW_MS)?.id).toBe(expectedId)
  })
})
