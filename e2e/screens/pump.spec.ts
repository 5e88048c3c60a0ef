import { test } from '../support/fixtures'

test('first run', async ({ app, checkScreen }) => {
  await app.openApp('first-run')
  await checkScreen('first-run-welcome')
  await app.pressButton('Continue')
  await checkScreen('first-run-setup')
  await app.pressButton('I understand')
  await checkScreen('home-empty')
})

test('home', async ({ app, checkScreen }) => {
  await app.openApp('demo')
  await checkScreen('home')
})

test('timer', async ({ app, checkScreen }) => {
  await app.openApp('demo,running-timer', '/pump')
  await checkScreen('timer')
  await app.pressButton('Pause')
  await checkScreen('timer-paused')
  await app.pressButton('Resume')
  await app.pressButton('Minimize')
  await checkScreen('home-running')
})

test('session entry', async ({ app, checkScreen }) => {
  await app.openApp('demo,stopped-draft', '/pump')
  await checkScreen('entry')
  await app.pressButton('Split')
  await app.pressButton('Increase bag count')
  await checkScreen('entry-split')
  await app.pressButton('Done')
  await app.pressButton(/^Time/)
  await checkScreen('entry-time')
  await app.pressButton('Done')
  await app.pressControl('radio', 'Pitcher')
  await app.enterText('Left amount', '501')
  await checkScreen('entry-invalid')
  await app.enterText('Left amount', '60')
  await app.pressButton('Minimize')
  await checkScreen('home-draft')
  await app.pressButton(/^Finish your pump/)
  await app.pressButton('Save')
  await checkScreen('home-saved')
})

test('forgotten timer', async ({ app, checkScreen }) => {
  await app.openApp('demo,forgotten-timer', '/pump')
  await checkScreen('forgotten-timer')
})

test('edit pump', async ({ app, checkScreen }) => {
  await app.openApp('demo,oz')
  await app.pressButton(/^Last pump/)
  await checkScreen('edit-pump')
  await app.pressButton('Delete pump')
  await checkScreen('edit-pump-delete')
})
