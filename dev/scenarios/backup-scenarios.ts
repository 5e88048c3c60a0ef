import { getAutomaticBackupName } from '@/domain/backup/automatic-backups'
import { countRecords } from '@/domain/backup/backup-format'
import { createBackup, serializeBackup } from '@/domain/backup/create-backup'
import { getMonthKey } from '@/domain/log/monthly-collection'
import { DAY_MS } from '@/domain/time'
import { backupDatesDocument } from '@/stores/backup-store'

import { completeJob } from '../complete-job'
import { getBackupFileKey } from '../fakes/backup-files'
import { createDemoLog } from './demo-log'
import { createFlagScenarios } from './scenario'

import type { Scenario, ScenarioContext } from './scenario'
import type { BackupDates } from '@/domain/backup/backup-dates'

function createBackupAgeScenario(ageDays: number): Scenario {
  return ({ nowMs, keyValueStore }) => {
    const lastBackupAt = nowMs - ageDays * DAY_MS
    const backupDates: BackupDates = { lastBackupAt, suggestionIntervalStartedAt: lastBackupAt }
    keyValueStore.setValue(backupDatesDocument.key, JSON.stringify(backupDates))
  }
}

/** Truncates this month's sessions. The browser preview also gets yesterday's demo log as a daily backup. */
function damageLog({ nowMs, keyValueStore }: ScenarioContext): void {
  const createdAt = nowMs - DAY_MS
  const backup = completeJob(createBackup(createDemoLog(createdAt), createdAt))
  const fileName = getAutomaticBackupName({ kind: 'daily', createdAt, recordCount: countRecords(backup), quarantineCount: 0 })
  keyValueStore.setValue(getBackupFileKey(fileName), serializeBackup(backup))
  keyValueStore.setValue(`sessions/${getMonthKey(nowMs)}`, '[{"id":')
}

export const BACKUP_SCENARIOS: Record<string, Scenario> = {
  'backup-recent': createBackupAgeScenario(4),
  'backup-overdue': createBackupAgeScenario(34),
  'damaged-log': damageLog,
  ...createFlagScenarios(['disk-full', 'no-share-sheet']),
}
