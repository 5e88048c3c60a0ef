import type { ReactNode } from 'react'

// Scaffold.
export function ExpiryAlertsRow(): ReactNode {
  return null
}
