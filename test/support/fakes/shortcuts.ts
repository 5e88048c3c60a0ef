import { consumeStartLink, subscribeToLinks } from '@/services/start-link'

export const ANDROID_CAPABILITIES = { platform: 'android', hasQuickStart: true, canRequestTile: true, canRequestWidget: true }
export const IOS_CAPABILITIES = { platform: 'ios', hasQuickStart: true, canRequestTile: false, canRequestWidget: false }

/** Replaces the native module. Links take their real path, through a model of expo-linking's native state. */
export function createTestShortcuts(capabilities = ANDROID_CAPABILITIES) {
  const linking = jest.requireMock('expo-linking')
  const linkListeners = new Set<(event) => void>()
  jest.spyOn(linking, 'clearInitialURL').mockImplementation(() => linking.getLinkingURL.mockReturnValue(null))
  linking.addEventListener.mockImplementation((_type, listener) => {
    linkListeners.add(listener)
    return { remove: () => linkListeners.delete(listener) }
  })
  const writeWidgetSnapshot = jest.fn()

  return {
    getCapabilities: () => capabilities,
    consumeStartRequest: jest.fn(consumeStartLink),
    subscribeToStartRequests: subscribeToLinks,
    writeWidgetSnapshot,
    requestTile: jest.fn(async () => 'added'),
    requestWidget: jest.fn(async () => true),
    getWidgetSnapshot: () => writeWidgetSnapshot.mock.lastCall[0],
    /** Delivers `url` to the running app. */
    emitLink: (url: string) => {
      linking.getLinkingURL.mockReturnValue(url)
      linkListeners.forEach(listener => listener({ url }))
    },
  }
}
