export function createTestDevicePrivacy() {
  return { setHiddenInAppSwitcher: jest.fn(), isSystemDialogOpen: jest.fn(() => false) }
}
