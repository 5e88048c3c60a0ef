import { createCsvFile } from '@/domain/csv/csv-export'
import { DAY_MS } from '@/domain/time'

import { createFileDeliveryStore } from './file-delivery-store'

import type { CoreStores } from './core-stores'
import type { DeliveryMethod, DeliveryResult, FileDeliveryStore } from './file-delivery-store'
import type { ExportRequest } from '@/domain/csv/csv-request'
import type { Services } from '@/services/services'

// On Android the share sheet returns before the receiving app has read the file.
const SHARED_FILE_RETENTION_MS = DAY_MS

export interface ExportStore {
  deliveryStore: FileDeliveryStore
  exportCsv: (request: ExportRequest, method: DeliveryMethod) => Promise<DeliveryResult>
  /** Deletes the cached copies of earlier shared files. After a failure they wait for the next call. */
  deleteOldExports: () => Promise<void>
}

export function createExportStore(core: CoreStores, { files }: Pick<Services, 'files'>): ExportStore {
  const { clockStore, localeStore, logStore } = core
  const deliveryStore = createFileDeliveryStore(files)

  function exportCsv(request: ExportRequest, method: DeliveryMethod): Promise<DeliveryResult> {
    const context = { nowMs: clockStore.getState().nowMs, decimalSeparator: localeStore.getState().decimalSeparator }
    return deliveryStore.deliverFile(createCsvFile(logStore.getState().log, request, context), method)
  }

  async function deleteOldExports(): Promise<void> {
    await files.deleteSharedFiles(clockStore.getState().nowMs - SHARED_FILE_RETENTION_MS)
  }

  return { deliveryStore, exportCsv, deleteOldExports }
}
