import { createLog } from '@/domain/log/log'

import { clampBagExpiry, clampPitcherExpiry } from './clamp-expiry'

import type { Backup } from './backup-format'
import type { Log, RuleContext } from '@/domain/log/log'

function hasRecord(records: readonly { id: string }[], id: string): boolean {
  return records.some(record => record.id === id)
}

/**
 * Returns the log that replaces `currentLog`. It keeps the running or unsaved pump and every other
 * draft, except the edits of records that `backup` lacks.
 */
export function restoreLog(currentLog: Log, backup: Backup, { nowMs, createId }: Pick<RuleContext, 'nowMs' | 'createId'>): Log {
  const { sessions, feeds, bags, pitcher, dayTags, reminder, settings } = backup
  const { sessionDraft, sessionEditDrafts, bagDrafts, feedDrafts } = currentLog
  // A backup made between Save and Undo holds a session with the draft's id.
  const isDraftIdTaken = sessionDraft !== null && hasRecord(sessions, sessionDraft.id)

  return createLog({
    sessions,
    feeds,
    bags: bags.map(bag => clampBagExpiry(bag, nowMs)),
    pitcher: pitcher && clampPitcherExpiry(pitcher, nowMs),
    dayTags,
    reminder,
    settings,
    sessionDraft: isDraftIdTaken ? { ...sessionDraft, id: createId() } : sessionDraft,
    sessionEditDrafts: sessionEditDrafts.filter(draft => hasRecord(sessions, draft.id)),
    bagDrafts: bagDrafts.filter(({ bagId }) => bagId === null || hasRecord(bags, bagId)),
    feedDrafts: feedDrafts.filter(({ feedId }) => feedId === null || hasRecord(feeds, feedId)),
  })
}
