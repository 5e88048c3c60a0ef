import type { Log } from '@/domain/log/log'
import type { Bag } from '@/domain/records/bag'
import type { Feed } from '@/domain/records/feed'
import type { Session } from '@/domain/records/session'

export const BACKUP_FORMAT_NAME = 'milkwell-backup'
export const BACKUP_FORMAT_VERSION = 1
export const MAX_BACKUP_MEGABYTES = 50
export const MAX_BACKUP_BYTE_COUNT = MAX_BACKUP_MEGABYTES * 1024 * 1024

/** Every saved record. Drafts and the phone's own state are not part of a backup. */
export interface Backup extends Pick<Log, 'settings' | 'reminder' | 'pitcher' | 'dayTags'> {
  createdAt: number
  sessions: readonly Session[]
  feeds: readonly Feed[]
  /** Bags in every state. */
  bags: readonly Bag[]
}

export function countRecords({ sessions, feeds, bags, dayTags }: Backup): number {
  return sessions.length + feeds.length + bags.length + dayTags.length
}
