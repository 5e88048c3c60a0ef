import { screen } from '@testing-library/react-native'

import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time'
import { enterText, launchApp, pickDateTime, pressButton, pressControl } from '@test/support/app'
import { buildBag, buildBags, buildFeed, buildPitcher, NOW_MS } from '@test/support/builders'
import { createFaultyStore } from '@test/support/fakes/faulty-store'
import { buildFeedDraft } from '@test/support/feed-builders'

function buildFridgeBags() {
  return [
    buildBag({ id: 'monday', volumeMl: 100, pumpedAt: Date.parse('2027-01-11T07:05-05:00') }),
    buildBag({ id: 'tuesday', volumeMl: 120, pumpedAt: Date.parse('2027-01-12T11:30-05:00') }),
  ]
}

function buildMixedBags() {
  return [buildBag({ id: 'frozen', volumeMl: 150, location: 'freezer', pumpedAt: NOW_MS - 30 * DAY_MS }), ...buildFridgeBags()]
}

function listRemainingMl(app) {
  return app.readStoredLog().bags.map(bag => bag.remainingMl)
}

async function saveAmount(text: string) {
  await enterText('Amount', text)
  await pressButton('Save')
}

describe('log feed', () => {
  it('acceptance check 4: a feed uses up the oldest bag and draws on the next', async () => {
    await launchApp({ log: { bags: buildFridgeBags() } })
    await pressButton('Feed, Log a bottle')
    await saveAmount('150')

    await pressControl('tab', 'Stash')

    expect(screen.getByRole('button', { name: /Tue, Jan 12/ })).toHaveTextContent(/^70\sml/)
    expect(screen.queryByText(/Mon, Jan 11/)).not.toBeOnTheScreen()
  })

  it('previews the bags that it draws on', async () => {
    await launchApp({ path: '/feed', log: { bags: buildFridgeBags() } })

    await enterText('Amount', '150')

    expect(screen.getByText('Fridge · used up')).toBeOnTheScreen()
    expect(screen.getByText('Fridge · 70 ml stays')).toBeOnTheScreen()
  })

  it('says that the rest of a frozen bag thaws', async () => {
    await launchApp({ path: '/feed', log: { bags: buildMixedBags() } })

    await enterText('Amount', '60')

    expect(screen.getByText('The other 90 ml becomes thawed fridge milk. Use it by tomorrow, 2:40 PM.')).toBeOnTheScreen()
  })

  it('restores a frozen bag with Undo', async () => {
    const bags = buildMixedBags()
    const app = await launchApp({ path: '/feed', log: { bags } })
    await saveAmount('60')

    await pressButton('Undo')

    expect(app.readStoredLog()).toMatchObject({ bags, feeds: [] })
  })

  it('remembers Fridge first', async () => {
    const app = await launchApp({ path: '/feed', log: { bags: buildMixedBags() } })
    await pressControl('switch', /Fridge first/)
    await app.relaunchApp({ path: '/feed' })

    await saveAmount('60')

    expect(listRemainingMl(app)).toEqual([150, 40, 120])
  })

  it('offers a skipped bag that expires within 24 hours', async () => {
    const app = await launchApp({ path: '/feed', log: { bags: buildMixedBags() } })
    expect(screen.getByRole('alert')).toHaveTextContent('A bag of 100 ml in the fridge expires tomorrow, 7:05 AM.')

    await pressButton('Use it')
    await saveAmount('60')

    expect(listRemainingMl(app)).toEqual([150, 40, 120])
  })

  it('draws on a chosen bag', async () => {
    const app = await launchApp({ path: '/feed', log: { bags: buildMixedBags() } })

    await pressControl('radio', 'Choose a bag')
    await pressControl('radio', /Tue, Jan 12/)
    await saveAmount('50')

    expect(listRemainingMl(app)).toEqual([150, 100, 70])
  })

  it('previews a chosen bag when every bag is packed', async () => {
    await launchApp({ path: '/feed?bagId=packed', log: { bags: [buildBag({ id: 'packed', state: 'packed' })] } })

    await enterText('Amount', '60')

    expect(screen.getByText('Fridge · 40 ml stays')).toBeOnTheScreen()
  })

  it('lists a large stash in pages', async () => {
    await launchApp({ path: '/feed', log: { bags: buildBags(500) } })
    await pressControl('radio', 'Choose a bag')

    await pressButton('Show newer bags')

    expect(screen.getAllByText('100 ml · Fridge')).toHaveLength(40)
  })

  it.each([['Fresh', 'fresh'], ['Pitcher', 'pitcher'], ['Formula', 'formula']])('logs a feed from %s', async (label, source) => {
    const app = await launchApp({ path: '/feed', log: { bags: buildFridgeBags(), pitcher: buildPitcher([{}]) } })

    await pressControl('radio', label)
    await saveAmount('60')

    expect(app.readStoredLog().feeds).toMatchObject([{ source, amountMl: 60, draws: [] }])
  })

  it('takes only 15 ml from the stash for a bottle with 40 ml of formula', async () => {
    const app = await launchApp({ path: '/feed', log: { bags: [buildBag({ volumeMl: 300 })] } })

    await pressButton(/^Top up/)
    await enterText('Top-up amount', '40')
    await saveAmount('15')

    expect(listRemainingMl(app)).toEqual([285])
    expect(app.readStoredLog().feeds).toMatchObject([{ source: 'stash', amountMl: 15 }, { source: 'formula', amountMl: 40 }])
  })

  it.each([
    ['Save', []],
    ['Use that', [{ source: 'stash', amountMl: 220 }]],
    ['Formula', [{ source: 'stash', amountMl: 220 }, { source: 'formula', amountMl: 40 }]],
    ['Pitcher', [{ source: 'stash', amountMl: 220 }, { source: 'pitcher', amountMl: 40 }]],
  ])('answers a shortfall with %s', async (buttonLabel, expectedFeeds) => {
    const app = await launchApp({ path: '/feed', log: { bags: buildFridgeBags(), pitcher: buildPitcher([{}]) } })
    await enterText('Amount', '260')
    expect(screen.getByRole('alert')).toHaveTextContent('Only 220 ml available')

    await pressButton(buttonLabel)
    await pressButton('Save')

    expect(app.readStoredLog().feeds).toMatchObject(expectedFeeds)
  })

  it('offers no later pitcher milk for the shortfall of a backdated feed', async () => {
    const pitcher = buildPitcher([8, 4].map(hours => ({ volumeMl: 80, pumpedAt: NOW_MS - hours * HOUR_MS })))
    const feedDrafts = [buildFeedDraft({ source: 'pitcher', amount: 100, fedAt: NOW_MS - 6 * HOUR_MS })]

    await launchApp({ log: { pitcher, feedDrafts } })

    expect(screen.getByRole('alert')).toHaveTextContent('Only 80 ml available')
    expect(screen.queryByRole('button', { name: /^(Other bags|Pitcher)$/ })).not.toBeOnTheScreen()
  })

  it('saves one feed after the top-up is removed', async () => {
    const app = await launchApp({ path: '/feed' })
    await pressButton(/^Top up/)

    await pressButton('Remove top-up')
    await saveAmount('60')

    expect(app.readStoredLog().feeds).toMatchObject([{ amountMl: 60 }])
  })

  it('says what to do when the pitcher has expired', async () => {
    await launchApp({ path: '/feed?source=pitcher', log: { pitcher: buildPitcher([{ pumpedAt: NOW_MS - 5 * DAY_MS }]) } })

    expect(screen.getByRole('alert')).toHaveTextContent(/Check the time, or choose another source\.$/)
  })

  it.each([
    ['2027-01-11T20:00', 'Only 100 ml available'],
    ['2027-01-10T20:00', 'No milk available in your stash. Choose another source.'],
    ['2027-01-14T15:00', 'A feed can’t be in the future.'],
    ['2027-01-14T14:40', 'Now'],
  ])('answers the time %s with "%s"', async (pickedTime, expectedText) => {
    await launchApp({ path: '/feed', log: { bags: buildFridgeBags() } })
    await enterText('Amount', '150')

    await pressButton(/^Time/)
    await pickDateTime(pickedTime)

    expect(screen.getByText(expectedText)).toBeOnTheScreen()
  })

  it.each(['', '12o', '1001'])('states the range for the amount "%s"', async (text) => {
    await launchApp({ path: '/feed' })

    await saveAmount(text)

    expect(screen.getByText('Enter an amount from 1 to 1,000 ml.')).toBeOnTheScreen()
  })

  it('refuses a chosen bag that expires while the form is open', async () => {
    const app = await launchApp({ path: '/feed?bagId=monday', log: { bags: buildFridgeBags() } })
    await app.suspendApp(DAY_MS)

    await saveAmount('60')

    expect(screen.getByText('This milk had expired by the time of the feed.')).toBeOnTheScreen()
    expect(app.readStoredLog().feeds).toEqual([])
  })

  it('keeps the form when the write fails', async () => {
    const keyValueStore = createFaultyStore()
    await launchApp({ path: '/feed', services: { keyValueStore } })
    keyValueStore.failWritesAfter(0)

    await saveAmount('60')

    expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen()
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('60')
  })

  it('shows the time since the last feed on Home', async () => {
    await launchApp({ log: { feeds: [buildFeed({ fedAt: NOW_MS - 70 * MINUTE_MS })] } })

    expect(screen.getByRole('button', { name: 'Feed, 1h 10m ago' })).toBeOnTheScreen()
  })
})

