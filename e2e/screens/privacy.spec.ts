import { test } from '../support/fixtures'
import { scrollIntoSmallViewport } from '../support/small-viewport'

test('app lock', async ({ app, checkScreen }) => {
  await app.openApp('demo,premium,locked,unlock-failed', '/settings')
  await checkScreen('lock')
  await app.pressButton('Unlock')
  await checkScreen('lock-failed')
  await app.pressButton('Unlock')
  await scrollIntoSmallViewport(app.getText('Locks when you leave'))
  await checkScreen('settings-lock-on')
})

test('app lock without biometrics', async ({ app, checkScreen }) => {
  await app.openApp('empty,premium,no-biometrics', '/settings')
  await scrollIntoSmallViewport(app.getText(/^To use app lock/))
  await checkScreen('settings-lock-unavailable')
})

test('app lock without a screen lock', async ({ app, checkScreen }) => {
  await app.openApp('demo,premium,locked,no-screen-lock')
  await checkScreen('lock-switched-off')
})

test('what leaves your phone', async ({ app, checkScreen }) => {
  await app.openApp('empty', '/privacy')
  await checkScreen('privacy')
  await scrollIntoSmallViewport(app.getText(/^Your app store handles/))
  await checkScreen('privacy-end')
})

test('error boundary', async ({ app, checkScreen }) => {
  await app.openApp('demo,render-error')
  await checkScreen('crash')
  await app.pressButton('Back up your log')
  await checkScreen('crash-backup')
})
