import { Text } from './text'

import type { ReactNode } from 'react'

interface MetricProps {
  value: string
  unit?: string
  variant?: 'displayLarge' | 'title' | 'metricValue' | 'heading'
}

/** A figure with its smaller unit. Screen readers and tests read it as one text: "440 ml". */
export function Metric({ value, unit, variant = 'metricValue' }: MetricProps): ReactNode {
  const unitVariant = variant === 'heading' ? 'bodySmall' : 'body'
  return (
    <Text variant={variant}>
      {unit ? `${value} ` : value}
      {unit ? <Text variant={unitVariant} color="textSecondary" style={{ letterSpacing: 0 }}>{unit}</Text> : null}
    </Text>
  )
}
