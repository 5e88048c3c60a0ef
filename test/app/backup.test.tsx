import { act, fireEvent, screen } from '@testing-library/react-native'

import { createFailure, createSuccess } from '@/domain/result'
import { DAY_MS, MINUTE_MS } from '@/domain/time'
import { MAINTENANCE_DELAY_MS } from '@/stores/subscribers/backup-subscriber'
import versionOneBackup from '@test/fixtures/backup-v1.json'
import { pressAndroidBackAfter } from '@test/support/android-back'
import { advanceTime, launchApp, pressButton } from '@test/support/app'
import { buildBag, buildBags, buildRunningDraft, buildSession, NOW_MS } from '@test/support/builders'
import { buildBackupText } from '@test/support/file-contents'
import { simulateSlowJobs } from '@test/support/slow-jobs'

const BACKUP_TEXT = JSON.stringify(versionOneBackup)
const SUGGESTION_TEXT = 'No backup for 30 days.'
const DATA_LOSS_PATTERN = /Some saved data couldn’t be read/

function launchWithSession(path: string) {
  return launchApp({ path, log: { sessions: [buildSession({ id: 'current' })] } })
}

async function launchWithDailyBackup() {
  const app = await launchWithSession('/')
  await advanceTime(MAINTENANCE_DELAY_MS)
  return app
}

async function chooseFile(app, text: string) {
  app.services.files.pickTextFile.mockResolvedValue(createSuccess({ name: 'backup.json', text }))
  await pressButton(/^Choose a backup file/)
}

function readSessionIds(app) {
  return app.readStoredLog().sessions.map(session => session.id)
}

describe('backup', () => {
  it('shares the whole history as one JSON file on the free version', async () => {
    const sessions = [buildSession({ startedAt: NOW_MS - 400 * DAY_MS }), buildSession()]
    const app = await launchApp({ path: '/backup', log: { sessions } })

    await pressButton('Share backup')

    const [file] = app.services.files.shareFile.mock.lastCall
    expect(file).toMatchObject({ name: 'milkwell-backup-2027-01-14.json', mimeType: 'application/json' })
    expect(JSON.parse(file.text)).toMatchObject({ formatVersion: 1, sessions })
  })

  it.each(['Share backup', 'Save to a folder'])('shows the date in Settings after %s', async (label) => {
    const app = await launchWithSession('/backup')
    await pressButton(label)

    await app.relaunchApp({ path: '/settings', afterMs: 3 * DAY_MS })

    expect(screen.getByRole('button', { name: /^Backup and restore/ })).toHaveTextContent(/Jan 14/)
  })

  it('records no date when the file could not be written', async () => {
    const app = await launchWithSession('/backup')
    app.services.files.shareFile.mockResolvedValue(createFailure('disk_full'))

    await pressButton('Share backup')

    expect(screen.getByText('None yet')).toBeOnTheScreen()
  })
})

describe('backup suggestion', () => {
  it('does not appear before 30 days have passed', async () => {
    const app = await launchWithDailyBackup()

    await app.suspendApp(29 * DAY_MS)

    expect(screen.queryByText(SUGGESTION_TEXT)).not.toBeOnTheScreen()
  })

  it('appears after 30 days, and disappears once a backup is made', async () => {
    const app = await launchWithDailyBackup()
    await app.suspendApp(30 * DAY_MS)

    await pressButton('Back up')
    await pressButton('Share backup')
    await pressButton('Back')

    expect(screen.queryByText(SUGGESTION_TEXT)).not.toBeOnTheScreen()
  })

  it.each([[29, 0], [31, 1]])('%i days after a dismissal, appears %i times', async (elapsedDays, expectedCount) => {
    const app = await launchWithDailyBackup()
    await app.suspendApp(30 * DAY_MS)
    await pressButton('Dismiss')

    await app.relaunchApp({ afterMs: elapsedDays * DAY_MS })

    expect(screen.queryAllByText(SUGGESTION_TEXT)).toHaveLength(expectedCount)
  })
})

