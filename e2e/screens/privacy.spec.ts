import { test } from '../support/fixtures'

test('app lock', async ({ app, checkScreen }) => {
  await app.openApp('demo,premium,locked,unlock-failed', '/settings')
  await checkScreen('lock')
  await app.pressButton('Unlock')
  await checkScreen('lock-failed')
  await app.pressButton('Unlock')
  await app.getText('Locks when you leave').scrollIntoViewIfNeeded()
  await checkScreen('settings-lock-on')
})

test('app lock without biometrics', async ({ app, checkScreen }) => {
  await app.openApp('empty,premium,no-biometrics', '/settings')
  await app.getText(/^To use app lock/).scrollIntoViewIfNeeded()
  await checkScreen('settings-lock-unavailable')
})

test('app lock without a screen lock', async ({ app, checkScreen }) => {
  await app.openApp('demo,premium,locked,no-screen-lock')
  await checkScreen('lock-switched-off')
})

test('what leaves your phone', async ({ app, checkScreen }) => {
  await app.openApp('empty', '/privacy')
  await checkScreen('privacy')
  await app.getText(/^Your app store handles/).scrollIntoViewIfNeeded()
  await checkScreen('privacy-end')
})

test('error boundary', async ({ app, checkScreen }) => {
  await app.openApp('demo,render-error')
  await checkScreen('crash')
  await app.pressButton('Back up your log')
  await checkScreen('crash-backup')
})
