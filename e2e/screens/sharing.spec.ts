import { test } from '../support/fixtures'

const SWITCH_NAME = /^Share with a partner/
const UNKNOWN_CODE = '0000-0000-0000'

const STATES = [
  { name: 'sharing-free', scenarios: 'demo,server-in-memory', path: '/sharing', text: 'Unlock with Premium' },
  { name: 'sharing-unavailable', scenarios: 'demo,server-unconfigured', path: '/sharing', text: 'Sharing is unavailable' },
  { name: 'partner-offline', scenarios: 'partner,server-offline', text: /^You’re offline/ },
  { name: 'partner-stale', scenarios: 'partner-stale,oz', text: /^Out of date/ },
  { name: 'partner-no-need', scenarios: 'partner-no-need,running-timer', text: 'Pumping' },
  { name: 'partner-stopped', scenarios: 'partner-stopped', text: 'Sharing has stopped' },
]

for (const { name, scenarios, path, text } of STATES) {
  test(name, async ({ app, checkScreen }) => {
    await app.openApp(scenarios, path)
    await app.getText(text).waitFor()
    await checkScreen(name)
  })
}

test('sharing on', async ({ app, checkScreen }) => {
  await app.openApp('demo,premium,server-in-memory', '/sharing')
  await checkScreen('sharing-off')
  await app.pressControl('switch', SWITCH_NAME)
  await app.getText(/^Up to date/).waitFor()
  await checkScreen('sharing-on')
  await app.pressButton(/^Regenerate code/)
  await checkScreen('sharing-regenerate')
})

test('sharing offline', async ({ app, checkScreen }) => {
  await app.openApp('demo,premium,server-offline', '/sharing')
  await app.pressControl('switch', SWITCH_NAME)
  await checkScreen('sharing-offline')
  await app.pressControl('switch', SWITCH_NAME)
  await checkScreen('sharing-stop')
  await app.pressButton('Yes, stop sharing')
  await checkScreen('sharing-stop-pending')
})

test('sharing needs re-enabling', async ({ app, checkScreen }) => {
  await app.openApp('demo,premium,sharing-lost-secret')
  await app.getText('Sharing needs re-enabling').waitFor()
  await checkScreen('sharing-home-banner')
  await app.pressButton('Review')
  await checkScreen('sharing-re-enable')
})

test('partner code entry', async ({ app, checkScreen }) => {
  await app.openApp('partner-new')
  await checkScreen('partner-code')
  await app.enterText('Share code', UNKNOWN_CODE)
  await app.pressButton('Connect')
  await app.getText(/^Code not found/).waitFor()
  await checkScreen('partner-wrong-code')
})

test('partner loading', async ({ app, checkScreen }) => {
  await app.openApp('partner-new,server-paused')
  await app.enterText('Share code', UNKNOWN_CODE)
  await app.pressButton('Connect')
  await checkScreen('partner-loading')
})

test('partner view', async ({ app, checkScreen }) => {
  await app.openApp('partner')
  await checkScreen('partner')
  await app.pressButton('Partner settings')
  await checkScreen('partner-settings')
  await app.pressButton('Change code')
  await checkScreen('partner-change-code')
  await app.pressButton('Cancel')
  await app.pressButton('Partner settings')
  await app.pressButton('Remove code')
  await checkScreen('partner-remove-code')
})
