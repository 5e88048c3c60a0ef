import { expect, test } from '../support/fixtures'

import type { AppDriver } from '../support/app'

async function addPumps(app: AppDriver, amountTexts: string[]) {
  for (const amountText of amountTexts) {
    await app.pressButton('Add')
    await app.enterText('Left amount', amountText)
    await app.pressButton('Save')
  }
}

test('a timer across the end of daylight saving lasts 20 min', async ({ app, page }) => {
  await app.openApp('empty', '/', Date.parse('2026-11-01T01:50-04:00'))

  await app.pressButton('Start Pump')
  await page.clock.fastForward('20:00')
  await app.pressButton('Stop')
  await app.pressButton('Save')

  await expect(app.getText('1 pump · 20 min')).toBeVisible()
})

test('a locked phone adds its 15 min to the timer', async ({ app, page }) => {
  await app.openApp('empty')
  await app.pressButton('Start Pump')

  await page.clock.fastForward('15:00')

  await expect(page.getByRole('timer')).toHaveText(/^15:/)
})

test('a pause is left out of the duration', async ({ app, page }) => {
  await app.openApp('empty')

  await app.pressButton('Start Pump')
  await page.clock.fastForward('10:00')
  await app.pressButton('Pause')
  await page.clock.fastForward('05:00')
  await app.pressButton('Resume')
  await page.clock.fastForward('10:00')
  await app.pressButton('Stop')
  await app.pressButton('Save')

  await expect(app.getText('1 pump · 20 min')).toBeVisible()
})

test('a start corrected from 11:35 to 11:30 shows 5 min', async ({ app, page }) => {
  await app.openApp('empty', '/', Date.parse('2027-01-14T11:35-05:00'))
  await app.pressButton('Start Pump')

  await app.pressButton(/^Started/)
  await app.pickDateTime('11:30')

  await expect(page.getByRole('timer')).toHaveText(/^5:/)
})

test('an end of 00:10 after a start of 23:50 counts 20 min on the start day', async ({ app }) => {
  await app.openApp('empty', '/', Date.parse('2027-01-14T23:50-05:00'))
  await app.pressButton('Start Pump')
  await app.pressButton('Stop')

  await app.pressButton(/^Time/)
  await app.pressButton(/^End/)
  await app.pickDateTime('00:10')
  await app.pressButton('Done')
  await app.pressButton('Save')

  await expect(app.getText('1 pump · 20 min')).toBeVisible()
})

test('a pump at 00:30 counts on Monday when the day starts at 3 AM', async ({ app }) => {
  await app.openApp('empty', '/settings', Date.parse('2027-01-12T00:50-05:00'))
  await app.pressButton(/^Day starts at/)
  await app.pressControl('radio', '3 AM')
  await app.pressControl('tab', 'Home')

  await addPumps(app, ['90'])

  await expect(app.getText('Monday, January 11')).toBeVisible()
  await expect(app.getText('90 ml')).toBeVisible()
})

test('5.5, 3.3 and 4.4 oz add up to 13.2 oz', async ({ app }) => {
  await app.openApp('empty,oz')

  await addPumps(app, ['5.5', '3.3', '4.4'])

  await expect(app.getText('13.2 oz')).toBeVisible()
})

test('ten pumps of 45 ml are all on Home', async ({ app, page }) => {
  await app.openApp('empty')

  await addPumps(app, Array.from({ length: 10 }, () => '45'))

  await expect(app.getText('450 ml')).toBeVisible()
  await expect(page.getByRole('img', { name: /(?: 45\sml at [^,]+,?){10}$/ })).toBeVisible()
})

test('2.25 oz stays 66.54 ml when only the note is edited', async ({ app, page }) => {
  await app.openApp('empty,oz')
  await addPumps(app, ['2.25'])

  await app.pressButton(/^Last pump/)
  await app.pressButton(/^Note/)
  await app.enterText('Note', 'Sore')
  await app.pressButton('Done')
  await app.pressButton('Save')

  const sessions = await page.evaluate(() => JSON.parse(localStorage.getItem('sessions/2027-01')))
  expect(sessions).toMatchObject([{ leftMl: 66.54, note: 'Sore' }])
})
