import { readFileSync } from 'node:fs'

import Papa from 'papaparse'

import { downloadFile, pickFile } from '../support/files'
import { expect, test } from '../support/fixtures'

function parseRowsWithoutDestination(text: string) {
  return Papa.parse<Record<string, string>>(text, { header: true }).data.map(({ Destination, ...cells }) => cells)
}

test('a Baby Buddy export reaches History after the unit is chosen, and Undo removes it', async ({ app, page }) => {
  await app.openApp('empty', '/history')
  await app.pressButton('Import from another app')
  await pickFile(page, 'Choose a CSV file', readFileSync('test/fixtures/import/baby-buddy.csv', 'utf8'))
  await app.pressControl('radio', 'oz')

  await app.pressButton('Import 3 pumps')
  await expect(app.getText('At the office')).toBeVisible()

  await app.pressButton('Undo')
  await expect(app.getText('No pumps yet')).toBeVisible()
})

test('an export adds nothing to the log that it came from', async ({ app, page }) => {
  await app.openApp('demo,oz', '/export')
  const file = await downloadFile(page, 'Share CSV')
  await app.relaunchApp('/import')

  await pickFile(page, 'Choose a CSV file', file.text)

  await expect(app.getText('Nothing new to import')).toBeVisible()
})

test('an imported export survives a relaunch and exports the same rows', async ({ app, page }) => {
  const text = readFileSync('test/fixtures/import/milkwell.csv', 'utf8')
  await app.openApp('empty', '/import')
  await pickFile(page, 'Choose a CSV file', text)
  await app.pressButton('Import 4 pumps')
  await page.getByRole('heading', { name: 'History' }).waitFor()
  await app.relaunchApp('/export')

  const file = await downloadFile(page, 'Share CSV')

  expect(parseRowsWithoutDestination(file.text)).toEqual(parseRowsWithoutDestination(text))
})
