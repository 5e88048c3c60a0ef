import { Screen } from '@/components/ui/screen'

import type { ReactNode } from 'react'

// Scaffold.
export default function BagRoute(): ReactNode {
  return <Screen title="Bag" navigation="back">{null}</Screen>
}
