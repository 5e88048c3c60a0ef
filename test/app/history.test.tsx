import { fireEvent, screen } from '@testing-library/react-native'

import { HOUR_MS, MINUTE_MS } from '@/domain/time'
import { advanceTime, enterText, launchApp, pressButton, pressControl } from '@test/support/app'
import { buildFeed, buildSession, NOW_MS } from '@test/support/builders'
import { createFaultyStore } from '@test/support/fakes/faulty-store'
import { buildNoonSession, TODAY } from '@test/support/history'

function launchHistory(log = {}, options = {}) {
  return launchApp({ path: '/history', log, ...options })
}

async function scrollToEnd() {
  const nativeEvent = {
    contentOffset: { x: 0, y: 100_000 },
    contentSize: { width: 390, height: 100_844 },
    layoutMeasurement: { width: 390, height: 844 },
  }
  fireEvent.scroll(screen.getAllByRole('button', { name: /Discarded/ })[0], { nativeEvent })
  await advanceTime(100)
}

describe('history', () => {
  it('totals a day from the stored amounts', async () => {
    const sessions = [162.65, 97.59, 130.12].map(leftMl => buildSession({ leftMl, rightMl: 0 }))

    await launchHistory({ sessions, settings: { unit: 'oz' } })

    expect(screen.getByRole('heading', { name: /^Today, 13\.2\soz$/ })).toBeOnTheScreen()
  })

  it.each([
    { overrides: { note: 'New valves' }, name: /^1:40 PM, 100\sml, Left 60, Right 40, 20 min · Discarded, New valves$/ },
    { overrides: { side: 'left', rightMl: 0, destination: null }, name: /^1:40 PM, 60\sml, Left 60, 20 min$/ },
    { overrides: { leftMl: 0, rightMl: 0, combinedMl: 90, endedAt: null, destination: null }, name: /^1:40 PM, 90\sml$/ },
    { overrides: { pausedMs: 5 * MINUTE_MS }, name: /, 15 min · Discarded$/ },
    { overrides: { utcOffsetMinutes: 60 }, name: /^7:40 PM, UTC\+01:00, 100\sml/ },
  ])('describes a session with $overrides', async ({ overrides, name }) => {
    await launchHistory({ sessions: [buildSession(overrides)] })

    expect(screen.getByRole('button', { name })).toBeOnTheScreen()
  })

  it('shows an edit after going back', async () => {
    await launchHistory({ sessions: [buildSession()] })

    await pressButton(/^1:40 PM/)
    await enterText('Left amount', '80')
    await pressButton('Save')

    expect(screen.getByRole('heading', { name: /^Today, 120\sml$/ })).toBeOnTheScreen()
  })

  it('restores a deleted pump with Undo', async () => {
    await launchHistory({ sessions: [buildSession()] })
    await pressButton(/^1:40 PM/)
    await pressButton('Delete pump')
    expect(screen.getByText('No pumps yet')).toBeOnTheScreen()

    await pressButton('Undo')

    expect(screen.getByRole('button', { name: /^1:40 PM/ })).toBeOnTheScreen()
  })

  it('adds a past pump', async () => {
    await launchHistory()

    await pressButton('Add pump')
    await enterText('Left amount', '45')
    await pressButton('Save')

    expect(screen.getByRole('heading', { name: /^Today, 45\sml$/ })).toBeOnTheScreen()
  })

  it('lists feeds', async () => {
    await launchHistory({ feeds: [buildFeed({ amountMl: 40, source: 'formula' })] })

    await pressControl('radio', 'Feeds')

    expect(screen.getByRole('button', { name: /^1:40 PM, 40\sml, Formula$/ })).toBeOnTheScreen()
  })

  it('opens a feed for editing', async () => {
    await launchHistory({ feeds: [buildFeed({ amountMl: 40, source: 'formula' })] })
    await pressControl('radio', 'Feeds')

    await pressButton(/^1:40 PM/)

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('40')
  })

  it('renders only the first rows of a long history', async () => {
    const sessions = Array.from({ length: 500 }, (_, index) => buildSession({ startedAt: NOW_MS - index * 3 * HOUR_MS }))

    await launchHistory({ sessions })

    expect(screen.getAllByRole('button', { name: /Discarded/ }).length).toBeLessThan(30)
  })

  it('loads an older month as it scrolls', async () => {
    const recentSessions = Array.from({ length: 110 }, (_, index) => buildSession({ startedAt: NOW_MS - index * HOUR_MS }))
    await launchHistory({ sessions: [...recentSessions, buildNoonSession('2026-09-01')] }, { device: { isPremium: true } })

    await scrollToEnd()

    expect(screen.getByRole('heading', { name: /^Tue, Sep 1,/ })).toBeOnTheScreen()
  })

  it('starts a new day at midnight', async () => {
    const app = await launchHistory({ sessions: [buildSession()] })

    await app.suspendApp(10 * HOUR_MS)

    expect(screen.getByText('No pumps yet today')).toBeOnTheScreen()
    expect(screen.getByRole('heading', { name: /^Yesterday, 100\sml$/ })).toBeOnTheScreen()
  })
})

