import { router } from 'expo-router'
import Snowflake from 'lucide-react-native/icons/snowflake'
import { useState } from 'react'

import { Metric } from '@/components/ui/metric'
import { MetricCard } from '@/components/ui/metric-card'
import { Text } from '@/components/ui/text'
import { useFormatter } from '@/hooks/use-formatter'
import { useStashSummary } from '@/hooks/use-stash-summary'

import { DailyNeedSheet } from './daily-need-sheet'

import type { ReactNode } from 'react'

export function MilkLeftCard(): ReactNode {
  const { formatCount, formatNumber, formatVolume } = useFormatter()
  const { totalMl, pitcherMl, bagCount, daysLeft } = useStashSummary()
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const isAllInBags = bagCount > 0 && pitcherMl === 0

  return (
    <>
      <MetricCard
        icon={Snowflake}
        iconColor="freezer"
        title="Milk left"
        caption={`${formatVolume(totalMl)} in ${isAllInBags ? formatCount(bagCount, 'bag') : 'your stash'}`}
        onPress={() => daysLeft === null ? setIsSheetOpen(true) : router.navigate('/forecast')}
      >
        {daysLeft === null
          ? <Text variant="heading" color="accent">Set daily need</Text>
          : <Metric value={formatNumber(daysLeft, 1)} unit="days" />}
      </MetricCard>
      {isSheetOpen && <DailyNeedSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  )
}
