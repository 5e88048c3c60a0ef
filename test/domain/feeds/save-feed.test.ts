import { deleteFeed, saveFeed } from '@/domain/feeds/save-feed'
import { createLog } from '@/domain/log/log'
import { moveBag } from '@/domain/stash/bag-lifecycle'
import { computeStashTotals } from '@/domain/stash/stash-totals'
import { discardBags } from '@/domain/stash/update-bags'
import { DAY_MS, HOUR_MS } from '@/domain/time'
import { buildBag, buildBags, buildContext, buildFeed, buildPitcher, NOW_MS, unwrapResult } from '@test/support/builders'
import { addFeed, buildFeedDraft } from '@test/support/feed-builders'
import { flattenLog } from '@test/support/installation'

import type { Log } from '@/domain/log/log'

function buildFrozenBag() {
  return buildBag({ location: 'freezer', pumpedAt: NOW_MS - 30 * DAY_MS })
}

function deleteFirstFeed(log: Log) {
  return flattenLog(unwrapResult(deleteFeed(log, flattenLog(log).feeds[0].id)))
}

describe('a feed from the stash', () => {
  it('splits across bags, oldest first', () => {
    const bags = [buildBag({ id: 'newer', volumeMl: 120 }), buildBag({ id: 'older', pumpedAt: NOW_MS - DAY_MS })]

    expect(flattenLog(addFeed(createLog({ bags }), { amount: 150 }))).toMatchObject({
      feeds: [{ amountMl: 150, fedAt: NOW_MS, draws: [{ bagId: 'older', volumeMl: 100 }, { bagId: 'newer', volumeMl: 50 }] }],
      bags: [{ id: 'newer', remainingMl: 70 }],
      archivedBags: [{ id: 'older', remainingMl: 0, state: 'used' }],
    })
  })

  it.each([
    { volumeMl: 118, text: '4.0', unit: 'oz', expectedRemainingMl: [100] },
    { volumeMl: 119.7, text: '4.0', unit: 'oz', expectedRemainingMl: [100] },
    { volumeMl: 120, text: '4.0', unit: 'oz', expectedRemainingMl: [1.71, 100] },
    { volumeMl: 118.29, text: '118', unit: 'ml', expectedRemainingMl: [100] },
    { volumeMl: 88.72, text: '89', unit: 'ml', expectedRemainingMl: [100] },
    { volumeMl: 118, text: '119', unit: 'ml', expectedRemainingMl: [99] },
  ] as const)('leaves $expectedRemainingMl after $text $unit from $volumeMl ml', ({ volumeMl, text, unit, expectedRemainingMl }) => {
    const bags = [buildBag({ volumeMl, pumpedAt: NOW_MS - DAY_MS }), buildBag({ volumeMl: 100 })]

    const log = addFeed(createLog({ bags, settings: { unit } }), { amount: { text, unit } })

    expect(log.bags.map(bag => bag.remainingMl)).toEqual(expectedRemainingMl)
  })

  it('stays within the largest amount when the tolerance takes more', () => {
    const log = addFeed(createLog({ bags: buildBags(2, { volumeMl: 500.2 }) }), { amount: 1000 })

    expect(flattenLog(log)).toMatchObject({ bags: [], feeds: [{ amountMl: 1000 }] })
  })

  it('draws on a chosen bag, also if it is packed', () => {
    const bags = [buildBag({ pumpedAt: NOW_MS - DAY_MS }), buildBag({ id: 'chosen', state: 'packed' })]

    const log = addFeed(createLog({ bags }), { bagId: 'chosen', amount: 60 })

    expect(log.bags).toMatchObject([{ remainingMl: 100 }, { remainingMl: 40, state: 'packed' }])
  })

  it('judges expiry at the time of the feed', () => {
    const bags = [buildBag({ pumpedAt: NOW_MS - 97 * HOUR_MS })]

    expect(addFeed(createLog({ bags }), { amount: 60, fedAt: NOW_MS - 2 * HOUR_MS }).bags).toMatchObject([{ remainingMl: 40 }])
  })

  it.each([
    [{ amount: 0 }, 'invalid_amount'],
    [{ amount: { text: '6o', unit: 'ml' } }, 'invalid_amount'],
    [{ amount: 1001, source: 'formula' }, 'invalid_amount'],
    [{ topUp: { source: 'formula', amount: 0 } }, 'invalid_amount'],
    [{ amount: 101 }, 'not_enough_milk'],
    [{ fedAt: NOW_MS - 2 * HOUR_MS }, 'not_enough_milk'],
    [{ source: 'pitcher' }, 'not_enough_milk'],
    [{ amount: 60, topUp: { source: 'stash', amount: 60 } }, 'not_enough_milk'],
    [{ fedAt: NOW_MS + 1 }, 'fed_in_future'],
    [{ fedAt: Date.UTC(1999, 0, 1), source: 'formula' }, 'fed_too_far_back'],
    [{ bagId: 'expired' }, 'bag_expired'],
    [{ bagId: 'deleted' }, 'bag_not_found'],
    [{ bagId: 'usable', fedAt: NOW_MS - 2 * HOUR_MS }, 'fed_before_pumped'],
  ] as const)('refuses %j with %s', (overrides, error) => {
    const bags = [buildBag({ id: 'expired', pumpedAt: NOW_MS - 5 * DAY_MS }), buildBag({ id: 'usable', pumpedAt: NOW_MS - HOUR_MS })]

    expect(saveFeed(createLog({ bags }), buildFeedDraft(overrides), buildContext())).toEqual({ ok: false, error })
  })
})

