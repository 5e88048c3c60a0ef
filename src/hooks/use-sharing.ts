import { useStore } from 'zustand'

import { openUpgradePrompt } from './navigation'
import { useEntitlement } from './use-device'
import { useStores } from './use-stores'

import type { SharingState } from '@/domain/sharing/sharing-state'
import type { QueueState } from '@/stores/sharing-queue'

export type SharingStatus = SharingState & QueueState

export function useSharingStatus(): SharingStatus {
  const { sharingStore } = useStores()
  const sharingState = useStore(sharingStore)
  const queueState = useStore(sharingStore.queue)
  return { ...sharingState, ...queueState }
}

/** Returns the function that shares under a new code, or opens the upgrade prompt on the free version. */
export function useStartSharing(): () => void {
  const { sharingStore, toastStore } = useStores()
  const isEntitled = useEntitlement('sharing')
  const hasCode = useStore(sharingStore, state => state.code !== null)

  return () => {
    if (!isEntitled) {
      openUpgradePrompt('sharing')
    }
    else if (sharingStore.startSharing().ok && hasCode) {
      toastStore.showToast('New code ready. Send it to your partner.')
    }
  }
}
