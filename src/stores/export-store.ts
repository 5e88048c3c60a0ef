import type { CoreStores } from './core-stores'
import type { Services } from '@/services/services'

// Scaffold.
export type ExportStore = object

export function createExportStore(_core: CoreStores, _services: Services): ExportStore {
  return {}
}
