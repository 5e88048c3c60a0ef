import { expect, test } from '../support/fixtures'

test('the start link starts the timer before first run', async ({ app, page }) => {
  await app.openApp('first-run', '/pump/start')

  await expect(page.getByRole('timer')).toBeVisible()
})

test('the start link opens a running timer', async ({ app }) => {
  await app.openApp('empty,running-timer', '/pump/start')

  await expect(app.getInput('Left amount')).toHaveValue('60')
})

test('the start link keeps the timer hidden until the app is unlocked', async ({ app, page }) => {
  await app.openApp('empty,premium,locked', '/pump/start')
  await expect(page.getByRole('timer')).toHaveCount(0)

  await app.pressButton('Unlock')

  await expect(page.getByRole('timer')).toBeVisible()
})

test('a reload after saving does not replay the start link', async ({ app, page }) => {
  await app.openApp('empty', '/pump/start')
  await app.enterText('Left amount', '60')
  await app.pressButton('Stop')
  await app.pressButton('Save')

  await page.reload()

  await expect(page.getByRole('button', { name: 'Start Pump' })).toBeVisible()
})

test('Settings leads to adding the tile', async ({ app }) => {
  await app.openApp('empty', '/settings')

  await app.pressButton('Widget and quick start')
  await app.pressControl('radio', 'Quick Settings')
  await app.pressButton('Add tile')

  await expect(app.getText('Tile added to Quick Settings')).toBeVisible()
})
