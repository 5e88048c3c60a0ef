import { act, fireEvent, screen } from '@testing-library/react-native'

import { createFailure, createSuccess } from '@/domain/result'
import { pressAndroidBackAfter } from '@test/support/android-back'
import { advanceTime, launchApp, pressButton, pressControl } from '@test/support/app'
import { buildSession } from '@test/support/builders'
import { createFaultyStore } from '@test/support/fakes/faulty-store'
import { readImportFixture } from '@test/support/import'
import { simulateSlowJobs } from '@test/support/slow-jobs'

const MILKWELL_TEXT = readImportFixture('milkwell')
const HUCKLEBERRY_TEXT = readImportFixture('huckleberry')
const AMBIGUOUS_TEXT = 'Date,Time,Total\n11/12/2026,04:15,4'
const HISTORY_LIMIT_PATTERN = /^The free version shows the last 30 days/

async function chooseFile(app, text: string, name = 'pumps.csv') {
  app.services.files.pickTextFile.mockResolvedValue(createSuccess({ name, text }))
  await pressButton(/^Choose (a CSV|another) file/)
}

async function launchWithFile(text: string, options = {}) {
  const app = await launchApp({ path: '/settings', ...options })
  await pressButton('Import pumps')
  await chooseFile(app, text)
  return app
}

describe('choosing a file', () => {
  it('is offered by the empty History', async () => {
    await launchApp({ path: '/history' })

    await pressButton('Import from another app')

    expect(screen.getByRole('button', { name: 'Choose a CSV file' })).toBeOnTheScreen()
  })

  it('is offered again after the picker is cancelled', async () => {
    await launchApp({ path: '/import' })

    await pressButton('Choose a CSV file')

    expect(screen.getByRole('button', { name: 'Choose a CSV file' })).toBeEnabled()
  })

  it.each([
    ['too_large', 'This file is over 20 MB'],
    ['read_failed', 'Couldn’t read this file as text'],
  ])('names the cause of %s', async (error, expectedTitle) => {
    const app = await launchApp({ path: '/import' })
    app.services.files.pickTextFile.mockResolvedValue(createFailure(error))

    await pressButton('Choose a CSV file')

    expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen()
  })

  it.each([
    ['export.zip', 'PK\x03\x04', 'This is a zip file'],
    ['pumps.xlsx', 'PK\x03\x04', 'This is a workbook, not a CSV file'],
    ['header.csv', 'Date,Time,Total', 'No pumps in this file'],
    ['no-year.csv', 'Date,Time,ml\n1/13,04:15,90', 'No pumps could be read'],
  ])('says why %s cannot be imported', async (name, text, expectedTitle) => {
    await chooseFile(await launchApp({ path: '/import' }), text, name)

    expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen()
  })

  it('shows progress for a slow file, and stops on Close', async () => {
    const app = await launchApp({ path: '/import' })
    simulateSlowJobs()
    await chooseFile(app, MILKWELL_TEXT)
    expect(screen.getByRole('progressbar', { name: 'Reading the file' })).toBeOnTheScreen()

    await pressButton('Close')
    await advanceTime(1000)

    expect(screen.getByRole('button', { name: 'Choose a CSV file' })).toBeOnTheScreen()
  })
})

