import type { ReactNode } from 'react'

// Scaffold.
export function NextReminderCard(): ReactNode {
  return null
}
