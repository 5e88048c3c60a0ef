import { Screen } from '@/components/ui/screen'

import type { ReactNode } from 'react'

// Scaffold.
export default function PortionRoute(): ReactNode {
  return <Screen title="Portion" navigation="back">{null}</Screen>
}
