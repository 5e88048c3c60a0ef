import type { ReactNode } from 'react'

// Scaffold.
export function PremiumCard(): ReactNode {
  return null
}
