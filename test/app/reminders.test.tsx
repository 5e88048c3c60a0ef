import { screen } from '@testing-library/react-native'

import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time'
import { GRANTED_PERMISSIONS } from '@dev/fakes/notifier'
import { launchApp, pickDateTime, pressButton, pressControl } from '@test/support/app'
import { buildBag, GERMAN_LOCALE, NOW_MS } from '@test/support/builders'
import { createTestNotifier, EXACT_ALARMS_REFUSED, NOTIFICATIONS_DENIED } from '@test/support/fakes/notifier'
import { buildReminder, formatLocalTime, parseLocalTime } from '@test/support/reminder-builders'

async function launchReminders(reminderOverrides = {}, permissions = {}) {
  const notifier = createTestNotifier(permissions)
  const app = await launchApp({ path: '/reminders', log: { reminder: buildReminder(reminderOverrides) }, services: { notifier } })
  return { ...app, notifier }
}

function getFirstDueTime(notifier) {
  return formatLocalTime(notifier.listScheduled()[0].dueAt)
}

describe('acceptance', () => {
  it('acceptance check 1: a fresh install has zero totals, no daily need and no reminders', async () => {
    const { services } = await launchApp({ device: { role: null }, locale: GERMAN_LOCALE })

    await pressButton('Continue')
    await pressButton('I understand')

    expect(screen.getByText('0 ml')).toBeOnTheScreen()
    expect(screen.getByText('Set daily need')).toBeOnTheScreen()
    expect(screen.getByText('Reminders are off')).toBeOnTheScreen()
    expect(services.notifier.listScheduled()).toEqual([])
  })

  it('acceptance check 8: Fill my day lists five reminders, and none fire today after a pause until tomorrow', async () => {
    const { services } = await launchApp({ nowMs: parseLocalTime('2027-01-14 06:00') })
    await pressButton(/^Reminders are off/)
    await pressControl('radio', 'At set times')

    await pressButton('Fill my day')
    expect(screen.getByLabelText('Preview: 8:00 AM, 11:00 AM, 2:00 PM, 5:00 PM, 8:00 PM')).toBeOnTheScreen()
    await pressButton('Set 5 reminders')

    expect(screen.getAllByRole('button', { name: /^Reminder at/ })).toHaveLength(5)
    expect(getFirstDueTime(services.notifier)).toBe('2027-01-14 08:00')

    await pressButton('Until a date')
    await pickDateTime('2027-01-15')

    expect(getFirstDueTime(services.notifier)).toBe('2027-01-15 08:00')
  })
})

describe('interval', () => {
  it('schedules the first reminder one interval after reminders are switched on', async () => {
    const { notifier } = await launchReminders({ enabled: false, enabledAt: null })

    await pressControl('switch', /^Pump reminders/)

    expect(screen.getByText('Next at 5:40 PM')).toBeOnTheScreen()
    expect(getFirstDueTime(notifier)).toBe('2027-01-14 17:40')
  })

  it('cancels every reminder when reminders are switched off', async () => {
    const { notifier } = await launchReminders()

    await pressControl('switch', /^Pump reminders/)

    expect(notifier.listScheduled()).toEqual([])
  })

  it('reschedules when the interval changes', async () => {
    const { notifier } = await launchReminders()

    await pressButton('Increase interval')

    expect(getFirstDueTime(notifier)).toBe('2027-01-14 18:10')
  })

  it('defers a reminder after the active hours to their next start', async () => {
    await launchReminders()

    await pressControl('switch', 'Only at certain hours')
    await pressButton(/^End/)
    await pickDateTime('17:00')

    expect(screen.getByText('Next: tomorrow, 8:00 AM')).toBeOnTheScreen()
  })
})

describe('set times', () => {
  it('switches reminders on when a time is added', async () => {
    await launchReminders({ enabled: false, times: [] })

    await pressButton('Add a time')
    await pickDateTime('15:00')

    expect(screen.getByText('Next at 3:00 PM')).toBeOnTheScreen()
  })

  it('refuses a duplicate time', async () => {
    await launchReminders({ times: ['15:00'] })

    await pressButton('Add a time')
    await pickDateTime('15:00')

    expect(screen.getByRole('alert')).toHaveTextContent('You already have a reminder at that time.')
  })

  it('changes a time', async () => {
    const app = await launchReminders({ times: ['08:00', '15:00'] })

    await pressButton('Reminder at 8:00 AM')
    await pressButton(/^Time/)
    await pickDateTime('21:15')

    expect(app.readStoredLog().reminder.times).toEqual(['15:00', '21:15'])
  })

  it('removes a time', async () => {
    const { notifier } = await launchReminders({ times: ['08:00', '15:00'] })

    await pressButton('Reminder at 3:00 PM, next')
    await pressButton('Remove')

    expect(getFirstDueTime(notifier)).toBe('2027-01-15 08:00')
  })

  it('previews a fill across midnight', async () => {
    await launchReminders({ times: [] })
    await pressButton('Fill my day')

    await pressButton(/^Start/)
    await pickDateTime('22:00')
    await pressButton(/^End/)
    await pickDateTime('04:00')

    expect(screen.getByLabelText('Preview: 10:00 PM, 1:00 AM, 4:00 AM')).toBeOnTheScreen()
  })

  it('truncates a long preview', async () => {
    await launchReminders({ times: [] })
    await pressButton('Fill my day')

    await pressButton(/^End/)
    await pickDateTime('07:00')
    await pressButton('Decrease interval')

    expect(screen.getByLabelText(/^Preview/)).toHaveTextContent(/11:00 PM2 more6:30 AM$/)
  })

  it('restores the previous times when a fill is undone', async () => {
    const app = await launchReminders({ times: ['09:15'] })
    await pressButton('Fill my day')
    await pressButton('Set 5 reminders')

    await pressButton('Undo')

    expect(app.readStoredLog().reminder.times).toEqual(['09:15'])
  })
})

