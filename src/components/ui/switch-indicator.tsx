import { View } from 'react-native'
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated'

import { createThemedStyles } from '@/hooks/use-theme'
import { radius } from '@/theme/layout'

import type { ReactNode } from 'react'

const THUMB_TRAVEL = 20

const useStyles = createThemedStyles(colors => ({
  track: { width: 51, height: 31, padding: 3, borderRadius: radius.pill, backgroundColor: colors.border },
  trackOn: { backgroundColor: colors.primary },
  thumb: { width: 25, height: 25, borderRadius: radius.pill, backgroundColor: colors.controlBorder },
  thumbOn: { backgroundColor: colors.onPrimary },
}))

/** Draws a switch. The row or card around it is the control. */
export function SwitchIndicator({ isOn }: { isOn: boolean }): ReactNode {
  const styles = useStyles()
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 150 }) },
      { scale: withTiming(isOn ? 1 : 0.72, { duration: 150 }) },
    ],
  }))
  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <Animated.View style={[styles.thumb, isOn && styles.thumbOn, thumbStyle]} />
    </View>
  )
}
