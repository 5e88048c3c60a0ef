import type { ReactNode } from 'react'

// Scaffold.
export function RemindersRow(): ReactNode {
  return null
}
