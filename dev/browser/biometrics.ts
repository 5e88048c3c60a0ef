import type { FlagStore } from '../scenarios/flag-store'
import type { Biometrics } from '@/services/biometrics'

// Scaffold.
export function createBrowserBiometrics(_flags: FlagStore): Biometrics {
  return {}
}
