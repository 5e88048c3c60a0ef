import { test } from '../support/fixtures'

test('settings', async ({ app, checkScreen }) => {
  await app.openApp('demo', '/settings')
  await checkScreen('settings')
  await app.pressButton(/^Timer limit/)
  await checkScreen('settings-timer-limit')
  await app.pressControl('radio', '60 min')
  await app.pressButton('Disclaimer')
  await checkScreen('settings-disclaimer')
  await app.pressButton('Done')
  await app.pressButton('Delete all data')
  await checkScreen('settings-delete-all')
  await app.pressButton('Cancel')
  await checkScreen('settings-end')
  await app.pressButton('Storage guide')
  await checkScreen('storage-guide')
})

test('newer storage format', async ({ app, checkScreen }) => {
  await app.openApp('newer-format')
  await checkScreen('update-required')
})