describe('restore', () => {
  it('shows what the backup holds beside what it replaces', async () => {
    const app = await launchWithSession('/backup')

    await chooseFile(app, BACKUP_TEXT)

    expect(screen.getByRole('row', { name: /Pumps, This phone: 1, Backup: 3/ })).toBeOnTheScreen()
    expect(screen.getByRole('row', { name: /Milk in stash, This phone: 0\sml, Backup: 435\sml/ })).toBeOnTheScreen()
    expect(screen.getByRole('alert')).toHaveTextContent('Restoring removes 1 record that this backup doesn’t have.')
  })

  it('replaces all data after the confirmation', async () => {
    const app = await launchWithSession('/backup')
    await chooseFile(app, BACKUP_TEXT)

    await pressButton('Replace all my data')

    const { format, formatVersion, createdAt, bags, ...documents } = versionOneBackup
    expect(app.readStoredLog()).toMatchObject({ ...documents, archivedBags: bags.slice(0, 1), bags: bags.slice(1) })
    expect(screen.getByText('Backup restored')).toBeOnTheScreen()
  })

  it('changes nothing when the confirmation is closed', async () => {
    const app = await launchWithSession('/backup')
    await chooseFile(app, BACKUP_TEXT)

    await pressButton('Close')

    expect(readSessionIds(app)).toEqual(['current'])
  })

  it('returns from the confirmation to the backup screen with Android’s Back', async () => {
    const app = await launchWithSession('/backup')

    await pressAndroidBackAfter(() => chooseFile(app, BACKUP_TEXT))

    expect(screen.getByRole('heading', { name: 'Backup and restore' })).toBeOnTheScreen()
  })

  it('stays on the backup screen when the picker is cancelled', async () => {
    await launchWithSession('/backup')

    await pressButton(/^Choose a backup file/)

    expect(screen.getByRole('heading', { name: 'Backup and restore' })).toBeOnTheScreen()
  })

  it('is reversed by restoring the backup made before it', async () => {
    const app = await launchWithSession('/backup')
    await chooseFile(app, BACKUP_TEXT)
    await pressButton('Replace all my data')

    await pressButton(/^Before a restore/)
    await pressButton('Replace all my data')

    expect(readSessionIds(app)).toEqual(['current'])
  })

  it('keeps a running timer', async () => {
    const sessionDraft = buildRunningDraft({ startedAt: NOW_MS - 5 * MINUTE_MS, leftAmount: 60 })
    const app = await launchApp({ path: '/backup', log: { sessionDraft } })
    await chooseFile(app, BACKUP_TEXT)

    await pressButton('Restore this backup')

    expect(app.readStoredLog().sessionDraft).toEqual(sessionDraft)
  })

  it('restores more bags than the free version can add', async () => {
    const app = await launchApp({ path: '/backup' })
    await chooseFile(app, buildBackupText({ bags: buildBags(25) }))

    await pressButton('Restore this backup')

    expect(app.readStoredLog().bags).toHaveLength(25)
  })

  it('warns that an expiry will be shortened', async () => {
    const app = await launchApp({ path: '/backup' })

    await chooseFile(app, buildBackupText({ bags: [buildBag({ expiresAt: NOW_MS + 30 * DAY_MS })] }))

    expect(screen.getByRole('alert')).toHaveTextContent(/later than the storage limits allow/)
  })

  it('shows the progress of a slow restore', async () => {
    const app = await launchWithSession('/backup')
    await chooseFile(app, BACKUP_TEXT)
    simulateSlowJobs()

    await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Replace all my data' })))

    expect(screen.getByRole('progressbar', { name: 'Restoring your log' })).toBeOnTheScreen()
  })

  it.each([
    [/This file is empty/, ''],
    [/This file is incomplete/, BACKUP_TEXT.slice(0, 500)],
    [/This isn’t a Milkwell backup/, 'Day,Start,End'],
    [/from a newer version of Milkwell/, JSON.stringify({ ...versionOneBackup, formatVersion: 2 })],
    [/missing or impossible in pump 1 \(leftMl\)/, buildBackupText({ sessions: [buildSession({ leftMl: 900 })] })],
    [/missing or impossible in the settings \(unit\)/, JSON.stringify({ ...versionOneBackup, settings: {} })],
    [/missing or impossible in the file \(feeds\)/, JSON.stringify({ ...versionOneBackup, feeds: null })],
    [/It holds bag 2 twice/, buildBackupText({ bags: buildBags(2, { id: 'same' }) })],
  ])('refuses a file with the message %s, and changes nothing', async (expectedMessage, text) => {
    const app = await launchWithSession('/backup')

    await chooseFile(app, text)

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen()
    expect(readSessionIds(app)).toEqual(['current'])
  })

  it('refuses a file above 50 MB', async () => {
    const app = await launchWithSession('/backup')
    app.services.files.pickTextFile.mockResolvedValue(createFailure('too_large'))

    await pressButton(/^Choose a backup file/)

    expect(app.services.files.pickTextFile).toHaveBeenCalledWith(50 * 1024 * 1024)
    expect(screen.getByText(/up to 50 MB/)).toBeOnTheScreen()
  })

  it('changes nothing when the current log cannot be backed up first', async () => {
    const app = await launchWithSession('/backup')
    app.services.files.writeBackupFile.mockResolvedValue(createFailure('disk_full'))
    await chooseFile(app, BACKUP_TEXT)

    await pressButton('Replace all my data')

    expect(screen.getByText('Your phone is out of space')).toBeOnTheScreen()
    expect(readSessionIds(app)).toEqual(['current'])
  })
})

