import type { ReactNode } from 'react'

// Scaffold.
export function FeedShortcut(): ReactNode {
  return null
}
