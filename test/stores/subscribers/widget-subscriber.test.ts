import { EMPTY_LOG } from '@/domain/log/log'
import { MINUTE_MS } from '@/domain/time'
import { startClockSubscriber } from '@/stores/subscribers/clock-subscriber'
import { startWidgetSubscriber } from '@/stores/subscribers/widget-subscriber'
import { buildRunningDraft, buildSession, buildStoppedDraft, GERMAN_LOCALE } from '@test/support/builders'
import { createTestStores } from '@test/support/installation'

function startSubscriber(log = {}) {
  const { stores, services } = createTestStores({ log, device: { isPremium: true } })
  const unsubscribe = startWidgetSubscriber(stores, services)
  return { stores, services, shortcuts: services.shortcuts, unsubscribe }
}

describe('startWidgetSubscriber', () => {
  it('writes a snapshot at launch', () => {
    const { shortcuts } = startSubscriber({ sessions: [buildSession({ leftMl: 60, rightMl: 40 })] })

    expect(shortcuts.getWidgetSnapshot().entries[0].value).toBe('100')
  })

  it('activates the tile when a timer starts', () => {
    const { stores, shortcuts } = startSubscriber()

    stores.pumpActions.startTimer()

    expect(shortcuts.getWidgetSnapshot().tile.isActive).toBe(true)
  })

  it('adds a saved pump to the total', () => {
    const { stores, shortcuts } = startSubscriber({ sessionDraft: buildStoppedDraft({ leftAmount: 60, rightAmount: 70 }) })

    stores.pumpActions.saveDraft()

    expect(shortcuts.getWidgetSnapshot().entries[0].value).toBe('130')
  })

  it.each([
    ['the log is emptied', stores => stores.logStore.replaceLog(EMPTY_LOG), { value: '0', caption: 'No pumps yet' }],
    ['the unit changes', stores => stores.settingsActions.updateSettings({ unit: 'oz' }), { value: '3.4' }],
    ['the locale changes', stores => stores.localeStore.setState(GERMAN_LOCALE), { caption: 'Last pump 13:40' }],
    ['app lock is enabled', stores => stores.deviceStore.updateDocument({ isLockEnabled: true }), { caption: 'Amounts hidden' }],
    ['Premium is revoked', stores => stores.deviceStore.updateDocument({ isPremium: false }), { value: 'Your day' }],
  ])('rewrites the snapshot when %s', (_name, applyChange, expectedEntry) => {
    const { stores, shortcuts } = startSubscriber({ sessions: [buildSession({ leftMl: 60, rightMl: 40 })] })

    applyChange(stores)

    expect(shortcuts.getWidgetSnapshot().entries[0]).toMatchObject(expectedEntry)
  })

  it('rewrites the snapshot on foreground', () => {
    const { services, shortcuts } = startSubscriber()

    services.appLifecycle.emitState('active')

    expect(shortcuts.writeWidgetSnapshot).toHaveBeenCalledTimes(2)
  })

  it('writes nothing for a keystroke in a draft', () => {
    const { stores, shortcuts } = startSubscriber({ sessionDraft: buildRunningDraft() })

    stores.pumpActions.updateDraft({ leftAmount: 6 })

    expect(shortcuts.writeWidgetSnapshot).toHaveBeenCalledTimes(1)
  })

  it('writes nothing while the timer ticks', () => {
    const { stores, services, shortcuts } = startSubscriber({ sessionDraft: buildRunningDraft() })
    startClockSubscriber(stores, services)

    jest.advanceTimersByTime(2 * MINUTE_MS)

    expect(shortcuts.writeWidgetSnapshot).toHaveBeenCalledTimes(1)
  })

  it('writes nothing after unsubscribing', () => {
    const { stores, shortcuts, unsubscribe } = startSubscriber()

    unsubscribe()
    stores.pumpActions.startTimer()

    expect(shortcuts.writeWidgetSnapshot).toHaveBeenCalledTimes(1)
  })
})
