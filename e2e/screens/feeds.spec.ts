import { test } from '../support/fixtures'

test('log feed', async ({ app, checkScreen, page }) => {
  await app.openApp('empty,two-fridge-bags', '/feed')
  await checkScreen('feed-blank')
  await app.enterText('Amount', '150')
  await checkScreen('feed')
  await app.enterText('Amount', '260')
  await checkScreen('feed-shortfall')
  await app.pressButton('Formula')
  await page.getByRole('button', { name: 'Remove top-up' }).scrollIntoViewIfNeeded()
  await checkScreen('feed-top-up')
})

test('feed from a mixed stash', async ({ app, checkScreen }) => {
  await app.openApp('demo', '/feed')
  await app.pressControl('radio', 'Stash')
  await app.enterText('Amount', '60')
  await checkScreen('feed-frozen')
  await app.pressControl('radio', 'Choose a bag')
  await checkScreen('feed-choose-bag')
})

test('large feed from a bag with a long label', async ({ app, checkScreen }) => {
  await app.openApp('empty,large-labelled-bag', '/feed')
  await app.enterText('Amount', '888')
  await app.getText(/^The other/).scrollIntoViewIfNeeded()
  await checkScreen('feed-long-label')
})

test('feed from other sources', async ({ app, checkScreen }) => {
  await app.openApp('demo,oz', '/feed?source=pitcher')
  await checkScreen('feed-pitcher')
  await app.pressControl('radio', 'Formula')
  await app.enterText('Amount', '99')
  await checkScreen('feed-invalid')
})

test('feed without milk', async ({ app, checkScreen }) => {
  await app.openApp('empty,expired-pitcher', '/feed?source=pitcher')
  await checkScreen('feed-pitcher-expired')
  await app.pressControl('radio', 'Stash')
  await checkScreen('feed-stash-empty')
})

test('edit feed', async ({ app, checkScreen }) => {
  await app.openApp('empty,old-feed', '/feed?feedId=old-feed')
  await checkScreen('feed-edit')
  await app.relaunchApp('/feed?feedId=deleted')
  await checkScreen('feed-missing')
})
