import { MilkDrawing } from './milk-drawing'
import { Row } from './row'

import type { ReactNode } from 'react'

/** The bag, bottle and jar side by side. `height` is the bottle's. */
export function BrandIllustration({ height }: { height: number }): ReactNode {
  return (
    <Row gap="xxl" align="flex-end" justify="center">
      <MilkDrawing container="bag" tone="freezer" volumeMl={140} height={height * 0.8} />
      <MilkDrawing container="bottle" tone="accent" volumeMl={170} height={height} />
      <MilkDrawing container="jar" tone="fridge" volumeMl={500} height={height * 0.76} />
    </Row>
  )
}
