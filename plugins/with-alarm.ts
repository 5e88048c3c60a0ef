import type { ExpoConfig } from 'expo/config'

// Scaffold.
export default function withAlarm(config: ExpoConfig): ExpoConfig {
  return config
}
