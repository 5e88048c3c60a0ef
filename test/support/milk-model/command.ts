import fc from 'fast-check'

import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time'
import { flattenLog } from '@test/support/installation'

import {
  expectExpiredMilkUnavailable,
  expectFeedsWithinShelfLife,
  expectMilkConserved,
  expectNoRefrozenMilk,
  expectNoRevivedMilk,
  expectReadableStorage,
  expectRestorableBackup,
  expectValidVolumes,
} from './invariants'

import type { FlatLog } from './invariants'
import type { KeyValueStore } from '@/storage/key-value-store'
import type { WriteResult } from '@/storage/storage'
import type { Stores } from '@/stores/stores'

interface MilkModel {
  /** The milk that went into a bag or the pitcher, less what was deleted or discarded without a record. */
  trackedMl: number
  /** What Undo must restore. */
  checkpoint: { trackedMl: number, log: FlatLog } | null
}

interface MilkSystem {
  stores: Stores
  keyValueStore: KeyValueStore
  /** Collects the names of the commands that were accepted at least once. */
  committedNames: Set<string>
}

type MilkCommand = fc.Command<MilkModel, MilkSystem>

interface Transaction<Input> {
  /** The relative frequency of the command. The default is 1. */
  weight?: number
  inputs: { [Key in keyof Input]: fc.Arbitrary<Input[Key]> }
  isApplicable?: (log: FlatLog) => boolean
  /** Writes the draft that `callAction` saves. Like any write, it dismisses Undo. */
  writeDraft?: (input: Input, stores: Stores) => void
  callAction: (input: Input, stores: Stores, log: FlatLog) => WriteResult<string>
  /** The change in `trackedMl` if the transaction is accepted. The default is 0. */
  computeDeltaMl?: (input: Input, before: FlatLog, after: FlatLog) => number
  /** Further assertions on an accepted transaction. */
  checkOutcome?: (input: Input, before: FlatLog, after: FlatLog) => void
}

export const indexArbitrary = fc.nat(1000)
export const locationArbitrary = fc.constantFrom('fridge', 'freezer', 'deep_freezer')
// The constants differ by less than a display step, or lie at the ends of a range.
export const volumeArbitrary = fc.oneof(
  fc.constantFrom(1, 59.15, 60, 118, 118.29, 119, 120, 500),
  fc.integer({ min: 5, max: 150 }),
)
export const durationArbitrary = fc.oneof(
  { weight: 5, arbitrary: fc.nat(600).map(minutes => minutes * MINUTE_MS) },
  { weight: 2, arbitrary: fc.constantFrom(23, 24, 48, 72, 95, 96).map(hours => hours * HOUR_MS) },
  { weight: 1, arbitrary: fc.constantFrom(30, 180, 184, 364).map(days => days * DAY_MS) },
)
export const shiftArbitrary = fc.oneof(fc.constant(0), durationArbitrary, durationArbitrary.map(durationMs => -durationMs))
/** How long ago something happened. Null leaves the form's default of now. */
export const ageArbitrary = fc.option(durationArbitrary, { freq: 2 })

export function getPastInstant(ageMs: number | null): number | null {
  return ageMs === null ? null : Date.now() - ageMs
}

export function selectItem<Item>(items: readonly Item[], index: number): Item {
  return items[index % items.length]
}

function getFlatLog({ stores }: MilkSystem): FlatLog {
  return flattenLog(stores.logStore.getState().log)
}

function expectValidState(model: MilkModel, system: MilkSystem) {
  const log = getFlatLog(system)
  expectMilkConserved(log, model.trackedMl)
  expectValidVolumes(log)
  expectExpiredMilkUnavailable(log, Date.now())
  expectReadableStorage(system.keyValueStore, log)
  expectRestorableBackup(system.stores.logStore.getState().log)
}

/** Defines a command that calls one action. The action may refuse it, and must then change nothing. */
export function defineTransaction<Input>(name: string, transaction: Transaction<Input>) {
  const { inputs, isApplicable = () => true, writeDraft, callAction, computeDeltaMl = () => 0, checkOutcome } = transaction

  function runTransaction(input: Input, model: MilkModel, system: MilkSystem) {
    if (writeDraft) {
      writeDraft(input, system.stores)
      model.checkpoint = null
    }
    const before = getFlatLog(system)
    const isCommitted = isApplicable(before) && callAction(input, system.stores, before).ok
    const after = getFlatLog(system)
    if (!isCommitted) {
      expect(after).toEqual(before)
      return
    }
    system.committedNames.add(name)
    model.checkpoint = { trackedMl: model.trackedMl, log: before }
    model.trackedMl += computeDeltaMl(input, before, after)
    expectValidState(model, system)
    expectFeedsWithinShelfLife(before, after)
    expectNoRevivedMilk(before, after)
    expectNoRefrozenMilk(before, after)
    checkOutcome?.(input, before, after)
  }

  const arbitrary = fc.record<Input>(inputs).map((input): MilkCommand => ({
    check: () => true,
    run: (model, system) => runTransaction(input, model, system),
    toString: () => `${name}(${JSON.stringify(input)})`,
  }))
  return { name, arbitrary, weight: transaction.weight ?? 1 }
}

export const undoArbitrary = fc.constant<MilkCommand>({
  check: () => true,
  run: (model, system) => {
    const { trackedMl, log } = model.checkpoint ?? { trackedMl: model.trackedMl, log: getFlatLog(system) }
    system.stores.logStore.undoTransaction()
    Object.assign(model, { trackedMl, checkpoint: null })
    expect(getFlatLog(system)).toEqual(log)
    expectValidState(model, system)
  },
  toString: () => 'undo()',
})

export const clockChangeArbitrary = fc.oneof(durationArbitrary, shiftArbitrary).map((shiftMs): MilkCommand => ({
  check: () => true,
  run: (model, system) => {
    jest.setSystemTime(Date.now() + shiftMs)
    expectValidState(model, system)
  },
  toString: () => `changeClock(${shiftMs})`,
}))
