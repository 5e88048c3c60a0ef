import { LegendItem } from '@/components/ui/legend-item'
import { ProportionBar } from '@/components/ui/proportion-bar'
import { Row } from '@/components/ui/row'
import { Text } from '@/components/ui/text'
import { useFormatter } from '@/hooks/use-formatter'

import { TitledCard } from './titled-card'

import type { PumpAverages } from '@/domain/stats/averages'
import type { ReactNode } from 'react'

export function SideAveragesCard({ averages }: { averages: PumpAverages }): ReactNode {
  const { formatVolume } = useFormatter()
  const sides = ([
    { label: 'Left', color: 'leftSideFill', value: averages.leftMl },
    { label: 'Right', color: 'rightSideFill', value: averages.rightMl },
  ] as const).flatMap(({ value, ...side }) => value === null ? [] : [{ ...side, value }])

  return sides.length > 0 && (
    <TitledCard title="Average by side">
      <ProportionBar segments={sides} />
      <Row justify="space-between" isWrapping>
        {sides.map(({ label, color, value }) => (
          <Row key={label} accessible gap="sm">
            <LegendItem variant="body" color={color} label={label} />
            <Text weight="semibold">{formatVolume(value)}</Text>
          </Row>
        ))}
      </Row>
    </TitledCard>
  )
}
