import { screen } from '@testing-library/react-native'

import { DAY_MS, HOUR_MS } from '@/domain/time'
import { enterText, launchApp, pressButton, pressControl } from '@test/support/app'
import { buildThawedBag } from '@test/support/bag-builders'
import { buildBag, buildBags, buildPitcher, NOW_MS } from '@test/support/builders'

/** At 240 ml a day, 4 × 120 ml lasts 48 hours, until Saturday at 2:40 PM. */
const FROZEN_BAGS = buildBags(4, { volumeMl: 120, location: 'freezer', pumpedAt: NOW_MS - 60 * DAY_MS })
/** One day of milk that expires in 96 - 66 = 30 hours. */
const EXPIRING_BAG = buildBag({ volumeMl: 240, pumpedAt: NOW_MS - 66 * HOUR_MS })

function launchForecast({ path = '/forecast', bags = [EXPIRING_BAG], ...content } = {}) {
  return launchApp({ path, log: { bags: [...FROZEN_BAGS, ...bags], settings: { dailyNeedMl: 240 }, ...content } })
}

function countFridgeBags(app) {
  return app.readStoredLog().bags.filter(bag => bag.location === 'fridge').length
}

describe('forecast', () => {
  it.each([['/', '2.0 days'], ['/stash', '2.0 days of milk left']])('opens from days left on %s', async (path, label) => {
    await launchForecast({ path, bags: [] })

    await pressButton(label)

    expect(screen.getByText('Sat, Jan 16')).toBeOnTheScreen()
    expect(screen.getByText('All of your milk gets used before it expires.')).toBeOnTheScreen()
  })

  it('explains why it is shorter than days left', async () => {
    await launchForecast()

    expect(screen.getByText(/^2\.0 days/)).toBeOnTheScreen()
    expect(screen.getByText(/holds 3\.0 days of milk, but some would expire/)).toBeOnTheScreen()
  })

  it('explains the loss from bags that exceed the daily need', async () => {
    // 4 × (120 - 100) ml
    await launchForecast({ bags: [], settings: { dailyNeedMl: 100 } })

    expect(screen.getByText(/80\sml from bags .* 24 hours of thawing/)).toBeOnTheScreen()
  })

  it('freezes the expiring fridge bags and moves the date', async () => {
    const app = await launchForecast()

    await pressButton('Freeze these')

    expect(countFridgeBags(app)).toBe(0)
    expect(screen.getByText('Sun, Jan 17')).toBeOnTheScreen()
    expect(screen.queryByRole('button', { name: 'Freeze these' })).toBeNull()
  })

  it('restores the bags with Undo', async () => {
    const app = await launchForecast()
    await pressButton('Freeze these')

    await pressButton('Undo')

    expect(app.readStoredLog().bags).toContainEqual(EXPIRING_BAG)
  })

  it('also freezes a bag that freezing the others would delay past its expiry', async () => {
    // It expires at 66 h. It is fed from 48 h to 58 h at first, and reached at 72 h after the freezing.
    const app = await launchForecast({ bags: [EXPIRING_BAG, buildBag({ pumpedAt: NOW_MS - 30 * HOUR_MS })] })

    await pressButton('Freeze these')

    expect(countFridgeBags(app)).toBe(0)
  })

  it('refuses to freeze a bag that expired while the screen was open', async () => {
    const app = await launchForecast()
    jest.setSystemTime(EXPIRING_BAG.expiresAt)

    await pressButton('Freeze these')

    expect(screen.getByText(/A bag has just expired/)).toBeOnTheScreen()
    expect(countFridgeBags(app)).toBe(1)
  })

  it('lists a thawed bag without offering to freeze it', async () => {
    await launchForecast({ bags: [buildThawedBag(NOW_MS - HOUR_MS)] })

    expect(screen.getByText('Thawed')).toBeOnTheScreen()
    expect(screen.queryByRole('button', { name: 'Freeze these' })).toBeNull()
  })

  it('states how much of the pitcher would be left', async () => {
    // It is fed from 48 h until it expires at 60 h: 300 - 120 ml.
    await launchForecast({ bags: [], pitcher: buildPitcher([{ volumeMl: 300, pumpedAt: NOW_MS - 36 * HOUR_MS }]) })

    expect(screen.getByText(/About 180\sml of this would be left/)).toBeOnTheScreen()
  })

  it('offers the actions of a listed bag', async () => {
    const app = await launchForecast()
    await pressButton(/240\sml · Fridge/)

    await pressButton('Use all')

    expect(app.readStoredLog().feeds).toMatchObject([{ amountMl: 240 }])
  })

  it('follows Fridge first', async () => {
    await launchForecast()

    await pressControl('switch', 'Fridge first')

    expect(screen.getByText('Sun, Jan 17')).toBeOnTheScreen()
  })

  it('asks for a missing daily need and then shows the date', async () => {
    await launchForecast({ settings: {} })

    await pressButton('Set daily need')
    await enterText('Amount', '240')
    await pressButton('Save')

    expect(screen.getByText('Sat, Jan 16')).toBeOnTheScreen()
  })

  it('offers Add Bag without milk', async () => {
    await launchApp({ path: '/forecast', log: { settings: { dailyNeedMl: 240 } } })

    await pressButton('Add Bag')

    expect(screen.getByLabelText('Volume')).toBeOnTheScreen()
  })
})
