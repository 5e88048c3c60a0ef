import { changeBags, EMPTY_LOG } from '@/domain/log/log'
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@/domain/time'
import { createStores } from '@/stores/stores'
import { startClockSubscriber } from '@/stores/subscribers/clock-subscriber'
import { startNotificationSubscriber } from '@/stores/subscribers/notification-subscriber'
import { buildBag, buildRunningDraft, NOW_MS, unwrapResult } from '@test/support/builders'
import { createTestNotifier } from '@test/support/fakes/notifier'
import { createTestStores } from '@test/support/installation'
import { buildReminder } from '@test/support/reminder-builders'

async function startSubscriber(log, notifier = createTestNotifier()) {
  const { services, stores } = createTestStores({ log, services: { notifier } })
  startClockSubscriber(stores, services)
  startNotificationSubscriber(stores, services)
  await jest.advanceTimersByTimeAsync(0)
  notifier.scheduleNotification.mockClear()
  notifier.listScheduledIds.mockClear()
  return { ...stores, ...services }
}

async function enterForeground({ appLifecycle }, nowMs: number) {
  jest.setSystemTime(nowMs)
  appLifecycle.emitState('active')
  await jest.advanceTimersByTimeAsync(0)
}

describe('startNotificationSubscriber', () => {
  it('requests no permission at launch', async () => {
    const log = { reminder: buildReminder({ style: 'alarm' }), sessionDraft: buildRunningDraft() }

    const { notifier } = await startSubscriber(log, createTestNotifier({ notifications: 'requestable', alarms: 'requestable' }))

    expect(notifier.requestPermission).not.toHaveBeenCalled()
  })

  it('cancels what an earlier launch scheduled and the plan no longer holds', async () => {
    const notifier = createTestNotifier()
    await notifier.scheduleNotification({ id: 'stale', dueAt: NOW_MS + HOUR_MS })

    await startSubscriber({ reminder: buildReminder() }, notifier)

    expect(await notifier.listScheduledIds()).not.toContain('stale')
  })

  it('schedules every entry again on foreground', async () => {
    const { appLifecycle, notifier } = await startSubscriber({ reminder: buildReminder() })

    await enterForeground({ appLifecycle }, NOW_MS)

    expect(notifier.scheduleNotification).toHaveBeenCalledTimes(notifier.listScheduled().length)
  })

  it('keeps a reminder that is due 1 s after a new plan', async () => {
    const app = await startSubscriber({ reminder: buildReminder() })
    const [reminder] = app.notifier.listScheduled()

    await enterForeground(app, reminder.dueAt - SECOND_MS)

    expect(app.notifier.listScheduled()[0]).toEqual(reminder)
  })

  it('does not schedule a reminder again 1 s before it is due', async () => {
    const app = await startSubscriber({ reminder: buildReminder() })
    const [reminder] = app.notifier.listScheduled()

    await enterForeground(app, reminder.dueAt - SECOND_MS)

    expect(app.notifier.scheduleNotification).not.toHaveBeenCalledWith(reminder)
    expect(app.reminderStore.getState().hasSchedulingFailed).toBe(false)
  })

  it.each([
    ['a draft keystroke', ({ pumpActions }) => pumpActions.updateDraft({ leftAmount: { text: '6', unit: 'ml' } })],
    ['timer ticks', () => jest.advanceTimersByTime(2 * MINUTE_MS)],
  ])('does not call the notifier after %s', async (_description, changeState) => {
    const app = await startSubscriber({ reminder: buildReminder(), sessionDraft: buildRunningDraft() })

    changeState(app)
    await jest.advanceTimersByTimeAsync(0)

    expect(app.notifier.listScheduledIds).not.toHaveBeenCalled()
    expect(app.notifier.scheduleNotification).not.toHaveBeenCalled()
  })

  it('schedules only the changed entry when the goal changes', async () => {
    const { notifier, pumpActions } = await startSubscriber({ reminder: buildReminder(), sessionDraft: buildRunningDraft() })

    pumpActions.updateDraft({ goalMin: 25 })
    await jest.advanceTimersByTimeAsync(0)

    expect(notifier.scheduleNotification.mock.calls).toMatchObject([[{ dueAt: NOW_MS + 25 * MINUTE_MS }]])
  })

  it('applies a change that arrives while an earlier plan is being scheduled', async () => {
    const { notifier, reminderStore } = await startSubscriber({})
    notifier.scheduleNotification.mockImplementationOnce(async () => reminderStore.setEnabled(false))

    reminderStore.setEnabled(true)
    await jest.advanceTimersByTimeAsync(0)

    expect(notifier.listScheduled()).toEqual([])
  })

  it('schedules the remaining entries after one is refused', async () => {
    const { notifier, pumpActions } = await startSubscriber({})
    notifier.scheduleNotification.mockRejectedValueOnce(new Error('Scheduling failed'))

    pumpActions.startTimer()
    await jest.advanceTimersByTimeAsync(0)

    expect(notifier.listScheduled()).toMatchObject([{ title: 'Still pumping?' }])
  })

  it('schedules expiry alerts when Premium is restored', async () => {
    const { deviceStore, notifier } = await startSubscriber({ bags: [buildBag()], settings: { areExpiryAlertsEnabled: true } })

    deviceStore.updateDocument({ isPremium: true })
    await jest.advanceTimersByTimeAsync(0)

    expect(notifier.listScheduled()).toMatchObject([{ kind: 'bag_expiry' }])
  })

  it('cancels everything when the log is emptied', async () => {
    const { logStore, notifier } = await startSubscriber({ reminder: buildReminder(), sessionDraft: buildRunningDraft() })

    logStore.replaceLog(EMPTY_LOG)
    await jest.advanceTimersByTimeAsync(0)

    expect(notifier.listScheduled()).toEqual([])
    expect(notifier.setOngoingNotification).toHaveBeenLastCalledWith(null)
    expect(notifier.dismissReminders).toHaveBeenCalled()
  })

  it.each([
    [null, { title: 'Paused at 6:00', chronometerStartMs: null }],
    [NOW_MS - MINUTE_MS, { title: 'Pumping', chronometerStartMs: NOW_MS - 7 * MINUTE_MS }],
  ])('shows a timer whose pause has endedAt %j as %j', async (endedAt, expectedNotification) => {
    const pauses = [{ startedAt: NOW_MS - 4 * MINUTE_MS, endedAt }]
    const sessionDraft = buildRunningDraft({ startedAt: NOW_MS - 10 * MINUTE_MS, pauses })

    const { notifier } = await startSubscriber({ sessionDraft })

    expect(notifier.setOngoingNotification).toHaveBeenLastCalledWith(expect.objectContaining(expectedNotification))
  })
})

