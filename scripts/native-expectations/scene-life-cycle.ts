export const EXPECTED_CONTENT: Record<string, string[]> = {
  'ios/Milkwell/AppDelegate.swift': ['ExpoReactNativeFactoryProvider'],
  'ios/Milkwell/Info.plist': ['<key>UIApplicationSceneManifest</key>', '<string>EXExpoAppSceneDelegate</string>'],
}
