import { Screen } from '@/components/ui/screen'

import type { ReactNode } from 'react'

// Scaffold.
export default function ShortcutsRoute(): ReactNode {
  return <Screen title="Shortcuts" navigation="back">{null}</Screen>
}
