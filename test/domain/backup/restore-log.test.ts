import fc from 'fast-check'

import { createBackupFile } from '@/domain/backup/create-backup'
import { parseBackup } from '@/domain/backup/parse-backup'
import { restoreLog } from '@/domain/backup/restore-log'
import { createLog } from '@/domain/log/log'
import { createSessionForm } from '@/domain/pump/session-form'
import { DAY_MS, HOUR_MS } from '@/domain/time'
import { completeJob } from '@dev/complete-job'
import {
  buildBag,
  buildContext,
  buildPitcher,
  buildRunningDraft,
  buildSession,
  buildStoppedDraft,
  NOW_MS,
  unwrapResult,
} from '@test/support/builders'
import { buildBackupText } from '@test/support/file-contents'
import { flattenLog } from '@test/support/installation'
import { logArbitrary } from '@test/support/log-arbitraries'

import type { LogContent } from '@/domain/log/log'

const NEXT_YEAR_MS = NOW_MS + 365 * DAY_MS

function restoreText(text: string, currentContent: LogContent = {}) {
  return restoreLog(createLog(currentContent), unwrapResult(completeJob(parseBackup(text))), buildContext())
}

describe('restoreLog', () => {
  it('returns any log from its own backup', () => {
    fc.assert(fc.property(logArbitrary, (log) => {
      const { text } = completeJob(createBackupFile(log, NOW_MS))

      expect(flattenLog(restoreText(text))).toEqual(flattenLog(log))
    }), { seed: 2027 })
  })

  it.each([buildRunningDraft(), buildStoppedDraft()])('keeps the session draft in state $state', (sessionDraft) => {
    expect(restoreText(buildBackupText(), { sessionDraft }).sessionDraft).toEqual(sessionDraft)
  })

  it('gives the session draft a new id if the backup has a session with its id', () => {
    const text = buildBackupText({ sessions: [buildSession({ id: 'undone' })] })

    const { sessionDraft } = restoreText(text, { sessionDraft: buildStoppedDraft({ id: 'undone', leftAmount: 60 }) })

    expect(sessionDraft).toMatchObject({ id: expect.not.stringMatching('undone'), leftAmount: 60 })
  })

  it('keeps an edit draft only if the backup has its session', () => {
    const sessions = [buildSession({ id: 'kept' }), buildSession({ id: 'removed' })]
    const sessionEditDrafts = sessions.map(session => createSessionForm(session, []))

    const log = restoreText(buildBackupText({ sessions: sessions.slice(0, 1) }), { sessions, sessionEditDrafts })

    expect(log.sessionEditDrafts).toMatchObject([{ id: 'kept' }])
  })

  it('keeps the draft of a new bag, and drops that of a removed bag', () => {
    const bagDrafts = [{ bagId: null, volume: 90 }, { bagId: 'removed', volume: 90 }]

    expect(restoreText(buildBackupText(), { bagDrafts }).bagDrafts).toMatchObject([{ bagId: null }])
  })

  it.each([
    ['an expiry past the fridge limit', { pumpedAt: NOW_MS }, NOW_MS + 96 * HOUR_MS],
    ['a pump time in the future', { pumpedAt: NEXT_YEAR_MS }, NOW_MS + 96 * HOUR_MS],
    ['a thaw time and no move', { pumpedAt: NOW_MS - DAY_MS, location: 'freezer', thawedAt: NOW_MS }, NOW_MS + 24 * HOUR_MS],
    [
      'a thaw in the future',
      { pumpedAt: NOW_MS - DAY_MS, previousLocations: [{ location: 'freezer', movedAt: NOW_MS + 30 * DAY_MS }] },
      NOW_MS + 24 * HOUR_MS,
    ],
    [
      'a move to the freezer after its expiry',
      { pumpedAt: NOW_MS - 10 * DAY_MS, location: 'freezer', previousLocations: [{ location: 'fridge', movedAt: NOW_MS }] },
      NOW_MS - 6 * DAY_MS,
    ],
  ])('clamps the expiry of a bag with %s', (_case, fields, expectedExpiresAt) => {
    const text = buildBackupText({ bags: [buildBag({ ...fields, expiresAt: NEXT_YEAR_MS })] })

    expect(restoreText(text).bags).toMatchObject([{ expiresAt: expectedExpiresAt }])
  })

  it('keeps an expiry that is earlier than the limit', () => {
    expect(restoreText(buildBackupText({ bags: [buildBag({ expiresAt: NOW_MS })] })).bags).toMatchObject([{ expiresAt: NOW_MS }])
  })

  it('clamps the expiry of the pitcher by its oldest entry', () => {
    const pitcher = { ...buildPitcher([{}, { pumpedAt: NOW_MS - 3 * DAY_MS }]), startedAt: NOW_MS, expiresAt: NEXT_YEAR_MS }

    expect(restoreText(buildBackupText({ pitcher })).pitcher).toMatchObject({ expiresAt: NOW_MS + DAY_MS })
  })
})
