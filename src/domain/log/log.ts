import { compareByPumpedAt, isArchivedBag } from '@/domain/records/bag'
import { DEFAULT_REMINDER } from '@/domain/records/reminder'
import { DEFAULT_SETTINGS } from '@/domain/records/settings'

import { changeRecords } from './monthly-collection'

import type { MonthlyCollection, RecordChanges } from './monthly-collection'
import type { Bag } from '@/domain/records/bag'
import type { BagDraft } from '@/domain/records/bag-draft'
import type { DayTag } from '@/domain/records/day-tag'
import type { Feed } from '@/domain/records/feed'
import type { FeedDraft } from '@/domain/records/feed-draft'
import type { Pitcher } from '@/domain/records/pitcher'
import type { Reminder } from '@/domain/records/reminder'
import type { Session } from '@/domain/records/session'
import type { SessionDraft, SessionForm } from '@/domain/records/session-draft'
import type { Settings } from '@/domain/records/settings'

/**
 * Everything the user has recorded, as one immutable value. A rule takes a log and returns the
 * next one; storage writes only the parts whose identity changed.
 */
export interface Log {
  sessions: MonthlyCollection<Session>
  feeds: MonthlyCollection<Feed>
  /** Used and discarded bags. */
  archivedBags: MonthlyCollection<Bag>
  /** Active and packed bags, expired or not, oldest first. */
  bags: readonly Bag[]
  /** The latest pitcher, open or emptied. */
  pitcher: Pitcher | null
  dayTags: readonly DayTag[]
  reminder: Reminder
  settings: Settings
  sessionDraft: SessionDraft | null
  /** Each form keeps one draft for each record, so that opening another record loses nothing. */
  sessionEditDrafts: readonly SessionForm[]
  bagDrafts: readonly BagDraft[]
  feedDrafts: readonly FeedDraft[]
}

/** The inputs of a rule that do not come from the log or the user. */
export interface RuleContext {
  nowMs: number
  isPremium: boolean
  createId: () => string
}

export const EMPTY_LOG: Log = {
  sessions: new Map(),
  feeds: new Map(),
  archivedBags: new Map(),
  bags: [],
  pitcher: null,
  dayTags: [],
  reminder: DEFAULT_REMINDER,
  settings: DEFAULT_SETTINGS,
  sessionDraft: null,
  sessionEditDrafts: [],
  bagDrafts: [],
  feedDrafts: [],
}

export function changeSessions(log: Log, changes: RecordChanges<Session>): Log {
  return { ...log, sessions: changeRecords(log.sessions, changes, session => session.startedAt) }
}

export function changeFeeds(log: Log, changes: RecordChanges<Feed>): Log {
  return { ...log, feeds: changeRecords(log.feeds, changes, feed => feed.fedAt) }
}

/** Applies `changes`, placing each added bag in `bags` or `archivedBags` according to its state. */
export function changeBags(log: Log, { removed = [], added = [] }: RecordChanges<Bag>): Log {
  if (removed.length + added.length === 0) {
    return log
  }
  const replacedIds = new Set([...removed, ...added].map(bag => bag.id))
  const archiveChanges = { removed: removed.filter(isArchivedBag), added: added.filter(isArchivedBag) }
  return {
    ...log,
    archivedBags: changeRecords(log.archivedBags, archiveChanges, bag => bag.pumpedAt),
    bags: log.bags
      .filter(bag => !replacedIds.has(bag.id))
      .concat(added.filter(bag => !isArchivedBag(bag)))
      .sort(compareByPumpedAt),
  }
}

export function changeSettings(log: Log, changes: Partial<Settings>): Log {
  return { ...log, settings: { ...log.settings, ...changes } }
}

/** A log's content as plain arrays. `bags` holds bags in every state. */
export interface LogContent extends Partial<Omit<Log, 'sessions' | 'feeds' | 'archivedBags' | 'settings'>> {
  sessions?: readonly Session[]
  feeds?: readonly Feed[]
  settings?: Partial<Settings>
}

export function createLog({ sessions, feeds, bags, settings = {}, ...documents }: LogContent): Log {
  const logWithDocuments = changeSettings({ ...EMPTY_LOG, ...documents }, settings)
  const logWithSessions = changeSessions(logWithDocuments, { added: sessions })
  return changeBags(changeFeeds(logWithSessions, { added: feeds }), { added: bags })
}
