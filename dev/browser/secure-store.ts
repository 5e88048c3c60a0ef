import type { SecureStore } from '@/services/secure-store'

const KEY_PREFIX = 'dev/secure/'

/** A browser has no keychain, so the preview keeps secrets in localStorage. */
export function createBrowserSecureStore(): SecureStore {
  return {
    getSecret: key => localStorage.getItem(KEY_PREFIX + key),
    setSecret: (key, secret) => localStorage.setItem(KEY_PREFIX + key, secret),
    removeSecret: async key => localStorage.removeItem(KEY_PREFIX + key),
  }
}
