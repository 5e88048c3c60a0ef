import { Screen } from '@/components/ui/screen'

import type { ReactNode } from 'react'

// Scaffold.
export default function ExportRoute(): ReactNode {
  return <Screen title="Export" navigation="back">{null}</Screen>
}
