import { useIsFocused } from 'expo-router'
import { useEffect, useEffectEvent } from 'react'

import { openDraftForm } from './draft-navigation'
import { useStores } from './use-stores'

/** Reopens the running timer or an unsaved form when Home mounts, unless a link has opened a screen above it. */
export function useDraftRecovery(): void {
  const { logStore } = useStores()
  const isFocused = useIsFocused()

  const recoverDraft = useEffectEvent(() => {
    if (isFocused) {
      openDraftForm(logStore.getState().log)
    }
  })
  useEffect(() => recoverDraft(), [])
}
