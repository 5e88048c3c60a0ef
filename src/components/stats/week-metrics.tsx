import Droplets from 'lucide-react-native/icons/droplets'
import Timer from 'lucide-react-native/icons/timer'

import { Metric } from '@/components/ui/metric'
import { MetricCard } from '@/components/ui/metric-card'
import { Row } from '@/components/ui/row'
import { formatMinutes } from '@/domain/format/quantity'
import { useCompactLayout } from '@/hooks/use-compact-layout'
import { useFormatter } from '@/hooks/use-formatter'

import type { WeekStats } from '@/domain/stats/week-stats'
import type { ReactNode } from 'react'

function describeChange(changePercent: number): string {
  if (changePercent === 0) {
    return 'Same as a week before'
  }
  return `${changePercent > 0 ? 'Up' : 'Down'} ${Math.abs(changePercent)}% in a week`
}

export function WeekMetrics({ week: { totals, changePercent, pumpAverages } }: { week: WeekStats }): ReactNode {
  const { unit, formatCount, formatVolumeValue } = useFormatter()
  const { sessionCount, totalMl, durationMs } = pumpAverages
  const totalCaption = changePercent === null ? formatCount(totals.sessionCount, 'pump') : describeChange(changePercent)
  const countText = formatCount(sessionCount, 'pump')
  const countPrefix = useCompactLayout() ? '' : `${countText} · `
  const averageCaption = durationMs === null ? countText : `${countPrefix}${formatMinutes(durationMs)} each`

  return (
    <Row align="stretch">
      <MetricCard icon={Droplets} title="Week total" caption={totalCaption}>
        <Metric value={formatVolumeValue(totals.totalMl)} unit={unit} />
      </MetricCard>
      <MetricCard icon={Timer} title="Per pump" caption={totalMl === null ? 'After a full day' : averageCaption}>
        {totalMl === null ? <Metric value="–" /> : <Metric value={formatVolumeValue(totalMl)} unit={unit} />}
      </MetricCard>
    </Row>
  )
}
