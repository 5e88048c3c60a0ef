import { createStore } from 'zustand/vanilla'

import type { CoreStores } from './core-stores'
import type { Enrollment } from '@/services/biometrics'
import type { Services } from '@/services/services'
import type { StoreApi } from 'zustand/vanilla'

interface LockState {
  isLocked: boolean
  isAuthenticating: boolean
  /** True if the latest unlock ended in an error other than a cancellation. */
  hasUnlockFailed: boolean
  /** Null until the phone has answered. */
  enrollment: Enrollment | null
}

/** The lock does not depend on Premium once it is on, so a refund never exposes the log. */
export interface LockStore extends Omit<StoreApi<LockState>, 'setState'> {
  refreshEnrollment: () => Promise<Enrollment>
  /** Does nothing unless the lock is switched on. */
  lockApp: () => void
  unlockApp: () => Promise<void>
  /** Authenticates first, which proves that the user will be able to unlock. */
  enableLock: () => Promise<void>
  disableLock: () => void
}

export function createLockStore({ deviceStore, toastStore }: CoreStores, { biometrics }: Services): LockStore {
  const { setState, ...store } = createStore<LockState>(() => ({
    isLocked: deviceStore.getState().isLockEnabled,
    isAuthenticating: false,
    hasUnlockFailed: false,
    enrollment: null,
  }))

  async function refreshEnrollment(): Promise<Enrollment> {
    const enrollment = await biometrics.getEnrollment()
    setState({ enrollment })
    return enrollment
  }

  function lockApp(): void {
    setState({ isLocked: deviceStore.getState().isLockEnabled, hasUnlockFailed: false })
  }

  function disableLock(): void {
    deviceStore.updateDocument({ isLockEnabled: false })
  }

  async function unlockApp(): Promise<void> {
    // Without a screen lock no prompt can succeed, and removing it required the passcode.
    if (await refreshEnrollment() === 'none') {
      setState({ isLocked: false })
      toastStore.showErrorToast('App lock is off because this phone no longer has a screen lock.')
      disableLock()
      return
    }
    // A second prompt would cancel the first.
    if (store.getState().isAuthenticating) {
      return
    }
    setState({ isAuthenticating: true, hasUnlockFailed: false })
    const outcome = await biometrics.authenticateUser('Unlock Milkwell')
    setState({ isAuthenticating: false, isLocked: outcome !== 'authenticated', hasUnlockFailed: outcome === 'failed' })
  }

  async function enableLock(): Promise<void> {
    const outcome = await biometrics.authenticateUser('Turn on app lock')
    if (outcome === 'failed') {
      toastStore.showErrorToast('Your phone couldn’t confirm it’s you, so app lock is still off. Try again.')
    }
    if (outcome === 'authenticated') {
      deviceStore.updateDocument({ isLockEnabled: true })
    }
  }

  return { ...store, refreshEnrollment, lockApp, unlockApp, enableLock, disableLock }
}
