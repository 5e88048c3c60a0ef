import Plus from 'lucide-react-native/icons/plus'
import { useState } from 'react'

import { HistoryLimitCard } from '@/components/history/history-limit-card'
import { Button } from '@/components/ui/button'
import { EmptyState } from '@/components/ui/empty-state'
import { Text } from '@/components/ui/text'
import { findFirstPumpDay } from '@/domain/stats/first-pump-day'
import { computeWeekStats, getWeekRange } from '@/domain/stats/week-stats'
import { useFormatter } from '@/hooks/use-formatter'
import { useHistorySource } from '@/hooks/use-history-source'
import { usePumpLauncher } from '@/hooks/use-pump-launcher'

import { PumpedAndFedCard } from './pumped-and-fed-card'
import { SideAveragesCard } from './side-averages-card'
import { WeekChartCard } from './week-chart-card'
import { WeekMetrics } from './week-metrics'

import type { ReactNode } from 'react'

export function WeekView(): ReactNode {
  const { locale } = useFormatter()
  const { addPastPump } = usePumpLauncher()
  const source = useHistorySource()
  const [weekOffset, setWeekOffset] = useState(0)
  const firstPumpDay = findFirstPumpDay(source)

  if (firstPumpDay === null) {
    return (
      <EmptyState container="bottle" title="Your week will show up here" message="Log a pump to see your daily totals and averages.">
        <Button icon={Plus} label="Log a pump" onPress={addPastPump} />
      </EmptyState>
    )
  }
  const week = computeWeekStats(source, getWeekRange(source.today, locale.firstWeekday, weekOffset), firstPumpDay)
  return (
    <>
      <WeekChartCard week={week} isCurrentWeek={weekOffset === 0} onChangeWeek={count => setWeekOffset(weekOffset + count)} />
      {week.isAtHistoryLimit && <HistoryLimitCard />}
      {week.totals.sessionCount > 0 && <WeekMetrics week={week} />}
      <SideAveragesCard averages={week.pumpAverages} />
      <PumpedAndFedCard week={week} />
      <Text variant="caption" color="textSecondary" align="center">
        Averages leave out today and the days before your first pump.
      </Text>
    </>
  )
}
