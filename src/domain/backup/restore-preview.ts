import { scaleProgress } from '@/domain/job'
import { getOpenPitcher } from '@/domain/pitcher/pitcher-entries'
import { isArchivedBag } from '@/domain/records/bag'
import { createSuccess } from '@/domain/result'
import { computeStashTotals } from '@/domain/stash/stash-totals'

import { countRecords } from './backup-format'
import { clampBagExpiry, clampPitcherExpiry } from './clamp-expiry'
import { createBackup } from './create-backup'
import { parseBackup } from './parse-backup'

import type { Backup } from './backup-format'
import type { ParseBackupError } from './parse-backup'
import type { Job } from '@/domain/job'
import type { Log } from '@/domain/log/log'
import type { Result } from '@/domain/result'
import type { StashTotals } from '@/domain/stash/stash-totals'

export interface LogSummary {
  recordCount: number
  sessionCount: number
  feedCount: number
  taggedDayCount: number
  stash: StashTotals
  lastSessionAt: number | null
}

/** A valid backup beside the log that it would replace. */
export interface RestorePreview {
  backup: Backup
  backupSummary: LogSummary
  currentSummary: LogSummary
  /** The sessions, feeds and bags of the current log that the backup lacks. */
  removedRecordCount: number
  isExpiryShortened: boolean
}

function summarizeBackup(backup: Backup, stash: StashTotals): LogSummary {
  const { sessions, feeds, dayTags } = backup
  const latestStartMs = sessions.reduce((latestMs, session) => Math.max(latestMs, session.startedAt), 0)
  return {
    recordCount: countRecords(backup),
    sessionCount: sessions.length,
    feedCount: feeds.length,
    taggedDayCount: dayTags.length,
    stash,
    lastSessionAt: sessions.length === 0 ? null : latestStartMs,
  }
}

function countRemovedRecords(current: Backup, backup: Backup): number {
  return (['sessions', 'feeds', 'bags'] as const).reduce((count, listName) => {
    const keptIds = new Set(backup[listName].map(record => record.id))
    return count + current[listName].filter(record => !keptIds.has(record.id)).length
  }, 0)
}

export function* createRestorePreview(text: string, log: Log, nowMs: number): Job<Result<RestorePreview, ParseBackupError>> {
  const parseResult = yield* scaleProgress(parseBackup(text), 0, 0.6)
  if (!parseResult.ok) {
    return parseResult
  }
  const backup = parseResult.value
  const current = yield* scaleProgress(createBackup(log, nowMs), 0.6, 1)

  const unclampedBags = backup.bags.filter(bag => !isArchivedBag(bag))
  const unclampedPitcher = getOpenPitcher(backup.pitcher)
  const bags = unclampedBags.map(bag => clampBagExpiry(bag, nowMs))
  const pitcher = unclampedPitcher && clampPitcherExpiry(unclampedPitcher, nowMs)

  return createSuccess({
    backup,
    backupSummary: summarizeBackup(backup, computeStashTotals({ bags, pitcher }, nowMs)),
    currentSummary: summarizeBackup(current, computeStashTotals(log, nowMs)),
    removedRecordCount: countRemovedRecords(current, backup),
    isExpiryShortened: pitcher?.expiresAt !== unclampedPitcher?.expiresAt
      || bags.some((bag, index) => bag.expiresAt !== unclampedBags[index]?.expiresAt),
  })
}
