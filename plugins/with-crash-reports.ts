import type { ExpoConfig } from 'expo/config'

// Scaffold.
export default function withCrashReports(config: ExpoConfig): ExpoConfig {
  return config
}
