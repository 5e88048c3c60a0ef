import { getLocalDayKey, SECOND_MS } from '@/domain/time'

import { combineSubscriptions, subscribeToForeground } from './subscription'

import type { Unsubscribe } from './subscription'
import type { Services } from '@/services/services'
import type { Stores } from '@/stores/stores'

/** Keeps the work away from the launch and from the first taps after it. */
export const MAINTENANCE_DELAY_MS = 5 * SECOND_MS

/** Reports unreadable data at once. Writes the daily backup and clears old exports after launch, foreground and midnight. */
export function startBackupSubscriber(stores: Stores, { appLifecycle }: Services): Unsubscribe {
  const { backupStore, clockStore, exportStore, storage } = stores
  let refreshTimeout: ReturnType<typeof setTimeout> | undefined
  let maintenanceTimeout: ReturnType<typeof setTimeout> | undefined

  // A value can be quarantined during a render, in which no store may change.
  function scheduleRefresh(): void {
    clearTimeout(refreshTimeout)
    refreshTimeout = setTimeout(() => void backupStore.automaticBackupStore.refreshState(), 0)
  }

  async function runMaintenance(): Promise<void> {
    await exportStore.deleteOldExports()
    await backupStore.runDailyBackup()
  }

  function scheduleMaintenance(): void {
    clearTimeout(maintenanceTimeout)
    maintenanceTimeout = setTimeout(() => void runMaintenance(), MAINTENANCE_DELAY_MS)
  }

  scheduleRefresh()
  scheduleMaintenance()
  return combineSubscriptions([
    storage.subscribeToQuarantine(scheduleRefresh),
    subscribeToForeground(appLifecycle, scheduleMaintenance),
    clockStore.subscribe(({ nowMs }, previousState) => {
      if (getLocalDayKey(nowMs, 0) !== getLocalDayKey(previousState.nowMs, 0)) {
        scheduleMaintenance()
      }
    }),
    () => clearTimeout(refreshTimeout),
    () => clearTimeout(maintenanceTimeout),
  ])
}
