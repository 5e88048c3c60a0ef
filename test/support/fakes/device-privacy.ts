// Scaffold.
export function createTestDevicePrivacy() {
  return {}
}
