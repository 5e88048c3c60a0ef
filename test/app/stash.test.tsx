import { fireEvent, screen, within } from '@testing-library/react-native'

import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time'
import { pressAndroidBackAfter } from '@test/support/android-back'
import { advanceTime, enterText, launchApp, pickDateTime, pressButton, pressControl } from '@test/support/app'
import { buildFrozenBag, buildThawedBag } from '@test/support/bag-builders'
import { buildBag, buildBags, buildPitcher, buildStoppedDraft, NOW_MS } from '@test/support/builders'

const BAG_ROW_NAME = /^\d+\sml(?: · (?:Fridge|Freezer))?$/

function openStash(log = {}) {
  return launchApp({ path: '/stash', log })
}

async function openBagSheet(bag) {
  const app = await openStash({ bags: [bag] })
  await pressButton(BAG_ROW_NAME)
  return app
}

async function selectMoveTarget(name: string) {
  fireEvent.press(within(screen.getByLabelText('Move to')).getByRole('radio', { name }))
  await advanceTime(0)
}

function listBagRows() {
  return screen.queryAllByRole('button', { name: BAG_ROW_NAME })
}

describe('stash tab', () => {
  it('shows the empty state without bags', async () => {
    await openStash()

    expect(screen.getByText('No bags yet — add one after a session')).toBeOnTheScreen()
  })

  it('lists the oldest bag first, with its volume, pump time, label and countdown', async () => {
    await openStash({ bags: [buildBag(), buildBag({ volumeMl: 120, pumpedAt: Date.parse('2027-01-11T07:05-05:00'), label: 'Work' })] })

    expect(listBagRows()[0]).toHaveTextContent(/120\sml.*Mon, Jan 11 · 7:05 AM.*Work.*16h left/)
  })

  it('shows the totals by location, with the pitcher as fridge milk', async () => {
    const bags = [buildBag({ volumeMl: 100 }), buildFrozenBag({ volumeMl: 150 })]
    await openStash({ bags, pitcher: buildPitcher([{ volumeMl: 80 }]) })

    expect(screen.getByLabelText(/Fridge 180\sml, Freezer 150\sml, Deep freezer 0\sml/)).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: /80\sml · Pitcher/ })).toBeOnTheScreen()
  })

  it('opens the tab that the link names', async () => {
    await launchApp({ path: '/stash?tab=deep_freezer', log: { bags: [buildBag()] } })

    expect(screen.getByRole('radio', { name: 'Deep freezer' })).toBeChecked()
  })

  it('shows the location of the first bag that is added', async () => {
    await openStash()
    fireEvent.press(screen.getAllByRole('button', { name: 'Add Bag' })[0])
    await enterText('Volume', '120')
    await pressControl('radio', 'Freezer')

    await pressButton('Save')

    expect(screen.getByRole('radio', { name: 'Freezer' })).toBeChecked()
  })

  it('stays on a tab whose last bag is used', async () => {
    await openStash({ bags: [buildBag(), buildFrozenBag()] })
    await pressButton(BAG_ROW_NAME)

    await pressButton('Use all')

    expect(screen.getByText('No bags in the fridge')).toBeOnTheScreen()
  })

  it('still holds 300 ml after 90 ml is pumped and fed fresh', async () => {
    const sessionDraft = buildStoppedDraft({ leftAmount: 90, destination: 'fresh' })
    const app = await launchApp({ log: { bags: [buildBag({ volumeMl: 300 })], sessionDraft } })

    await pressButton('Save')

    expect(screen.getByText(/^300\sml in 1 bag$/)).toBeOnTheScreen()
    expect(app.readStoredLog().feeds).toMatchObject([{ source: 'fresh', amountMl: 90 }])
  })

  it('lists an expired pitcher under Expired', async () => {
    await openStash({ pitcher: buildPitcher([{ pumpedAt: NOW_MS - 5 * DAY_MS }]) })
    expect(screen.queryByRole('button', { name: /· Pitcher/ })).not.toBeOnTheScreen()

    await pressButton('Show')

    expect(screen.getByRole('button', { name: /· Pitcher/ })).toHaveTextContent(/Expired/)
  })

  it('acceptance check 5: a fridge bag pumped 5 days ago is under Expired and not in days left', async () => {
    const bags = [buildBag({ volumeMl: 350, pumpedAt: NOW_MS - 5 * DAY_MS }), buildBag({ volumeMl: 700 })]
    await openStash({ bags, settings: { dailyNeedMl: 700 } })
    expect(screen.queryByRole('button', { name: /^350\sml/ })).not.toBeOnTheScreen()

    await pressControl('radio', 'Expired')

    expect(screen.getByRole('button', { name: /^350\sml/ })).toBeOnTheScreen()
    expect(screen.getByText('1.0 days')).toBeOnTheScreen()
  })

  it('acceptance check 9: a 118 ml bag displays 4.0 oz after switching the unit', async () => {
    await launchApp({ path: '/settings', log: { bags: [buildBag({ volumeMl: 118 })] } })

    await pressControl('radio', 'oz')
    await pressControl('tab', 'Stash')

    expect(screen.getByRole('button', { name: /^4\.0\soz/ })).toBeOnTheScreen()
  })

  it.each([
    ['each minute', () => advanceTime(MINUTE_MS)],
    ['on foreground', app => app.suspendApp(MINUTE_MS)],
    ['at launch', app => app.relaunchApp({ path: '/stash', afterMs: MINUTE_MS })],
  ])('re-evaluates expiry %s', async (_description, advanceOneMinute) => {
    const app = await openStash({ bags: [buildBag({ pumpedAt: NOW_MS - 4 * DAY_MS + MINUTE_MS })] })
    expect(listBagRows()).toHaveLength(1)

    await advanceOneMinute(app)

    expect(listBagRows()).toHaveLength(0)
    expect(screen.getByText('1 bag expired')).toBeOnTheScreen()
  })

  it('expires nothing permanently when the clock was briefly wrong', async () => {
    const app = await openStash({ bags: [buildBag()] })

    await app.suspendApp(365 * DAY_MS)
    await app.suspendApp(-365 * DAY_MS)

    expect(listBagRows()).toHaveLength(1)
  })

  it('renders only the visible rows of 500 bags', async () => {
    await openStash({ bags: buildBags(500, { location: 'freezer' }) })

    expect(screen.getByText('500 bags · oldest first')).toBeOnTheScreen()
    expect(screen.getAllByText(BAG_ROW_NAME).length).toBeLessThan(30)
  })

  it('expands a collapsed month', async () => {
    await openStash({ bags: [buildFrozenBag(), ...buildBags(30, { location: 'freezer', volumeMl: 90 })] })

    await pressButton('January 2027')

    expect(screen.getAllByText(/^90\sml$/)[0]).toBeOnTheScreen()
  })
})

