import { Text } from '@/components/ui/text'
import { formatStopwatch } from '@/domain/format/quantity'
import { computeElapsedMs } from '@/domain/pump/timer'
import { MINUTE_MS, SECOND_MS } from '@/domain/time'
import { useTick } from '@/hooks/use-clock'
import { COMPACT_FONT_SCALE, textStyles } from '@/theme/typography'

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

export function TimerClock({ draft, scale, labelVariant }: TimerClockProps): ReactNode {
  const elapsedMs = useTick(tickMs => Math.floor(computeElapsedMs(draft, tickMs) / SECOND_MS) * SECOND_MS)
  const elapsedText = formatStopwatch(elapsedMs)
  const { fontSize, lineHeight } = textStyles.timerDisplay
  const fontScale = scale * Math.min(FULL_SIZE_CHARACTER_COUNT / elapsedText.length, 1)

  return (
    <>
      <Text role="timer" variant="timerDisplay" isTabular style={{ fontSize: fontSize * fontScale, lineHeight: lineHeight * scale }}>
        {elapsedText}
      </Text>
      <Text variant={labelVariant} weight="medium" color="accent" isTabular maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {describeGoal(draft.goalMin, elapsedMs)}
      </Text>
    </>
  )
}
