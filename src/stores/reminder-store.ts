import type { CoreStores } from './core-stores'
import type { Services } from '@/services/services'

// Scaffold.
export type ReminderStore = object

export function createReminderStore(_core: CoreStores, _services: Services): ReminderStore {
  return {}
}
