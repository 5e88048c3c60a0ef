import { EMPTY_LOG } from '@/domain/log/log'
import { HOUR_MS, MINUTE_MS } from '@/domain/time'
import { startClockSubscriber } from '@/stores/subscribers/clock-subscriber'
import { startNotificationSubscriber } from '@/stores/subscribers/notification-subscriber'
import { buildBag, buildRunningDraft, NOW_MS } from '@test/support/builders'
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

    appLifecycle.emitState('active')
    await jest.advanceTimersByTimeAsync(0)

    expect(notifier.scheduleNotification).toHaveBeenCalledTimes(45)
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
