import { act, fireEvent, screen } from '@testing-library/react-native'

import { createFailure } from '@/domain/result'
import { DAY_MS, SECOND_MS } from '@/domain/time'
import { MAINTENANCE_DELAY_MS } from '@/stores/subscribers/backup-subscriber'
import { advanceTime, launchApp, pickDateTime, pressButton, pressControl } from '@test/support/app'
import { buildBag, buildFeed, buildSession, GERMAN_LOCALE, NOW_MS } from '@test/support/builders'
import { parseCsvRows } from '@test/support/file-contents'
import { simulateSlowJobs } from '@test/support/slow-jobs'

function launchExport(sessionAgesDays = [0]) {
  const sessions = sessionAgesDays.map(ageDays => buildSession({ startedAt: NOW_MS - ageDays * DAY_MS }))
  return launchApp({ path: '/export', log: { sessions } })
}

function readSharedRows(app, delimiter?: string) {
  return parseCsvRows(app.services.files.shareFile.mock.lastCall[0].text, delimiter)
}

/** Taps Share CSV and runs no timer, so that the job stays in its first slice. */
async function startSlowExport() {
  simulateSlowJobs()
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Share CSV' })))
}

describe('export options', () => {
  it('acceptance check 12: two taps from History share one row per session with time, left, right, total and tags', async () => {
    const sessions = [
      buildSession({ startedAt: Date.parse('2027-01-13T22:05-05:00'), leftMl: 55, rightMl: 50 }),
      buildSession({ startedAt: Date.parse('2027-01-14T03:10-05:00'), leftMl: 85, rightMl: 80 }),
    ]
    const app = await launchApp({ path: '/history', log: { sessions, dayTags: [{ date: '2027-01-14', tags: ['little sleep', 'sick'] }] } })

    await pressButton(/^Export/)
    await pressButton('Share CSV')

    expect(readSharedRows(app)).toMatchObject([
      { 'Start': '2027-01-13 22:05', 'Left (ml)': '55', 'Right (ml)': '50', 'Total (ml)': '105', 'Tags': '' },
      { 'Start': '2027-01-14 03:10', 'Left (ml)': '85', 'Right (ml)': '80', 'Total (ml)': '165', 'Tags': 'little sleep, sick' },
    ])
  })

  it('previews the name, the row count and the rows of the file', async () => {
    await launchExport([0, 83])

    expect(screen.getByText('milkwell-pumps-2027-01-14.csv')).toBeOnTheScreen()
    expect(screen.getByText('2 pumps · Oct 23 – Jan 14')).toBeOnTheScreen()
    expect(screen.getByRole('row', { name: 'Time: Jan 14, 14:40, Left: 60, Right: 40, Total: 100' })).toBeOnTheScreen()
  })

  it.each([['7 days', 2], ['30 days', 4], ['All', 6]])('exports %s on the free version', async (preset, expectedRowCount) => {
    const app = await launchExport([0, 6, 7, 29, 30, 400])

    await pressControl('radio', preset)
    await pressButton('Share CSV')

    expect(readSharedRows(app)).toHaveLength(expectedRowCount)
  })

  it('exports a custom range', async () => {
    const app = await launchExport([1, 2, 20, 21])

    await pressControl('radio', 'Custom')
    await pressButton(/^From/)
    await pickDateTime('2026-12-25')
    await pressButton(/^To/)
    await pickDateTime('2027-01-12')
    await pressButton('Share CSV')

    expect(readSharedRows(app).map(row => row.Day)).toEqual(['2026-12-25', '2027-01-12'])
  })

  it('moves the start of a custom range to an end that precedes it', async () => {
    await launchExport([20])

    await pressControl('radio', 'Custom')
    await pressButton(/^To/)
    await pickDateTime('2026-12-25')

    expect(screen.getByText('milkwell-pumps-2026-12-25-to-2026-12-25.csv')).toBeOnTheScreen()
  })

  it('exports in another unit without changing the setting', async () => {
    const app = await launchExport()

    await pressControl('radio', 'oz')
    await pressButton('Share CSV')

    expect(readSharedRows(app)).toMatchObject([{ 'Total (oz)': '3.38' }])
    expect(app.readStoredLog().settings.unit).toBe('ml')
  })

  it('follows the decimal separator of the phone', async () => {
    const app = await launchApp({ path: '/export', locale: GERMAN_LOCALE, log: { sessions: [buildSession({ leftMl: 60.5 })] } })

    await pressButton('Share CSV')

    expect(readSharedRows(app, ';')).toMatchObject([{ 'Left (ml)': '60,5' }])
  })

  it.each([
    ['Feeds', { 'Amount (ml)': '90', 'Source': 'formula' }],
    ['Bags', { 'Volume (ml)': '120', 'Location': 'deep freezer' }],
  ])('exports %s', async (dataset, expectedRow) => {
    const log = { feeds: [buildFeed({ amountMl: 90, source: 'formula' })], bags: [buildBag({ volumeMl: 120, location: 'deep_freezer' })] }
    const app = await launchApp({ path: '/export', log })

    await pressControl('radio', dataset)
    await pressButton('Share CSV')

    expect(readSharedRows(app)).toMatchObject([expectedRow])
  })

  it.each([['feeds', 'Feeds'], ['unknown', 'Pumps']])('opens dataset=%s on %s', async (dataset, label) => {
    await launchApp({ path: `/export?dataset=${dataset}` })

    expect(screen.getByRole('radio', { name: label })).toBeChecked()
  })
})

