import { getRunningDraft, isTimerPaused } from '@/domain/pump/timer'
import { computeTickDelayMs } from '@/domain/pump/timer-display'
import { MINUTE_MS } from '@/domain/time'

import { combineSubscriptions, subscribeToForeground } from './subscription'

import type { Unsubscribe } from './subscription'
import type { Services } from '@/services/services'
import type { Stores } from '@/stores/stores'

/** Advances the clock on each full minute, and on each full second of a running timer. */
export function startClockSubscriber({ clockStore, logStore }: Stores, { appLifecycle }: Services): Unsubscribe {
  let timeout: ReturnType<typeof setTimeout> | undefined

  function scheduleTick(): void {
    const nowMs = Date.now()
    const draft = getRunningDraft(logStore.getState().log.sessionDraft)
    const delayMs = draft && !isTimerPaused(draft) ? computeTickDelayMs(draft, nowMs) : MINUTE_MS - nowMs % MINUTE_MS
    clearTimeout(timeout)
    timeout = setTimeout(handleTick, delayMs)
  }

  function handleTick(): void {
    const tickMs = Date.now()
    const isSameMinute = Math.floor(tickMs / MINUTE_MS) === Math.floor(clockStore.getState().nowMs / MINUTE_MS)
    clockStore.setState(isSameMinute ? { tickMs } : { tickMs, nowMs: tickMs })
    scheduleTick()
  }

  scheduleTick()
  return combineSubscriptions([
    logStore.subscribe(scheduleTick),
    subscribeToForeground(appLifecycle, () => {
      clockStore.refreshClock()
      scheduleTick()
    }),
    () => clearTimeout(timeout),
  ])
}
