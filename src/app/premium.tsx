import { Screen } from '@/components/ui/screen'

import type { ReactNode } from 'react'

// Scaffold.
export default function PremiumRoute(): ReactNode {
  return <Screen title="Premium" navigation="back">{null}</Screen>
}
