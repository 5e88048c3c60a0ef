import type { ReactNode } from 'react'

// Scaffold.
export function PitcherShortcut(): ReactNode {
  return null
}
