import type { AppLifecycle } from './app-lifecycle'
import type { AppearanceService } from './appearance'
import type { Billing } from './billing'
import type { Biometrics } from './biometrics'
import type { CrashReporter } from './crash-reporter'
import type { DateTimePicker } from './date-time-picker'
import type { DevicePrivacy } from './device-privacy'
import type { Files } from './files'
import type { Haptics } from './haptics'
import type { KeepAwake } from './keep-awake'
import type { Localization } from './localization'
import type { Notifier } from './notifier'
import type { Random } from './random'
import type { SecureStore } from './secure-store'
import type { Shortcuts } from './shortcuts'
import type { TextSharing } from './text-sharing'
import type { SharingApi } from '@/api/sharing-api'
import type { KeyValueStore } from '@/storage/key-value-store'
import type { ComponentType } from 'react'

/** Every system outside the app. An entry point creates these and passes them to `Root`. */
export interface Services {
  AdBanner: ComponentType
  appearance: AppearanceService
  appLifecycle: AppLifecycle
  billing: Billing
  biometrics: Biometrics
  crashReporter: CrashReporter
  dateTimePicker: DateTimePicker
  devicePrivacy: DevicePrivacy
  files: Files
  haptics: Haptics
  keepAwake: KeepAwake
  keyValueStore: KeyValueStore
  localization: Localization
  notifier: Notifier
  random: Random
  secureStore: SecureStore
  sharingApi: SharingApi
  shortcuts: Shortcuts
  textSharing: TextSharing
}
