import { proposeBagIds, summarizePacking } from '@/domain/daycare/proposal'
import { convertToMl } from '@/domain/volume'
import { buildFrozenBag } from '@test/support/bag-builders'
import { buildBag, buildBags, NOW_MS } from '@test/support/builders'

describe('proposeBagIds', () => {
  const bags = [buildBag({ id: 'first', volumeMl: 118 }), buildBag({ id: 'second', volumeMl: 120 })]

  it.each([
    [0, 'ml', []],
    [118, 'ml', ['first']],
    [4, 'oz', ['first']],
    [119, 'ml', ['first', 'second']],
    [900, 'ml', ['first', 'second']],
  ] as const)('for a target of %d %s proposes %j', (amount, unit, expectedBagIds) => {
    expect([...proposeBagIds(bags, convertToMl(amount, unit), unit)]).toEqual(expectedBagIds)
  })
})

describe('summarizePacking', () => {
  it.each([
    { targetMl: 250, shortfallMl: 50, surplusMl: 0 },
    { targetMl: 200.4, shortfallMl: 0, surplusMl: 0 },
    { targetMl: 180, shortfallMl: 0, surplusMl: 20 },
    { targetMl: 0, shortfallMl: 0, surplusMl: 0 },
  ])('compares 200 ml with a target of $targetMl ml', ({ targetMl, ...expected }) => {
    const summary = summarizePacking(buildBags(2, { volumeMl: 100 }), { targetMl, staysFrozen: false, unit: 'ml' }, NOW_MS)

    expect(summary).toMatchObject(expected)
  })

  it.each([[false, 1], [true, 0]])('with staysFrozen %s lists %d frozen bag as expiring', (staysFrozen, expectedCount) => {
    const summary = summarizePacking([buildFrozenBag()], { targetMl: 100, staysFrozen, unit: 'ml' }, NOW_MS)

    expect(summary.expiringBags).toHaveLength(expectedCount)
  })
})
