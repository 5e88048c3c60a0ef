import Papa from 'papaparse'

import { downloadFile } from '../support/files'
import { expect, test } from '../support/fixtures'

function parseCsvRows(text: string) {
  return Papa.parse<Record<string, string>>(text, { header: true, skipEmptyLines: true }).data
}

test('acceptance check 12: the CSV has one row per session with time, left, right, total and tags', async ({ app, page }) => {
  await app.openApp('demo,stopped-draft')
  await app.pressButton('Save')
  await app.pressControl('tab', 'History')

  await app.pressButton(/^Export/)
  const file = await downloadFile(page, 'Share CSV')

  const rows = parseCsvRows(file.text)
  expect(file.name).toBe('milkwell-pumps-2027-01-14.csv')
  expect(rows).toHaveLength(502)
  expect(rows.at(-1)).toMatchObject({
    'Start': '2027-01-14 14:20',
    'Left (ml)': '60',
    'Right (ml)': '70',
    'Total (ml)': '130',
    'Tags': 'little sleep',
  })
})

test('a note with quotes, a comma, a line break, emoji and right-to-left text arrives as typed', async ({ app, page }) => {
  const note = 'Slow, "then fine"\n🍼 חלב حليب'
  await app.openApp('empty,stopped-draft')
  await app.pressButton(/^Note/)
  await app.enterText('Note', note)
  await app.pressButton('Done')
  await app.pressButton('Save')
  await app.relaunchApp('/export')

  const file = await downloadFile(page, 'Share CSV')

  expect(parseCsvRows(file.text)).toMatchObject([{ Note: note }])
})

test.describe('in a region with a decimal comma', () => {
  test.use({ locale: 'de-DE' })

  test('the CSV has semicolons and decimal commas', async ({ app, page }) => {
    await app.openApp('empty,oz,stopped-draft')
    await app.pressButton('Save')
    await app.relaunchApp('/export')

    const file = await downloadFile(page, 'Share CSV')

    expect(file.text).toContain(';both;2,03;2,37;4,4;bag;')
  })
})
