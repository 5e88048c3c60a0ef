import type { TextSharing } from '@/services/text-sharing'

// Scaffold.
export function createBrowserTextSharing(): TextSharing {
  return {}
}
