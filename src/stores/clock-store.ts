import { createStore } from 'zustand/vanilla'

import type { StoreApi } from 'zustand/vanilla'

/** The current time as state, so that React Compiler never caches a stale `Date.now()`. */
export interface ClockState {
  /** Advances each minute, on foreground and on each transaction. */
  nowMs: number
  /** Also advances each second while a timer runs. */
  tickMs: number
}

export interface ClockStore extends StoreApi<ClockState> {
  /** Sets both values from the phone's clock and returns the time. */
  refreshClock: () => number
}

export function createClockStore(): ClockStore {
  const store = createStore<ClockState>(() => ({ nowMs: Date.now(), tickMs: Date.now() }))

  function refreshClock(): number {
    const nowMs = Date.now()
    store.setState({ nowMs, tickMs: nowMs })
    return nowMs
  }

  return { ...store, refreshClock }
}
