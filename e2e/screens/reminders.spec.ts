import { test } from '../support/fixtures'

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

test('expiry alerts without the notification permission', async ({ app, checkScreen }) => {
  await app.openApp('demo,premium,notifications-denied', '/settings')
  await app.pressControl('switch', /^Expiry alerts/)
  await app.getText('Storage guide').scrollIntoViewIfNeeded()
  await checkScreen('settings-expiry-alerts-blocked')
})

const STATES = [
  { name: 'reminders-interval', scenarios: 'demo,workday-reminders', path: '/reminders' },
  { name: 'reminders-alarm', scenarios: 'demo,alarm-reminders', path: '/reminders' },
  { name: 'reminders-paused', scenarios: 'demo,paused-reminders', path: '/reminders' },
  { name: 'reminders-denied', scenarios: 'demo,notifications-denied', path: '/reminders' },
  { name: 'reminders-inexact', scenarios: 'demo,exact-alarms-refused', path: '/reminders' },
  { name: 'reminders-alarms-refused', scenarios: 'empty,alarm-reminders,exact-alarms-refused', path: '/reminders' },
  { name: 'reminders-full-screen-refused', scenarios: 'empty,alarm-reminders,full-screen-refused', path: '/reminders' },
  { name: 'reminders-ios-18', scenarios: 'empty,alarm-reminders,ios-18-alarms', path: '/reminders' },
  { name: 'reminders-ios-26', scenarios: 'empty,alarm-reminders,ios-26-alarms', path: '/reminders' },
  { name: 'home-reminders-paused', scenarios: 'demo,paused-reminders', path: '/' },
  { name: 'home-reminders-blocked', scenarios: 'demo,notifications-denied', path: '/' },
  { name: 'home-alarms-refused', scenarios: 'empty,alarm-reminders,exact-alarms-refused', path: '/' },
]

for (const { name, scenarios, path } of STATES) {
  test(name, async ({ app, checkScreen }) => {
    await app.openApp(scenarios, path)
    await checkScreen(name)
  })
}
