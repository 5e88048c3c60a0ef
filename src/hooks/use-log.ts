import { useStore } from 'zustand'

import { useStores } from './use-stores'

import type { Log } from '@/domain/log/log'

/** Subscribes to a part of the log. `selector` returns a stored part or a primitive; derive the rest in render. */
export function useLog<Selection>(selector: (log: Log) => Selection): Selection {
  return useStore(useStores().logStore, state => selector(state.log))
}
