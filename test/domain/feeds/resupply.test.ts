import { createEditFeedDraft } from '@/domain/feeds/feed-drafts'
import { saveFeed } from '@/domain/feeds/save-feed'
import { createLog } from '@/domain/log/log'
import { DAY_MS, HOUR_MS } from '@/domain/time'
import { buildBag, buildContext, buildFeed, buildPitcher, NOW_MS, unwrapResult } from '@test/support/builders'
import { addFeed, buildFeedDraft } from '@test/support/feed-builders'
import { flattenLog } from '@test/support/installation'

import type { Log } from '@/domain/log/log'
import type { FeedDraft } from '@/domain/records/feed-draft'

function saveEdit(log: Log, changes: Partial<FeedDraft>) {
  return saveFeed(log, { ...createEditFeedDraft(flattenLog(log).feeds[0]), ...changes }, buildContext())
}

function applyEdit(log: Log, changes: Partial<FeedDraft>) {
  return flattenLog(unwrapResult(saveEdit(log, changes)))
}

/** A feed of 60 ml from the bag `own`, although the draw order starts with the bag `older`. */
function createChosenBagLog() {
  const bags = [buildBag({ id: 'older', pumpedAt: NOW_MS - 2 * DAY_MS }), buildBag({ id: 'own', pumpedAt: NOW_MS - DAY_MS })]
  return addFeed(createLog({ bags }), { bagId: 'own', amount: 60 })
}

describe('editing a stash feed', () => {
  it.each([
    [{ amount: 40 }, 60],
    [{ amount: 90 }, 10],
    [{ fedAt: NOW_MS - HOUR_MS }, 40],
  ])('keeps its own bag after the change %j', (changes, expectedMl) => {
    const log = applyEdit(createChosenBagLog(), changes)

    expect(log.bags).toMatchObject([{ id: 'older', remainingMl: 100 }, { id: 'own', remainingMl: expectedMl }])
  })

  it('returns milk to the last bag first', () => {
    const bags = [buildBag({ id: 'first', pumpedAt: NOW_MS - DAY_MS }), buildBag({ id: 'last' })]

    const log = applyEdit(addFeed(createLog({ bags }), { amount: 150 }), { amount: 80 })

    expect(log.bags).toMatchObject([{ id: 'first', remainingMl: 20 }, { id: 'last', remainingMl: 100 }])
    expect(log.feeds[0].draws).toEqual([{ bagId: 'first', volumeMl: 80 }])
  })

  it.each([
    [{ amount: 130 }, 'not_enough_milk'],
    [{ fedAt: NOW_MS - 30 * HOUR_MS }, 'fed_before_pumped'],
  ])('refuses %j instead of using another bag', (changes, error) => {
    expect(saveEdit(createChosenBagLog(), changes)).toEqual({ ok: false, error })
  })

  it('refuses a time after the expiry of its used bag', () => {
    const bags = [buildBag({ pumpedAt: NOW_MS - 5 * DAY_MS })]
    const log = addFeed(createLog({ bags }), { amount: 100, fedAt: NOW_MS - 3 * DAY_MS })

    expect(saveEdit(log, { fedAt: NOW_MS })).toEqual({ ok: false, error: 'bag_expired' })
  })

  it.each([
    [{ bagId: 'older' }, [40, 100]],
    [{ source: 'formula' }, [100, 100]],
    [{ amount: 100, topUp: { source: 'stash', amount: 30 } }, [70]],
  ] as const)('changes bags on the explicit request %j', (changes, expectedRemainingMl) => {
    expect(applyEdit(createChosenBagLog(), changes).bags.map(bag => bag.remainingMl)).toEqual(expectedRemainingMl)
  })

  it.each([
    { ageHours: 8, expectedThawAgeHours: 8 },
    { ageHours: 1, expectedThawAgeHours: 5 },
  ])('never postpones the thaw when moved from 5 h to $ageHours h ago', ({ ageHours, expectedThawAgeHours }) => {
    const bags = [buildBag({ location: 'freezer', pumpedAt: NOW_MS - 30 * DAY_MS })]

    const log = applyEdit(addFeed(createLog({ bags }), { fedAt: NOW_MS - 5 * HOUR_MS }), { fedAt: NOW_MS - ageHours * HOUR_MS })

    expect(log.bags[0].thawedAt).toBe(NOW_MS - expectedThawAgeHours * HOUR_MS)
  })
})

describe.each([
  ['used bag', { source: 'stash', draws: [{ bagId: 'used', volumeMl: 100 }] }],
  ['discarded bag', { source: 'stash', draws: [{ bagId: 'discarded', volumeMl: 100 }] }],
  ['deleted bag', { source: 'stash', draws: [{ bagId: 'deleted', volumeMl: 100 }] }],
  ['replaced pitcher', { source: 'pitcher', pitcherId: 'replaced' }],
])('editing an old feed from a %s', (_description, feedOverrides) => {
  const fedAt = NOW_MS - 40 * DAY_MS

  it.each([
    { amount: 80, fedAt },
    { amount: 130, fedAt },
    { amount: 100, fedAt: fedAt + HOUR_MS },
  ])('saves %j and leaves the usable milk alone', (changes) => {
    const frozenBag = buildBag({ location: 'freezer', pumpedAt: fedAt - 10 * DAY_MS })
    const pitcher = buildPitcher([{}])
    const bags = [
      frozenBag,
      buildBag({ id: 'used', pumpedAt: fedAt - DAY_MS, state: 'used', remainingMl: 0 }),
      buildBag({ id: 'discarded', pumpedAt: fedAt - DAY_MS, state: 'discarded', volumeMl: 110, remainingMl: 10 }),
    ]

    const log = applyEdit(createLog({ bags, pitcher, feeds: [buildFeed({ ...feedOverrides, fedAt, amountMl: 100 })] }), changes)

    expect(log).toMatchObject({ pitcher, feeds: [{ amountMl: changes.amount, fedAt: changes.fedAt }] })
    expect(log.bags.filter(bag => bag.expiresAt > NOW_MS)).toEqual([frozenBag])
  })
})

describe('editing other feeds', () => {
  it.each([
    [40, { ok: true, value: { pitcher: { volumeMl: 40 } } }],
    [80, { ok: true, value: { pitcher: { volumeMl: 0, state: 'emptied' } } }],
    [90, { ok: false, error: 'not_enough_milk' }],
  ])('adjusts its open pitcher of 80 ml to a feed of %d ml', (amount, expected) => {
    const log = addFeed(createLog({ pitcher: buildPitcher([{ volumeMl: 80 }]) }), { source: 'pitcher', amount: 60 })

    expect(saveEdit(log, { amount })).toMatchObject(expected)
  })

  it('keeps an unedited amount, the session link and the offset of another time zone', () => {
    const feed = buildFeed({ amountMl: 66.54, sessionId: 'session', utcOffsetMinutes: 60 })

    const log = applyEdit(createLog({ feeds: [feed] }), { fedAt: NOW_MS - 30 * DAY_MS })

    expect(log.feeds).toEqual([{ ...feed, fedAt: NOW_MS - 30 * DAY_MS }])
  })

  it('refuses a feed that was deleted', () => {
    const result = saveFeed(createLog({}), buildFeedDraft({ feedId: 'deleted', source: 'formula' }), buildContext())

    expect(result).toEqual({ ok: false, error: 'feed_not_found' })
  })
})
