import { feedWholeBags } from '@/domain/feeds/feed-whole-bags'
import { createLog } from '@/domain/log/log'
import { DAY_MS } from '@/domain/time'
import { buildBag, buildContext, NOW_MS, unwrapResult } from '@test/support/builders'
import { flattenLog } from '@test/support/installation'

describe('feedWholeBags', () => {
  it('logs one feed for each bag, with what it still holds', () => {
    const bags = [buildBag({ id: 'packed', state: 'packed', volumeMl: 118.29 }), buildBag({ id: 'opened', remainingMl: 40 })]

    const log = unwrapResult(feedWholeBags(createLog({ bags }), ['packed', 'opened'], NOW_MS, buildContext()))

    expect(flattenLog(log)).toMatchObject({ bags: [], feeds: [{ amountMl: 118.29 }, { amountMl: 40 }] })
  })

  it.each([
    { bagIds: ['usable', 'expired'], fedAt: NOW_MS, error: 'bag_expired' },
    { bagIds: ['usable', 'deleted'], fedAt: NOW_MS, error: 'bag_not_found' },
    { bagIds: ['usable'], fedAt: NOW_MS - DAY_MS, error: 'fed_before_pumped' },
    { bagIds: ['usable'], fedAt: NOW_MS + 1, error: 'fed_in_future' },
  ])('refuses $bagIds with $error', ({ bagIds, fedAt, error }) => {
    const bags = [buildBag({ id: 'usable' }), buildBag({ id: 'expired', pumpedAt: NOW_MS - 5 * DAY_MS })]

    expect(feedWholeBags(createLog({ bags }), bagIds, fedAt, buildContext())).toEqual({ ok: false, error })
  })
})
