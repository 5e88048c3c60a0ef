import { expect, test } from '../support/fixtures'

test('a power pump survives a kill and saves 40 minutes of pumping', async ({ app, page }) => {
  await app.openApp('empty')
  await app.pressButton('Start Pump')
  await app.pressControl('switch', 'Power pump')
  await page.clock.fastForward('25:00')

  await app.relaunchApp()
  await expect(app.getText('left in rest 1 of 2')).toBeVisible()
  await page.clock.fastForward('35:00')
  await app.pressButton('Stop')
  await app.pressButton('Save')

  await expect(app.getText('1 pump · 40 min')).toBeVisible()
})

for (const scenario of ['running-timer', 'power-pump']) {
  test(`the timer of ${scenario} fits 320×568 without scrolling`, async ({ app, page }) => {
    await page.setViewportSize({ width: 320, height: 568 })

    await app.openApp(`empty,${scenario}`, '/pump')

    await expect(page.getByRole('radio', { name: 'Both' })).toBeInViewport({ ratio: 1 })
    await expect(app.getInput('Left amount')).toBeInViewport({ ratio: 1 })
  })
}
