import { Badge } from '@/components/ui/badge'

import type { ReactNode } from 'react'

/** Marks a feature that the free version lacks. */
export function PremiumBadge(): ReactNode {
  return <Badge tone="accent" label="Premium" />
}
