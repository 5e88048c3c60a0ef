import { EMPTY_LOG } from '@/domain/log/log'

import type { Stores } from './stores'
import type { WriteResult } from '@/storage/storage'

/**
 * Erases everything except Premium, the crash-report choice and the pending DELETEs, and returns
 * to first run. The subscribers clear the widget and the notifications once the log is empty.
 * It stops at the first failure, and can be repeated.
 */
export async function deleteAllData(stores: Stores): Promise<WriteResult> {
  const { backupStore, deviceStore, logStore, partnerStore, sharingStore } = stores
  const steps = [
    sharingStore.stopSharing,
    partnerStore.forgetPartner,
    () => logStore.replaceLog(EMPTY_LOG),
    backupStore.eraseBackups,
  ]
  for (const runStep of steps) {
    const result = await runStep()
    if (!result.ok) {
      return result
    }
  }
  return deviceStore.updateDocument({ role: null, isLockEnabled: false })
}
