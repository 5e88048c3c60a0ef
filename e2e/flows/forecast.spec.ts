import { expect, test } from '../support/fixtures'

test('freezing an expiring bag prevents its loss, and Undo restores the forecast', async ({ app }) => {
  await app.openApp('empty,fridge-bags')
  await app.pressButton(/Set daily need/)
  await app.enterText('Amount', '180')
  await app.pressButton('Save')
  await app.pressButton(/Milk left/)
  // At 7.5 ml an hour, the last bag is reached after 520 ml, at 69.3 h, and expires at 92.5 h: 180 - 174 ml remains.
  await expect(app.getText(/^6\sml expires/)).toBeVisible()

  await app.pressButton('Freeze these')
  await expect(app.getText('All of your milk gets used before it expires.')).toBeVisible()

  await app.pressButton('Undo')
  await expect(app.getText(/^6\sml expires/)).toBeVisible()
})

test('the weaning estimate is unlocked, planned and remembered', async ({ app }) => {
  await app.openApp('empty,daily-need,fridge-bags,620-ml-supply', '/forecast')
  await app.pressButton(/^When can I stop/)
  await app.pressButton('Unlock the estimate')
  await app.pressButton(/^Get Premium/)
  await app.pressButton('Choose a date')
  await app.pressButton(/^Milk until/)
  await app.pickDateTime('2027-02-13')
  await app.enterText('Full daily intake', '500')
  await app.pressButton('Show estimate')

  await app.relaunchApp('/weaning')

  // (30.39 days × 500 - 700) / 620 = 23.38 days of pumping, which end on February 6.
  await expect(app.getText(/cover the last 7 days, through Feb 13/)).toBeVisible()
})
