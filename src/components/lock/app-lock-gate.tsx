import type { ReactNode } from 'react'

// Scaffold.
export function AppLockGate({ children }: { children: ReactNode }): ReactNode {
  return children
}
