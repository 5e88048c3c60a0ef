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

test('goal reached', async ({ app, checkScreen, page }) => {
  await app.openApp('demo,oz,running-timer', '/pump')
  await page.clock.fastForward('08:00')
  await checkScreen('timer-goal-reached')
})

test('long note and large amounts', async ({ app, checkScreen }) => {
  await app.openApp('demo,oz,stopped-draft', '/pump')
  await app.enterText('Left amount', '16.75')
  await app.enterText('Right amount', '12.25')
  await app.pressControl('radio', 'Fed fresh')
  await app.pressButton(/^Note/)
  await app.enterText('Note', 'Tried the smaller flange on the left with a warm compress first. Slow start, then a second let-down.')
  await checkScreen('entry-note')
  await app.pressButton('Done')
  await checkScreen('entry-large')
})

test('bag limit and expired pitcher', async ({ app, checkScreen }) => {
  await app.openApp('empty,20-frozen-bags,expired-pitcher,stopped-draft', '/pump')
  await app.pressControl('radio', 'Pitcher')
  await checkScreen('entry-pitcher-expired')
  await app.pressControl('radio', 'New bag')
  await app.pressButton('Save')
  await checkScreen('entry-bag-limit')
})

test('storage full', async ({ app, checkScreen, page }) => {
  await app.openApp('empty,stopped-draft', '/pump')
  await app.pressButton(/^Note/)
  await page.evaluate(() => {
    Storage.prototype.setItem = (key) => {
      throw new Error(`Write to "${key}" failed`)
    }
  })
  await app.enterText('Note', 'New valves')
  await checkScreen('entry-storage-full')
})

test('timer left for days', async ({ app, checkScreen }) => {
  await app.openApp('demo,abandoned-timer', '/pump')
  await checkScreen('forgotten-timer-days')
  await app.pressButton('Set end time')
  await checkScreen('forgotten-timer-amounts')
  await app.pressButton('Close')
  await checkScreen('edit-pump-discard')
})

test('missing pump', async ({ app, checkScreen }) => {
  await app.openApp('empty', '/session?sessionId=missing')
  await checkScreen('edit-pump-missing')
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