describe('bag actions', () => {
  it('logs a feed of the whole bag with Use all', async () => {
    const app = await openBagSheet(buildBag({ id: 'bag', volumeMl: 120 }))

    await pressButton('Use all')

    expect(app.readStoredLog()).toMatchObject({ bags: [], feeds: [{ amountMl: 120, draws: [{ bagId: 'bag' }] }] })
  })

  it('says why Use all is refused after the clock was set back', async () => {
    await openBagSheet(buildBag({ pumpedAt: NOW_MS + HOUR_MS }))

    await pressButton('Use all')

    expect(screen.getByText(/This milk hadn’t been pumped yet/)).toBeOnTheScreen()
  })

  it('leaves the rest of a frozen bag as thawed fridge milk after Use part', async () => {
    await openBagSheet(buildFrozenBag({ volumeMl: 120 }))

    await pressButton('Use part')
    await enterText('Amount', '50')
    await pressButton('Save')
    await pressControl('radio', 'Fridge')

    expect(listBagRows()[0]).toHaveTextContent(/70\sml.*Thawed/)
  })

  it('restores a discarded bag with Undo', async () => {
    await openBagSheet(buildBag())
    await pressButton('Discard')
    expect(listBagRows()).toHaveLength(0)

    await pressButton('Undo')

    expect(listBagRows()).toHaveLength(1)
  })

  it('counts the 24 hours of a thaw from the chosen time', async () => {
    await openBagSheet(buildFrozenBag())
    await pressButton('Move')

    await pressButton('Time')
    await pickDateTime('2027-01-14T08:40')
    await pressButton('Move to Fridge')
    await pressControl('radio', 'Fridge')

    expect(listBagRows()[0]).toHaveTextContent(/Thawed.*18h left/)
  })

  it('refuses to refreeze a thawed bag and gives the reason', async () => {
    await openBagSheet(buildThawedBag(NOW_MS - HOUR_MS))

    await pressButton('Move')

    expect(screen.getByText('Thawed milk isn’t safe to freeze again.')).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: 'Move to Freezer' })).toBeDisabled()
  })

  it('asks before a move that expires the bag at once', async () => {
    await openBagSheet(buildFrozenBag({ location: 'deep_freezer', pumpedAt: NOW_MS - 200 * DAY_MS }))
    await pressButton('Move')
    await selectMoveTarget('Freezer')

    await pressButton('Move to Freezer')
    await pressButton('Move anyway')

    expect(screen.getByText('1 bag expired')).toBeOnTheScreen()
  })
})

