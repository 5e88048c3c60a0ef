import { LegendItem } from '@/components/ui/legend-item'
import { MilkDrawing } from '@/components/ui/milk-drawing'
import { ProportionBar } from '@/components/ui/proportion-bar'
import { Row } from '@/components/ui/row'
import { Text } from '@/components/ui/text'
import { useFormatter } from '@/hooks/use-formatter'
import { useStashSummary } from '@/hooks/use-stash-summary'

import { ResultCard } from './result-card'

import type { StashForecast } from '@/domain/forecast/stash-forecast'
import type { Formatter } from '@/domain/format/formatter'
import type { ReactNode } from 'react'

function describeLosses({ dayCount, lostMl, thawLossMl }: StashForecast, daysLeft: number | null, formatter: Formatter): string {
  if (lostMl === 0) {
    return 'All of your milk gets used before it expires.'
  }
  const comparison = daysLeft !== null && daysLeft !== dayCount
    ? `Your stash holds ${formatter.formatNumber(daysLeft, 1)} days of milk, but some would expire before it’s fed.`
    : 'A little of your milk would expire before it’s fed.'
  return thawLossMl > 0
    ? `${comparison} That includes ${formatter.formatVolume(thawLossMl)} from bags too big to finish within 24 hours of thawing.`
    : comparison
}

export function ForecastCard({ forecast }: { forecast: StashForecast }): ReactNode {
  const formatter = useFormatter()
  const { daysLeft } = useStashSummary()
  const { endsAt, dayCount, fedMl, lostMl } = forecast

  return (
    <ResultCard
      caption="Your stash lasts until"
      headline={formatter.formatRelativeDate(endsAt)}
      detail={`${formatter.formatNumber(dayCount, 1)} days, with no new milk`}
      illustration={<MilkDrawing container="bag" tone="freezer" volumeMl={fedMl} height={72} />}
    >
      <ProportionBar segments={[{ color: 'accent', value: fedMl }, { color: 'rightSideFill', value: lostMl }]} />
      <Row isWrapping>
        <LegendItem color="accent" label={`${formatter.formatVolume(fedMl)} used in time`} />
        {lostMl > 0 && <LegendItem color="rightSideFill" label={`${formatter.formatVolume(lostMl)} expires`} />}
      </Row>
      <Text variant="bodySmall">{describeLosses(forecast, daysLeft, formatter)}</Text>
    </ResultCard>
  )
}
