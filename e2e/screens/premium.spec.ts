import { test } from '../support/fixtures'

const PURCHASE_LABEL = 'Get Premium · $9.99'

test('upgrade prompt', async ({ app, checkScreen }) => {
  await app.openApp('empty', '/premium?reason=bags')
  await checkScreen('premium')
  await app.pressButton('Restore purchase')
  await checkScreen('premium-nothing-to-restore')
})

test('banner and purchase', async ({ app, checkScreen }) => {
  await app.openApp('demo,release-banner')
  await checkScreen('home-premium-banner')
  await app.pressControl('tab', 'Settings')
  await app.pressButton(/^Milkwell Premium/)
  await app.pressButton(PURCHASE_LABEL)
  await checkScreen('premium-purchased')
})

test('restored purchase', async ({ app, checkScreen }) => {
  await app.openApp('empty,restorable-purchase', '/premium')
  await app.pressButton('Restore purchase')
  await checkScreen('premium-restored')
})

for (const scenario of ['store-unresponsive', 'store-unavailable']) {
  test(scenario, async ({ app, checkScreen }) => {
    await app.openApp(`empty,${scenario}`, '/premium?reason=history')
    await checkScreen(`premium-${scenario}`)
  })
}

for (const scenario of ['purchase-pending', 'purchase-cancelled', 'purchase-failed']) {
  test(scenario, async ({ app, checkScreen }) => {
    await app.openApp(`empty,${scenario}`, '/premium?reason=sharing')
    await app.pressButton(PURCHASE_LABEL)
    await checkScreen(`premium-${scenario}`)
  })
}
