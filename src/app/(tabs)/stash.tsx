import { Screen } from '@/components/ui/screen'

import type { ReactNode } from 'react'

// Scaffold.
export default function StashRoute(): ReactNode {
  return <Screen title="Stash" isTab>{null}</Screen>
}
