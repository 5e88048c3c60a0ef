import { test } from '../support/fixtures'
import { scrollToEnd } from '../support/scrolling'

test('forecast', async ({ app, checkScreen }) => {
  await app.openApp('demo', '/forecast')
  await checkScreen('forecast')
  await scrollToEnd(app.getText(/^Freezing the others/))
  await checkScreen('forecast-freeze-list')
  await app.pressButton('Freeze these')
  await checkScreen('forecast-frozen')
})

test('forecast without losses', async ({ app, checkScreen }) => {
  await app.openApp('empty,daily-need,fridge-bags', '/forecast')
  await checkScreen('forecast-no-losses')
})

test('forecast with milk that cannot be frozen', async ({ app, checkScreen }) => {
  await app.openApp('empty,oz,low-daily-need,20-frozen-bags,two-fridge-bags,thawed-bag,packed-bags,expiring-pitcher', '/forecast')
  await checkScreen('forecast-thaw-loss-oz')
  await scrollToEnd(app.getText(/· Pitcher$/))
  await checkScreen('forecast-expiring-list')
})

test('forecast without a daily need or milk', async ({ app, checkScreen }) => {
  await app.openApp('empty', '/forecast')
  await checkScreen('forecast-no-daily-need')
  await app.pressButton('Set daily need')
  await app.enterText('Amount', '700')
  await app.pressButton('Save')
  await app.relaunchApp('/forecast')
  await checkScreen('forecast-empty')
})

test('locked weaning estimate', async ({ app, checkScreen }) => {
  await app.openApp('empty', '/weaning')
  await checkScreen('weaning-locked')
  await app.pressButton('Unlock the estimate')
  await checkScreen('weaning-upgrade')
})

test('weaning plan', async ({ app, checkScreen }) => {
  await app.openApp('empty,premium', '/weaning')
  await checkScreen('weaning-intro')
  await app.pressButton('Choose a date')
  await checkScreen('weaning-plan-no-daily-need')
  await app.pressButton('Show estimate')
  await checkScreen('weaning-plan-invalid')
})

test('weaning estimate', async ({ app, checkScreen }) => {
  await app.openApp('demo,premium,weaning-plan', '/weaning')
  await checkScreen('weaning')
  await scrollToEnd(app.getText(/expires before/))
  await checkScreen('weaning-assumptions')
  await app.pressButton(/^Daily intake/)
  await checkScreen('weaning-plan')
})

for (const [name, scenarios] of Object.entries({
  'weaning-500-bags': 'demo,500-frozen-bags,weaning-plan',
  'weaning-stash-sufficient': 'demo,oz,weaning-plan-short',
  'weaning-no-surplus': 'empty,weaning-plan,620-ml-supply',
  'weaning-shortfall': 'demo,weaning-plan-high-intake',
  'weaning-shortfall-no-stash': 'empty,weaning-plan-high-intake,620-ml-supply',
  'weaning-no-supply': 'empty,200-frozen-bags,weaning-plan-high-intake',
  'weaning-no-supply-no-stash': 'empty,weaning-plan',
  'weaning-date-passed': 'empty,weaning-plan-past',
})) {
  test(name, async ({ app, checkScreen }) => {
    await app.openApp(`${scenarios},premium`, '/weaning')
    await checkScreen(name)
  })
}
