import { LegendItem } from '@/components/ui/legend-item'
import { Row } from '@/components/ui/row'

import type { ReactNode } from 'react'

export function SideLegend({ hasCombinedVolume }: { hasCombinedVolume: boolean }): ReactNode {
  return (
    <Row aria-hidden isWrapping>
      <LegendItem variant="caption" color="leftSideFill" label="Left" />
      <LegendItem variant="caption" color="rightSideFill" label="Right" />
      {hasCombinedVolume && <LegendItem variant="caption" color="combinedFill" label="No side" />}
    </Row>
  )
}
