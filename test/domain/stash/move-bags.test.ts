import { createLog } from '@/domain/log/log'
import { createFailure } from '@/domain/result'
import { isExpired } from '@/domain/stash/expiry'
import { moveBags, previewMove } from '@/domain/stash/move-bags'
import { DAY_MS, HOUR_MS } from '@/domain/time'
import { buildFrozenBag, buildThawedBag } from '@test/support/bag-builders'
import { buildBag, NOW_MS, unwrapResult } from '@test/support/builders'

function moveAllBags(bags, request) {
  return moveBags(createLog({ bags }), { bagIds: bags.map(bag => bag.id), movedAt: null, ...request }, NOW_MS)
}

function getMovedBag(bag, request) {
  return unwrapResult(moveAllBags([bag], request)).bags[0]
}

describe('moveBags', () => {
  it('counts the freezer limit from pumpedAt, not from the move', () => {
    const bag = buildBag({ pumpedAt: Date.parse('2027-01-11T07:05-05:00') })

    expect(getMovedBag(bag, { location: 'freezer' }).expiresAt).toBe(Date.parse('2027-07-11T07:05-04:00'))
  })

  it.each(['freezer', 'deep_freezer'] as const)('gives milk from the %s 24 hours from the thaw', (location) => {
    const bag = getMovedBag(buildFrozenBag({ location }), { location: 'fridge', movedAt: NOW_MS - 4 * HOUR_MS })

    expect(bag).toMatchObject({ location: 'fridge', thawedAt: NOW_MS - 4 * HOUR_MS, expiresAt: NOW_MS + 20 * HOUR_MS })
  })

  it('keeps the frozen limit if it is less than 24 hours after the thaw', () => {
    const bag = buildFrozenBag({ pumpedAt: Date.parse('2026-07-14T18:00-04:00') })

    expect(getMovedBag(bag, { location: 'fridge' }).expiresAt).toBe(Date.parse('2027-01-14T18:00-05:00'))
  })

  it.each(['freezer', 'deep_freezer'])('refuses to move a thawed bag to the %s', (location) => {
    const result = moveAllBags([buildThawedBag(NOW_MS - HOUR_MS)], { location, isConfirmed: true })

    expect(result).toEqual(createFailure('refreeze_refused'))
  })

  it('refuses to refreeze with a move dated before the thaw', () => {
    const result = moveAllBags([buildThawedBag(NOW_MS - HOUR_MS)], { location: 'deep_freezer', movedAt: NOW_MS - DAY_MS })

    expect(result).toEqual(createFailure('refreeze_refused'))
  })

  it.each([
    ['after the expiry', null, 'bag_expired'],
    ['at the expiry', NOW_MS - DAY_MS, 'bag_expired'],
    ['before the pump', NOW_MS - 6 * DAY_MS, 'move_before_previous'],
    ['in the future', NOW_MS + 1, 'move_in_future'],
  ])('refuses a move dated %s', (_description, movedAt, expectedError) => {
    const bag = buildBag({ pumpedAt: NOW_MS - 5 * DAY_MS })

    expect(moveAllBags([bag], { location: 'freezer', movedAt, isConfirmed: true })).toEqual(createFailure(expectedError))
  })

  it('accepts a late entry of a move that happened before the expiry', () => {
    const bag = getMovedBag(buildBag({ pumpedAt: NOW_MS - 5 * DAY_MS }), { location: 'freezer', movedAt: NOW_MS - 2 * DAY_MS })

    expect(isExpired(bag, NOW_MS)).toBe(false)
  })

  it('refuses a move dated before the previous move', () => {
    const bag = getMovedBag(buildFrozenBag(), { location: 'deep_freezer' })

    expect(moveAllBags([bag], { location: 'freezer', movedAt: NOW_MS - HOUR_MS })).toEqual(createFailure('move_before_previous'))
  })

  it('needs confirmation for a thaw dated more than 24 hours ago', () => {
    const result = moveAllBags([buildFrozenBag()], { location: 'fridge', movedAt: NOW_MS - 25 * HOUR_MS })

    expect(result).toEqual(createFailure('expires_immediately'))
  })

  it('refuses every bag if it refuses one', () => {
    const result = moveAllBags([buildBag(), buildThawedBag(NOW_MS)], { location: 'freezer' })

    expect(result).toEqual(createFailure('refreeze_refused'))
  })
})

describe('moveBags from the deep freezer to the freezer, with milk older than 6 months', () => {
  const oldBag = buildFrozenBag({ location: 'deep_freezer', pumpedAt: NOW_MS - 200 * DAY_MS })

  it('needs confirmation', () => {
    expect(moveAllBags([oldBag], { location: 'freezer' })).toEqual(createFailure('expires_immediately'))
  })

  it('expires the bag at once when confirmed', () => {
    expect(isExpired(getMovedBag(oldBag, { location: 'freezer', isConfirmed: true }), NOW_MS)).toBe(true)
  })

  it('refuses to move the bag back', () => {
    const bag = getMovedBag(oldBag, { location: 'freezer', isConfirmed: true })

    expect(moveAllBags([bag], { location: 'deep_freezer' })).toEqual(createFailure('bag_expired'))
  })
})

describe('previewMove', () => {
  it('separates the bags that can move from the distinct errors of the others', () => {
    const bags = [buildThawedBag(NOW_MS), buildThawedBag(NOW_MS), buildBag({ id: 'fresh' })]

    const preview = previewMove(bags, { location: 'freezer', movedAt: null }, NOW_MS)

    expect(preview).toMatchObject({ movedBags: [{ id: 'fresh', location: 'freezer' }], errors: ['refreeze_refused'] })
  })
})
