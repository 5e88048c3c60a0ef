import { View } from 'react-native'
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated'

import { createThemedStyles } from '@/hooks/use-theme'
import { radius } from '@/theme/layout'

import { ListRow } from './list-row'

import type { ListRowProps } from './list-row'
import type { ReactNode } from 'react'

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'titleAccessory' | 'subtitle' | 'icon' | 'tone' | 'isDisabled'> {
  isOn: boolean
  onChange: (isOn: boolean) => void
}

const THUMB_TRAVEL = 20

const useStyles = createThemedStyles(colors => ({
  track: { width: 51, height: 31, padding: 3, borderRadius: radius.pill, backgroundColor: colors.border },
  trackOn: { backgroundColor: colors.primary },
  thumb: { width: 25, height: 25, borderRadius: radius.pill, backgroundColor: colors.controlBorder },
  thumbOn: { backgroundColor: colors.onPrimary },
}))

/** A row that is a switch as a whole, so that it is easy to hit with one hand. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  const styles = useStyles()
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 150 }) },
      { scale: withTiming(isOn ? 1 : 0.72, { duration: 150 }) },
    ],
  }))
  const control = (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <Animated.View style={[styles.thumb, isOn && styles.thumbOn, thumbStyle]} />
    </View>
  )
  return <ListRow {...rowProps} role="switch" aria-checked={isOn} trailing={control} onPress={() => onChange(!isOn)} />
}
