import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake'

const WAKE_LOCK_TAG = 'pump-timer'

export interface KeepAwake {
  acquireWakeLock: () => void
  releaseWakeLock: () => void
}

export function createPhoneKeepAwake(): KeepAwake {
  return {
    acquireWakeLock: () => void activateKeepAwakeAsync(WAKE_LOCK_TAG),
    releaseWakeLock: () => void deactivateKeepAwake(WAKE_LOCK_TAG),
  }
}
