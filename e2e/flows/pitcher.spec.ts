import { expect, test } from '../support/fixtures'

import type { AppDriver } from '../support/app'

async function addMilk(app: AppDriver, amount: string) {
  await app.pressButton('Add milk')
  await app.enterText('Left amount', amount)
  await app.pressButton('Save')
}

test('acceptance check 7: three pitcher entries are portioned into two fridge bags', async ({ app, page }) => {
  await app.openApp('empty')
  await app.pressButton(/^Pitcher,/)
  await addMilk(app, '80')
  await addMilk(app, '80')
  await addMilk(app, '80')

  await app.pressButton('Portion into bags')
  await app.pressButton('Create 2 bags')

  await expect(app.getText('Your pitcher is empty')).toBeVisible()
  await app.pressButton('Back')
  await app.pressControl('tab', 'Stash')
  await expect(page.getByRole('radio', { name: /^Fridge/ })).toBeChecked()
  await expect(page.getByRole('button', { name: /^120\sml/ })).toHaveCount(2)
})
