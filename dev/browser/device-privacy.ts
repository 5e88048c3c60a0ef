import type { DevicePrivacy } from '@/services/device-privacy'

// Scaffold.
export function createBrowserDevicePrivacy(): DevicePrivacy {
  return {}
}