describe('automatic backup', () => {
  it('is not written during launch', async () => {
    const app = await launchWithSession('/')

    await advanceTime(MAINTENANCE_DELAY_MS - 1)

    expect(app.services.files.writeBackupFile).not.toHaveBeenCalled()
  })

  it('is offered on the backup screen for each day of use', async () => {
    const app = await launchWithSession('/backup')
    await advanceTime(MAINTENANCE_DELAY_MS)

    await app.suspendApp(DAY_MS)
    await advanceTime(MAINTENANCE_DELAY_MS)

    expect(screen.getAllByRole('button', { name: /^Daily backup/ })).toHaveLength(2)
  })

  it('is offered on Home when stored data is unreadable', async () => {
    const app = await launchWithDailyBackup()
    app.services.keyValueStore.setValue('sessions/2027-01', '[{"id":')
    await app.relaunchApp()
    await screen.findByText(DATA_LOSS_PATTERN)

    await pressButton('Review')
    await pressButton('Restore this backup')

    expect(readSessionIds(app)).toEqual(['current'])
    expect(screen.queryByText(DATA_LOSS_PATTERN)).not.toBeOnTheScreen()
  })

  it('is offered after first run when all stored data was lost', async () => {
    const app = await launchWithDailyBackup()
    app.services.keyValueStore.listKeys().forEach(app.services.keyValueStore.removeValue)
    await app.relaunchApp()

    await pressButton('Continue')
    await pressButton('I understand')

    expect(screen.getByText(/There’s a backup from Jan 14/)).toBeOnTheScreen()
  })

  it('falls back to the file picker when there is none', async () => {
    const app = await launchApp()
    app.services.keyValueStore.setValue('bags', '[{')
    await app.relaunchApp()

    await pressButton('Restore')

    expect(app.services.files.pickTextFile).toHaveBeenCalledTimes(1)
  })

  it('is not offered again once the notice is dismissed', async () => {
    const app = await launchWithDailyBackup()
    app.services.keyValueStore.setValue('bags', '[{')
    await app.relaunchApp()

    await pressButton('Dismiss')
    await app.relaunchApp()

    expect(screen.queryByText(DATA_LOSS_PATTERN)).not.toBeOnTheScreen()
  })
})
