import { Screen } from '@/components/ui/screen'

import type { ReactNode } from 'react'

// Scaffold.
export default function PartnerRoute(): ReactNode {
  return <Screen title="Partner" navigation="back">{null}</Screen>
}
