import type { ReactNode } from 'react'

// Scaffold.
export function SharingBanner(): ReactNode {
  return null
}
