import { Screen } from '@/components/ui/screen'

import type { ReactNode } from 'react'

// Scaffold.
export default function HistoryRoute(): ReactNode {
  return <Screen title="History" isTab>{null}</Screen>
}
