import { test } from '../support/fixtures'

test('free version on Android', async ({ app, checkScreen }) => {
  await app.openApp('demo', '/shortcuts')
  await checkScreen('shortcuts-widget-free')
  await app.pressControl('radio', 'Quick Settings')
  await checkScreen('shortcuts-tile')
})

test('Premium on Android', async ({ app, checkScreen }) => {
  await app.openApp('demo,premium,oz', '/shortcuts')
  await checkScreen('shortcuts-widget')
})

test('app lock', async ({ app, checkScreen }) => {
  await app.openApp('demo,premium,locked', '/shortcuts')
  await app.pressButton('Unlock')
  await checkScreen('shortcuts-widget-locked')
})

test('running timer and a refused tile', async ({ app, checkScreen }) => {
  await app.openApp('demo,premium,running-timer,shortcuts-refused', '/shortcuts')
  await checkScreen('shortcuts-widget-running')
  await app.pressControl('radio', 'Quick Settings')
  await app.pressButton('Add tile')
  await checkScreen('shortcuts-tile-refused')
})

test('empty log on iOS', async ({ app, checkScreen }) => {
  await app.openApp('empty,premium,shortcuts-ios', '/shortcuts')
  await checkScreen('shortcuts-widget-ios')
  await app.pressControl('radio', 'Control Center')
  await checkScreen('shortcuts-control')
})

test('iOS without controls', async ({ app, checkScreen }) => {
  await app.openApp('empty,shortcuts-ios,shortcuts-old-system', '/shortcuts')
  await app.pressControl('radio', 'Control Center')
  await checkScreen('shortcuts-control-unavailable')
})
