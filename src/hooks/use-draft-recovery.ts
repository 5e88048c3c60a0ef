import { router, useIsFocused } from 'expo-router'
import { useEffect, useEffectEvent } from 'react'

import { useStores } from './use-stores'

import type { Log } from '@/domain/log/log'
import type { Href } from 'expo-router'

function findDraftHref(log: Log): Href | null {
  const sessionEditDraft = log.sessionEditDrafts.at(-1)
  const feedDraft = log.feedDrafts.at(-1)
  const bagDraft = log.bagDrafts.at(-1)
  if (log.sessionDraft) {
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

/** Reopens the running timer or an unsaved form when Home mounts, unless a link has opened a screen above it. */
export function useDraftRecovery(): void {
  const { logStore } = useStores()
  const isFocused = useIsFocused()

  const openDraft = useEffectEvent(() => {
    const draftHref = findDraftHref(logStore.getState().log)
    if (isFocused && draftHref) {
      router.navigate(draftHref)
    }
  })
  useEffect(() => openDraft(), [])
}
