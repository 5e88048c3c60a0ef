import { Screen } from '@/components/ui/screen'

import type { ReactNode } from 'react'

// Scaffold.
export default function PrivacyRoute(): ReactNode {
  return <Screen title="Privacy" navigation="back">{null}</Screen>
}
