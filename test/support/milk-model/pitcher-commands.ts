import fc from 'fast-check'

import { sumMl } from '@/domain/volume'

import { defineTransaction, locationArbitrary, volumeArbitrary } from './command'
import { expectWithinTolerance, listAddedRecords } from './invariants'

const batchArbitrary = fc.record({ amount: fc.oneof(fc.constant(30), volumeArbitrary), bagCount: fc.constantFrom(null, 1, 2) })

const portionPitcher = defineTransaction('portionPitcher', {
  weight: 2,
  inputs: {
    batches: fc.array(batchArbitrary, { minLength: 1, maxLength: 2 }),
    remainderAction: fc.constantFrom('keep', 'bag', 'discard'),
    location: locationArbitrary,
  },
  callAction: (form, { pitcherActions }) => pitcherActions.portionPitcher(form),
  computeDeltaMl: ({ remainderAction }, before, after) => {
    const baggedMl = sumMl(listAddedRecords(before.bags, after.bags).map(bag => bag.volumeMl))
    return remainderAction === 'discard' ? Math.min(baggedMl - before.pitcher.volumeMl, 0) : 0
  },
  checkOutcome: ({ batches }, before, after) => {
    const bags = listAddedRecords(before.bags, after.bags)
    const oldestPumpedAt = Math.min(...before.pitcher.entries.map(entry => entry.pumpedAt))
    expect(Date.now()).toBeLessThan(before.pitcher.expiresAt)
    expect(after.pitcher.expiresAt).toBe(before.pitcher.expiresAt)
    expect(bags.filter(bag => bag.pumpedAt !== oldestPumpedAt)).toEqual([])
    expectWithinTolerance(bags[0].volumeMl, batches[0].amount, after)
  },
})

const discardPitcher = defineTransaction('discardPitcher', {
  inputs: {},
  callAction: (_input, { pitcherActions }) => pitcherActions.discardPitcher(),
  computeDeltaMl: (_input, before) => -before.pitcher.volumeMl,
})

export const PITCHER_COMMANDS = [portionPitcher, discardPitcher]
