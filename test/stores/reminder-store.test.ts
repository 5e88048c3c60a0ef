import { createTestNotifier } from '@test/support/fakes/notifier'
import { createTestStores } from '@test/support/installation'
import { buildReminder } from '@test/support/reminder-builders'

function createUnpromptedStores(log = {}, promptResult = 'granted') {
  const notifier = createTestNotifier({ notifications: 'requestable', alarms: 'requestable' }, promptResult)
  return { ...createTestStores({ log, services: { notifier } }).stores, notifier }
}

describe('permission prompts', () => {
  it.each([
    ['a timer starts', stores => stores.pumpActions.startTimer(), [['notifications']]],
    ['reminders are switched on', stores => stores.reminderStore.setEnabled(true), [['notifications']]],
    ['expiry alerts are switched on', stores => stores.settingsActions.updateSettings({ areExpiryAlertsEnabled: true }), [['notifications']]],
    ['a past pump is added', stores => stores.pumpActions.startManualDraft(), []],
  ])('requests what is needed when %s', async (_description, changeLog, expectedCalls) => {
    const stores = createUnpromptedStores()

    changeLog(stores)
    await jest.advanceTimersByTimeAsync(0)

    expect(stores.notifier.requestPermission.mock.calls).toEqual(expectedCalls)
  })

  it('requests alarms after notifications when the alarm style is selected', async () => {
    const { notifier, reminderStore } = createUnpromptedStores({ reminder: buildReminder() })

    reminderStore.updateOptions({ style: 'alarm' })
    await jest.advanceTimersByTimeAsync(0)

    expect(notifier.requestPermission.mock.calls).toEqual([['notifications'], ['alarms']])
  })

  it('runs the timer while the prompt is unanswered', async () => {
    const { logStore, notifier, pumpActions } = createUnpromptedStores()
    notifier.requestPermission.mockReturnValue(new Promise(() => {}))

    pumpActions.startTimer()
    await jest.advanceTimersByTimeAsync(0)

    expect(logStore.getState().log.sessionDraft.state).toBe('running')
  })

  it('does not prompt at a second timer after the first prompt was declined', async () => {
    const { notifier, pumpActions } = createUnpromptedStores({}, 'requestable')
    pumpActions.startTimer()
    await jest.advanceTimersByTimeAsync(0)
    pumpActions.discardDraft()

    pumpActions.startTimer()
    await jest.advanceTimersByTimeAsync(0)

    expect(notifier.requestPermission).toHaveBeenCalledTimes(1)
  })
})

describe('delivered and snoozed reminders', () => {
  it.each([
    [1, 'a timer starts', stores => stores.pumpActions.startTimer()],
    [1, 'reminders are paused', stores => stores.reminderStore.pauseReminders({ kind: 'tonight' })],
    [1, 'reminders are switched off', stores => stores.reminderStore.setEnabled(false)],
    [0, 'the unit changes', stores => stores.settingsActions.updateSettings({ unit: 'oz' })],
  ])('are dismissed %i times when %s', (expectedCallCount, _description, changeLog) => {
    const { services, stores } = createTestStores({ log: { reminder: buildReminder() } })

    changeLog(stores)

    expect(services.notifier.dismissReminders).toHaveBeenCalledTimes(expectedCallCount)
  })
})
