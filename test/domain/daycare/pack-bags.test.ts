import { packBags, unpackBags } from '@/domain/daycare/pack-bags'
import { createLog } from '@/domain/log/log'
import { createFailure } from '@/domain/result'
import { DAY_MS, HOUR_MS } from '@/domain/time'
import { buildFrozenBag, buildThawedBag } from '@test/support/bag-builders'
import { buildBag, NOW_MS, unwrapResult } from '@test/support/builders'

function packOneBag(bag, staysFrozen = false) {
  return packBags(createLog({ bags: [bag] }), { bagIds: [bag.id], staysFrozen }, NOW_MS)
}

function getUnpackedBag(bag, thaw?) {
  return unwrapResult(unpackBags(createLog({ bags: [bag] }), { bagIds: [bag.id], thaw }, NOW_MS)).bags[0]
}

describe('packBags', () => {
  it('thaws a frozen bag from the time of packing', () => {
    expect(unwrapResult(packOneBag(buildFrozenBag())).bags)
      .toMatchObject([{ state: 'packed', location: 'fridge', thawedAt: NOW_MS, expiresAt: NOW_MS + DAY_MS }])
  })

  it.each([
    ['a frozen bag that stays frozen', buildFrozenBag(), true],
    ['a fridge bag', buildBag(), false],
    ['a thawed bag', buildThawedBag(NOW_MS - 10 * HOUR_MS), false],
    ['a thawed bag packed with staysFrozen', buildThawedBag(NOW_MS - 10 * HOUR_MS), true],
  ])('changes only the state of %s', (_description, bag, staysFrozen) => {
    expect(unwrapResult(packOneBag(bag, staysFrozen)).bags).toEqual([{ ...bag, state: 'packed' }])
  })

  it('refuses an expired bag', () => {
    expect(packOneBag(buildBag({ pumpedAt: NOW_MS - 4 * DAY_MS }))).toEqual(createFailure('bag_expired'))
  })
})

describe('unpackBags', () => {
  it.each([undefined, { movedAt: null }])('leaves a thawed bag its thaw time and expiry when thaw is %j', (thaw) => {
    const bag = buildThawedBag(NOW_MS - 10 * HOUR_MS, { state: 'packed' })

    expect(getUnpackedBag(bag, thaw)).toEqual({ ...bag, state: 'active' })
  })

  it('thaws a bag that did not stay frozen', () => {
    const bag = getUnpackedBag(buildFrozenBag({ state: 'packed' }), { movedAt: NOW_MS - 4 * HOUR_MS })

    expect(bag).toMatchObject({ state: 'active', location: 'fridge', expiresAt: NOW_MS + 20 * HOUR_MS })
  })
})
