import { Screen } from '@/components/ui/screen'

import type { ReactNode } from 'react'

// Scaffold.
export default function DaycareRoute(): ReactNode {
  return <Screen title="Daycare" navigation="back">{null}</Screen>
}
