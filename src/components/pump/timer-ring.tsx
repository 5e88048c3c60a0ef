import { StyleSheet, View } from 'react-native'
import Svg, { Circle } from 'react-native-svg'

import { PHASES, PROGRAM_DURATION_MS } from '@/domain/pump/power-pump'
import { computeGoalProgress, computePhaseProgress } from '@/domain/pump/timer-display'
import { useTick } from '@/hooks/use-clock'
import { useTheme } from '@/hooks/use-theme'

import type { Phase } from '@/domain/pump/power-pump'
import type { SessionDraft } from '@/domain/records/session-draft'
import type { ColorName } from '@/theme/colors'
import type { ReactNode } from 'react'

interface TimerRingProps {
  draft: SessionDraft
  diameter: number
}

const STROKE_RATIO = 0.048
// The share of the circumference between two phases, which includes their round caps.
const PHASE_GAP_RATIO = 0.022

const ARC_STYLES: Record<Phase['kind'], { trackColor: ColorName, fillColor: ColorName, strokeScale: number }> = {
  pump: { trackColor: 'accentMuted', fillColor: 'leftSideFill', strokeScale: 1 },
  rest: { trackColor: 'border', fillColor: 'fridge', strokeScale: 0.45 },
}

const styles = StyleSheet.create({
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
})

/** Draws the arc of `phase`, or without one the whole circle of the goal. */
function RingArc({ draft, diameter, phase }: TimerRingProps & { phase?: Phase }): ReactNode {
  const { colors } = useTheme()
  const progress = useTick(tickMs => phase ? computePhaseProgress(draft, phase, tickMs) : computeGoalProgress(draft, tickMs))
  const { trackColor, fillColor, strokeScale } = ARC_STYLES[phase?.kind ?? 'pump']
  const radius = diameter * (1 - STROKE_RATIO) / 2
  const circumference = 2 * Math.PI * radius
  const arcOffset = circumference * (phase ? phase.startMs / PROGRAM_DURATION_MS + PHASE_GAP_RATIO / 2 : 0)
  const arcLength = circumference * (phase ? (phase.endMs - phase.startMs) / PROGRAM_DURATION_MS - PHASE_GAP_RATIO : 1)
  const circle = {
    cx: diameter / 2,
    cy: diameter / 2,
    r: radius,
    fill: 'none',
    strokeWidth: diameter * STROKE_RATIO * strokeScale,
    strokeLinecap: 'round',
    // The dash pattern repeats after one circumference, so this equals an offset of `-arcOffset`.
    strokeDashoffset: (circumference - arcOffset) % circumference,
  } as const
  const fillLength = arcLength * progress

  return (
    <>
      <Circle {...circle} stroke={colors[trackColor]} strokeDasharray={[arcLength, circumference - arcLength]} />
      {progress > 0 && (
        <Circle {...circle} stroke={colors[fillColor]} strokeDasharray={[fillLength, circumference - fillLength]} />
      )}
    </>
  )
}

/** Fills towards the goal, or through the phases of the power pump program. */
export function TimerRing({ draft, diameter }: TimerRingProps): ReactNode {
  return (
    <View aria-hidden style={styles.ring}>
      <Svg width={diameter} height={diameter}>
        {draft.powerPump.isEnabled
          ? PHASES.map(phase => <RingArc key={phase.startMs} draft={draft} diameter={diameter} phase={phase} />)
          : <RingArc draft={draft} diameter={diameter} />}
      </Svg>
    </View>
  )
}
