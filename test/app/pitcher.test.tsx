import { screen } from '@testing-library/react-native'

import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time'
import { advanceTime, enterText, launchApp, pressButton, pressControl } from '@test/support/app'
import { buildBags, buildPitcher, NOW_MS } from '@test/support/builders'

async function addMilk(amount: string) {
  await pressButton('Add milk')
  await enterText('Left amount', amount)
  await pressButton('Save')
}

function launchWithPitcher(path: string, volumeMl: number, log = {}) {
  return launchApp({ path, log: { pitcher: buildPitcher([{ volumeMl }]), ...log } })
}

describe('pitcher', () => {
  it('acceptance check 7: three entries are portioned into two fridge bags', async () => {
    const app = await launchApp()
    await pressButton('Pitcher, Empty')
    await addMilk('80')
    await addMilk('80')
    await addMilk('80')

    await pressButton('Portion into bags')
    await pressButton('Create 2 bags')

    expect(screen.getByText('Your pitcher is empty')).toBeOnTheScreen()
    expect(app.readStoredLog()).toMatchObject({
      bags: [{ remainingMl: 120, location: 'fridge' }, { remainingMl: 120, location: 'fridge' }],
      pitcher: { state: 'emptied', volumeMl: 0 },
    })
  })

  it('shows the volume, start, expiry and entries', async () => {
    const pitcher = buildPitcher([{ volumeMl: 125 }, { volumeMl: 165, pumpedAt: Date.parse('2027-01-14T03:10-05:00') }])

    await launchApp({ path: '/pitcher', log: { pitcher } })

    expect(screen.getByText('290 ml')).toBeOnTheScreen()
    expect(screen.getByText('Started today, 3:10 AM')).toBeOnTheScreen()
    expect(screen.getByText('Use by Mon, Jan 18, 3:10 AM')).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: /Today, 3:10 AM/ })).toHaveTextContent(/165\sml/)
  })

  it('logs a feed from the pitcher', async () => {
    await launchWithPitcher('/pitcher', 200, { bags: buildBags(1) })

    await pressButton('Feed')
    await enterText('Amount', '60')
    await pressButton('Save')

    expect(screen.getByText('140 ml')).toBeOnTheScreen()
    expect(screen.getByText('−60 ml')).toBeOnTheScreen()
  })

  it('restores discarded milk with Undo', async () => {
    const app = await launchWithPitcher('/pitcher', 200)
    const expectedLog = app.readStoredLog()
    await pressButton('Discard milk')
    await pressButton('Discard 200 ml')

    await pressButton('Undo')

    expect(app.readStoredLog()).toEqual(expectedLog)
  })

  it('starts a new pitcher by discarding the remainder', async () => {
    const app = await launchWithPitcher('/pitcher', 10)

    await pressButton('Start new pitcher')
    await pressButton('Discard 10 ml')
    await addMilk('80')

    expect(app.readStoredLog().pitcher).toMatchObject({ volumeMl: 80, entries: [{ volumeMl: 80 }] })
  })

  it('starts a new pitcher by bagging all of the remainder', async () => {
    const app = await launchWithPitcher('/pitcher', 130)

    await pressButton('Start new pitcher')
    await pressButton('Bag 130 ml')
    await pressButton('Create 2 bags')

    expect(app.readStoredLog()).toMatchObject({ bags: [{ volumeMl: 120 }, { volumeMl: 10 }], pitcher: { state: 'emptied' } })
  })

  it('offers only Discard from the minute in which it expires', async () => {
    await launchApp({ path: '/pitcher', log: { pitcher: buildPitcher([{ pumpedAt: NOW_MS - 96 * HOUR_MS + MINUTE_MS }]) } })

    await advanceTime(MINUTE_MS)

    expect(screen.getByRole('alert')).toHaveTextContent(/past the 4-day fridge limit/)
    expect(screen.queryByRole('button', { name: /^(Add milk|Feed|Portion into bags|Start new pitcher)$/ })).not.toBeOnTheScreen()
  })

  it('takes new milk after the expired milk is discarded', async () => {
    await launchApp({ log: { pitcher: buildPitcher([{ pumpedAt: NOW_MS - 5 * DAY_MS }]) } })
    await pressButton('Pitcher, Expired')

    await pressButton('Discard milk')
    await addMilk('90')
    await pressButton('Back')

    expect(screen.getByRole('button', { name: 'Pitcher, 90 ml' })).toBeOnTheScreen()
  })
})

describe('portion into bags', () => {
  it('bags the remainder by default, so that it cannot age later milk', async () => {
    const app = await launchWithPitcher('/portion', 250)

    await pressButton('Create 3 bags')

    expect(app.readStoredLog().pitcher).toMatchObject({ volumeMl: 0, state: 'emptied' })
  })

  it('freezes bags of a suggested size and keeps the remainder', async () => {
    const app = await launchWithPitcher('/portion', 200)

    await pressControl('radio', '90 ml')
    await pressControl('radio', 'Keep in pitcher')
    await pressControl('radio', 'Freezer')
    await pressButton('Create 2 bags')

    expect(app.readStoredLog()).toMatchObject({
      bags: [{ volumeMl: 90, location: 'freezer' }, { volumeMl: 90, location: 'freezer' }],
      pitcher: { volumeMl: 20 },
    })
  })

  it('says that a kept remainder shortens the expiry of later milk', async () => {
    const pitcher = buildPitcher([{ volumeMl: 130, pumpedAt: Date.parse('2027-01-13T03:10-05:00') }])
    await launchApp({ path: '/portion', log: { pitcher } })

    await pressControl('radio', 'Keep in pitcher')

    expect(screen.getByText('Milk you add to it will also expire Sun, Jan 17, 3:10 AM.')).toBeOnTheScreen()
  })

  it('makes bags of two sizes and discards the remainder', async () => {
    const app = await launchWithPitcher('/portion', 250)

    await pressButton('Decrease bag count')
    await pressButton('Add another size')
    await enterText('Volume 2', '100')
    await pressControl('radio', 'Discard')
    await pressButton('Create 2 bags')

    expect(app.readStoredLog()).toMatchObject({ bags: [{ volumeMl: 120 }, { volumeMl: 100 }], pitcher: { volumeMl: 0 } })
  })

  it('suggests whole ounces', async () => {
    await launchWithPitcher('/portion', 236, { settings: { unit: 'oz' } })

    expect(screen.getByText('2 × 4.0 oz')).toBeOnTheScreen()
    expect(screen.queryByText(/left over/)).not.toBeOnTheScreen()
  })

  it.each([
    ['300', 'That’s more than the pitcher holds. Use fewer or smaller bags.'],
    ['12o', 'Enter an amount from 1 to 1,000 ml.'],
  ])('refuses the volume "%s"', async (text, expectedMessage) => {
    const app = await launchWithPitcher('/portion', 200)

    await enterText('Volume', text)
    await pressButton('Create bags')

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen()
    expect(app.readStoredLog().bags).toEqual([])
  })

  it('shows the upgrade prompt at the free bag limit and keeps the milk', async () => {
    const app = await launchWithPitcher('/portion', 240, { bags: buildBags(19) })

    await pressButton('Create 2 bags')

    expect(screen.getByRole('button', { name: /^Restore purchase/ })).toBeOnTheScreen()
    expect(app.readStoredLog().pitcher.volumeMl).toBe(240)
  })

  it('asks before closing an edited form', async () => {
    await launchWithPitcher('/portion', 240)
    await enterText('Volume', '75')

    await pressButton('Close')

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen()
  })
})
