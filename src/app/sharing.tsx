import { Screen } from '@/components/ui/screen'

import type { ReactNode } from 'react'

// Scaffold.
export default function SharingRoute(): ReactNode {
  return <Screen title="Sharing" navigation="back">{null}</Screen>
}
