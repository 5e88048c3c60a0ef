import { canSendCrashReports } from '@/domain/crash-reports'

import type { Unsubscribe } from './subscription'
import type { Device } from '@/domain/records/device'
import type { Services } from '@/services/services'
import type { Stores } from '@/stores/stores'

/** Applies the phone's privacy settings to the services that enforce them. */
export function startPrivacySubscriber({ deviceStore }: Stores, { crashReporter, devicePrivacy }: Services): Unsubscribe {
  function applySettings(device: Device): void {
    crashReporter.setEnabled(canSendCrashReports(device))
    devicePrivacy.setHiddenInAppSwitcher(device.isLockEnabled)
  }

  applySettings(deviceStore.getState())
  return deviceStore.subscribe(applySettings)
}
