import { useCompactLayout } from '@/hooks/use-compact-layout'

import { Text } from './text'

import type { ReactNode } from 'react'

interface MetricProps {
  value: string
  unit?: string
  variant?: 'displayLarge' | 'title' | 'metricValue' | 'heading'
}

/** A figure with its smaller unit, on one line. Screen readers and tests read it as one text: "440 ml". */
export function Metric({ value, unit, variant = 'metricValue' }: MetricProps): ReactNode {
  const isCompact = useCompactLayout()
  const valueVariant = isCompact && variant === 'metricValue' ? 'heading' : variant
  const unitVariant = valueVariant === 'heading' ? 'bodySmall' : 'body'
  return (
    <Text variant={valueVariant} numberOfLines={1} adjustsFontSizeToFit>
      {unit ? `${value} ` : value}
      {unit ? <Text variant={unitVariant} color="textSecondary" style={{ letterSpacing: 0 }}>{unit}</Text> : null}
    </Text>
  )
}
