import { downloadFile } from '../support/files'
import { expect, test } from '../support/fixtures'

const PURCHASE_LABEL = 'Get Premium · $9.99'

test('day 31 is hidden on the free version, still exported, and back after a purchase', async ({ app, page }) => {
  await app.openApp('empty,day-31', '/history')
  await expect(app.getText('Pumped on day 30')).toBeVisible()
  await expect(app.getText('Pumped on day 31')).toHaveCount(0)

  await app.pressButton('Export')
  const file = await downloadFile(page, 'Share CSV')
  expect(file.text).toContain('Pumped on day 31')
  await app.pressButton('Back')

  await app.pressButton('See all with Premium')
  await app.pressButton(PURCHASE_LABEL)
  await expect(app.getText('Pumped on day 31')).toBeVisible()
})

test('a purchase survives a relaunch', async ({ app }) => {
  await app.openApp('empty,release-banner')
  await app.pressButton('See Premium')
  await app.pressButton(PURCHASE_LABEL)

  await app.relaunchApp('/settings')

  await expect(app.getText('Purchased. Thank you!')).toBeVisible()
})
