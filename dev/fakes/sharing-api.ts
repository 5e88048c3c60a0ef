import type { FlagStore } from '../scenarios/flag-store'
import type { SharingApi } from '@/api/sharing-api'

// Scaffold.
export function createDevSharingApi(_flags: FlagStore): SharingApi {
  return {}
}
