import { expect, test } from '../support/fixtures'

import type { AppDriver } from '../support/app'

/** Saves the open Add Bag form with `volumeText`. */
async function saveBag(app: AppDriver, volumeText: string) {
  await app.enterText('Volume', volumeText)
  await app.pressButton('Save')
}

test('acceptance check 5: a fridge bag pumped 5 days ago is under Expired and not in days left', async ({ app }) => {
  await app.openApp('empty,daily-need,fridge-bags', '/stash')
  await app.pressButton('Add Bag')
  await app.pressButton(/^Pumped/)
  await app.pickDateTime('2027-01-09T14:40')
  await saveBag(app, '350')
  await app.pressButton('Save anyway')

  await app.pressControl('radio', 'Expired')

  await expect(app.getText(/^350\sml · Fridge$/)).toBeVisible()
  await expect(app.getText('1.0 days')).toBeVisible()
})

test('acceptance check 6: a 350 ml bag raises days left from 1.0 to 1.5', async ({ app }) => {
  await app.openApp('empty,daily-need,fridge-bags', '/stash')
  await expect(app.getText('1.0 days')).toBeVisible()

  await app.pressButton('Add Bag')
  await saveBag(app, '350')

  await expect(app.getText('1.5 days')).toBeVisible()
})

test('acceptance check 9: a 118 ml bag displays 4.0 oz after switching the unit', async ({ app, page }) => {
  await app.openApp('empty', '/bag')
  await saveBag(app, '118')

  await app.pressControl('tab', 'Settings')
  await app.pressControl('radio', 'oz')
  await app.pressControl('tab', 'Stash')

  await expect(page.getByRole('button', { name: /^4\.0\soz/ })).toBeVisible()
})

test('acceptance check 10: Add Bag at 20 bags shows the upgrade prompt and creates no bag', async ({ app }) => {
  await app.openApp('empty,20-frozen-bags', '/stash')

  await app.pressButton('Add Bag')

  await expect(app.getText('The free version holds 20 bags.')).toBeVisible()
  await app.relaunchApp()
  await expect(app.getText(/ in 20 bags$/)).toBeVisible()
})

test('the bag draft survives a kill', async ({ app }) => {
  await app.openApp('empty', '/bag')
  await app.enterText('Volume', '12,')

  await app.relaunchApp()

  await expect(app.getInput('Volume')).toHaveValue('12,')
})

test('packed bags count until they are fed', async ({ app }) => {
  await app.openApp('empty,daily-need,fridge-bags', '/stash')
  await app.pressButton('Pack for daycare')
  await app.enterText('Volume', '350')
  await app.pressButton('Confirm')
  await expect(app.getText('700 ml')).toBeVisible()

  await app.pressButton('Review')
  await app.pressButton('Fed')

  await expect(app.getText('330 ml')).toBeVisible()
})

test('the freezer half of 500 bags moves to the deep freezer at once', async ({ app }) => {
  await app.openApp('empty,premium,500-frozen-bags', '/stash')
  await app.pressButton('Select')
  await app.pressButton('Select all')

  await app.pressButton('Move')
  await app.pressControl('radio', 'Deep freezer')
  await app.pressButton('Move to Deep freezer')
  await app.pressControl('radio', 'Deep freezer')

  await expect(app.getText('500 bags · oldest first')).toBeVisible()
})

for (const tabName of ['Fridge', 'Freezer']) {
  test(`the first bag of the ${tabName} tab is visible at 320×568 without scrolling`, async ({ app, page }) => {
    await page.setViewportSize({ width: 320, height: 568 })
    await app.openApp('demo', '/stash')

    await app.pressControl('radio', tabName)

    await expect(page.getByRole('button', { name: /^\d+\sml(?! · Pitcher)/ }).first()).toBeInViewport({ ratio: 0.8 })
  })
}

for (const [reducedMotion, expectedCount] of [['no-preference', 1], ['reduce', 0]] as const) {
  test(`discarding a bag starts ${expectedCount} row animations with reducedMotion ${reducedMotion}`, async ({ app, page }) => {
    await page.emulateMedia({ reducedMotion })
    await app.openApp('empty,fridge-bags', '/stash')
    await app.pressButton(/^120\sml/)
    const animatedTexts = await page.evaluateHandle(() => {
      const texts: string[] = []
      document.addEventListener('animationstart', ({ target }) => texts.push((target as Element).textContent), { capture: true })
      return texts
    })

    await app.pressButton('Discard')

    await expect(page.getByText(/^120\sml$/)).toHaveCount(0)
    await expect.poll(async () => (await animatedTexts.jsonValue()).filter(text => /^120\smlTue/.test(text))).toHaveLength(expectedCount)
  })
}