describe('a feed from a frozen bag', () => {
  it('makes the rest thawed fridge milk from the time of the feed', () => {
    const fedAt = NOW_MS - 3 * HOUR_MS

    const log = addFeed(createLog({ bags: [buildFrozenBag()] }), { fedAt })

    expect(log.bags).toMatchObject([{ location: 'fridge', thawedAt: fedAt, expiresAt: fedAt + DAY_MS }])
  })

  it('keeps a frozen limit that ends within 24 hours', () => {
    const bag = buildBag({ location: 'freezer', pumpedAt: Date.parse('2026-07-14T18:00-04:00') })

    expect(addFeed(createLog({ bags: [bag] })).bags[0].expiresAt).toBe(Date.parse('2027-01-14T18:00-05:00'))
  })

  it.each([
    { feedAgeHours: 1, expectedThawAgeHours: 5 },
    { feedAgeHours: 9, expectedThawAgeHours: 9 },
  ])('counts from the earlier of a thaw 5 h ago and a feed $feedAgeHours h ago', ({ feedAgeHours, expectedThawAgeHours }) => {
    const bag = unwrapResult(moveBag(buildFrozenBag(), 'fridge', NOW_MS - 5 * HOUR_MS))

    const log = addFeed(createLog({ bags: [bag] }), { fedAt: NOW_MS - feedAgeHours * HOUR_MS })

    expect(log.bags[0].expiresAt).toBe(NOW_MS - expectedThawAgeHours * HOUR_MS + DAY_MS)
  })

  it('keeps the limit of a move to the freezer that is dated after the feed', () => {
    const deepFrozenBag = buildBag({ location: 'deep_freezer', pumpedAt: Date.parse('2026-07-14T18:00-04:00') })
    const bag = unwrapResult(moveBag(deepFrozenBag, 'freezer', NOW_MS))

    const log = addFeed(createLog({ bags: [bag] }), { fedAt: NOW_MS - HOUR_MS })

    expect(log.bags).toMatchObject([{ location: 'fridge', expiresAt: Date.parse('2027-01-14T18:00-05:00') }])
  })

  it('does not thaw a bag that was frozen after the feed', () => {
    const bag = unwrapResult(moveBag(buildBag({ pumpedAt: NOW_MS - DAY_MS }), 'freezer', NOW_MS - HOUR_MS))

    const log = addFeed(createLog({ bags: [bag] }), { amount: 60, fedAt: NOW_MS - 2 * HOUR_MS })

    expect(log.bags).toEqual([{ ...bag, remainingMl: 40 }])
  })
})

