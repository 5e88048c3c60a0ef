import { router, useNavigationContainerRef } from 'expo-router'
import { useEffect } from 'react'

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

/** Reopens the running timer or an unsaved form once, when the app launches onto Home. */
export function useDraftRecovery(): void {
  const { logStore } = useStores()
  const navigationRef = useNavigationContainerRef()

  useEffect(() => {
    // `usePathname` is still "/" during Android's first render of a launch link.
    const isOnHome = navigationRef.getCurrentRoute()?.name === 'index'
    const draftHref = isOnHome ? findDraftHref(logStore.getState().log) : null
    if (draftHref) {
      router.navigate(draftHref)
    }
  }, [logStore, navigationRef])
}
