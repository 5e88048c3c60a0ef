import { test } from '../support/fixtures'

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
  await app.openApp('demo', '/export')
  await page.getByRole('button', { name: 'Share CSV' }).click({ trial: true })
  // The first slice appears to take 400 ms, and the zero-delay timer that starts the second never fires.
  await page.evaluate(() => {
    const { setTimeout } = window
    let elapsedMs = performance.now()
    performance.now = () => elapsedMs += 400
    window.setTimeout = (handler, delayMs) => delayMs === 0 ? 0 : setTimeout(handler, delayMs)
    window.addEventListener('click', () => setTimeout(() => window.setTimeout = setTimeout, 0), { capture: true })
  })
  await app.pressButton('Share CSV')
  await page.getByRole('progressbar', { name: 'Preparing your file' }).waitFor()
  await checkScreen('export-progress')
})

for (const scenario of ['disk-full', 'no-share-sheet']) {
  test(`export with ${scenario}`, async ({ app, checkScreen }) => {
    await app.openApp(`demo,${scenario}`, '/export')
    await app.pressButton('Share CSV')
    await checkScreen(`export-${scenario}`)
  })
}
