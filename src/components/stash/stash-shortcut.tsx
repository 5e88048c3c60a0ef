import type { ReactNode } from 'react'

// Scaffold.
export function StashShortcut(): ReactNode {
  return null
}