describe('days', () => {
  it('skips a deselected day', async () => {
    const { notifier } = await launchReminders({ times: ['15:00'] })

    await pressButton(/^Days/)
    await pressControl('checkbox', 'Thursday')

    expect(getFirstDueTime(notifier)).toBe('2027-01-15 15:00')
  })

  it('refuses to deselect the last day', async () => {
    await launchReminders({ weekdays: [1] })

    await pressButton(/^Days/)
    await pressControl('checkbox', 'Monday')

    expect(screen.getByRole('alert')).toHaveTextContent('Keep at least one day, or switch reminders off.')
  })

  it('lists days from the first day of the locale\'s week', async () => {
    await launchApp({ path: '/reminders', locale: GERMAN_LOCALE, log: { reminder: buildReminder({ weekdays: [0, 3] }) } })

    expect(screen.getByText('Wed, Sun')).toBeOnTheScreen()
  })
})

describe('pause', () => {
  it.each([
    ['Tonight', 'Paused until tomorrow, 7:00 AM'],
    ['24 hours', 'Paused until tomorrow, 2:40 PM'],
  ])('shows the end of "%s"', async (buttonName, expectedText) => {
    await launchReminders()

    await pressButton(buttonName)

    expect(screen.getByText(expectedText)).toBeOnTheScreen()
  })

  it.each([
    ['2027-01-14 20:15', 'Paused until 8:15 PM'],
    ['2027-01-15 00:00', 'Paused until tomorrow'],
    ['2027-01-19 00:00', 'Paused until Tue, Jan 19'],
    ['2027-01-19 03:00', 'Paused until Tue, Jan 19, 3:00 AM'],
  ])('shows a pausedUntil of %s as "%s"', async (pauseEndTime, expectedText) => {
    await launchReminders({ pausedUntil: parseLocalTime(pauseEndTime) })

    expect(screen.getByText(expectedText)).toBeOnTheScreen()
  })

  it('refuses a date that has begun', async () => {
    await launchReminders()

    await pressButton('Until a date')
    await pickDateTime('2027-01-14')

    expect(screen.getByRole('alert')).toHaveTextContent('Pick a day after today.')
  })

  it('reschedules today\'s reminders on Resume', async () => {
    const { notifier } = await launchReminders({ times: ['15:00'], pausedUntil: NOW_MS + DAY_MS })

    await pressButton('Resume')

    expect(getFirstDueTime(notifier)).toBe('2027-01-14 15:00')
  })

  it('removes the banner when the pause has ended', async () => {
    const app = await launchReminders({ pausedUntil: NOW_MS + HOUR_MS })

    await app.suspendApp(HOUR_MS)

    expect(screen.queryByText(/^Paused until/)).toBeNull()
  })
})

