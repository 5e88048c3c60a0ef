import { View } from 'react-native'

import { useTheme } from '@/hooks/use-theme'

import type { ColorName } from '@/theme/colors'
import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'

interface IconProps {
  icon: LucideIcon
  size?: number
  color?: ColorName
  isFilled?: boolean
}

/** A decorative icon. The control around it carries the label. */
export function Icon({ icon: Glyph, size = 20, color = 'text', isFilled }: IconProps): ReactNode {
  const { colors } = useTheme()
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} fill={isFilled ? colors[color] : 'none'} />
    </View>
  )
}
