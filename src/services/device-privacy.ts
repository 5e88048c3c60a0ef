// Scaffold.
export type DevicePrivacy = object

export function createPhoneDevicePrivacy(): DevicePrivacy {
  return {}
}
