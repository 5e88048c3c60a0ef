import { Screen } from '@/components/ui/screen'

import type { ReactNode } from 'react'

// Scaffold.
export default function FeedRoute(): ReactNode {
  return <Screen title="Feed" navigation="back">{null}</Screen>
}
