import { expect, test } from '../support/fixtures'

test('acceptance check 4: a feed uses up the oldest bag and draws on the next', async ({ app, page }) => {
  await app.openApp('empty,two-fridge-bags')
  await app.pressButton(/^Feed,/)
  await app.enterText('Amount', '150')
  await app.pressButton('Save')

  await app.pressControl('tab', 'Stash')

  await expect(page.getByRole('button', { name: /^70\sml.*Tue, Jan 12/ })).toBeVisible()
  await expect(page.getByRole('button', { name: /Mon, Jan 11/ })).toHaveCount(0)
})

test('the feed draft survives a kill', async ({ app }) => {
  await app.openApp('empty,two-fridge-bags', '/feed')
  await app.enterText('Amount', '260')
  await app.pressButton('Formula')

  await app.relaunchApp()

  await expect(app.getInput('Amount')).toHaveValue('220')
  await expect(app.getInput('Top-up amount')).toHaveValue('40')
})

test('a double tap on Save logs one feed', async ({ app, page }) => {
  await app.openApp('empty,expiring-pitcher', '/pitcher')
  await app.pressButton('Feed')
  await app.enterText('Amount', '100')

  await page.getByRole('button', { name: 'Save' }).dblclick()

  await expect(app.getText('750 ml')).toBeVisible()
})
