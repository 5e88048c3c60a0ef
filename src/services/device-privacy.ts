import { requireNativeModule } from 'expo'

/** Implemented in modules/privacy, which also excludes the app's files from iCloud backup at each launch. */
export interface DevicePrivacy {
  setHiddenInAppSwitcher: (isHidden: boolean) => void
  /**
   * Returns true while an Android activity that the app started covers it: the share sheet, a file
   * picker, the store or a permission dialog. Android reports these as `background`; iOS does not.
   */
  isSystemDialogOpen: () => boolean
}

export function createPhoneDevicePrivacy(): DevicePrivacy {
  return requireNativeModule<DevicePrivacy>('MilkwellPrivacy')
}
