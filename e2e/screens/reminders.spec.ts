import { test } from '../support/fixtures'
import { scrollIntoSmallViewport } from '../support/small-viewport'

test('setting up reminders', async ({ app, checkScreen }) => {
  await app.openApp('empty', '/reminders')
  await checkScreen('reminders-off')
  await app.pressControl('radio', 'At set times')
  await checkScreen('reminders-no-times')
  await app.pressButton('Fill my day')
  await checkScreen('reminders-fill-day')
})

test('editing reminders', async ({ app, checkScreen }) => {
  await app.openApp('demo', '/reminders')
  await checkScreen('reminders-set-times')
  await app.pressButton('Reminder at 8:00 AM')
  await app.pressButton(/^Time/)
  await app.pickDateTime('15:00')
  await checkScreen('reminders-duplicate-time')
  await app.pressButton('Cancel')
  await app.pressButton(/^Days/)
  await checkScreen('reminders-days')
})

test('a reminder every half hour', async ({ app, checkScreen, page }) => {
  await app.openApp('demo', '/reminders')
  await app.pressButton('Fill my day')
  await page.getByRole('button', { name: 'Decrease interval' }).click({ clickCount: 5 })
  await checkScreen('reminders-fill-day-many')
  await app.pressButton('Set 25 reminders')
  await checkScreen('reminders-many-times')
})

test('expiry alerts without the notification permission', async ({ app, checkScreen }) => {
  await app.openApp('demo,premium,notifications-denied', '/settings')
  await app.pressControl('switch', /^Expiry alerts/)
  await scrollIntoSmallViewport(app.getText(/^Notifications are off/))
  await checkScreen('settings-expiry-alerts-blocked')
})

const STATES = [
  { name: 'reminders-interval', scenarios: 'demo,workday-reminders' },
  { name: 'reminders-paused', scenarios: 'demo,paused-reminders' },
  { name: 'reminders-denied', scenarios: 'demo,notifications-denied' },
  { name: 'reminders-inexact', scenarios: 'demo,exact-alarms-refused' },
  { name: 'reminders-alarms-refused', scenarios: 'empty,alarm-reminders,exact-alarms-refused' },
  { name: 'reminders-full-screen-refused', scenarios: 'empty,alarm-reminders,full-screen-refused' },
  { name: 'reminders-scheduling-failed', scenarios: 'demo,scheduling-failed' },
]

const SCROLLED_STATES = [
  { name: 'reminders-alarm', scenarios: 'demo,alarm-reminders', path: '/reminders', text: 'Full-screen alarm' },
  { name: 'reminders-ios-18', scenarios: 'empty,alarm-reminders,ios-18-alarms', path: '/reminders', text: /^Alarms need iOS 26/ },
  { name: 'reminders-ios-26', scenarios: 'empty,alarm-reminders,ios-26-alarms', path: '/reminders', text: /^Alarms sound/ },
  { name: 'home-reminders-paused', scenarios: 'demo,paused-reminders', path: '/', text: 'Reminders are paused' },
  { name: 'home-reminders-blocked', scenarios: 'demo,notifications-denied', path: '/', text: 'Reminders are blocked' },
  { name: 'home-alarms-refused', scenarios: 'empty,alarm-reminders,exact-alarms-refused', path: '/', text: 'Next reminder' },
]

for (const { name, scenarios } of STATES) {
  test(name, async ({ app, checkScreen }) => {
    await app.openApp(scenarios, '/reminders')
    await checkScreen(name)
  })
}

for (const { name, scenarios, path, text } of SCROLLED_STATES) {
  test(name, async ({ app, checkScreen }) => {
    await app.openApp(scenarios, path)
    await scrollIntoSmallViewport(app.getText(text))
    await checkScreen(name)
  })
}
