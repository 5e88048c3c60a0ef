import { START_LINK } from '@/domain/shortcuts/start-request'
import { darkColors, lightColors } from '@/theme/colors'

import type { Colors } from '@/theme/colors'

const ANDROID_SOURCES = 'modules/shortcuts/android/src/main'
const APP_GROUP_ENTITLEMENT = ['<key>com.apple.security.application-groups</key>', '<string>group.app.milkwell</string>']
const APP_GROUP_NAMES = ['"group.app.milkwell"', '"widget-snapshot.json"', '"controlRequestedAt"', '"MilkwellControlRequest"']
const WIDGET_COLOR_NAMES = ['surface', 'text', 'textSecondary', 'accent', 'primary', 'onPrimary'] as const

function listAndroidColors(colors: Colors): string[] {
  return WIDGET_COLOR_NAMES.map(name => `"shortcuts_${name.replace(/[A-Z]/g, '_$&').toLowerCase()}">${colors[name]}<`)
}

function listSwiftColors(colors: Colors): string[] {
  return WIDGET_COLOR_NAMES.map(name => `${name}: Color(rgb: ${colors[name].replace('#', '0x')})`)
}

export const EXPECTED_CONTENT: Record<string, string[]> = {
  'android/app/src/main/AndroidManifest.xml': ['<data android:scheme="milkwell"/>', 'android:launchMode="singleTask"'],
  'android/app/src/main/java/app/milkwell/MainActivity.kt': ['LaunchIntents.removeReplayedLink(intent, savedInstanceState)'],
  [`${ANDROID_SOURCES}/AndroidManifest.xml`]: [
    'android:name=".PumpTileService"',
    'android.permission.BIND_QUICK_SETTINGS_TILE',
    'android.service.quicksettings.action.QS_TILE',
    'android:name=".TodayWidgetProvider"',
    'android.appwidget.action.APPWIDGET_UPDATE',
    '@xml/shortcuts_widget_info',
  ],
  [`${ANDROID_SOURCES}/java/app/milkwell/shortcuts/LaunchIntents.kt`]: [`"${START_LINK}"`, 'fun removeReplayedLink('],
  [`${ANDROID_SOURCES}/java/app/milkwell/shortcuts/PumpTileService.kt`]: ['class PumpTileService : TileService()'],
  [`${ANDROID_SOURCES}/java/app/milkwell/shortcuts/TodayWidgetProvider.kt`]: ['class TodayWidgetProvider : AppWidgetProvider()'],
  [`${ANDROID_SOURCES}/res/values/colors.xml`]: listAndroidColors(lightColors),
  [`${ANDROID_SOURCES}/res/values-night/colors.xml`]: listAndroidColors(darkColors),

  'ios/Milkwell/Info.plist': ['<string>milkwell</string>'],
  'ios/Milkwell/Milkwell.entitlements': APP_GROUP_ENTITLEMENT,
  'ios/Milkwell/PrivacyInfo.xcprivacy': ['1C8F.1'],
  'ios/.targets/MilkwellWidget/generated.entitlements': APP_GROUP_ENTITLEMENT,
  'ios/Milkwell.xcodeproj/project.pbxproj': [
    'com.apple.product-type.app-extension',
    'MilkwellWidget.appex in Embed Foundation Extensions',
    'PRODUCT_BUNDLE_IDENTIFIER = app.milkwell.widget;',
    '_shared/AppGroup.swift',
    '_shared/StartPumpControlIntent.swift',
  ],
  'modules/shortcuts/ios/ShortcutsModule.swift': APP_GROUP_NAMES,
  'targets/widget/_shared/AppGroup.swift': APP_GROUP_NAMES,
  'targets/widget/Info.plist': ['com.apple.widgetkit-extension'],
  'targets/widget/WidgetColors.swift': [...listSwiftColors(lightColors), ...listSwiftColors(darkColors)],
}
