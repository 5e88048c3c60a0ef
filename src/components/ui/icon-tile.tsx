import { StyleSheet, View } from 'react-native'

import { useTheme } from '@/hooks/use-theme'
import { TONE_COLORS } from '@/theme/colors'
import { radius } from '@/theme/layout'

import { Icon } from './icon'

import type { Tone } from '@/theme/colors'
import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'

interface IconTileProps {
  icon: LucideIcon
  tone?: Tone
  /** `small` leads a row; `large` is the circle above a sheet's title. */
  size?: 'small' | 'large'
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
  small: { width: 36, height: 36, borderRadius: radius.tile },
  large: { width: 56, height: 56, borderRadius: radius.pill },
})

export function IconTile({ icon, tone = 'neutral', size = 'small' }: IconTileProps): ReactNode {
  const { colors } = useTheme()
  const { foreground, background } = TONE_COLORS[tone]
  return (
    <View style={[styles.tile, styles[size], { backgroundColor: colors[background] }]}>
      <Icon icon={icon} color={foreground} size={size === 'small' ? 20 : 26} />
    </View>
  )
}
