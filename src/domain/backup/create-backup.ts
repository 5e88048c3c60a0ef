import { scaleProgress } from '@/domain/job'
import { listMonthKeys, listMonthRecords } from '@/domain/log/monthly-collection'
import { getLocalDayKey } from '@/domain/time'

import { BACKUP_FORMAT_NAME, BACKUP_FORMAT_VERSION } from './backup-format'

import type { Backup } from './backup-format'
import type { Job } from '@/domain/job'
import type { Log } from '@/domain/log/log'
import type { MonthlyCollection } from '@/domain/log/monthly-collection'
import type { OutputFile } from '@/domain/text-file'

function* loadRecords<Item>(collection: MonthlyCollection<Item>): Job<Item[]> {
  const recordsByMonth: (readonly Item[])[] = []
  for (const monthKey of listMonthKeys(collection)) {
    recordsByMonth.push(listMonthRecords(collection, monthKey))
    yield recordsByMonth.length / collection.size
  }
  return recordsByMonth.flat()
}

export function* createBackup(log: Log, nowMs: number): Job<Backup> {
  const { settings, reminder, pitcher, dayTags } = log
  const sessions = yield* scaleProgress(loadRecords(log.sessions), 0, 0.45)
  const feeds = yield* scaleProgress(loadRecords(log.feeds), 0.45, 0.85)
  const archivedBags = yield* scaleProgress(loadRecords(log.archivedBags), 0.85, 1)
  return { createdAt: nowMs, settings, reminder, pitcher, dayTags, sessions, feeds, bags: [...archivedBags, ...log.bags] }
}

export function serializeBackup(backup: Backup): string {
  return JSON.stringify({ format: BACKUP_FORMAT_NAME, formatVersion: BACKUP_FORMAT_VERSION, ...backup })
}

export function* createBackupFile(log: Log, nowMs: number): Job<OutputFile> {
  const text = serializeBackup(yield* createBackup(log, nowMs))
  return { name: `milkwell-backup-${getLocalDayKey(nowMs, 0)}.json`, mimeType: 'application/json', text }
}
