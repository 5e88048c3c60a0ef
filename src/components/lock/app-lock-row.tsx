import type { ReactNode } from 'react'

// Scaffold.
export function AppLockRow(): ReactNode {
  return null
}
