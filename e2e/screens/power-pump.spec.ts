import { test } from '../support/fixtures'

test('power pump switched on', async ({ app, checkScreen }) => {
  await app.openApp('demo,running-timer', '/pump')
  await app.pressControl('switch', 'Power pump')
  await checkScreen('power-pump')
})

test('power pump rest', async ({ app, checkScreen }) => {
  await app.openApp('demo,power-pump', '/pump')
  await checkScreen('power-pump-rest')
  await app.pressButton('Minimize')
  await checkScreen('power-pump-home')
})

test('power pump last phase', async ({ app, checkScreen, page }) => {
  await app.openApp('demo,power-pump', '/pump')
  await page.clock.fastForward('30:00')
  await app.pressButton('Pause')
  await checkScreen('power-pump-paused')
  await app.pressButton('Resume')
  await page.clock.fastForward('07:00')
  await checkScreen('power-pump-done')
})

test('power pump left for days', async ({ app, checkScreen }) => {
  await app.openApp('demo,abandoned-power-pump', '/pump')
  await checkScreen('power-pump-forgotten')
})
