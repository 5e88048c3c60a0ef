import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, deleteItemAsync, getItem, setItem } from 'expo-secure-store'

/** The Keychain on iOS and the Keystore on Android. Each method throws or rejects if it fails. */
export interface SecureStore {
  getSecret: (key: string) => string | null
  setSecret: (key: string, secret: string) => void
  removeSecret: (key: string) => Promise<void>
}

// The default class is unreadable while the phone is locked, and locking the phone triggers an upload.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }

export function createPhoneSecureStore(): SecureStore {
  return {
    getSecret: key => getItem(key, OPTIONS),
    setSecret: (key, secret) => setItem(key, secret, OPTIONS),
    removeSecret: key => deleteItemAsync(key, OPTIONS),
  }
}
