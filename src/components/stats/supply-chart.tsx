import { buildSupplySeries } from '@/domain/stats/supply-series'
import { useFormatter } from '@/hooks/use-formatter'

import { LineChart } from './line-chart'

import type { Formatter } from '@/domain/format/formatter'
import type { Trends } from '@/domain/stats/trends'
import type { ReactNode } from 'react'

function describeSupply({ range, supplySegments }: Trends, formatter: Formatter): string {
  const endPoints = new Set([supplySegments.at(0)?.at(0), supplySegments.at(-1)?.at(-1)].filter(point => point !== undefined))
  const averages = [...endPoints].map(point => `${formatter.formatVolume(point.averageMl)} on ${formatter.formatDate(point.day)}`)
  return `Supply as a 7-day average, ${formatter.formatDayRange(range)}: ${averages.join(', then ') || 'no pumps'}`
}

export function SupplyChart({ trends }: { trends: Trends }): ReactNode {
  const formatter = useFormatter()
  return (
    <LineChart
      series={buildSupplySeries(trends.supplySegments, trends.range)}
      summary={describeSupply(trends, formatter)}
      getCaption={day => `${day === trends.range.lastDay ? 'Supply' : formatter.formatDate(day)} · 7-day average`}
      unitSuffix=" a day"
      emptyMessage={'No pumps in this period.\nChoose a longer one below.'}
    />
  )
}
