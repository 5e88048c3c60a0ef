import type { ReactNode } from 'react'

// Scaffold.
export function MilkLeftCard(): ReactNode {
  return null
}
