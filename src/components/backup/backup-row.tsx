import type { ReactNode } from 'react'

// Scaffold.
export function BackupRow(): ReactNode {
  return null
}
