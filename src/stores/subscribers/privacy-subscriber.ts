import type { Unsubscribe } from './subscription'
import type { Device } from '@/domain/records/device'
import type { Services } from '@/services/services'
import type { Stores } from '@/stores/stores'

/** Applies the phone's privacy settings to the services that enforce them. */
export function startPrivacySubscriber({ deviceStore }: Stores, { devicePrivacy }: Services): Unsubscribe {
  function applySettings({ isLockEnabled }: Device): void {
    devicePrivacy.setHiddenInAppSwitcher(isLockEnabled)
  }

  applySettings(deviceStore.getState())
  return deviceStore.subscribe(applySettings)
}