describe('feed draft', () => {
  it('survives a kill with the text as typed', async () => {
    const app = await launchApp({ path: '/feed' })
    await pressControl('radio', 'Formula')
    await enterText('Amount', '2,')

    await app.relaunchApp()

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('2,')
    expect(screen.getByRole('radio', { name: 'Formula' })).toBeChecked()
  })

  it('takes its bag from the link and keeps its amount', async () => {
    const feedDrafts = [buildFeedDraft({ source: 'formula', amount: 50 })]
    const app = await launchApp({ path: '/feed?bagId=tuesday', log: { bags: buildFridgeBags(), feedDrafts } })

    await pressButton('Save')

    expect(app.readStoredLog()).toMatchObject({ feedDrafts: [], feeds: [{ draws: [{ bagId: 'tuesday', volumeMl: 50 }] }] })
  })

  it('is discarded after a confirmation', async () => {
    const app = await launchApp({ log: { feedDrafts: [buildFeedDraft()] } })

    await pressButton('Close')
    await pressButton('Discard changes')

    expect(app.readStoredLog().feedDrafts).toEqual([])
  })

  it('is dropped if its feed was deleted', async () => {
    const app = await launchApp({ log: { feedDrafts: [buildFeedDraft({ feedId: 'deleted' })] } })

    expect(screen.getByText('This feed is no longer in your log')).toBeOnTheScreen()
    expect(app.readStoredLog().feedDrafts).toEqual([])
  })
})

