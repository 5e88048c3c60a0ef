import type { ReactNode } from 'react'

// Scaffold.
export function DailyNeedRow(): ReactNode {
  return null
}
