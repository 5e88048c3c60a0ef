import type { ReactNode } from 'react'

// Scaffold.
export function BackupBanners(): ReactNode {
  return null
}
