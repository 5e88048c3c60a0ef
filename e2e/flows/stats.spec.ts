import { expect, test } from '../support/fixtures'

test('a tap on the supply chart shows that day', async ({ app, page }) => {
  await app.openApp('demo,premium', '/stats')
  await app.pressControl('radio', 'Trends')

  await page.getByRole('img', { name: /^Supply/ }).click()

  await expect(app.getText('Dec 3 · 7-day average')).toBeVisible()
})
