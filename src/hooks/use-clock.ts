import { useStore } from 'zustand'

import { getLocalDayKey } from '@/domain/time'

import { useLog } from './use-log'
import { useStores } from './use-stores'

import type { DayKey } from '@/domain/time'

/** Returns the current time, updated each minute. */
export function useNowMs(): number {
  return useStore(useStores().clockStore, state => state.nowMs)
}

/** Derives a value from the timer's tick. The component renders only when that value changes. */
export function useTick<Selection>(selector: (tickMs: number) => Selection): Selection {
  return useStore(useStores().clockStore, state => selector(state.tickMs))
}

/** Returns the current day according to "Day starts at". */
export function useToday(): DayKey {
  const dayStartHour = useLog(log => log.settings.dayStartHour)
  return useStore(useStores().clockStore, state => getLocalDayKey(state.nowMs, dayStartHour))
}
