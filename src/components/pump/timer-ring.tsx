import { StyleSheet, View } from 'react-native'
import Svg, { Circle } from 'react-native-svg'

import { computeElapsedMs } from '@/domain/pump/timer'
import { HOUR_MS, MINUTE_MS } from '@/domain/time'
import { useTick } from '@/hooks/use-clock'
import { useTheme } from '@/hooks/use-theme'

import type { SessionDraft } from '@/domain/records/session-draft'
import type { ReactNode } from 'react'

const STROKE_RATIO = 0.048

const styles = StyleSheet.create({
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
})

/** Fills towards the goal, or over one hour if there is none. */
export function TimerRing({ draft, diameter }: { draft: SessionDraft, diameter: number }): ReactNode {
  const { colors } = useTheme()
  const elapsedMs = useTick(tickMs => computeElapsedMs(draft, tickMs))
  const progress = Math.min(elapsedMs / (draft.goalMin === null ? HOUR_MS : draft.goalMin * MINUTE_MS), 1)
  const strokeWidth = diameter * STROKE_RATIO
  const circle = { cx: diameter / 2, cy: diameter / 2, r: (diameter - strokeWidth) / 2, fill: 'none', strokeWidth }
  const circumference = 2 * Math.PI * circle.r

  return (
    <View aria-hidden style={styles.ring}>
      <Svg width={diameter} height={diameter}>
        <Circle {...circle} stroke={colors.accentMuted} />
        <Circle
          {...circle}
          stroke={colors.leftSideFill}
          strokeLinecap="round"
          strokeDasharray={[circumference * progress, circumference]}
        />
      </Svg>
    </View>
  )
}
