import { createLog } from '@/domain/log/log'
import { findBag } from '@/domain/log/queries'
import { createFailure } from '@/domain/result'
import { discardBags } from '@/domain/stash/update-bags'
import { DAY_MS } from '@/domain/time'
import { buildBag, NOW_MS, unwrapResult } from '@test/support/builders'

describe('discardBags', () => {
  it('archives an expired bag with its remainingMl', () => {
    const log = createLog({ bags: [buildBag({ id: 'bag', remainingMl: 70, pumpedAt: NOW_MS - 5 * DAY_MS })] })

    const nextLog = unwrapResult(discardBags(log, ['bag']))

    expect(nextLog.bags).toEqual([])
    expect(findBag(nextLog, 'bag')).toMatchObject({ state: 'discarded', remainingMl: 70 })
  })

  it('removes only the draft of the discarded bag', () => {
    const log = createLog({ bags: [buildBag({ id: 'bag' })], bagDrafts: [{ bagId: 'bag' }, { bagId: null }] })

    expect(unwrapResult(discardBags(log, ['bag'])).bagDrafts).toEqual([{ bagId: null }])
  })

  it.each([[[]], [['bag', 'missing']]])('refuses the bagIds %j', (bagIds) => {
    expect(discardBags(createLog({ bags: [buildBag({ id: 'bag' })] }), bagIds)).toEqual(createFailure('bag_not_found'))
  })
})
