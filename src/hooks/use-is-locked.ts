import { useStore } from 'zustand'

import { useStores } from './use-stores'

export function useIsLocked(): boolean {
  return useStore(useStores().lockStore, state => state.isLocked)
}
