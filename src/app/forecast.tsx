import { ForecastEmptyState } from '@/components/forecast/forecast-empty-state'
import { ForecastList } from '@/components/forecast/forecast-list'
import { ForecastOptions } from '@/components/forecast/forecast-options'
import { FreezeAction } from '@/components/forecast/freeze-action'
import { Screen } from '@/components/ui/screen'
import { computeStashForecast } from '@/domain/forecast/stash-forecast'
import { useNowMs } from '@/hooks/use-clock'
import { useForecastSource } from '@/hooks/use-forecast-source'
import { useStashSummary } from '@/hooks/use-stash-summary'

import type { ReactNode } from 'react'

export default function ForecastRoute(): ReactNode {
  const source = useForecastSource()
  const nowMs = useNowMs()
  const { totalMl, dailyNeed } = useStashSummary()

  if (!dailyNeed || totalMl === 0) {
    return (
      <Screen title="Forecast" navigation="back">
        <ForecastEmptyState hasDailyNeed={dailyNeed !== null} />
        <ForecastOptions />
      </Screen>
    )
  }
  const forecast = computeStashForecast(source, dailyNeed, nowMs)
  const footer = forecast.freezeProposal && <FreezeAction proposal={forecast.freezeProposal} />
  return <Screen title="Forecast" navigation="back" hasList footer={footer}><ForecastList forecast={forecast} /></Screen>
}
