import 'tsx/cjs'

import type { ExpoConfig } from 'expo/config'

const APPLICATION_ID = 'app.milkwell'
const ACCENT_COLOR = '#8C3462'

const config: ExpoConfig = {
  name: 'Milkwell',
  slug: 'milkwell',
  version: '1.0.0',
  scheme: 'milkwell',
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './src/assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    // Sets the signing team of the app and of the widget extension.
    appleTeamId: process.env.APPLE_TEAM_ID,
    config: { usesNonExemptEncryption: false },
    privacyManifests: {
      NSPrivacyAccessedAPITypes: [{
        NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
        // CA92.1 covers the app's own defaults (alarm ids), and 1C8F.1 the app group's (Control Center requests).
        NSPrivacyAccessedAPITypeReasons: ['CA92.1', '1C8F.1'],
      }],
    },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      backgroundColor: ACCENT_COLOR,
      foregroundImage: './src/assets/adaptive-icon.png',
      monochromeImage: './src/assets/monochrome-icon.png',
    },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    'expo-router',
    'expo-localization',
    '@react-native-community/datetimepicker',
    // An app built with the iOS 27 SDK crashes at launch unless it adopts the scene life cycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-local-authentication', { faceIDPermission: 'Milkwell uses Face ID to unlock your log.' }],
    ['expo-notifications', { icon: './src/assets/notification-icon.png', color: ACCENT_COLOR }],
    // The plugin's backup rules would leave the log out of phone-to-phone transfers.
    ['expo-secure-store', { configureAndroidBackup: false }],
    ['expo-splash-screen', {
      image: './src/assets/splash-icon.png',
      imageWidth: 160,
      backgroundColor: ACCENT_COLOR,
      dark: { image: './src/assets/splash-icon-dark.png', backgroundColor: '#000000' },
    }],
    './plugins/with-alarm.ts',
    './plugins/with-crash-reports.ts',
    './plugins/with-shortcuts.ts',
  ],
  experiments: { reactCompiler: true, typedRoutes: true },
}

export default config
