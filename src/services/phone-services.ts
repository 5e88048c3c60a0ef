import { createPhoneAppLifecycle } from './app-lifecycle'
import { createPhoneAppearance } from './appearance'
import { createPhoneBiometrics } from './biometrics'
import { createPhoneCrashReporter } from './crash-reporter'
import { createPhoneDateTimePicker } from './date-time-picker'
import { createPhoneDevicePrivacy } from './device-privacy'
import { createPhoneFiles } from './files'
import { createPhoneHaptics } from './haptics'
import { createPhoneKeepAwake } from './keep-awake'
import { createPhoneLocalization } from './localization'
import { createMmkvStore } from './mmkv-store'
import { createPhoneNotifier } from './notifier'
import { createPhoneRandom } from './random'
import { createPhoneSecureStore } from './secure-store'
import { createPhoneShortcuts } from './shortcuts'
import { createPhoneTextSharing } from './text-sharing'

import type { Services } from './services'

/** The services that the phone itself provides. An entry point adds the store, the ads and the server. */
export type PlatformServices = Omit<Services, 'AdBanner' | 'billing' | 'sharingApi'>

export function createPhoneServices(): PlatformServices {
  return {
    appearance: createPhoneAppearance(),
    appLifecycle: createPhoneAppLifecycle(),
    biometrics: createPhoneBiometrics(),
    crashReporter: createPhoneCrashReporter(),
    dateTimePicker: createPhoneDateTimePicker(),
    devicePrivacy: createPhoneDevicePrivacy(),
    files: createPhoneFiles(),
    haptics: createPhoneHaptics(),
    keepAwake: createPhoneKeepAwake(),
    keyValueStore: createMmkvStore(),
    localization: createPhoneLocalization(),
    notifier: createPhoneNotifier(),
    random: createPhoneRandom(),
    secureStore: createPhoneSecureStore(),
    shortcuts: createPhoneShortcuts(),
    textSharing: createPhoneTextSharing(),
  }
}
