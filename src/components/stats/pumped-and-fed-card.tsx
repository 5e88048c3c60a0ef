import { ComparisonBars } from './comparison-bars'
import { TitledCard } from './titled-card'

import type { ComparisonBar } from './comparison-bars'
import type { WeekStats } from '@/domain/stats/week-stats'
import type { ReactNode } from 'react'

export function PumpedAndFedCard({ week: { totals, fedMilkMl, formulaMl } }: { week: WeekStats }): ReactNode {
  const bars: ComparisonBar[] = [
    { label: 'Pumped', color: 'accent', volumeMl: totals.totalMl },
    { label: 'Milk fed', color: 'fridge', volumeMl: fedMilkMl },
  ]
  const formulaBar: ComparisonBar = { label: 'Formula', color: 'combinedFill', volumeMl: formulaMl }
  const hasFeeds = fedMilkMl > 0 || formulaMl > 0
  return (hasFeeds || totals.sessionCount > 0) && (
    <TitledCard title="Pumped and fed" footnote={hasFeeds ? undefined : 'No feeds logged this week.'}>
      <ComparisonBars bars={formulaMl > 0 ? [...bars, formulaBar] : bars} />
    </TitledCard>
  )
}
