import { Screen } from '@/components/ui/screen'

import type { ReactNode } from 'react'

// Scaffold.
export default function RemindersRoute(): ReactNode {
  return <Screen title="Reminders" navigation="back">{null}</Screen>
}
