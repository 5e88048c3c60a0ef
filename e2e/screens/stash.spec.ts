import { test } from '../support/fixtures'

test('empty stash', async ({ app, checkScreen }) => {
  await app.openApp('empty', '/stash')
  await checkScreen('stash-empty')
  await app.pressControl('tab', 'Home')
  await app.pressButton(/Set daily need/)
  await checkScreen('daily-need-unset')
})

test('stash tabs', async ({ app, checkScreen }) => {
  await app.openApp('demo', '/stash')
  await checkScreen('stash-fridge')
  await app.pressControl('radio', 'Freezer')
  await checkScreen('stash-freezer')
  await app.pressControl('radio', 'Expired')
  await checkScreen('stash-expired-empty')
  await app.pressButton(/days of milk left/)
  await app.pressButton(/^Daily need/)
  await checkScreen('daily-need')
})

test('500 bags', async ({ app, checkScreen }) => {
  await app.openApp('empty,premium,500-frozen-bags', '/stash')
  await app.pressButton(/^July 2026/)
  await checkScreen('stash-500-bags')
  await app.pressControl('radio', 'Deep freezer')
  await app.pressButton('Select')
  await app.pressControl('checkbox', 'All of February 2026')
  await checkScreen('stash-selection')
  await app.pressButton('Discard')
  await checkScreen('stash-discard')
  await app.pressButton('Cancel')
  await app.pressButton('Move')
  await checkScreen('move-thaw')
  await app.pressControl('radio', 'Freezer')
  await app.pressButton('Move to Freezer')
  await checkScreen('move-confirm-expiry')
})

test('bag actions', async ({ app, checkScreen }) => {
  await app.openApp('empty,daily-need,fridge-bags', '/stash')
  await app.pressButton(/^100\sml/)
  await checkScreen('bag-actions')
  await app.pressButton('Move')
  await checkScreen('move')
})

test('thawed bag', async ({ app, checkScreen }) => {
  await app.openApp('empty,oz,daily-need,fridge-bags,thawed-bag,expired-bags', '/stash')
  await checkScreen('stash-thawed-oz')
  await app.pressButton(/^4\.0\soz/)
  await checkScreen('bag-actions-long-label')
  await app.pressButton('Move')
  await checkScreen('move-refused')
})

test('expired bags', async ({ app, checkScreen }) => {
  await app.openApp('demo,expired-bags', '/stash')
  await app.pressButton('Show')
  await checkScreen('stash-expired')
  await app.pressButton(/^140\sml/)
  await checkScreen('bag-actions-expired')
  await app.pressButton('Fed before it expired')
  await app.pressButton('Fed')
  await checkScreen('bag-fed-refused')
})

test('add bag', async ({ app, checkScreen }) => {
  await app.openApp('empty', '/bag')
  await app.enterText('Volume', '120')
  await app.pressButton('Increase bag count')
  await checkScreen('bag-add')
  await app.pressControl('switch', 'Was frozen')
  await app.pressButton(/^Thawed/)
  await app.pickDateTime('2027-01-13T08:00')
  await app.enterText('Volume', '1200')
  await checkScreen('bag-add-invalid')
})

test('edit bag', async ({ app, checkScreen }) => {
  await app.openApp('empty,fridge-bags', '/stash')
  await app.pressButton(/^100\sml/)
  await app.pressButton('Edit')
  await app.pressButton(/^Pumped/)
  await app.pickDateTime('2027-01-13T08:00')
  await app.pressControl('radio', 'Freezer')
  await checkScreen('bag-edit')
  await app.pressButton('Save')
  await checkScreen('bag-edit-later-date')
})

test('missing bag', async ({ app, checkScreen }) => {
  await app.openApp('empty', '/bag?bagId=missing')
  await checkScreen('bag-missing')
})

test('pack for daycare', async ({ app, checkScreen }) => {
  await app.openApp('empty,fridge-bags', '/daycare')
  await checkScreen('daycare-no-target')
  await app.enterText('Volume', '350')
  await checkScreen('daycare')
  await app.enterText('Volume', '900')
  await checkScreen('daycare-shortfall')
})

test('pack frozen bags', async ({ app, checkScreen }) => {
  await app.openApp('demo', '/daycare')
  await checkScreen('daycare-frozen')
})

test('packed bags', async ({ app, checkScreen }) => {
  await app.openApp('empty,packed-bags', '/daycare')
  await checkScreen('daycare-empty')
  await app.pressButton('Review')
  await checkScreen('daycare-packed')
  await app.pressButton('Unpack')
  await app.pressControl('radio', 'It thawed')
  await checkScreen('daycare-unpack-frozen')
})

test('packed bag actions', async ({ app, checkScreen }) => {
  await app.openApp('empty,packed-bags', '/stash')
  await checkScreen('stash-packed')
  await app.pressButton(/^110\sml/)
  await checkScreen('bag-actions-packed')
})
