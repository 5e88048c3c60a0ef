import { test } from '../support/fixtures'
import { simulateSlowJobs } from '../support/slow-jobs'

import type { AppDriver } from '../support/app'
import type { Page } from '@playwright/test'

async function startSlowExport(app: AppDriver, page: Page) {
  await app.openApp('two-years', '/export')
  await page.getByRole('table').waitFor()
  await simulateSlowJobs(page)
  await app.pressButton('Share CSV')
  await page.getByRole('progressbar', { name: 'Preparing your file' }).waitFor()
}

test('export', async ({ app, checkScreen }) => {
  await app.openApp('demo', '/export')
  await checkScreen('export')
  await app.pressButton('Share CSV')
  await checkScreen('export-shared')
  await app.pressControl('radio', 'Feeds')
  await app.pressButton('Save to a folder')
  await checkScreen('export-feeds-saved')
  await app.pressControl('radio', 'Bags')
  await checkScreen('export-bags')
})

test('export of a custom range', async ({ app, checkScreen }) => {
  await app.openApp('demo,oz', '/export')
  await app.pressControl('radio', 'Custom')
  await checkScreen('export-custom')
  await app.pressButton(/^To/)
  await app.pickDateTime('2026-09-01')
  await checkScreen('export-empty-range')
})

test('export of an empty log', async ({ app, checkScreen }) => {
  await app.openApp('empty', '/export')
  await checkScreen('export-empty')
})

test('export in progress', async ({ app, page, checkScreen }) => {
  await startSlowExport(app, page)
  await checkScreen('export-progress')
})

test('cancelled export', async ({ app, page, checkScreen }) => {
  await startSlowExport(app, page)
  await app.pressButton('Cancel')
  await app.getText('Cancelled. No file was made.').waitFor()
  await checkScreen('export-cancelled')
})

for (const scenario of ['disk-full', 'no-share-sheet']) {
  test(`export with ${scenario}`, async ({ app, checkScreen }) => {
    await app.openApp(`demo,${scenario}`, '/export')
    await app.pressButton('Share CSV')
    await checkScreen(`export-${scenario}`)
  })
}
