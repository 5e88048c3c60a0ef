import type { FlagStore } from '../scenarios/flag-store'
import type { Billing } from '@/services/billing'

// Scaffold.
export function createFakeBilling(_flags: FlagStore): Billing {
  return {}
}
