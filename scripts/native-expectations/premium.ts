// The names through which src/services reaches each module, on both platforms.
const BILLING_DEFINITION = [
  'Name("MilkwellBilling")',
  '"onPurchasesChanged"',
  'AsyncFunction("getPrice")',
  'AsyncFunction("purchaseProduct")',
  'AsyncFunction("restoreProduct")',
  'AsyncFunction("isProductOwned")',
]
const PRIVACY_DEFINITION = ['Name("MilkwellPrivacy")', 'Function("setHiddenInAppSwitcher")', 'Function("isSystemDialogOpen")']

export const EXPECTED_CONTENT: Record<string, string[]> = {
  'android/app/src/main/AndroidManifest.xml': ['android:allowBackup="false"', 'android.permission.USE_BIOMETRIC'],
  'ios/Milkwell/Info.plist': ['<key>NSFaceIDUsageDescription</key>', 'Milkwell uses Face ID'],
  'modules/billing/android/build.gradle': ['com.android.billingclient:billing:'],
  'modules/billing/android/src/main/java/app/milkwell/billing/BillingModule.kt': BILLING_DEFINITION,
  'modules/billing/ios/BillingModule.swift': BILLING_DEFINITION,
  'modules/privacy/android/src/main/java/app/milkwell/privacy/PrivacyModule.kt': PRIVACY_DEFINITION,
  'modules/privacy/expo-module.config.json': ['"AppSwitcherSubscriber"', '"BackupExclusionSubscriber"'],
  'modules/privacy/ios/PrivacyModule.swift': PRIVACY_DEFINITION,
}
