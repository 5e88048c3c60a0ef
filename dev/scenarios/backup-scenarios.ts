import { getAutomaticBackupName } from '@/domain/backup/automatic-backups'
import { countRecords } from '@/domain/backup/backup-format'
import { createBackup, serializeBackup } from '@/domain/backup/create-backup'
import { getMonthKey } from '@/domain/log/monthly-collection'
import { DAY_MS } from '@/domain/time'
import { readLog } from '@/storage/log-storage'
import { backupDatesDocument } from '@/stores/backup-store'

import { completeJob } from '../complete-job'
import { getBackupFileKey } from '../fakes/backup-files'
import { createFlagScenarios, requireStorage } from './scenario'

import type { Scenario, ScenarioContext } from './scenario'
import type { BackupDates } from '@/domain/backup/backup-dates'

function createBackupAgeScenario(ageDays: number): Scenario {
  return ({ nowMs, keyValueStore }) => {
    const lastBackupAt = nowMs - ageDays * DAY_MS
    const backupDates: BackupDates = { lastBackupAt, suggestionIntervalStartedAt: lastBackupAt }
    keyValueStore.setValue(backupDatesDocument.key, JSON.stringify(backupDates))
  }
}

/** Truncates this month's sessions. The browser preview also gets a daily backup with the sessions up to yesterday. */
function damageLog({ nowMs, keyValueStore }: ScenarioContext): void {
  const createdAt = nowMs - DAY_MS
  const { sessions, ...content } = completeJob(createBackup(readLog(requireStorage(keyValueStore)), createdAt))
  const backup = { ...content, sessions: sessions.filter(session => session.startedAt < createdAt) }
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
