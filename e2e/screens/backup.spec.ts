import { readFileSync } from 'node:fs'

import { pickFile } from '../support/files'
import { test } from '../support/fixtures'
import { simulateSlowJobs } from '../support/slow-jobs'

const BACKUP_TEXT = readFileSync('test/fixtures/backup-v1.json', 'utf8')

test('backup', async ({ app, checkScreen }) => {
  await app.openApp('demo,backup-recent', '/backup')
  await app.getText('Daily backup').waitFor()
  await checkScreen('backup')
})

test('backup suggestion', async ({ app, checkScreen }) => {
  await app.openApp('demo,backup-overdue')
  await checkScreen('home-backup-suggestion')
})

test('restore on a new phone', async ({ app, page, checkScreen }) => {
  await app.openApp('empty', '/backup')
  await checkScreen('backup-empty')
  await pickFile(page, 'Choose a backup file', BACKUP_TEXT.slice(0, 500))
  await checkScreen('restore-refused')
  await pickFile(page, 'Choose another file', BACKUP_TEXT)
  await checkScreen('restore-empty-log')
})

test('restore over a longer log', async ({ app, page, checkScreen }) => {
  await app.openApp('two-years', '/backup')
  await pickFile(page, 'Choose a backup file', BACKUP_TEXT)
  await page.getByRole('table').waitFor()
  await checkScreen('restore-removes-records')
  await simulateSlowJobs(page)
  await app.pressButton('Replace all my data')
  await page.getByRole('progressbar', { name: 'Restoring your log' }).waitFor()
  await checkScreen('restore-progress')
})

test('unreadable data', async ({ app, checkScreen }) => {
  await app.openApp('demo,damaged-log')
  await checkScreen('home-unreadable-data')
  await app.pressButton('Review')
  await checkScreen('restore-confirmation')
  await app.pressButton('Replace all my data')
  await checkScreen('backup-restored')
})
