export const EXPECTED_CONTENT: Record<string, string[]> = {
  'android/app/src/main/AndroidManifest.xml': ['<data android:scheme="milkwell"/>', 'android:launchMode="singleTask"'],
  'ios/Milkwell/Info.plist': ['<string>milkwell</string>'],
}