describe('style and permissions', () => {
  it('schedules full-screen alarms', async () => {
    const { notifier } = await launchReminders()

    await pressControl('radio', 'Alarm')
    await pressControl('switch', /^Full-screen alarm/)

    expect(notifier.listScheduled()[0]).toMatchObject({ style: 'alarm', fullScreen: true })
  })

  it('sends a test reminder in the selected style, during a pause too', async () => {
    const { notifier } = await launchReminders({ style: 'alarm', pausedUntil: NOW_MS + DAY_MS })

    await pressButton('Send a test reminder')

    expect(notifier.listScheduled()[0]).toMatchObject({ title: 'Test reminder', style: 'alarm', dueAt: NOW_MS + 5000 })
  })

  it.each([
    ['Notifications are off, so reminders can’t reach you.', {}, NOTIFICATIONS_DENIED, 'notifications'],
    ['Alarms aren’t allowed. You’ll get a notification.', { style: 'alarm' }, EXACT_ALARMS_REFUSED, 'alarms'],
    ['Reminders may be late until you allow alarms.', {}, EXACT_ALARMS_REFUSED, 'alarms'],
    ['Full screen isn’t allowed. Alarms still sound.', { style: 'alarm', fullScreen: true }, { fullScreen: 'denied' }, 'fullScreen'],
  ])('links "%s" to system settings', async (expectedMessage, reminder, permissions, expectedPermission) => {
    const { notifier } = await launchReminders(reminder, permissions)

    await pressButton('Open settings')

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage)
    expect(notifier.openSystemSettings).toHaveBeenCalledWith(expectedPermission)
  })

  it('clears the banner on return from system settings', async () => {
    const app = await launchReminders({}, NOTIFICATIONS_DENIED)

    app.notifier.setPermissions(GRANTED_PERMISSIONS)
    await app.suspendApp(MINUTE_MS)

    expect(screen.queryByRole('alert')).toBeNull()
  })

  it('prompts from the banner while the system still allows a prompt', async () => {
    await launchReminders({}, { notifications: 'requestable' })

    await pressButton('Allow')

    expect(screen.queryByRole('alert')).toBeNull()
  })

  it('replaces the fallback notifications with alarms once exact alarms are allowed', async () => {
    const app = await launchReminders({ style: 'alarm' }, EXACT_ALARMS_REFUSED)
    expect(app.notifier.listScheduled()[0].style).toBe('notification')

    app.notifier.setPermissions(GRANTED_PERMISSIONS)
    await app.suspendApp(MINUTE_MS)

    expect(app.notifier.listScheduled()[0].style).toBe('alarm')
  })

  it('says that an alarm will not sound on Silent before iOS 26', async () => {
    await launchReminders({ style: 'alarm' }, { alarms: 'unsupported', fullScreen: 'unsupported' })

    expect(screen.getByRole('alert')).toHaveTextContent(/won’t sound on Silent/)
  })

  it('has no full-screen switch where the system draws the alarm', async () => {
    await launchReminders({ style: 'alarm' }, { fullScreen: 'unsupported' })

    expect(screen.queryByRole('switch', { name: /^Full-screen alarm/ })).toBeNull()
  })

  it('schedules a refused reminder on Try again', async () => {
    const { notifier } = await launchReminders({ enabled: false })
    notifier.scheduleNotification.mockRejectedValueOnce(new Error('Scheduling failed'))
    await pressControl('switch', /^Pump reminders/)

    await pressButton('Try again')

    expect(getFirstDueTime(notifier)).toBe('2027-01-14 17:40')
    expect(screen.queryByRole('alert')).toBeNull()
  })
})

describe('home', () => {
  it.each([
    [/Next reminder.*3:00 PM/, { times: ['15:00'] }, {}],
    [/Next reminder.*Tomorrow, 8:00 AM/, { times: ['08:00'] }, {}],
    [/Reminders are paused.*Until tomorrow, 2:40 PM/, { pausedUntil: NOW_MS + DAY_MS }, {}],
    [/No reminder times/, { times: [] }, {}],
    [/Reminders are blocked/, {}, NOTIFICATIONS_DENIED],
    [/Won’t sound on Silent/, { style: 'alarm' }, EXACT_ALARMS_REFUSED],
  ])('shows %s', async (expectedText, reminder, permissions) => {
    await launchApp({ log: { reminder: buildReminder(reminder) }, services: { notifier: createTestNotifier(permissions) } })

    expect(screen.getByRole('button', { name: /reminder/i })).toHaveTextContent(expectedText)
  })

  it('shows only the remaining reminders of today on the timeline', async () => {
    await launchApp({ log: { reminder: buildReminder({ times: ['08:00', '15:00', '22:00'] }) } })

    expect(screen.getByLabelText('Today’s timeline: reminder at 3:00 PM, reminder at 10:00 PM')).toBeOnTheScreen()
  })
})

describe('settings', () => {
  it.each([
    ['Off', { enabled: false }],
    ['On', {}],
    ['Paused', { pausedUntil: NOW_MS + DAY_MS }],
  ])('shows reminders as %s', async (expectedStatus, reminder) => {
    await launchApp({ path: '/settings', log: { reminder: buildReminder(reminder) } })

    expect(screen.getByRole('button', { name: /^Reminders/ })).toHaveTextContent(`Reminders${expectedStatus}`)
  })

  it('schedules an alert 24 hours before a bag expires once expiry alerts are on', async () => {
    const bag = buildBag()
    const { services } = await launchApp({ path: '/settings', device: { isPremium: true }, log: { bags: [bag] } })

    await pressControl('switch', /^Expiry alerts/)

    expect(services.notifier.listScheduled()).toMatchObject([{ kind: 'bag_expiry', dueAt: bag.expiresAt - DAY_MS }])
  })

  it('opens the upgrade prompt from expiry alerts on the free version', async () => {
    await launchApp({ path: '/settings' })

    await pressButton(/^Expiry alerts/)

    expect(screen.getByRole('heading', { name: /Premium/ })).toBeOnTheScreen()
  })
})