describe('expired bag actions', () => {
  async function openExpiredBagSheet() {
    const app = await openStash({ bags: [buildBag({ pumpedAt: NOW_MS - 5 * DAY_MS })] })
    await pressControl('radio', 'Expired')
    await pressButton(BAG_ROW_NAME)
    return app
  }

  it('offers neither Use part nor Use all', async () => {
    await openExpiredBagSheet()

    expect(screen.getByText('Expired yesterday, 2:40 PM. Don’t feed this milk.')).toBeOnTheScreen()
    expect(screen.queryByRole('button', { name: /^Use/ })).not.toBeOnTheScreen()
  })

  it('refuses a feed dated after the expiry', async () => {
    const app = await openExpiredBagSheet()

    await pressButton('Fed before it expired')
    await pressButton('Fed')

    expect(screen.getByText(/^This bag expired yesterday, 2:40\sPM\. If it was fed before then/)).toBeOnTheScreen()
    expect(app.readStoredLog().feeds).toEqual([])
  })

  it('accepts a move dated before the expiry', async () => {
    await openExpiredBagSheet()
    await pressButton('Moved before it expired')

    await pressButton('Time')
    await pickDateTime('2027-01-11T09:00')
    await pressButton('Move to Freezer')
    await pressControl('radio', 'Freezer')

    expect(listBagRows()).toHaveLength(1)
  })

  it('discards all expired bags and no others', async () => {
    const app = await openStash({ bags: [...buildBags(2, { pumpedAt: NOW_MS - 5 * DAY_MS }), buildBag({ id: 'usable' })] })
    await pressControl('radio', 'Expired')

    await pressButton('Discard expired bags')
    await pressButton('Discard 2 bags')

    expect(app.readStoredLog().bags).toMatchObject([{ id: 'usable' }])
  })
})

describe('bag selection', () => {
  it('starts with a long press on a bag', async () => {
    await openStash({ bags: buildBags(2) })

    fireEvent(listBagRows()[0], 'longPress')

    expect(screen.getByText('1 selected')).toBeOnTheScreen()
  })

  it('moves a whole month', async () => {
    const app = await openStash({ bags: [buildFrozenBag(), buildFrozenBag(), buildFrozenBag({ pumpedAt: NOW_MS - DAY_MS })] })
    await pressButton('Select')
    await pressControl('checkbox', 'All of December 2026')

    await pressButton('Move')
    await selectMoveTarget('Deep freezer')
    await pressButton('Move to Deep freezer')

    expect(app.readStoredLog().bags.map(bag => bag.location)).toEqual(['deep_freezer', 'deep_freezer', 'freezer'])
  })

  it('skips a thawed bag when the others are frozen', async () => {
    const app = await openStash({ bags: [buildThawedBag(NOW_MS - HOUR_MS), ...buildBags(2)] })
    await pressButton('Select')
    await pressButton('Select all')

    await pressButton('Move')
    expect(screen.getByText('1 bag can’t move. Thawed milk isn’t safe to freeze again.')).toBeOnTheScreen()
    await pressButton('Move 2 bags to Freezer')

    expect(app.readStoredLog().bags.map(bag => bag.location)).toEqual(['fridge', 'freezer', 'freezer'])
  })

  it('discards only the selected bags', async () => {
    const app = await openStash({ bags: [80, 90, 110].map(volumeMl => buildBag({ volumeMl })) })
    await pressButton('Select')
    await pressControl('checkbox', /^80\sml/)
    await pressControl('checkbox', /^110\sml/)

    await pressButton('Discard')
    await pressButton('Discard 2 bags')

    expect(app.readStoredLog().bags).toMatchObject([{ volumeMl: 90 }])
  })

  it('ends with Android’s Back', async () => {
    await openStash({ bags: [buildBag()] })

    await pressAndroidBackAfter(() => pressButton('Select'))

    expect(screen.queryByRole('checkbox')).not.toBeOnTheScreen()
  })

  it('ends when the tab changes', async () => {
    await openStash({ bags: [buildBag(), buildFrozenBag()] })
    await pressButton('Select')

    await pressControl('radio', 'Freezer')

    expect(screen.queryByRole('checkbox')).not.toBeOnTheScreen()
  })
})
