import { AndroidConfig, withEntitlementsPlist, withInfoPlist } from 'expo/config-plugins'

import type { ExpoConfig } from 'expo/config'

// Google Play restricts USE_EXACT_ALARM to alarm and calendar apps, so the user grants SCHEDULE_EXACT_ALARM.
const ANDROID_PERMISSIONS = [
  'android.permission.FOREGROUND_SERVICE',
  'android.permission.FOREGROUND_SERVICE_SYSTEM_EXEMPTED',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.SCHEDULE_EXACT_ALARM',
  'android.permission.USE_FULL_SCREEN_INTENT',
  'android.permission.VIBRATE',
  'android.permission.WAKE_LOCK',
]

function withAlarmKitUsage(config: ExpoConfig): ExpoConfig {
  return withInfoPlist(config, (plistConfig) => {
    plistConfig.modResults.NSAlarmKitUsageDescription = 'Milkwell uses alarms so that your pump reminders sound even on Silent.'
    return plistConfig
  })
}

function withTimeSensitiveNotifications(config: ExpoConfig): ExpoConfig {
  return withEntitlementsPlist(config, (entitlementsConfig) => {
    entitlementsConfig.modResults['com.apple.developer.usernotifications.time-sensitive'] = true
    return entitlementsConfig
  })
}

/** Declares the permissions that modules/alarm and the time-sensitive fallback need. */
export default function withAlarm(config: ExpoConfig): ExpoConfig {
  return withTimeSensitiveNotifications(withAlarmKitUsage(AndroidConfig.Permissions.withPermissions(config, ANDROID_PERMISSIONS)))
}
