import { expect, test } from '../support/fixtures'

test('a new user gets from first run to a saved pump', async ({ app }) => {
  await app.openApp('first-run')
  await app.pressButton('Continue')
  await app.pressButton('I understand')

  await app.pressButton('Start Pump')
  await app.pressButton('Stop')
  await app.enterText('Left amount', '2,5')
  await app.pressButton('Save')

  await expect(app.getText('2.5 oz')).toBeVisible()
})

test('acceptance check 2: the draft survives a kill', async ({ app }) => {
  await app.openApp('empty')
  await app.pressButton('Start Pump')
  await app.enterText('Left amount', '60')

  await app.relaunchApp()

  await expect(app.getInput('Left amount')).toHaveValue('60')
})

test('acceptance check 3: a forgotten timer is saved with the chosen end', async ({ app, page }) => {
  await app.openApp('empty')
  await app.pressButton('Start Pump')
  await page.clock.fastForward('01:01:00')

  await app.pressButton(/^Ended at/)
  await app.pickDateTime('15:05')
  await app.pressButton('Set end time')
  await app.pressButton('Close')
  await app.pressButton('Discard changes')
  await app.pressButton(/^Last pump/)

  await expect(app.getText(/^2:40\sPM – 3:05\sPM/)).toBeVisible()
})

test('a double tap on Stop does not save the pump', async ({ app, page }) => {
  await app.openApp('empty,running-timer')

  await page.getByRole('button', { name: 'Stop' }).dblclick()

  await expect(app.getText('How much?')).toBeVisible()
})

test('a double tap on Save does not start another pump', async ({ app, page }) => {
  await app.openApp('empty,stopped-draft')

  await page.getByRole('button', { name: 'Save' }).dblclick()

  await expect(app.getText('1 pump · 20 min')).toBeVisible()
  await expect(app.getText('Start Pump')).toBeVisible()
})

test('typing in the middle of a note keeps the caret position', async ({ app, page }) => {
  await app.openApp('empty,stopped-draft')
  await app.pressButton(/^Note/)
  await app.enterText('Note', 'valves')

  await page.keyboard.press('Home')
  await page.keyboard.type('New ')

  await expect(app.getInput('Note')).toHaveValue('New valves')
})

test('an amount stays clear of its stepper buttons at a width of 360', async ({ app, page }) => {
  await page.setViewportSize({ width: 360, height: 640 })
  await app.openApp('empty,oz,stopped-draft')

  await app.enterText('Left amount', '2.25')

  const inputBox = await app.getInput('Left amount').boundingBox()
  const buttonBox = await page.getByRole('button', { name: 'Increase left amount' }).boundingBox()
  expect(inputBox.x + inputBox.width).toBeLessThanOrEqual(buttonBox.x + 1)
})

test.describe('Home at 320 by 568', () => {
  test.use({ viewport: { width: 320, height: 568 } })

  test('shows the time since the last pump on one line', async ({ app }) => {
    await app.openApp('demo')

    await expect(app.getText('3h 20m ago')).toHaveCSS('height', '24px')
  })

  test('keeps the ad banner away from Start Pump', async ({ app, page }) => {
    await app.openApp('demo,release-banner')

    const bannerBox = await page.getByRole('button', { name: 'See Premium' }).boundingBox()
    const startBox = await page.getByRole('button', { name: 'Start Pump' }).boundingBox()

    expect(startBox.y - bannerBox.y).toBeGreaterThan(200)
  })
})

for (const width of [320, 360, 375, 390]) {
  test(`the longest time since the last pump is not truncated at width ${width}`, async ({ app, page }) => {
    await page.setViewportSize({ width, height: 740 })
    await app.openApp('demo')

    await page.clock.fastForward('17:24:00')

    expect(await app.getText('20h 44m ago').evaluate(node => node.scrollWidth - node.clientWidth)).toBe(0)
  })
}
