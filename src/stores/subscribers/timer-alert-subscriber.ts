import { getRunningDraft, isGoalReached } from '@/domain/pump/timer'
import { SECOND_MS } from '@/domain/time'

import type { Unsubscribe } from './subscription'
import type { Services } from '@/services/services'
import type { Stores } from '@/stores/stores'

// A longer gap means that the app was in the background, where the notification has alerted.
const MAX_TICK_GAP_MS = 5 * SECOND_MS

/** Alerts in the open app when the goal is reached, since Android can deliver the notification late. */
export function startTimerAlertSubscriber({ clockStore, logStore, toastStore }: Stores, { haptics }: Services): Unsubscribe {
  return clockStore.subscribe(({ tickMs }, { tickMs: previousTickMs }) => {
    const draft = getRunningDraft(logStore.getState().log.sessionDraft)
    if (!draft || tickMs - previousTickMs > MAX_TICK_GAP_MS) {
      return
    }
    if (isGoalReached(draft, tickMs) && !isGoalReached(draft, previousTickMs)) {
      haptics.playSuccess()
      toastStore.showToast('You reached your goal')
    }
  })
}
