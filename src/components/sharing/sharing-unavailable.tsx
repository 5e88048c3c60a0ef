import { EmptyState } from '@/components/ui/empty-state'

import type { ReactNode } from 'react'

export function SharingUnavailable(): ReactNode {
  return (
    <EmptyState
      container="bottle"
      tone="neutral"
      title="Sharing is unavailable"
      message="This version of Milkwell isn’t set up for partner sharing. Check your app store for an update."
    />
  )
}
