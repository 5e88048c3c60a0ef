import type { ExpoConfig } from 'expo/config'

// Scaffold.
export default function withShortcuts(config: ExpoConfig): ExpoConfig {
  return config
}