describe('history limit', () => {
  const day30Session = buildNoonSession('2026-12-16')
  const day31Session = buildNoonSession('2026-12-15')

  it('hides day 31 behind an upgrade prompt on the free version', async () => {
    await launchHistory({ sessions: [day30Session, day31Session] })

    expect(screen.getByText('Wed, Dec 16')).toBeOnTheScreen()
    expect(screen.queryByText('Tue, Dec 15')).not.toBeOnTheScreen()
    expect(screen.getByRole('button', { name: 'See all with Premium' })).toBeOnTheScreen()
  })

  it('shows no prompt while nothing is hidden', async () => {
    await launchHistory({ sessions: [day30Session] })

    expect(screen.queryByRole('button', { name: 'See all with Premium' })).not.toBeOnTheScreen()
  })

  it('shows day 31 after a purchase', async () => {
    await launchHistory({ sessions: [day31Session] })

    await pressButton('See all with Premium')
    await pressButton(/^Get Premium/)

    expect(screen.getByText('Tue, Dec 15')).toBeOnTheScreen()
  })
})

describe('day tags', () => {
  async function openTagsSheet(dayTags = [], options = {}) {
    const app = await launchHistory({ sessions: [buildSession()], dayTags }, options)
    await pressButton(/^Tags for Today/)
    return app
  }

  it('stores a preset in lower case', async () => {
    const app = await openTagsSheet()

    await pressControl('checkbox', 'Little sleep')

    expect(app.readStoredLog().dayTags).toEqual([{ date: TODAY, tags: ['little sleep'] }])
  })

  it.each(['Done', 'Dismiss sheet'])('adds the typed tag on %s', async (buttonName) => {
    await openTagsSheet()

    await enterText('Your own tag', 'New flange')
    await pressButton(buttonName)

    expect(screen.getByRole('button', { name: 'Tags for Today: New flange' })).toBeOnTheScreen()
  })

  it('clears the field after adding a tag', async () => {
    await openTagsSheet()

    await enterText('Your own tag', 'New flange')
    await pressButton('Add tag')

    expect(screen.getByRole('checkbox', { name: 'New flange' })).toBeChecked()
    expect(screen.getByLabelText('Your own tag')).toHaveDisplayValue('')
  })

  it('adds a second typed tag', async () => {
    const app = await openTagsSheet()
    await enterText('Your own tag', 'New flange')
    await pressButton('Add tag')

    await enterText('Your own tag', 'Oatmeal')
    await pressButton('Add tag')

    expect(app.readStoredLog().dayTags).toEqual([{ date: TODAY, tags: ['New flange', 'Oatmeal'] }])
  })

  it('offers a custom tag from another day', async () => {
    await openTagsSheet([{ date: '2026-10-01', tags: ['Oatmeal'] }])

    expect(screen.getByRole('checkbox', { name: 'Oatmeal' })).not.toBeChecked()
  })

  it('keeps the chip of a custom tag that was just removed', async () => {
    await openTagsSheet([{ date: TODAY, tags: ['Oatmeal'] }])

    await pressControl('checkbox', 'Oatmeal')

    expect(screen.getByRole('checkbox', { name: 'Oatmeal' })).not.toBeChecked()
  })

  it('refuses a comma and keeps the text', async () => {
    await openTagsSheet()

    await enterText('Your own tag', 'tired, hungry')
    await pressButton('Done')

    expect(screen.getByRole('alert')).toHaveTextContent('A tag can have up to 30 characters and no commas.')
    expect(screen.getByLabelText('Your own tag')).toHaveDisplayValue('tired, hungry')
  })

  it('clears the error when the text is corrected', async () => {
    await openTagsSheet()
    await enterText('Your own tag', 'tired,')
    await pressButton('Add tag')

    await enterText('Your own tag', 'tired')

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen()
  })

  it('reports a failed write inside the sheet', async () => {
    const keyValueStore = createFaultyStore()
    await openTagsSheet([], { services: { keyValueStore } })
    keyValueStore.failWritesAfter(0)

    await pressControl('checkbox', 'Sick')

    expect(screen.getByRole('status')).toHaveTextContent(/^Couldn’t save/)
    expect(screen.getByRole('checkbox', { name: 'Sick' })).not.toBeChecked()
  })
})
