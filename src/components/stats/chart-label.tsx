import { Text } from '@/components/ui/text'
import { COMPACT_FONT_SCALE } from '@/theme/typography'

import type { ComponentProps, ReactNode } from 'react'

export function ChartLabel(props: ComponentProps<typeof Text>): ReactNode {
  return (
    <Text
      variant="caption"
      color="textSecondary"
      align="center"
      numberOfLines={1}
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      {...props}
    />
  )
}