describe('bags that expire on one day', () => {
  const FIRST_DUE_AT = NOW_MS + HOUR_MS
  const SECOND_DUE_AT = NOW_MS + 5 * HOUR_MS
  const firstBag = buildBag({ expiresAt: FIRST_DUE_AT + DAY_MS })
  const secondBag = buildBag({ expiresAt: SECOND_DUE_AT + DAY_MS })

  async function startWithBags(bags, notifier = createTestNotifier()) {
    const log = { bags, settings: { areExpiryAlertsEnabled: true } }
    const { services, stores } = createTestStores({ log, device: { isPremium: true }, services: { notifier } })
    const stopSubscriber = startNotificationSubscriber(stores, services)
    await jest.advanceTimersByTimeAsync(0)
    return { ...stores, services, notifier, stopSubscriber }
  }

  async function addBag({ logStore }, bag) {
    logStore.commitChange(log => changeBags(log, { added: [bag] }))
    await jest.advanceTimersByTimeAsync(0)
  }

  function listFutureDueTimes({ notifier }) {
    return notifier.listScheduled().map(({ dueAt }) => dueAt).filter(dueAt => dueAt > Date.now())
  }

  it('get no second alert after their shared one, across a restart', async () => {
    const app = await startWithBags([firstBag, secondBag])
    app.stopSubscriber()
    jest.setSystemTime(FIRST_DUE_AT + HOUR_MS)

    startNotificationSubscriber(unwrapResult(createStores(app.services)), app.services)
    await jest.advanceTimersByTimeAsync(0)
    await enterForeground(app.services, FIRST_DUE_AT + 2 * HOUR_MS)

    expect(listFutureDueTimes(app)).toEqual([])
  })

  it('get a new alert for a bag that is added after the shared one', async () => {
    const app = await startWithBags([firstBag])
    await enterForeground(app.services, FIRST_DUE_AT + HOUR_MS)

    await addBag(app, secondBag)

    expect(listFutureDueTimes(app)).toEqual([SECOND_DUE_AT])
  })

  it('keep their alert when a bag with less than 24 hours left is added', async () => {
    const app = await startWithBags([secondBag])
    await enterForeground(app.services, FIRST_DUE_AT + HOUR_MS)

    await addBag(app, firstBag)

    expect(listFutureDueTimes(app)).toEqual([SECOND_DUE_AT])
  })

  it('get a new alert if the shared one fell due without the notification permission', async () => {
    const app = await startWithBags([firstBag, secondBag], createTestNotifier({ notifications: 'denied' }))

    app.notifier.setPermissions({ notifications: 'granted' })
    await enterForeground(app.services, FIRST_DUE_AT + HOUR_MS)

    expect(listFutureDueTimes(app)).toEqual([SECOND_DUE_AT])
  })

  it('keep a past alert that the system has not delivered yet', async () => {
    const app = await startWithBags([firstBag, secondBag])

    await enterForeground(app.services, FIRST_DUE_AT + 10 * MINUTE_MS)

    expect(app.notifier.listScheduled()).toMatchObject([{ dueAt: FIRST_DUE_AT }])
  })

  it('leave no alert and no stored expiry time once the log is emptied', async () => {
    const app = await startWithBags([firstBag, secondBag])
    await enterForeground(app.services, FIRST_DUE_AT + HOUR_MS)

    app.logStore.replaceLog(EMPTY_LOG)
    await jest.advanceTimersByTimeAsync(0)

    expect(app.notifier.listScheduled()).toEqual([])
    expect(app.reminderStore.historyStore.getState().scheduledBagAlerts).toEqual([])
  })
})
