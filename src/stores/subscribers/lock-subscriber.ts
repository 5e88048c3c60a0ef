import { MINUTE_MS } from '@/domain/time'

import type { Unsubscribe } from './subscription'
import type { Services } from '@/services/services'
import type { Stores } from '@/stores/stores'

// The app gets no event if the user leaves from a system dialog, so the exemption has to expire.
const SYSTEM_DIALOG_TIMEOUT_MS = 5 * MINUTE_MS

/**
 * Locks the app when it enters the background, and prompts once at launch and on each return.
 * `inactive` is ignored because the Face ID prompt itself causes it.
 */
export function startLockSubscriber({ lockStore }: Stores, { appLifecycle, devicePrivacy }: Services): Unsubscribe {
  let isPromptDue = true
  let dialogOpenedAt: number | null = null

  function lockApp(): void {
    lockStore.lockApp()
    isPromptDue = true
  }

  function handleBackground(): void {
    // Android's passcode screen also sends the app to the background.
    if (lockStore.getState().isAuthenticating || devicePrivacy.isSystemDialogOpen()) {
      dialogOpenedAt = Date.now()
    }
    else {
      lockApp()
    }
  }

  function handleForeground(): void {
    if (dialogOpenedAt !== null && Math.abs(Date.now() - dialogOpenedAt) > SYSTEM_DIALOG_TIMEOUT_MS) {
      lockApp()
    }
    if (isPromptDue && lockStore.getState().isLocked) {
      void lockStore.unlockApp()
    }
    else {
      void lockStore.refreshEnrollment()
    }
    dialogOpenedAt = null
    isPromptDue = false
  }

  handleForeground()
  return appLifecycle.subscribeToState((state) => {
    if (state === 'background') {
      handleBackground()
    }
    if (state === 'active') {
      handleForeground()
    }
  })
}