describe('export states', () => {
  it('offers to add a pump, and nothing to share, for an empty log', async () => {
    await launchExport([])

    expect(screen.getByRole('button', { name: 'Add a pump' })).toBeOnTheScreen()
    expect(screen.queryByRole('button', { name: 'Share CSV' })).not.toBeOnTheScreen()
  })

  it('leads from an empty range to all dates', async () => {
    await launchExport([10])
    await pressControl('radio', '7 days')

    await pressButton('Show all dates')

    expect(screen.getByText('1 pump · Jan 4')).toBeOnTheScreen()
  })

  it('does not claim that a shared file was sent', async () => {
    await launchExport()

    await pressButton('Share CSV')

    expect(screen.getByText('If you chose an app, check there that the file arrived.')).toBeOnTheScreen()
  })

  it.each([
    ['disk_full', /out of space/],
    ['write_failed', /Couldn’t write the file/],
    ['sharing_unavailable', /Sharing isn’t available/],
  ] as const)('explains %s', async (error, expectedMessage) => {
    const app = await launchExport()
    app.services.files.shareFile.mockResolvedValue(createFailure(error))

    await pressButton('Share CSV')

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage)
  })

  it('clears the error when a second attempt succeeds', async () => {
    const app = await launchExport()
    app.services.files.shareFile.mockResolvedValueOnce(createFailure('disk_full'))
    await pressButton('Share CSV')

    await pressButton('Share CSV')

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen()
  })

  it('confirms a file that was saved to a directory', async () => {
    await launchExport()

    await pressButton('Save to a folder')

    expect(screen.getByText('Saved to the folder you chose.')).toBeOnTheScreen()
  })

  it('clears the confirmation when an option changes', async () => {
    await launchExport()
    await pressButton('Save to a folder')

    await pressControl('radio', 'oz')

    expect(screen.queryByText('Saved to the folder you chose.')).not.toBeOnTheScreen()
  })

  it('opens one share sheet on a double tap', async () => {
    const app = await launchExport()
    const button = screen.getByRole('button', { name: 'Share CSV' })

    await act(async () => {
      fireEvent.press(button)
      fireEvent.press(button)
    })

    expect(app.services.files.shareFile).toHaveBeenCalledTimes(1)
  })

  it('shows the progress of a slow export', async () => {
    await launchExport([0, 31, 62, 93])

    await startSlowExport()

    expect(screen.getByRole('progressbar', { name: 'Preparing your file' })).toHaveAccessibilityValue({ now: 25 })
  })

  it('shares nothing when a slow export is cancelled', async () => {
    const app = await launchExport([0, 31, 62, 93])
    await startSlowExport()

    await pressButton('Cancel')
    await advanceTime(SECOND_MS)

    expect(screen.getByText('Cancelled. No file was made.')).toBeOnTheScreen()
    expect(app.services.files.shareFile).not.toHaveBeenCalled()
  })

  it('shares nothing when the user leaves during a slow export', async () => {
    const app = await launchExport([0, 31, 62, 93])
    await startSlowExport()

    await pressButton('Back')
    await advanceTime(SECOND_MS)

    expect(app.services.files.shareFile).not.toHaveBeenCalled()
  })

  it('clears exports older than a day after launch', async () => {
    const app = await launchApp()

    await advanceTime(MAINTENANCE_DELAY_MS)

    expect(app.services.files.deleteSharedFiles).toHaveBeenCalledWith(NOW_MS - DAY_MS)
  })
})
