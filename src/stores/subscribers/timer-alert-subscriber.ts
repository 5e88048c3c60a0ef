import { describePhaseChange } from '@/domain/pump/phase-text'
import { listPhaseChanges } from '@/domain/pump/power-pump'
import { computeGoalAt, getRunningDraft, getRunningProgram } from '@/domain/pump/timer'
import { SECOND_MS } from '@/domain/time'

import type { Unsubscribe } from './subscription'
import type { SessionDraft } from '@/domain/records/session-draft'
import type { Services } from '@/services/services'
import type { Stores } from '@/stores/stores'

// A longer gap means that the app was in the background, where the notification has alerted.
const MAX_TICK_GAP_MS = 5 * SECOND_MS

/** Returns the message of the alert that is due after `previousTickMs` and by `tickMs`, or null. */
function findAlertMessage(draft: SessionDraft, previousTickMs: number, tickMs: number): string | null {
  const program = getRunningProgram(draft)
  if (program) {
    const [change] = listPhaseChanges(program, previousTickMs)
    return change && change.dueAt <= tickMs ? describePhaseChange(change.nextPhase) : null
  }
  const goalAt = computeGoalAt(draft)
  return goalAt !== null && goalAt > previousTickMs && goalAt <= tickMs ? 'You reached your goal' : null
}

/** Alerts in the open app at the goal and at each phase change, since Android can deliver the notification late. */
export function startTimerAlertSubscriber({ clockStore, logStore, toastStore }: Stores, { haptics }: Services): Unsubscribe {
  return clockStore.subscribe(({ tickMs }, { tickMs: previousTickMs }) => {
    const draft = getRunningDraft(logStore.getState().log.sessionDraft)
    if (!draft || tickMs - previousTickMs > MAX_TICK_GAP_MS) {
      return
    }
    const message = findAlertMessage(draft, previousTickMs, tickMs)
    if (message) {
      haptics.playSuccess()
      toastStore.showToast(message)
    }
  })
}
