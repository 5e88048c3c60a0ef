import { getLocalDayKey } from '@/domain/time'

const RETAINED_COUNT_PER_SERIES = 3
const FILE_NAME_PATTERN = /^(daily|before-restore)_(\d+)_(\d+)_(\d+)\.json$/

/** A backup file on the phone. Its name holds these fields, so that it is found even if all stored data is lost. */
export interface AutomaticBackup {
  kind: 'daily' | 'before-restore'
  createdAt: number
  recordCount: number
  /** How many stored values had been found unreadable when it was written. */
  quarantineCount: number
}

export function getAutomaticBackupName({ kind, createdAt, recordCount, quarantineCount }: AutomaticBackup): string {
  return `${kind}_${createdAt}_${recordCount}_${quarantineCount}.json`
}

function parseFileName(fileName: string): AutomaticBackup | null {
  const match = FILE_NAME_PATTERN.exec(fileName)
  return match && {
    kind: match[1] === 'daily' ? 'daily' : 'before-restore',
    createdAt: Number(match[2]),
    recordCount: Number(match[3]),
    quarantineCount: Number(match[4]),
  }
}

/** Returns the backups among `fileNames`, newest first, which is the order that the functions below expect. */
export function listAutomaticBackups(fileNames: readonly string[]): AutomaticBackup[] {
  return fileNames.flatMap(fileName => parseFileName(fileName) ?? []).sort((first, second) => second.createdAt - first.createdAt)
}

export function findLatestDailyBackup(backups: readonly AutomaticBackup[]): AutomaticBackup | undefined {
  return backups.find(backup => backup.kind === 'daily')
}

export function isDailyBackupDue(backups: readonly AutomaticBackup[], nowMs: number): boolean {
  return !backups.some(({ kind, createdAt }) => kind === 'daily' && getLocalDayKey(createdAt, 0) === getLocalDayKey(nowMs, 0))
}

/**
 * Returns the earlier backups to delete once `newBackup` is written. A log that lost records must
 * not displace a complete backup, so each quarantine starts a new series, and a series keeps its
 * backup with the most records in addition to its newest ones.
 */
export function listObsoleteBackups(earlierBackups: readonly AutomaticBackup[], newBackup: AutomaticBackup): AutomaticBackup[] {
  const series = [newBackup, ...earlierBackups]
    .filter(({ kind, quarantineCount }) => kind === newBackup.kind && quarantineCount === newBackup.quarantineCount)
  const largestBackup = series.reduce((largest, backup) => backup.recordCount > largest.recordCount ? backup : largest)
  return series.slice(RETAINED_COUNT_PER_SERIES).filter(backup => backup !== largestBackup)
}
