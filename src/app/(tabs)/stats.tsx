import { useState } from 'react'

import { LockedTrends } from '@/components/stats/locked-trends'
import { TrendsView } from '@/components/stats/trends-view'
import { WeekView } from '@/components/stats/week-view'
import { Button } from '@/components/ui/button'
import { Screen } from '@/components/ui/screen'
import { SegmentedControl } from '@/components/ui/segmented-control'
import { openUpgradePrompt } from '@/hooks/navigation'
import { useEntitlement } from '@/hooks/use-device'

import type { Option } from '@/components/ui/segmented-control'
import type { ReactNode } from 'react'

type StatsView = 'week' | 'trends'

const VIEW_OPTIONS: Option<StatsView>[] = [{ value: 'week', label: 'Week' }, { value: 'trends', label: 'Trends' }]

export default function StatsRoute(): ReactNode {
  const [view, setView] = useState<StatsView>('week')
  const hasTrends = useEntitlement('trends')
  const isLocked = view === 'trends' && !hasTrends

  return (
    <Screen
      isTab
      title="Stats"
      toolbar={<SegmentedControl label="Show" options={VIEW_OPTIONS} value={view} onChange={setView} />}
      footer={isLocked && <Button label="Unlock trends" onPress={() => openUpgradePrompt('trends')} />}
    >
      {view === 'week' && <WeekView />}
      {view === 'trends' && (isLocked ? <LockedTrends /> : <TrendsView />)}
    </Screen>
  )
}
