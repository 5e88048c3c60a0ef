import { createNewFeedDraft } from '@/domain/feeds/feed-drafts'
import { createLog } from '@/domain/log/log'
import { buildBag, buildFeed, buildPitcher, NOW_MS } from '@test/support/builders'

describe('createNewFeedDraft', () => {
  it.each([
    ['an empty log', {}, { source: 'fresh', amount: 0 }],
    ['bags and a pitcher', { bags: [buildBag()], pitcher: buildPitcher([{}]) }, { source: 'stash' }],
    ['only a pitcher', { pitcher: buildPitcher([{}]) }, { source: 'pitcher' }],
    ['a formula feed', { bags: [buildBag()], feeds: [buildFeed({ source: 'formula' })] }, { source: 'formula', amount: 100 }],
    ['a feed from an emptied pitcher', { bags: [buildBag()], feeds: [buildFeed({ source: 'pitcher' })] }, { source: 'stash' }],
    ['a feed logged by a pump', { bags: [buildBag()], feeds: [buildFeed({ sessionId: 'session' })] }, { source: 'stash' }],
    ['a feed larger than the stash', { bags: [buildBag()], feeds: [buildFeed({ source: 'stash', amountMl: 150 })] }, { amount: 0 }],
    ['a topped-up feed', { feeds: [buildFeed({ amountMl: 15 }), buildFeed({ source: 'formula' })] }, { source: 'fresh', amount: 15 }],
    ['a feed topped up with milk', { feeds: [buildFeed({ source: 'pitcher', amountMl: 15 }), buildFeed()] }, { amount: 115 }],
    ['two bags fed at once', { feeds: [buildFeed({ source: 'stash' }), buildFeed({ source: 'stash' })] }, { amount: 100 }],
  ])('proposes a source and amount for %s', (_description, content, expected) => {
    expect(createNewFeedDraft(createLog(content), null, NOW_MS)).toMatchObject(expected)
  })
})
