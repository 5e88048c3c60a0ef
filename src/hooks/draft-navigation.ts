import { router } from 'expo-router'

import { EMPTY_LOG } from '@/domain/log/log'

import type { Log } from '@/domain/log/log'
import type { Href } from 'expo-router'

function findDraftHref(log: Log, previousLog: Log): Href | null {
  const sessionEditDraft = log.sessionEditDrafts.findLast(draft => !previousLog.sessionEditDrafts.includes(draft))
  const feedDraft = log.feedDrafts.findLast(draft => !previousLog.feedDrafts.includes(draft))
  const bagDraft = log.bagDrafts.findLast(draft => !previousLog.bagDrafts.includes(draft))
  if (log.sessionDraft && log.sessionDraft !== previousLog.sessionDraft) {
    return '/pump'
  }
  if (sessionEditDraft) {
    return { pathname: '/session', params: { sessionId: sessionEditDraft.id } }
  }
  if (feedDraft) {
    return { pathname: '/feed', params: { feedId: feedDraft.feedId ?? undefined } }
  }
  return bagDraft ? { pathname: '/bag', params: { bagId: bagDraft.bagId ?? undefined } } : null
}

/** Opens the form of a draft that is in `log` and not in `previousLog`, if there is one. */
export function openDraftForm(log: Log, previousLog: Log = EMPTY_LOG): void {
  const draftHref = findDraftHref(log, previousLog)
  if (draftHref) {
    router.navigate(draftHref)
  }
}
