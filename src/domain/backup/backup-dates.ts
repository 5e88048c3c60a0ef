import { z } from 'zod'

import { instantSchema } from '@/domain/records/fields'
import { DAY_MS } from '@/domain/time'

export const BACKUP_SUGGESTION_DAYS = 30

export const backupDatesSchema = z.object({
  /** When the user last saved a backup file or opened the share sheet for one. */
  lastBackupAt: instantSchema.nullable(),
  /** The latest backup or dismissal, or else when the log first held a record. */
  suggestionIntervalStartedAt: instantSchema.nullable(),
})
export type BackupDates = z.infer<typeof backupDatesSchema>

export const DEFAULT_BACKUP_DATES: BackupDates = { lastBackupAt: null, suggestionIntervalStartedAt: null }

export function isBackupSuggested({ suggestionIntervalStartedAt }: BackupDates, nowMs: number): boolean {
  return suggestionIntervalStartedAt !== null && nowMs - suggestionIntervalStartedAt >= BACKUP_SUGGESTION_DAYS * DAY_MS
}
