import fc from 'fast-check'

import { createNewBagForm } from '@/domain/stash/add-bags'

import {
  ageArbitrary,
  defineTransaction,
  durationArbitrary,
  getPastInstant,
  indexArbitrary,
  locationArbitrary,
  selectItem,
  volumeArbitrary,
} from './command'

import type { FlatLog } from './invariants'

const indexesArbitrary = fc.array(indexArbitrary, { minLength: 1, maxLength: 2 })

function hasBags(log: FlatLog): boolean {
  return log.bags.length > 0
}

function selectBagIds(log: FlatLog, indexes: number[]): string[] {
  return indexes.map(index => selectItem(log.bags, index).id)
}

function listPackedBagIds(log: FlatLog): string[] {
  return log.bags.filter(bag => bag.state === 'packed').map(bag => bag.id)
}

const addBags = defineTransaction('addBags', {
  inputs: {
    volume: volumeArbitrary,
    count: fc.integer({ min: 1, max: 3 }),
    location: locationArbitrary,
    ageMs: durationArbitrary,
    thawAgeMs: ageArbitrary,
  },
  callAction: ({ ageMs, thawAgeMs, ...fields }, { bagActions }) => bagActions.addBags({
    form: { ...createNewBagForm(getPastInstant(ageMs)), ...fields, thawedAt: getPastInstant(thawAgeMs) },
    isConfirmed: true,
  }),
  computeDeltaMl: ({ volume, count }) => volume * count,
})

const editBag = defineTransaction('editBag', {
  inputs: {
    index: indexArbitrary,
    volume: volumeArbitrary,
    location: locationArbitrary,
    ageMs: ageArbitrary,
    thawAgeMs: ageArbitrary,
  },
  isApplicable: hasBags,
  callAction: ({ index, ageMs, thawAgeMs, ...fields }, { bagActions }, log) => {
    const bag = selectItem(log.bags, index)
    const changes = { ...fields, pumpedAt: getPastInstant(ageMs) ?? bag.pumpedAt, thawedAt: getPastInstant(thawAgeMs) }
    return bagActions.editBag({ bagId: bag.id, changes, isConfirmed: true })
  },
  computeDeltaMl: ({ index, volume }, before) => volume - selectItem(before.bags, index).remainingMl,
})

const moveBags = defineTransaction('moveBags', {
  weight: 3,
  inputs: { indexes: indexesArbitrary, location: locationArbitrary, ageMs: ageArbitrary },
  isApplicable: hasBags,
  callAction: ({ indexes, location, ageMs }, { bagActions }, log) =>
    bagActions.moveBags({ bagIds: selectBagIds(log, indexes), location, movedAt: getPastInstant(ageMs), isConfirmed: true }),
})

const packBags = defineTransaction('packBags', {
  inputs: { indexes: indexesArbitrary, staysFrozen: fc.boolean() },
  isApplicable: hasBags,
  callAction: ({ indexes, staysFrozen }, { bagActions }, log) =>
    bagActions.packBags({ bagIds: selectBagIds(log, indexes), staysFrozen }),
})

const unpackBags = defineTransaction('unpackBags', {
  inputs: { isThawed: fc.boolean(), ageMs: ageArbitrary },
  callAction: ({ isThawed, ageMs }, { bagActions }, log) =>
    bagActions.unpackBags({ bagIds: listPackedBagIds(log), thaw: isThawed ? { movedAt: getPastInstant(ageMs) } : undefined }),
})

const feedWholeBags = defineTransaction('feedWholeBags', {
  inputs: { indexes: indexesArbitrary, ageMs: ageArbitrary },
  isApplicable: hasBags,
  callAction: ({ indexes, ageMs }, { feedActions }, log) =>
    feedActions.feedWholeBags(selectBagIds(log, indexes), getPastInstant(ageMs)),
})

const discardBags = defineTransaction('discardBags', {
  inputs: { indexes: indexesArbitrary },
  isApplicable: hasBags,
  callAction: ({ indexes }, { bagActions }, log) => bagActions.discardBags(selectBagIds(log, indexes)),
})

export const BAG_COMMANDS = [addBags, editBag, moveBags, packBags, unpackBags, feedWholeBags, discardBags]
