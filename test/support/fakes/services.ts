import { randomBytes, randomUUID } from 'node:crypto'

import { createMemoryStore } from '@dev/fakes/memory-store'
import { US_LOCALE } from '@test/support/builders'

import { createTestAppLifecycle } from './app-lifecycle'
import { createTestBilling } from './billing'
import { createTestBiometrics } from './biometrics'
import { createTestCrashReporter } from './crash-reporter'
import { createTestDateTimePicker } from './date-time-picker'
import { createTestDevicePrivacy } from './device-privacy'
import { createTestFiles } from './files'
import { createTestNotifier } from './notifier'
import { createTestSecureStore } from './secure-store'
import { createTestSharingApi } from './sharing-api'
import { createTestShortcuts } from './shortcuts'
import { createTestTextSharing } from './text-sharing'

export function createTestServices() {
  return {
    AdBanner: () => null,
    appearance: { setColorScheme: jest.fn(), setBackgroundColor: jest.fn() },
    appLifecycle: createTestAppLifecycle(),
    billing: createTestBilling(),
    biometrics: createTestBiometrics(),
    crashReporter: createTestCrashReporter(),
    dateTimePicker: createTestDateTimePicker(),
    devicePrivacy: createTestDevicePrivacy(),
    files: createTestFiles(),
    haptics: { playImpact: jest.fn(), playSuccess: jest.fn() },
    keepAwake: { acquireWakeLock: jest.fn(), releaseWakeLock: jest.fn() },
    keyValueStore: createMemoryStore(),
    localization: { getLocale: jest.fn(() => US_LOCALE), getTimeZone: jest.fn(() => 'America/New_York') },
    notifier: createTestNotifier(),
    random: { createId: () => randomUUID(), createBytes: byteCount => new Uint8Array(randomBytes(byteCount)) },
    secureStore: createTestSecureStore(),
    sharingApi: createTestSharingApi(),
    shortcuts: createTestShortcuts(),
    textSharing: createTestTextSharing(),
  }
}

export type TestServices = ReturnType<typeof createTestServices>
