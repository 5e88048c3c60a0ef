import { expect, test } from '../support/fixtures'

test('a link opens only after unlocking', async ({ app }) => {
  await app.openApp('demo,premium,locked', '/storage-guide')
  await expect(app.getText('Milkwell is locked')).toBeVisible()
  await expect(app.getText('Storage guide')).toHaveCount(0)

  await app.pressButton('Unlock')

  await expect(app.getText('Storage guide')).toBeVisible()
})