describe('a feed from the pitcher', () => {
  it.each([
    { amount: 60, expected: { volumeMl: 100, state: 'open' } },
    { amount: 160, expected: { volumeMl: 0, state: 'emptied' } },
    { amount: 159.6, expected: { volumeMl: 0, state: 'emptied' } },
  ])('leaves $expected after $amount of 160 ml', ({ amount, expected }) => {
    const log = addFeed(createLog({ pitcher: buildPitcher([{ volumeMl: 80 }, { volumeMl: 80 }]) }), { source: 'pitcher', amount })

    expect(log.pitcher).toMatchObject({ ...expected, entries: [{ isDrawn: true }, { isDrawn: true }] })
  })

  it.each([
    { fedAt: NOW_MS, expected: { ok: false, error: 'pitcher_expired' } },
    { fedAt: NOW_MS - 1, expected: { ok: true } },
  ])('judges the expiry at fedAt: $expected', ({ fedAt, expected }) => {
    const log = createLog({ pitcher: buildPitcher([{ pumpedAt: NOW_MS - 96 * HOUR_MS }]) })

    expect(saveFeed(log, buildFeedDraft({ source: 'pitcher', fedAt }), buildContext())).toMatchObject(expected)
  })

  it.each([
    { otherAgeHours: 7, otherMl: 30, amount: 50, isAccepted: true },
    { otherAgeHours: 7, otherMl: 30, amount: 51, isAccepted: false },
    { otherAgeHours: 5, otherMl: 30, amount: 51, isAccepted: false },
    { otherAgeHours: 1, otherMl: 30, amount: 80, isAccepted: true },
    { otherAgeHours: 1, otherMl: 30, amount: 81, isAccepted: false },
    { otherAgeHours: 1, otherMl: 100, amount: 61, isAccepted: false },
  ])('backdates only milk that the pitcher held then: %j', ({ otherAgeHours, otherMl, amount, isAccepted }) => {
    const pitcher = buildPitcher([8, 4].map(hours => ({ volumeMl: 80, pumpedAt: NOW_MS - hours * HOUR_MS })))
    const log = addFeed(createLog({ pitcher }), { source: 'pitcher', amount: otherMl, fedAt: NOW_MS - otherAgeHours * HOUR_MS })

    const result = saveFeed(log, buildFeedDraft({ source: 'pitcher', amount, fedAt: NOW_MS - 6 * HOUR_MS }), buildContext())

    expect(result.ok).toBe(isAccepted)
  })

  it.each([
    { topUpMl: 30, isAccepted: true },
    { topUpMl: 31, isAccepted: false },
  ])('limits both parts of a backdated bottle to the milk that the pitcher held then: %j', ({ topUpMl, isAccepted }) => {
    const pitcher = buildPitcher([8, 4].map(hours => ({ volumeMl: 80, pumpedAt: NOW_MS - hours * HOUR_MS })))
    const topUp = { source: 'pitcher', amount: topUpMl } as const
    const draft = buildFeedDraft({ source: 'pitcher', amount: 50, fedAt: NOW_MS - 6 * HOUR_MS, topUp })

    expect(saveFeed(createLog({ pitcher }), draft, buildContext()).ok).toBe(isAccepted)
  })
})

describe('other sources', () => {
  it.each(['fresh', 'formula'] as const)('leaves the stash at 300 ml after a %s feed', (source) => {
    const log = addFeed(createLog({ bags: [buildBag({ id: 'bag', volumeMl: 300 })] }), { source, amount: 90, bagId: 'bag' })

    expect(flattenLog(log)).toMatchObject({ bags: [{ remainingMl: 300 }], feeds: [{ source, amountMl: 90, draws: [] }] })
  })
})

describe('deleteFeed', () => {
  it('returns the milk to its bags', () => {
    const bags = [buildBag({ pumpedAt: NOW_MS - DAY_MS }), buildBag()]

    expect(deleteFirstFeed(addFeed(createLog({ bags }), { amount: 150 }))).toMatchObject({ bags, archivedBags: [], feeds: [] })
  })

  it.each([60, 100])('leaves a bag thawed after a feed of %d ml', (amount) => {
    const log = deleteFirstFeed(addFeed(createLog({ bags: [buildFrozenBag()] }), { amount }))

    expect(log.bags).toMatchObject([{ remainingMl: 100, location: 'fridge', expiresAt: NOW_MS + DAY_MS }])
  })

  it('leaves expired milk expired', () => {
    const bags = [buildBag({ pumpedAt: NOW_MS - 5 * DAY_MS })]

    const log = deleteFirstFeed(addFeed(createLog({ bags }), { amount: 100, fedAt: NOW_MS - 3 * DAY_MS }))

    expect(log.bags).toEqual(bags)
    expect(computeStashTotals(log, NOW_MS).totalMl).toBe(0)
  })

  it('leaves a discarded bag discarded', () => {
    const log = unwrapResult(discardBags(addFeed(createLog({ bags: [buildBag({ id: 'bag' })] })), ['bag']))

    expect(deleteFirstFeed(log)).toMatchObject({ bags: [], archivedBags: [{ state: 'discarded', remainingMl: 100 }] })
  })

  it('may exceed the free bag limit', () => {
    const bags = [buildBag({ id: 'used', state: 'used', remainingMl: 0 }), ...buildBags(20)]
    const feeds = [buildFeed({ source: 'stash', draws: [{ bagId: 'used', volumeMl: 100 }] })]

    expect(deleteFirstFeed(createLog({ bags, feeds })).bags).toHaveLength(21)
  })

  it.each([
    { state: 'open', amount: 60, expectedMl: 80 },
    { state: 'emptied', amount: 80, expectedMl: 0 },
  ])('leaves $expectedMl ml in its own $state pitcher', ({ state, amount, expectedMl }) => {
    const log = addFeed(createLog({ pitcher: buildPitcher([{ volumeMl: 80 }]) }), { source: 'pitcher', amount })

    expect(deleteFirstFeed(log).pitcher).toMatchObject({ state, volumeMl: expectedMl })
  })

  it('adds nothing to a newer pitcher', () => {
    const pitcher = buildPitcher([{}])
    const feeds = [buildFeed({ source: 'pitcher', pitcherId: 'earlier' })]

    expect(deleteFirstFeed(createLog({ pitcher, feeds })).pitcher).toEqual(pitcher)
  })
})
