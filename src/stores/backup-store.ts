import type { CoreStores } from './core-stores'
import type { Services } from '@/services/services'

// Scaffold.
export type BackupStore = object

export function createBackupStore(_core: CoreStores, _services: Services): BackupStore {
  return {}
}
