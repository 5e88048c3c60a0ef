import fc from 'fast-check'

import { createTestStores } from '@test/support/installation'
import { BAG_COMMANDS } from '@test/support/milk-model/bag-commands'
import { clockChangeArbitrary, undoArbitrary } from '@test/support/milk-model/command'
import { FEED_COMMANDS } from '@test/support/milk-model/feed-commands'
import { PITCHER_COMMANDS } from '@test/support/milk-model/pitcher-commands'
import { PUMP_COMMANDS } from '@test/support/milk-model/pump-commands'

const SEED = Number(process.env.MODEL_SEED ?? 1)
const RUN_COUNT = Number(process.env.MODEL_RUN_COUNT ?? 30)

// Among all actions, a pitcher seldom lasts long enough to be fed from, edited and portioned in turn.
it.each([
  ['all actions', [...PUMP_COMMANDS, ...BAG_COMMANDS, ...FEED_COMMANDS, ...PITCHER_COMMANDS]],
  ['pump, feed and pitcher actions', [...PUMP_COMMANDS, ...FEED_COMMANDS, ...PITCHER_COMMANDS]],
])('conserves milk and keeps expired milk unavailable through sequences of %s', (_description, transactions) => {
  const committedNames = new Set<string>()
  const commandArbitrary = fc.oneof(
    ...transactions.map(({ arbitrary, weight }) => ({ arbitrary, weight })),
    { arbitrary: undoArbitrary, weight: 1 },
    { arbitrary: clockChangeArbitrary, weight: 2 },
  )

  fc.assert(fc.property(fc.commands([commandArbitrary], { maxCommands: 100, size: 'max' }), fc.boolean(), (commands, isPremium) => {
    const { stores, services: { keyValueStore } } = createTestStores({ device: { isPremium } })
    fc.modelRun(() => ({ model: { trackedMl: 0, checkpoint: null }, real: { stores, keyValueStore, committedNames } }), commands)
  }), { seed: SEED, numRuns: RUN_COUNT, includeErrorInReport: true })

  expect(committedNames).toEqual(new Set(transactions.map(transaction => transaction.name)))
})