describe('preview', () => {
  it.each(['Huckleberry', '4 pumps', 'Dec 2 – Jan 13', '542 ml', '3 rows skipped'])('shows "%s"', async (expectedText) => {
    await launchWithFile(HUCKLEBERRY_TEXT)

    expect(screen.getByText(expectedText)).toBeOnTheScreen()
  })

  it('writes nothing', async () => {
    const app = await launchWithFile(MILKWELL_TEXT)

    expect(app.readStoredLog()).toMatchObject({ sessions: [], dayTags: [] })
  })

  it('gives the line number and the reason of a skipped row', async () => {
    await launchWithFile('Date,Time,ml\n2027-01-13,04:15,90\n\n2027-01-13,08:00,lots')

    expect(screen.getByText('Line 4')).toBeOnTheScreen()
    expect(screen.getByText('Can’t read “lots” as ml or oz')).toBeOnTheScreen()
  })

  it('lists the rows that are not pumps', async () => {
    await launchWithFile(HUCKLEBERRY_TEXT)

    await pressButton(/^Not pumps/)

    expect(screen.getByText('“Sleep” isn’t a pump')).toBeOnTheScreen()
  })

  it('returns from a list of skipped rows on Android’s Back', async () => {
    await launchWithFile(HUCKLEBERRY_TEXT)

    await pressAndroidBackAfter(() => pressButton(/^Not pumps/))

    expect(screen.getByRole('button', { name: 'Import 4 pumps' })).toBeOnTheScreen()
  })

  it('names the columns of a spreadsheet that it leaves out', async () => {
    await launchWithFile('Date,Time,ml,Mood\n2027-01-13,04:15,90,fine')

    expect(screen.getByText('Columns left out: Mood')).toBeOnTheScreen()
  })

  it('shows a warning with its first line', async () => {
    await launchWithFile('Date,Time,ml\n2027-01-13,04:15,90\n,08:00,80\n,12:00,70')

    expect(screen.getByRole('alert')).toHaveTextContent(/^Line 3 and 1 more: no date/)
  })

  it.each([
    { day: '2026-12-15', isPremium: false, expectedCount: 1 },
    { day: '2026-12-16', isPremium: false, expectedCount: 0 },
    { day: '2026-12-15', isPremium: true, expectedCount: 0 },
  ])('mentions the history limit $expectedCount times for $day with isPremium $isPremium', async ({ day, isPremium, expectedCount }) => {
    await launchWithFile(`Date,Time,ml\n${day},04:15,90`, { device: { isPremium } })

    expect(screen.queryAllByText(HISTORY_LIMIT_PATTERN)).toHaveLength(expectedCount)
  })
})

describe('questions', () => {
  it('block the import until each has an answer', async () => {
    await launchWithFile(AMBIGUOUS_TEXT)

    await pressControl('radio', 'oz')

    expect(screen.getByRole('button', { name: 'Import pumps' })).toBeDisabled()
  })

  it('apply the latest answers', async () => {
    const app = await launchWithFile(AMBIGUOUS_TEXT)
    await pressControl('radio', 'Dec 11')
    await pressControl('radio', 'ml')
    await pressControl('radio', 'oz')

    await pressButton('Import 1 pump')

    expect(app.readStoredLog().sessions).toMatchObject([{ startedAt: Date.parse('2026-12-11T04:15-05:00'), combinedMl: 118.29 }])
  })
})

describe('import', () => {
  it('opens History with the new pumps', async () => {
    await launchWithFile(HUCKLEBERRY_TEXT)

    await pressButton('Import 4 pumps')

    expect(screen.getByRole('button', { name: /^4:45\sPM, 130\sml$/ })).toBeOnTheScreen()
  })

  it('is reverted by Undo', async () => {
    const log = { sessions: [buildSession()], dayTags: [{ date: '2027-01-13', tags: ['sick'] }] }
    const app = await launchWithFile(MILKWELL_TEXT, { log })
    await pressButton('Import 4 pumps')

    await pressButton('Undo')

    expect(app.readStoredLog()).toMatchObject(log)
  })

  it('is one transaction after a double tap', async () => {
    const app = await launchWithFile(MILKWELL_TEXT)
    const button = screen.getByRole('button', { name: 'Import 4 pumps' })
    await act(async () => {
      fireEvent.press(button)
      fireEvent.press(button)
    })

    await pressButton('Undo')

    expect(app.readStoredLog().sessions).toEqual([])
  })

  it('has nothing to add the second time', async () => {
    const app = await launchWithFile(MILKWELL_TEXT)
    await pressButton('Import 4 pumps')
    await app.relaunchApp({ path: '/import' })

    await chooseFile(app, MILKWELL_TEXT)

    expect(screen.getByRole('heading', { name: 'Nothing new to import' })).toBeOnTheScreen()
  })

  it('is complete on the next launch when the app dies during the write', async () => {
    const app = await launchWithFile(MILKWELL_TEXT, { services: { keyValueStore: createFaultyStore() } })
    app.services.keyValueStore.failWritesAfter(2)

    await pressButton('Import 4 pumps')

    app.services.keyValueStore.resumeWrites()
    const { sessions, dayTags } = app.readStoredLog()
    expect(sessions).toHaveLength(4)
    expect(dayTags).toHaveLength(2)
  })

  it('stores nothing and keeps the preview when the write fails', async () => {
    const app = await launchWithFile(MILKWELL_TEXT, { services: { keyValueStore: createFaultyStore() } })
    app.services.keyValueStore.failWritesAfter(0)

    await pressButton('Import 4 pumps')

    expect(app.readStoredLog()).toMatchObject({ sessions: [], dayTags: [] })
    expect(screen.getByRole('button', { name: 'Import 4 pumps' })).toBeEnabled()
  })
})