describe('edit feed', () => {
  function launchEditor() {
    const bags = [buildBag({ pumpedAt: NOW_MS - DAY_MS }), buildBag({ id: 'own', pumpedAt: NOW_MS - 5 * HOUR_MS, remainingMl: 40 })]
    const feeds = [buildFeed({ id: 'feed', source: 'stash', amountMl: 60, draws: [{ bagId: 'own', volumeMl: 60 }] })]
    return launchApp({ path: '/feed?feedId=feed', log: { bags, feeds } })
  }

  it('takes a larger amount from the same bag', async () => {
    const app = await launchEditor()

    await saveAmount('80')

    expect(listRemainingMl(app)).toEqual([100, 20])
  })

  it('draws on other bags only on request', async () => {
    const app = await launchEditor()
    await enterText('Amount', '130')

    await pressButton('Other bags')
    await pressButton('Save')

    expect(listRemainingMl(app)).toEqual([70])
  })

  it('returns the milk of a deleted feed', async () => {
    const app = await launchEditor()

    await pressButton('Delete feed')

    expect(listRemainingMl(app)).toEqual([100, 100])
  })

  it('restores a deleted feed with Undo', async () => {
    const app = await launchEditor()
    const expectedLog = app.readStoredLog()
    await pressButton('Delete feed')

    await pressButton('Undo')

    expect(app.readStoredLog()).toEqual(expectedLog)
  })

  it('picks a time in the zone where the feed was logged', async () => {
    const feeds = [buildFeed({ id: 'feed', fedAt: Date.parse('2027-01-10T09:00+01:00'), utcOffsetMinutes: 60 })]
    const app = await launchApp({ path: '/feed?feedId=feed', log: { feeds } })

    await pressButton(/Sun, Jan 10, 9:00 AM/)
    await pickDateTime('2027-01-10T10:30')
    await pressButton('Save')

    expect(app.readStoredLog().feeds).toMatchObject([{ fedAt: Date.parse('2027-01-10T10:30+01:00'), utcOffsetMinutes: 60 }])
  })
})
