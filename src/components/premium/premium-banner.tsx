import type { ReactNode } from 'react'

// Scaffold.
export function PremiumBanner(): ReactNode {
  return null
}
