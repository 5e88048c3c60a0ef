import Plus from 'lucide-react-native/icons/plus'
import { useState } from 'react'

import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { EmptyState } from '@/components/ui/empty-state'
import { ProgressBar } from '@/components/ui/progress-bar'
import { SegmentedControl } from '@/components/ui/segmented-control'
import { usePumpLauncher } from '@/hooks/use-pump-launcher'
import { useTrends } from '@/hooks/use-trends'

import { SupplyChart } from './supply-chart'
import { TaggedDaysCard } from './tagged-days-card'
import { TimeOfDayCard } from './time-of-day-card'

import type { ReactNode } from 'react'

const DEFAULT_DAY_COUNT = 91
const PERIOD_OPTIONS = [
  { value: 30, label: '1 month' },
  { value: DEFAULT_DAY_COUNT, label: '3 months' },
  { value: 365, label: '1 year' },
  { value: Infinity, label: 'All' },
]

export function TrendsView(): ReactNode {
  const { addPastPump } = usePumpLauncher()
  const [maxDayCount, setMaxDayCount] = useState(DEFAULT_DAY_COUNT)
  const { trends, progress } = useTrends(maxDayCount)
  const progressBar = progress !== undefined && <ProgressBar label="Adding up your pumps" progress={progress} />

  if (trends === undefined) {
    return progressBar && <Card>{progressBar}</Card>
  }
  if (trends === null) {
    return (
      <EmptyState container="jar" title="Trends need one full day" message="Log today’s pumps, and your first trend is here tomorrow.">
        <Button icon={Plus} label="Log a pump" onPress={addPastPump} />
      </EmptyState>
    )
  }
  return (
    <>
      <Card>
        <SupplyChart key={trends.range.firstDay} trends={trends} />
        <SegmentedControl label="Period" options={PERIOD_OPTIONS} value={maxDayCount} onChange={setMaxDayCount} />
        {progressBar}
      </Card>
      {trends.supplySegments.length > 0 && (
        <>
          <TimeOfDayCard averages={trends.timeOfDayAverages} />
          <TaggedDaysCard comparisons={trends.tagComparisons} />
        </>
      )}
    </>
  )
}
