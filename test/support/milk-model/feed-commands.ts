import fc from 'fast-check'

import { createEditFeedDraft } from '@/domain/feeds/feed-drafts'
import { sumMl } from '@/domain/volume'
import { buildFeedDraft } from '@test/support/feed-builders'

import { ageArbitrary, defineTransaction, getPastInstant, indexArbitrary, selectItem, volumeArbitrary } from './command'
import { expectWithinTolerance, listAddedRecords } from './invariants'

import type { FlatLog } from './invariants'
import type { Feed } from '@/domain/records/feed'

const sourceArbitrary = fc.constantFrom('stash', 'stash', 'stash', 'pitcher', 'pitcher', 'fresh', 'formula')
const topUpArbitrary = fc.option(fc.record({ source: sourceArbitrary, amount: volumeArbitrary }), { freq: 2 })

function isFromClosedPitcher(feed: Feed, { pitcher }: FlatLog): boolean {
  return feed.source === 'pitcher' && (pitcher?.id !== feed.pitcherId || pitcher.state === 'emptied')
}

const logFeed = defineTransaction('logFeed', {
  weight: 5,
  inputs: {
    amount: volumeArbitrary,
    source: sourceArbitrary,
    topUp: topUpArbitrary,
    bagIndex: fc.option(indexArbitrary, { freq: 2 }),
    ageMs: ageArbitrary,
  },
  writeDraft: ({ bagIndex, ageMs, ...fields }, { feedActions, logStore }) => {
    const bag = bagIndex === null ? null : selectItem(logStore.getState().log.bags, bagIndex)
    feedActions.putDraft(buildFeedDraft({ ...fields, bagId: bag?.id ?? null, fedAt: getPastInstant(ageMs) }))
  },
  callAction: (_input, { feedActions }, log) => feedActions.saveFeed(log.feedDrafts[0]),
  checkOutcome: ({ amount, topUp }, before, after) => {
    const feeds = listAddedRecords(before.feeds, after.feeds)
    const stashFeeds = feeds.filter(feed => feed.source === 'stash')
    expectWithinTolerance(feeds[0].amountMl, amount, after)
    expectWithinTolerance(feeds[1]?.amountMl ?? 0, topUp?.amount ?? 0, after)
    expect(stashFeeds.filter(feed => feed.amountMl !== sumMl(feed.draws.map(draw => draw.volumeMl)))).toEqual([])
  },
})

const editFeed = defineTransaction('editFeed', {
  weight: 3,
  inputs: {
    index: indexArbitrary,
    changes: fc.record({ amount: volumeArbitrary, source: sourceArbitrary, topUp: topUpArbitrary }, { requiredKeys: [] }),
    ageMs: ageArbitrary,
  },
  isApplicable: log => log.feeds.length > 0,
  callAction: ({ index, changes, ageMs }, { feedActions }, log) => {
    const feed = selectItem(log.feeds, index)
    return feedActions.saveFeed({ ...createEditFeedDraft(feed), ...changes, fedAt: getPastInstant(ageMs) ?? feed.fedAt })
  },
  computeDeltaMl: ({ index, changes }, before) => {
    const feed = selectItem(before.feeds, index)
    const { source = feed.source, amount = feed.amountMl } = changes
    const editedPitcherMl = source === 'pitcher' ? amount : 0
    return isFromClosedPitcher(feed, before) ? editedPitcherMl - feed.amountMl : 0
  },
  checkOutcome: ({ index }, before, after) => {
    const { id, source, draws, pitcherId } = selectItem(before.feeds, index)
    const ownBagIds = draws.map(draw => draw.bagId)
    const switchedFeeds = after.feeds
      .filter(feed => feed.id === id && feed.source === source)
      .filter(feed => feed.pitcherId !== pitcherId || feed.draws.some(draw => !ownBagIds.includes(draw.bagId)))
    expect(switchedFeeds).toEqual([])
  },
})

const deleteFeed = defineTransaction('deleteFeed', {
  inputs: { index: indexArbitrary },
  isApplicable: log => log.feeds.length > 0,
  callAction: ({ index }, { feedActions }, log) => feedActions.deleteFeed(selectItem(log.feeds, index).id),
  computeDeltaMl: ({ index }, before) => {
    const feed = selectItem(before.feeds, index)
    return isFromClosedPitcher(feed, before) ? -feed.amountMl : 0
  },
})

const changeDrawSettings = defineTransaction('changeDrawSettings', {
  inputs: { unit: fc.constantFrom('ml', 'oz'), isFridgeFirst: fc.boolean() },
  callAction: (settings, { settingsActions }) => settingsActions.updateSettings(settings),
})

export const FEED_COMMANDS = [logFeed, editFeed, deleteFeed, changeDrawSettings]
