import { requireNativeModule } from 'expo'

import { HOUR_MS, SECOND_MS } from '@/domain/time'
import { createPhoneShortcuts } from '@/services/shortcuts'
import { NOW_MS } from '@test/support/builders'

jest.mock('expo', () => ({ requireNativeModule: jest.fn() }))

function createService(controlRequestedAt: number | null = null) {
  jest.useFakeTimers({ now: NOW_MS })
  const controlSubscription = { remove: jest.fn() }
  const nativeModule = {
    addListener: jest.fn(() => controlSubscription),
    consumeControlRequest: () => controlRequestedAt,
    writeWidgetSnapshot: jest.fn(),
  }
  jest.mocked(requireNativeModule).mockReturnValue(nativeModule)
  return { controlSubscription, nativeModule, shortcuts: createPhoneShortcuts() }
}

describe('createPhoneShortcuts', () => {
  it.each([
    ['is absent', null, false],
    ['is 5 seconds old', NOW_MS - 5 * SECOND_MS, true],
    ['is an hour old', NOW_MS - HOUR_MS, false],
    ['is an hour ahead of the clock', NOW_MS + HOUR_MS, false],
  ])('decides on a Control Center request that %s', (_name, requestedAt, isExpectedToStart) => {
    const { shortcuts } = createService(requestedAt)

    expect(shortcuts.consumeStartRequest()).toBe(isExpectedToStart)
  })

  it('works with the Android module, which has no consumeControlRequest', () => {
    jest.mocked(requireNativeModule).mockReturnValue({})

    expect(createPhoneShortcuts().consumeStartRequest()).toBe(false)
  })

  it('listens for Control Center requests until unsubscribed', () => {
    const { controlSubscription, nativeModule, shortcuts } = createService()
    const listener = jest.fn()

    const unsubscribe = shortcuts.subscribeToStartRequests(listener)
    unsubscribe()

    expect(nativeModule.addListener).toHaveBeenCalledWith('onControlRequest', listener)
    expect(controlSubscription.remove).toHaveBeenCalled()
  })

  it('passes the snapshot as JSON', () => {
    const { nativeModule, shortcuts } = createService()

    shortcuts.writeWidgetSnapshot({ tile: { label: 'Pumping', isActive: true } })

    expect(nativeModule.writeWidgetSnapshot).toHaveBeenCalledWith('{"tile":{"label":"Pumping","isActive":true}}')
  })
})
