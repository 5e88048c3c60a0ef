import { screen } from '@testing-library/react-native'

import { DAY_MS, HOUR_MS } from '@/domain/time'
import { enterText, launchApp, pickDateTime, pressButton, pressControl } from '@test/support/app'
import { buildFrozenBag, buildThawedBag } from '@test/support/bag-builders'
import { buildBag, buildPitcher, NOW_MS } from '@test/support/builders'

/** Returns fridge bags whose ages descend in the order of `volumesMl`. */
function buildFridgeBags(volumesMl: number[], overrides = {}) {
  return volumesMl.map((volumeMl, index) => buildBag({ volumeMl, pumpedAt: NOW_MS - DAY_MS + index * HOUR_MS, ...overrides }))
}

function openDaycare(bags, settings = {}) {
  return launchApp({ path: '/daycare', log: { bags, settings: { dailyNeedMl: 200, ...settings } } })
}

async function openPackedBags(bags) {
  const app = await launchApp({ path: '/stash', log: { bags } })
  await pressButton('Review')
  return app
}

function listPackedVolumesMl(app) {
  return app.readStoredLog().bags.filter(bag => bag.state === 'packed').map(bag => bag.remainingMl)
}

describe('pack for daycare', () => {
  it('packs the oldest bags for the daily need with one tap', async () => {
    const app = await openDaycare(buildFridgeBags([100, 120, 150]))
    expect(screen.getByText(/220\sml in 2 bags, 20\sml over your target/)).toBeOnTheScreen()

    await pressButton('Confirm')

    expect(listPackedVolumesMl(app)).toEqual([100, 120])
  })

  it('swaps a proposed bag for another', async () => {
    const app = await openDaycare(buildFridgeBags([100, 120, 150]))

    await pressControl('checkbox', /^120\sml/)
    await pressControl('checkbox', /^150\sml/)
    await pressButton('Confirm')

    expect(listPackedVolumesMl(app)).toEqual([100, 150])
  })

  it('reports a shortfall, counting neither expired nor packed bags', async () => {
    await openDaycare([buildBag({ volumeMl: 120 }), buildBag({ pumpedAt: NOW_MS - 5 * DAY_MS }), buildBag({ state: 'packed' })])

    expect(screen.getByText(/120\sml in 1 bag, 80\sml short of your target/)).toBeOnTheScreen()
  })

  it('warns of a proposed bag that expires within 24 hours', async () => {
    await openDaycare([buildBag({ pumpedAt: Date.parse('2027-01-11T07:05-05:00') })])

    expect(screen.getByText('Use 1 bag by tomorrow, 7:05 AM')).toBeOnTheScreen()
  })

  it('swaps in a skipped bag that expires within 24 hours', async () => {
    const expiringBag = buildBag({ volumeMl: 210, pumpedAt: NOW_MS - 80 * HOUR_MS })
    const app = await openDaycare([buildFrozenBag({ volumeMl: 200 }), expiringBag])

    await pressButton('Pack it')
    await pressButton('Confirm')

    expect(listPackedVolumesMl(app)).toEqual([210])
  })

  it('proposes fridge milk before older frozen milk with Fridge first', async () => {
    const app = await openDaycare([buildFrozenBag({ volumeMl: 200 }), buildBag({ volumeMl: 210 })])

    await pressControl('switch', 'Fridge first')
    await pressButton('Confirm')

    expect(listPackedVolumesMl(app)).toEqual([210])
  })

  it('does not thaw a bag that is marked Stays frozen', async () => {
    const app = await openDaycare([buildFrozenBag()])

    await pressControl('switch', 'Stays frozen')
    await pressButton('Confirm')

    expect(app.readStoredLog().bags).toMatchObject([{ state: 'packed', location: 'freezer', thawedAt: null }])
  })

  it('leads to portioning when all the milk is in the pitcher', async () => {
    await launchApp({ path: '/daycare', log: { pitcher: buildPitcher([{}]) } })

    expect(screen.getByRole('button', { name: 'Portion into bags' })).toBeOnTheScreen()
  })
})

describe('daycare target', () => {
  it('keeps following the daily need while it is unchanged', async () => {
    const app = await openDaycare([buildBag()])

    await pressButton('Confirm')

    expect(app.readStoredLog().settings.daycareTargetMl).toBeNull()
  })

  it('defaults to the last changed target', async () => {
    const app = await openDaycare(buildFridgeBags([100, 120]))
    await enterText('Volume', '90')
    await pressButton('Confirm')

    await app.relaunchApp({ path: '/daycare' })

    expect(screen.getByLabelText('Volume')).toHaveDisplayValue('90')
  })

  it('states the allowed range when it is invalid', async () => {
    await openDaycare([buildBag()])

    await enterText('Volume', '5001')

    expect(screen.getByText(/Enter an amount from 1 to 5,000\sml/)).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: 'Confirm' })).toBeDisabled()
  })
})

describe('packed bags', () => {
  it.each([
    ['in another location', {}],
    ['expired', { pumpedAt: NOW_MS - 5 * DAY_MS }],
  ])('are offered on the Freezer tab when they are %s', async (_description, overrides) => {
    await launchApp({ path: '/stash?tab=freezer', log: { bags: [buildFrozenBag(), buildBag({ state: 'packed', ...overrides })] } })

    expect(screen.getByText('1 bag packed')).toBeOnTheScreen()
  })

  it('marks a thawed one as both packed and thawed', async () => {
    await launchApp({ path: '/stash', log: { bags: [buildThawedBag(NOW_MS, { state: 'packed' })] } })

    expect(screen.getByText('Packed, thawed')).toBeOnTheScreen()
  })

  it('logs all of them as fed at the chosen time', async () => {
    const app = await openPackedBags(buildFridgeBags([100, 120], { state: 'packed' }))

    await pressButton('Time fed')
    await pickDateTime('2027-01-14T12:00')
    await pressButton('Fed')

    const fedAt = Date.parse('2027-01-14T12:00-05:00')
    expect(app.readStoredLog()).toMatchObject({ bags: [], feeds: [{ amountMl: 100, fedAt }, { amountMl: 120, fedAt }] })
  })

  it('leaves an unchecked bag packed', async () => {
    const app = await openPackedBags(buildFridgeBags([100, 120], { state: 'packed' }))

    await pressControl('checkbox', /^120\sml/)
    await pressButton('Fed')

    expect(listPackedVolumesMl(app)).toEqual([120])
  })

  it('unpacks one bag from its own sheet', async () => {
    const app = await launchApp({ path: '/stash', log: { bags: buildFridgeBags([100, 120], { state: 'packed' }) } })

    await pressButton(/^100\sml/)
    await pressButton('Unpack')

    expect(app.readStoredLog().bags).toMatchObject([{ state: 'active' }, { state: 'packed' }])
  })

  it.each([['Still frozen', 'freezer'], ['It thawed', 'fridge']])('unpacks a frozen bag answered "%s" into the %s', async (answer, location) => {
    const app = await openPackedBags([buildFrozenBag({ state: 'packed' })])
    await pressButton('Unpack')

    await pressControl('radio', answer)
    await pressButton('Unpack')

    expect(app.readStoredLog().bags).toMatchObject([{ state: 'active', location }])
  })
})
