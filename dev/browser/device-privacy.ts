import type { DevicePrivacy } from '@/services/device-privacy'

export function createBrowserDevicePrivacy(): DevicePrivacy {
  return { setHiddenInAppSwitcher: () => {}, isSystemDialogOpen: () => false }
}
