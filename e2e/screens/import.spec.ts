import { readFileSync } from 'node:fs'

import { pickFile } from '../support/files'
import { test } from '../support/fixtures'
import { scrollToEnd } from '../support/scrolling'
import { simulateSlowJobs } from '../support/slow-jobs'

const HUCKLEBERRY_TEXT = readFileSync('test/fixtures/import/huckleberry.csv', 'utf8')

const INVALID_ROWS_TEXT = `My pumping log

Date;Time;Left;Right;Mood
11/12/2026;4:15 AM;3;2,5;tired
;8:00 AM;2,5;2,5;
;11:30;2;2;
;3:00 PM;spilled most of it on the way to the fridge;2;
12/12/2026;4:30 AM;;;
;8:10 AM;3;2,75;
Total;;10,5;11,75;`

function buildTwoYearSheet() {
  const rows = Array.from({ length: 5840 }, (_, index) => `${new Date(Date.UTC(2025, 0, 10, index * 3)).toISOString()},115,105`)
  return ['Time,Left (ml),Right (ml)', ...rows].join('\n')
}

test('import from another app', async ({ app, page, checkScreen }) => {
  await app.openApp('empty', '/import')
  await checkScreen('import')
  await pickFile(page, 'Choose a CSV file', HUCKLEBERRY_TEXT)
  await page.getByRole('table').waitFor()
  await checkScreen('import-preview')
  await app.pressButton('Import 4 pumps')
  await checkScreen('import-done')
  await app.relaunchApp('/import')
  await pickFile(page, 'Choose a CSV file', HUCKLEBERRY_TEXT)
  await app.getText('Nothing new to import').waitFor()
  await checkScreen('import-nothing-new')
})

test('import with questions and skipped rows', async ({ app, page, checkScreen }) => {
  await app.openApp('empty,oz,premium', '/import')
  await pickFile(page, 'Choose a CSV file', INVALID_ROWS_TEXT)
  await app.getText('Is 3 in ml or oz?').waitFor()
  await checkScreen('import-questions')
  await app.pressControl('radio', 'Dec 11')
  await app.pressControl('radio', 'oz')
  await checkScreen('import-answered')
  await scrollToEnd(app.getText('All problem rows'))
  await checkScreen('import-warnings')
  await app.pressButton(/^All problem rows/)
  await checkScreen('import-skipped-rows')
})

test('import of unusable files', async ({ app, page, checkScreen }) => {
  await app.openApp('empty', '/import')
  await pickFile(page, 'Choose a CSV file', 'PK\x03\x04\0')
  await app.getText('This file isn’t UTF-8 text').waitFor()
  await checkScreen('import-refused')
  await pickFile(page, 'Choose another file', 'Date,Time,ml\n1/13,04:15,90')
  await app.getText('No pumps could be read').waitFor()
  await checkScreen('import-no-valid-rows')
})

test('import of two years', async ({ app, page, checkScreen }) => {
  await app.openApp('empty', '/import')
  await pickFile(page, 'Choose a CSV file', buildTwoYearSheet())
  await page.getByRole('table').waitFor()
  await checkScreen('import-large')
  await app.pressButton('Close')
  await simulateSlowJobs(page)
  await pickFile(page, 'Choose a CSV file', buildTwoYearSheet())
  await page.getByText(/^\d+%$/).waitFor()
  await checkScreen('import-progress')
})
