import { StyleSheet, View } from 'react-native'

import { useTheme } from '@/hooks/use-theme'

import type { Session } from '@/domain/records/session'
import type { ReactNode } from 'react'

interface StackedSideBarProps {
  volumes: Pick<Session, 'leftMl' | 'rightMl' | 'combinedMl'>
  pointsPerMl: number
}

const MIN_SEGMENT_HEIGHT = 3

const styles = StyleSheet.create({
  bar: { alignSelf: 'stretch', gap: 2 },
  segment: { borderRadius: 4 },
})

/** A chart's bar: left at the bottom, right above it, and any volume without sides on top. */
export function StackedSideBar({ volumes, pointsPerMl }: StackedSideBarProps): ReactNode {
  const { colors } = useTheme()
  const segments = [
    { color: colors.combinedFill, volumeMl: volumes.combinedMl ?? 0 },
    { color: colors.rightSideFill, volumeMl: volumes.rightMl },
    { color: colors.leftSideFill, volumeMl: volumes.leftMl },
  ].filter(segment => segment.volumeMl > 0)
  const visibleSegments = segments.length > 0 ? segments : [{ color: colors.border, volumeMl: 0 }]

  return (
    <View style={styles.bar}>
      {visibleSegments.map(({ color, volumeMl }) => (
        <View
          key={color}
          style={[styles.segment, { height: Math.max(volumeMl * pointsPerMl, MIN_SEGMENT_HEIGHT), backgroundColor: color }]}
        />
      ))}
    </View>
  )
}
