import { darkColors, lightColors } from '@/theme/colors'

const ANDROID_SOURCE_DIRECTORY = 'modules/alarm/android/src/main'

export const EXPECTED_CONTENT: Record<string, string[]> = {
  'android/app/src/main/AndroidManifest.xml': [
    '"android.permission.FOREGROUND_SERVICE"',
    '"android.permission.FOREGROUND_SERVICE_SYSTEM_EXEMPTED"',
    '"android.permission.POST_NOTIFICATIONS"',
    '"android.permission.RECEIVE_BOOT_COMPLETED"',
    '"android.permission.SCHEDULE_EXACT_ALARM"',
    '"android.permission.USE_FULL_SCREEN_INTENT"',
    '"android.permission.VIBRATE"',
    '"android.permission.WAKE_LOCK"',
  ],
  [`${ANDROID_SOURCE_DIRECTORY}/AndroidManifest.xml`]: [
    'android:foregroundServiceType="systemExempted"',
    'android.intent.action.LOCKED_BOOT_COMPLETED',
    'android.intent.action.MY_PACKAGE_REPLACED',
  ],
  [`${ANDROID_SOURCE_DIRECTORY}/java/app/milkwell/alarm/AlarmModule.kt`]: ['Name("MilkwellAlarm")'],
  [`${ANDROID_SOURCE_DIRECTORY}/java/app/milkwell/alarm/AlarmIntents.kt`]: ['"milkwell://pump/start"'],
  [`${ANDROID_SOURCE_DIRECTORY}/res/values/colors.xml`]: [
    `"alarm_accent">${darkColors.accent}`,
    `"alarm_accent_muted">${darkColors.accentMuted}`,
    `"alarm_background">${darkColors.background}`,
    `"alarm_notification">${lightColors.accent}`,
    `"alarm_on_primary">${darkColors.onPrimary}`,
    `"alarm_primary">${darkColors.primary}`,
    `"alarm_surface_muted">${darkColors.surfaceMuted}`,
    `"alarm_text">${darkColors.text}`,
    `"alarm_text_secondary">${darkColors.textSecondary}`,
  ],
  'ios/Milkwell/Info.plist': ['<key>NSAlarmKitUsageDescription</key>'],
  'ios/Milkwell/Milkwell.entitlements': ['<key>com.apple.developer.usernotifications.time-sensitive</key>'],
  'ios/Milkwell/PrivacyInfo.xcprivacy': ['CA92.1'],
  'modules/alarm/ios/AlarmModule.swift': ['Name("MilkwellAlarm")'],
  'modules/alarm/ios/AlarmStartPumpIntent.swift': ['"milkwell://pump/start"'],
  'modules/alarm/ios/MilkwellAlarm.podspec': [`weak_frameworks = 'AlarmKit'`],
}
