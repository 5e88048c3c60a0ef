import type { SecureStore } from '@/services/secure-store'

// Scaffold.
export function createBrowserSecureStore(): SecureStore {
  return {}
}
