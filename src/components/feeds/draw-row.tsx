import { ListRow } from '@/components/ui/list-row'
import { MilkDrawing } from '@/components/ui/milk-drawing'
import { Text } from '@/components/ui/text'
import { useFormatter } from '@/hooks/use-formatter'

import type { Container } from '@/components/ui/milk-shapes'
import type { Tone } from '@/theme/colors'
import type { ReactNode } from 'react'

interface DrawRowProps {
  container: Container
  tone: Tone
  title: string
  locationLabel: string
  bagLabel?: string
  drawMl: number
  remainingMl: number
}

/** A container that a feed draws on. The drawing shows what stays in it. */
export function DrawRow({ container, tone, title, locationLabel, bagLabel, drawMl, remainingMl }: DrawRowProps): ReactNode {
  const { formatVolume } = useFormatter()
  const outcome = remainingMl > 0 ? `${formatVolume(remainingMl)}\u00A0stays` : 'used up'
  const detail = `${locationLabel} · ${drawMl > 0 ? outcome : `holds ${formatVolume(remainingMl)}`}`
  return (
    <ListRow
      leading={<MilkDrawing container={container} tone={tone} volumeMl={remainingMl} height={44} isAnimated />}
      title={title}
      subtitle={bagLabel ? `${detail}\n${bagLabel}` : detail}
      trailing={drawMl > 0 && <Text weight="semibold">{formatVolume(drawMl)}</Text>}
    />
  )
}
