import { Screen } from '@/components/ui/screen'

import type { ReactNode } from 'react'

// Scaffold.
export default function PitcherRoute(): ReactNode {
  return <Screen title="Pitcher" navigation="back">{null}</Screen>
}
