import { Screen } from '@/components/ui/screen'

import type { ReactNode } from 'react'

// Scaffold.
export default function StatsRoute(): ReactNode {
  return <Screen title="Stats" isTab>{null}</Screen>
}
