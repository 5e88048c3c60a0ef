import type { ReactNode } from 'react'

// Scaffold.
export function AppErrorBoundary({ children }: { children: ReactNode }): ReactNode {
  return children
}
