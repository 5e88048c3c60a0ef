/** The app can prompt for a `requestable` permission. Only system settings can grant a `denied` one. */
type PermissionStatus = 'granted' | 'requestable' | 'denied'

/** What the phone supports and what the user has allowed. */
export interface PermissionState {
  notifications: PermissionStatus
  /** Exact alarms on Android; AlarmKit on iOS, which is `unsupported` before iOS 26. */
  alarms: PermissionStatus | 'unsupported'
  /** `unsupported` on iOS, where the system draws the alarm. */
  fullScreen: 'granted' | 'denied' | 'unsupported'
  /** False where the system can deliver a notification late: Android without exact alarms. */
  isTimingExact: boolean
}

export type PermissionName = 'notifications' | 'alarms' | 'fullScreen'

/** An alarm also needs the notification permission, since Android shows its Stop button in a notification. */
export function canSoundAlarms({ notifications, alarms }: PermissionState): boolean {
  return notifications === 'granted' && alarms === 'granted'
}
