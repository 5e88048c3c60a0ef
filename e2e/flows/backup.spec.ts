import { downloadFile, pickFile } from '../support/files'
import { expect, test } from '../support/fixtures'

test('a downloaded backup restores the log on a new installation', async ({ app, page }) => {
  await app.openApp('demo', '/backup')
  const backupFile = await downloadFile(page, 'Share backup')
  await app.relaunchApp('/backup?scenario=empty')

  await pickFile(page, 'Choose a backup file', backupFile.text)
  await app.pressButton('Restore this backup')
  await expect(app.getText('Backup restored')).toBeVisible()
  await app.relaunchApp('/backup')

  const restoredFile = await downloadFile(page, 'Share backup')
  expect(JSON.parse(restoredFile.text)).toEqual({ ...JSON.parse(backupFile.text), createdAt: expect.any(Number) })
})

test('an unreadable month is recovered from the automatic backup', async ({ app }) => {
  await app.openApp('demo,damaged-log')

  await app.pressButton('Review')
  await app.pressButton('Replace all my data')
  await expect(app.getText('Backup restored')).toBeVisible()
  await app.relaunchApp('/export')

  await expect(app.getText('495 pumps · Oct 23 – Jan 13')).toBeVisible()
})
