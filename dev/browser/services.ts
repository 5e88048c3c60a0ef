import { createPhoneAppLifecycle } from '@/services/app-lifecycle'

import { createVendorServices } from '../fakes/vendor-services'
import { applyScenarios } from '../scenarios/apply-scenarios'
import { createFlagStore } from '../scenarios/flag-store'
import { createBrowserAppearance } from './appearance'
import { createBrowserBiometrics } from './biometrics'
import { createBrowserCrashReporter } from './crash-reporter'
import { createBrowserDateTimePicker } from './date-time-picker'
import { createBrowserDevicePrivacy } from './device-privacy'
import { createBrowserFiles } from './files'
import { createLocalStorageStore } from './local-storage-store'
import { createBrowserLocalization } from './localization'
import { createBrowserNotifier } from './notifier'
import { createBrowserRandom } from './random'
import { createBrowserSecureStore } from './secure-store'
import { createBrowserShortcuts } from './shortcuts'
import { createBrowserTextSharing } from './text-sharing'

import type { Services } from '@/services/services'
import type { KeyValueStore } from '@/storage/key-value-store'

/** Applies `?scenario=a,b` to empty storage, then removes it from the URL so that a reload keeps later edits. */
function applyScenarioParameter(keyValueStore: KeyValueStore): void {
  const url = new URL(window.location.href)
  const scenarioNames = url.searchParams.get('scenario')?.split(',')
  if (scenarioNames) {
    applyScenarios(['first-run', ...scenarioNames], keyValueStore)
    url.searchParams.delete('scenario')
    window.history.replaceState(null, '', url)
  }
}

export function createServices(): Services {
  const keyValueStore = createLocalStorageStore()
  applyScenarioParameter(keyValueStore)
  const flags = createFlagStore(keyValueStore)

  return {
    ...createVendorServices(flags),
    appearance: createBrowserAppearance(),
    appLifecycle: createPhoneAppLifecycle(),
    biometrics: createBrowserBiometrics(flags),
    crashReporter: createBrowserCrashReporter(),
    dateTimePicker: createBrowserDateTimePicker(),
    devicePrivacy: createBrowserDevicePrivacy(),
    files: createBrowserFiles(flags),
    haptics: { playImpact: () => {}, playSuccess: () => {} },
    keepAwake: { acquireWakeLock: () => {}, releaseWakeLock: () => {} },
    keyValueStore,
    localization: createBrowserLocalization(),
    notifier: createBrowserNotifier(flags),
    random: createBrowserRandom(),
    secureStore: createBrowserSecureStore(),
    shortcuts: createBrowserShortcuts(flags),
    textSharing: createBrowserTextSharing(),
  }
}
