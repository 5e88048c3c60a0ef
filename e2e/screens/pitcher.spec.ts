import { test } from '../support/fixtures'

test('pitcher', async ({ app, checkScreen }) => {
  await app.openApp('demo', '/pitcher')
  await checkScreen('pitcher')
  await app.pressButton('Start new pitcher')
  await checkScreen('pitcher-start-new')
  await app.pressButton('Cancel')
  await app.pressButton('Discard milk')
  await checkScreen('pitcher-discard')
})

test('expiring pitcher', async ({ app, checkScreen }) => {
  await app.openApp('empty,expiring-pitcher', '/pitcher')
  await app.pressButton('Feed')
  await app.enterText('Amount', '120')
  await app.pressButton('Save')
  await app.relaunchApp('/pitcher')
  await checkScreen('pitcher-expiring')
})

test('full pitcher', async ({ app, checkScreen }) => {
  await app.openApp('empty,full-pitcher', '/pitcher')
  await checkScreen('pitcher-full')
  await app.pressButton('Portion into bags')
  await app.pressButton('Decrease bag count')
  await checkScreen('portion-full')
})

test('expired pitcher', async ({ app, checkScreen }) => {
  await app.openApp('empty,expired-pitcher', '/portion')
  await checkScreen('portion-expired')
  await app.relaunchApp('/pitcher')
  await checkScreen('pitcher-expired')
  await app.pressButton('Discard milk')
  await checkScreen('pitcher-empty')
})

test('portion into bags', async ({ app, checkScreen }) => {
  await app.openApp('demo', '/portion')
  await checkScreen('portion')
  await app.pressButton('Increase bag count')
  await checkScreen('portion-too-much')
  await app.enterText('Volume', '30')
  await checkScreen('portion-bag-limit')
  await app.enterText('Volume', '160')
  await app.pressButton('Add another size')
  await checkScreen('portion-two-sizes')
})
