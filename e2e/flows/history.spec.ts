import { expect, test } from '../support/fixtures'
import { scrollToEnd } from '../support/scrolling'

test('history loads every month as it scrolls', async ({ app }) => {
  await app.openApp('demo,log-gaps,premium', '/history')

  await scrollToEnd(app.getText('Fri, Oct 23'))

  await expect(app.getText('See all with Premium')).toBeHidden()
})

test('a deleted pump returns to History with Undo', async ({ app }) => {
  await app.openApp('demo', '/history')
  await app.pressButton(/^11:20 AM, 105/)
  await app.pressButton('Delete pump')
  await app.pressButton('Delete pump and milk')
  await expect(app.getText('295 ml')).toBeVisible()

  await app.pressButton('Undo')

  await expect(app.getText('400 ml')).toBeVisible()
})

test('a custom tag survives a kill and marks its day in Stats', async ({ app, page }) => {
  await app.openApp('demo', '/history')
  await app.pressButton(/^Tags for Yesterday/)
  await app.enterText('Your own tag', 'Teething')
  await app.pressButton('Done')

  await app.relaunchApp('/stats')

  await expect(page.getByRole('button', { name: /^Wednesday, January 13, 780\sml, Teething$/ })).toBeVisible()
})
