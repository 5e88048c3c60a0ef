import fc from 'fast-check'

import { createLog } from '@/domain/log/log'
import { bagSchema, locationSchema } from '@/domain/records/bag'
import { createFailure } from '@/domain/result'
import { moveBag } from '@/domain/stash/bag-lifecycle'
import { editBag } from '@/domain/stash/edit-bag'
import { DAY_MS, HOUR_MS } from '@/domain/time'
import { buildFrozenBag, buildThawedBag } from '@test/support/bag-builders'
import { buildBag, buildFeed, NOW_MS, unwrapResult } from '@test/support/builders'

function submitEdit(bag, changes, { isConfirmed = true, feeds = [] } = {}) {
  return editBag(createLog({ bags: [bag], feeds }), { bagId: bag.id, changes, isConfirmed }, NOW_MS)
}

function getEditedBag(bag, changes) {
  return unwrapResult(submitEdit(bag, changes)).bags[0]
}

describe('editBag volume', () => {
  it('leaves every unedited value unchanged', () => {
    const bag = buildThawedBag(NOW_MS - HOUR_MS, { volumeMl: 66.54, remainingMl: 0.54 })

    expect(getEditedBag(bag, { label: 'Work' })).toEqual({ ...bag, label: 'Work' })
  })

  it('sets remainingMl and keeps the volume that was fed', () => {
    const bag = buildBag({ volumeMl: 120, remainingMl: 70 })

    expect(getEditedBag(bag, { volume: 60 })).toMatchObject({ volumeMl: 110, remainingMl: 60 })
  })

  it('refuses a volume that exceeds the maximum together with the volume that was fed', () => {
    expect(submitEdit(buildBag({ volumeMl: 120, remainingMl: 70 }), { volume: 951 })).toEqual(createFailure('invalid_amount'))
  })
})

describe('editBag pump time', () => {
  const expiredBag = buildBag({ pumpedAt: NOW_MS - 5 * DAY_MS })

  it('corrects the mistyped date of an expired bag', () => {
    expect(getEditedBag(expiredBag, { pumpedAt: NOW_MS - DAY_MS }).expiresAt).toBe(NOW_MS + 3 * DAY_MS)
  })

  it('needs confirmation for a date that extends the expiry', () => {
    const result = submitEdit(expiredBag, { pumpedAt: NOW_MS - DAY_MS }, { isConfirmed: false })

    expect(result).toEqual(createFailure('expiry_extended'))
  })

  it('needs confirmation for a date that expires the bag', () => {
    const result = submitEdit(buildBag(), { pumpedAt: NOW_MS - 5 * DAY_MS }, { isConfirmed: false })

    expect(result).toEqual(createFailure('expires_immediately'))
  })

  it('refuses a date in the future', () => {
    expect(submitEdit(buildBag(), { pumpedAt: NOW_MS + 1 })).toEqual(createFailure('pumped_in_future'))
  })

  it('refuses a date after a move of the bag', () => {
    const result = submitEdit(buildThawedBag(NOW_MS - 2 * HOUR_MS), { pumpedAt: NOW_MS - HOUR_MS })

    expect(result).toEqual(createFailure('pumped_after_use'))
  })

  it('refuses a date after a feed from the bag', () => {
    const bag = { ...expiredBag, remainingMl: 60 }
    const feeds = [buildFeed({ source: 'stash', fedAt: NOW_MS - 3 * DAY_MS, draws: [{ bagId: bag.id, volumeMl: 40 }] })]

    expect(submitEdit(bag, { pumpedAt: NOW_MS - DAY_MS }, { feeds })).toEqual(createFailure('pumped_after_use'))
  })

  it('expires a frozen bag whose earlier date means that it was frozen too late', () => {
    const bag = unwrapResult(moveBag(buildBag({ pumpedAt: NOW_MS - 3 * DAY_MS }), 'freezer', NOW_MS))

    expect(getEditedBag(bag, { pumpedAt: NOW_MS - 5 * DAY_MS }).expiresAt).toBe(NOW_MS - DAY_MS)
  })
})

describe('editBag location', () => {
  it('thaws a frozen bag that is changed to the fridge', () => {
    expect(getEditedBag(buildFrozenBag(), { location: 'fridge' })).toMatchObject({ thawedAt: NOW_MS, expiresAt: NOW_MS + DAY_MS })
  })

  it.each([
    ['refreeze_refused', buildThawedBag(NOW_MS - HOUR_MS), {}],
    ['refreeze_refused', buildThawedBag(NOW_MS - HOUR_MS), { thawedAt: null }],
    ['bag_expired', buildBag({ pumpedAt: NOW_MS - 5 * DAY_MS }), {}],
    ['bag_expired', buildBag(), { pumpedAt: NOW_MS - 5 * DAY_MS }],
    ['move_in_future', buildBag(), { movedAt: NOW_MS + 1 }],
    ['expires_immediately', buildFrozenBag({ location: 'deep_freezer', pumpedAt: NOW_MS - 200 * DAY_MS }), {}],
  ])('fails with %s as a move to the freezer does (case %#)', (expectedError, bag, changes) => {
    expect(submitEdit(bag, { ...changes, location: 'freezer' }, { isConfirmed: false })).toEqual(createFailure(expectedError))
  })
})

describe('editBag thaw time', () => {
  it('shortens the expiry for an earlier thaw', () => {
    const bag = buildThawedBag(NOW_MS, { location: 'deep_freezer', pumpedAt: NOW_MS - 200 * DAY_MS })

    expect(getEditedBag(bag, { thawedAt: NOW_MS - 10 * HOUR_MS }).expiresAt).toBe(NOW_MS + 14 * HOUR_MS)
  })

  it('refuses a later thaw', () => {
    expect(submitEdit(buildThawedBag(NOW_MS - 2 * DAY_MS), { thawedAt: NOW_MS })).toEqual(createFailure('thaw_postponed'))
  })

  it('ignores a thaw time for an expired bag that was never frozen', () => {
    const bag = buildBag({ pumpedAt: NOW_MS - 5 * DAY_MS })

    expect(getEditedBag(bag, { thawedAt: NOW_MS })).toEqual(bag)
  })

  it('keeps a thawed bag in the fridge and within 24 hours of its thaw through any edits', () => {
    const thawedAt = NOW_MS - 5 * HOUR_MS
    const instant = fc.integer({ min: -120, max: 5 }).map(hourCount => NOW_MS + hourCount * HOUR_MS)
    const location = fc.constantFrom(...locationSchema.options)
    const edit = fc.record({ pumpedAt: instant, thawedAt: fc.option(instant), movedAt: instant, location }, { requiredKeys: [] })

    function applyEditIfAccepted(bag, changes) {
      const result = submitEdit(bag, changes)
      return result.ok ? bagSchema.parse(result.value.bags[0]) : bag
    }

    fc.assert(fc.property(fc.array(edit), (edits) => {
      const bag = edits.reduce(applyEditIfAccepted, buildThawedBag(thawedAt))

      expect(bag.location).toBe('fridge')
      expect(bag.expiresAt).toBeLessThanOrEqual(thawedAt + DAY_MS)
    }), { seed: 24 })
  })
})
