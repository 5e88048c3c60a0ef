import { computeTimerLimitAt, getRunningDraft } from '@/domain/pump/timer'

import { combineSubscriptions } from './subscription'

import type { Unsubscribe } from './subscription'
import type { Services } from '@/services/services'
import type { Stores } from '@/stores/stores'

/** Keeps the screen on while a timer runs, up to its limit, so that a forgotten one spares the battery. */
export function startWakeLockSubscriber({ clockStore, logStore }: Stores, { keepAwake }: Services): Unsubscribe {
  let isHeld = false

  function setWakeLock(isNeeded: boolean): void {
    if (isNeeded && !isHeld) {
      keepAwake.acquireWakeLock()
    }
    if (!isNeeded && isHeld) {
      keepAwake.releaseWakeLock()
    }
    isHeld = isNeeded
  }

  function syncWakeLock(): void {
    const { sessionDraft, settings } = logStore.getState().log
    const draft = getRunningDraft(sessionDraft)
    setWakeLock(draft !== null && clockStore.getState().tickMs < computeTimerLimitAt(draft, settings.timerLimitMin))
  }

  syncWakeLock()
  return combineSubscriptions([logStore.subscribe(syncWakeLock), clockStore.subscribe(syncWakeLock), () => setWakeLock(false)])
}
