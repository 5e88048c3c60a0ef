import { expect, test } from '../support/fixtures'

test('acceptance check 1: a fresh install has zero totals, no daily need and no reminders', async ({ app }) => {
  await app.openApp('first-run')

  await app.pressButton('Continue')
  await app.pressButton('I understand')

  await expect(app.getText('0 oz')).toBeVisible()
  await expect(app.getText('Set daily need')).toBeVisible()
  await expect(app.getText('Reminders are off')).toBeVisible()
})

test('acceptance check 8: Fill my day lists five reminders, and none fire today after a pause until tomorrow', async ({ app, page }) => {
  const notification = page.getByRole('region', { name: 'Notification' })
  await app.openApp('empty', '/reminders')
  await app.pressControl('radio', 'At set times')

  await app.pressButton('Fill my day')
  await app.pressButton('Set 5 reminders')
  await expect(page.getByRole('button', { name: /^Reminder at/ })).toHaveText(['8:00 AM', '11:00 AM', '2:00 PM', '5:00 PM', '8:00 PM'])

  await app.pressButton('Until a date')
  await app.pickDateTime('2027-01-15')
  await expect(app.getText('Next: tomorrow, 8:00 AM')).toBeVisible()
  await page.clock.fastForward('10:00:00')
  await expect(app.getText('Next at 8:00 AM')).toBeVisible()
  // A retrying assertion would pass once a delivered banner had timed out.
  expect(await notification.count()).toBe(0)

  await page.clock.fastForward('07:30:00')
  await expect(notification).toContainText('Time to pump')
})

test('Start Pump on an alarm starts the timer', async ({ app, page }) => {
  await app.openApp('empty,alarm-reminders', '/reminders')

  await app.pressButton('Send a test reminder')
  await page.getByRole('region', { name: 'Alarm' }).getByRole('button', { name: 'Start Pump' }).click()

  await expect(page.getByRole('timer')).toBeVisible()
})

test('the permission banner clears on return from system settings', async ({ app }) => {
  await app.openApp('demo,notifications-denied')
  await app.pressButton(/^Reminders are blocked/)

  await app.pressButton('Open settings')

  await expect(app.getText(/^Notifications are off/)).toBeHidden()
})
