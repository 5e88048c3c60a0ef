import Baby from 'lucide-react-native/icons/baby'
import CalendarHeart from 'lucide-react-native/icons/calendar-heart'
import ChartLine from 'lucide-react-native/icons/chart-line'
import Heart from 'lucide-react-native/icons/heart'
import Snowflake from 'lucide-react-native/icons/snowflake'
import Stethoscope from 'lucide-react-native/icons/stethoscope'

import { LineChart } from '@/components/stats/line-chart'
import { TitledCard } from '@/components/stats/titled-card'
import { Banner } from '@/components/ui/banner'
import { Card } from '@/components/ui/card'
import { IconTile } from '@/components/ui/icon-tile'
import { ListGroup } from '@/components/ui/list-group'
import { ListNote } from '@/components/ui/list-note'
import { ListRow } from '@/components/ui/list-row'
import { Text } from '@/components/ui/text'
import { computeRecentSupply } from '@/domain/forecast/recent-supply'
import { estimateWeaning } from '@/domain/forecast/weaning-estimate'
import { useNowMs, useToday } from '@/hooks/use-clock'
import { useForecastSource } from '@/hooks/use-forecast-source'
import { useFormatter } from '@/hooks/use-formatter'
import { useLog } from '@/hooks/use-log'

import { ResultCard } from './result-card'
import { describeOutcome, describeStashSeries, listAssumptions } from './weaning-messages'

import type { WeaningPlan } from '@/domain/records/settings'
import type { ReactNode } from 'react'

export function WeaningResult({ plan, onEdit }: { plan: WeaningPlan, onEdit: () => void }): ReactNode {
  const formatter = useFormatter()
  const source = useForecastSource()
  const sessions = useLog(log => log.sessions)
  const nowMs = useNowMs()
  const today = useToday()
  const { formatCount, formatDate, formatVolume } = formatter
  const supply = computeRecentSupply(sessions, today, source.settings.dayStartHour)
  const input = { ...plan, dailySupplyMl: supply?.dailyMl ?? 0 }
  const estimate = estimateWeaning(source, input, nowMs)
  const { caption, headline, message } = describeOutcome(estimate.outcome, input, today, formatter)
  const supplyPeriod = supply ? `${formatCount(supply.dayCount, 'day')} of the past week` : 'the past week'
  const hasStoredMilk = estimate.series.segments.flat().some(point => point.lineMl > 0)

  return (
    <>
      <ResultCard caption={caption} headline={headline} illustration={<IconTile icon={Heart} tone="accent" size="large" />}>
        <Text variant="bodySmall">{message}</Text>
      </ResultCard>
      {hasStoredMilk && (
        <Card>
          <LineChart
            // A new plan returns the marker from the touched day to the estimated one.
            key={`${plan.targetDay} ${plan.dailyIntakeMl}`}
            series={estimate.series}
            summary={describeStashSeries(estimate, formatter)}
            getCaption={day => `Stash at the end of ${day === today ? 'today' : formatDate(day)}`}
          />
        </Card>
      )}
      <ListGroup>
        <ListRow icon={CalendarHeart} tone="accent" title="Milk until" value={formatDate(plan.targetDay)} onPress={onEdit} />
        <ListRow icon={Baby} tone="accent" title="Daily intake" value={formatVolume(plan.dailyIntakeMl)} onPress={onEdit} />
      </ListGroup>
      <Banner icon={Stethoscope} message="This is an estimate, not medical advice. Ask a health professional how to wean gradually and safely." />
      <ListGroup>
        <ListRow icon={Snowflake} tone="freezer" title="Stash now" value={formatVolume(estimate.stashMl)} />
        <ListRow icon={ChartLine} tone="fridge" title="Daily supply" value={supply ? formatVolume(supply.dailyMl) : 'None yet'} />
        <ListNote>
          {`Your average over ${supplyPeriod}. Today, nursing and discarded milk don’t count.`}
        </ListNote>
      </ListGroup>
      <TitledCard title="What this assumes">
        {listAssumptions(estimate, formatter).map(assumption => <Text key={assumption} variant="bodySmall">{assumption}</Text>)}
      </TitledCard>
    </>
  )
}
