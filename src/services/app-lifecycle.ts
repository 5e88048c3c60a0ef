import { reloadAppAsync } from 'expo'
import { AppState } from 'react-native'

import type { AppStateStatus } from 'react-native'

export interface AppLifecycle {
  /** Returns a function that removes the listener. */
  subscribeToState: (listener: (state: AppStateStatus) => void) => () => void
  reloadApp: () => void
}

export function createPhoneAppLifecycle(): AppLifecycle {
  return {
    subscribeToState: (listener) => {
      const subscription = AppState.addEventListener('change', listener)
      return () => subscription.remove()
    },
    reloadApp: () => void reloadAppAsync(),
  }
}
