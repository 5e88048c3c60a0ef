import { createSuccess } from '@/domain/result'
import { openStorage } from '@/storage/storage'

import { createBackupStore } from './backup-store'
import { createBagActions } from './bag-actions'
import { createCoreStores } from './core-stores'
import { createExportStore } from './export-store'
import { createFeedActions } from './feed-actions'
import { createImportStore } from './import-store'
import { createLockStore } from './lock-store'
import { createPartnerStore } from './partner-store'
import { createPitcherActions } from './pitcher-actions'
import { createPremiumStore } from './premium-store'
import { createPumpActions } from './pump-actions'
import { createReminderStore } from './reminder-store'
import { createSessionEditActions } from './session-edit-actions'
import { createSettingsActions } from './settings-actions'
import { createSharingStore } from './sharing-store'
import { createTagActions } from './tag-actions'

import type { BackupStore } from './backup-store'
import type { BagActions } from './bag-actions'
import type { CoreStores } from './core-stores'
import type { ExportStore } from './export-store'
import type { FeedActions } from './feed-actions'
import type { ImportStore } from './import-store'
import type { LockStore } from './lock-store'
import type { PartnerStore } from './partner-store'
import type { PitcherActions } from './pitcher-actions'
import type { PremiumStore } from './premium-store'
import type { PumpActions } from './pump-actions'
import type { ReminderStore } from './reminder-store'
import type { SessionEditActions } from './session-edit-actions'
import type { SettingsActions } from './settings-actions'
import type { SharingStore } from './sharing-store'
import type { TagActions } from './tag-actions'
import type { Result } from '@/domain/result'
import type { Services } from '@/services/services'

/** A `…Store` holds state of its own; `…Actions` change only the log. */
export interface Stores extends CoreStores {
  bagActions: BagActions
  feedActions: FeedActions
  pitcherActions: PitcherActions
  pumpActions: PumpActions
  sessionEditActions: SessionEditActions
  settingsActions: SettingsActions
  tagActions: TagActions
  backupStore: BackupStore
  exportStore: ExportStore
  importStore: ImportStore
  lockStore: LockStore
  partnerStore: PartnerStore
  premiumStore: PremiumStore
  reminderStore: ReminderStore
  sharingStore: SharingStore
}

export function createStores(services: Services): Result<Stores, 'newer_format'> {
  const storage = openStorage(services.keyValueStore)
  if (!storage.ok) {
    return storage
  }
  const core = createCoreStores(storage.value, services)
  return createSuccess({
    ...core,
    bagActions: createBagActions(core),
    feedActions: createFeedActions(core),
    pitcherActions: createPitcherActions(core),
    pumpActions: createPumpActions(core, services),
    sessionEditActions: createSessionEditActions(core),
    settingsActions: createSettingsActions(core),
    tagActions: createTagActions(core),
    backupStore: createBackupStore(core, services),
    exportStore: createExportStore(core, services),
    importStore: createImportStore(core, services),
    lockStore: createLockStore(core, services),
    partnerStore: createPartnerStore(core, services),
    premiumStore: createPremiumStore(core, services),
    reminderStore: createReminderStore(core, services),
    sharingStore: createSharingStore(core, services),
  })
}
