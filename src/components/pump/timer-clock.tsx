import { Text } from '@/components/ui/text'
import { formatStopwatch } from '@/domain/format/quantity'
import { formatPhaseName, PROGRAM_END_TEXT } from '@/domain/pump/phase-text'
import { computeElapsedMs, findCurrentPhase } from '@/domain/pump/timer'
import { computeClockMs } from '@/domain/pump/timer-display'
import { MINUTE_MS } from '@/domain/time'
import { useTick } from '@/hooks/use-clock'
import { COMPACT_FONT_SCALE, textStyles } from '@/theme/typography'

import type { Phase } from '@/domain/pump/power-pump'
import type { SessionDraft } from '@/domain/records/session-draft'
import type { TextVariant } from '@/theme/typography'
import type { ReactNode } from 'react'

interface TimerClockProps {
  draft: SessionDraft
  scale: number
  labelVariant: TextVariant
}

// The ring holds this many characters at the full font size.
const FULL_SIZE_CHARACTER_COUNT = 5.8

function describeGoal(goalMin: number | null, elapsedMs: number): string {
  if (goalMin === null) {
    return 'No goal set'
  }
  const remainingMs = goalMin * MINUTE_MS - elapsedMs
  return remainingMs > 0 ? `${formatStopwatch(remainingMs)} to your goal` : 'Goal reached'
}

function describeCountdown(phase: Phase | null): string {
  return phase ? `left in ${formatPhaseName(phase).toLowerCase()}` : PROGRAM_END_TEXT
}

function PumpedMinutes({ draft, labelVariant }: Omit<TimerClockProps, 'scale'>): ReactNode {
  const pumpedMin = useTick(tickMs => Math.floor(computeElapsedMs(draft, tickMs) / MINUTE_MS))
  return (
    <Text variant={labelVariant} color="textSecondary" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
      {`${pumpedMin} min pumped`}
    </Text>
  )
}

export function TimerClock({ draft, scale, labelVariant }: TimerClockProps): ReactNode {
  const clockMs = useTick(tickMs => computeClockMs(draft, tickMs))
  const phase = useTick(tickMs => findCurrentPhase(draft, tickMs))
  const clockText = formatStopwatch(clockMs)
  const { fontSize, lineHeight } = textStyles.timerDisplay
  const fontScale = scale * Math.min(FULL_SIZE_CHARACTER_COUNT / clockText.length, 1)
  const labelColor = phase?.kind === 'rest' ? 'fridge' : 'accent'

  return (
    <>
      <Text role="timer" variant="timerDisplay" isTabular style={{ fontSize: fontSize * fontScale, lineHeight: lineHeight * scale }}>
        {clockText}
      </Text>
      <Text variant={labelVariant} weight="medium" color={labelColor} isTabular={!phase} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {draft.powerPump.isEnabled ? describeCountdown(phase) : describeGoal(draft.goalMin, clockMs)}
      </Text>
      {phase && <PumpedMinutes draft={draft} labelVariant={labelVariant} />}
    </>
  )
}
