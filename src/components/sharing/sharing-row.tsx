import type { ReactNode } from 'react'

// Scaffold.
export function SharingRow(): ReactNode {
  return null
}
