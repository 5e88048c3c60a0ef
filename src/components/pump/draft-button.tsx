import { router } from 'expo-router'
import ChevronUp from 'lucide-react-native/icons/chevron-up'
import Pencil from 'lucide-react-native/icons/pencil'
import { View } from 'react-native'

import { Icon } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'
import { Touchable } from '@/components/ui/touchable'
import { formatStopwatch } from '@/domain/format/quantity'
import { formatPhaseName, PROGRAM_END_TEXT } from '@/domain/pump/phase-text'
import { getFormTotalMl } from '@/domain/pump/session-form'
import { computeClockMs } from '@/domain/pump/timer-display'
import { useTick } from '@/hooks/use-clock'
import { useFormatter } from '@/hooks/use-formatter'
import { createThemedStyles } from '@/hooks/use-theme'
import { radius, spacing } from '@/theme/layout'

import { useTimerStatus } from './use-timer-status'

import type { Formatter } from '@/domain/format/formatter'
import type { Phase } from '@/domain/pump/power-pump'
import type { SessionDraft } from '@/domain/records/session-draft'
import type { ReactNode } from 'react'

const useStyles = createThemedStyles(colors => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 64,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
  labels: { flex: 1 },
}))

function describeDraft(draft: SessionDraft, phase: Phase | null, { formatTime, formatVolume }: Formatter): string {
  if (draft.powerPump.isEnabled) {
    return phase ? formatPhaseName(phase) : PROGRAM_END_TEXT
  }
  const totalMl = getFormTotalMl(draft)
  const startText = `Started ${formatTime(draft.startedAt, draft.utcOffsetMinutes)}`
  return totalMl && draft.state === 'draft' ? `${startText} · ${formatVolume(totalMl)}` : startText
}

function DraftClock({ draft, isCountdown }: { draft: SessionDraft, isCountdown: boolean }): ReactNode {
  const clockText = useTick(tickMs => formatStopwatch(computeClockMs(draft, tickMs)))
  return (
    <Text variant="metricValue" weight="semibold" color="onPrimary" isTabular>
      {clockText}
      {isCountdown && <Text variant="bodySmall" color="onPrimary" style={{ letterSpacing: 0 }}> left</Text>}
    </Text>
  )
}

/** Replaces Start Pump while a session is running or unsaved, and reopens it. */
export function DraftButton({ draft }: { draft: SessionDraft }): ReactNode {
  const styles = useStyles()
  const formatter = useFormatter()
  const { icon, title, phase } = useTimerStatus(draft)
  const isRunning = draft.state === 'running'

  return (
    <Touchable onPress={() => router.navigate('/pump')} style={styles.button}>
      <Icon icon={isRunning ? icon : Pencil} size={22} color="onPrimary" />
      <View style={styles.labels}>
        <Text weight="semibold" color="onPrimary">{isRunning ? title : 'Finish your pump'}</Text>
        <Text variant="caption" color="onPrimary">{describeDraft(draft, phase, formatter)}</Text>
      </View>
      {isRunning ? <DraftClock draft={draft} isCountdown={phase !== null} /> : <Icon icon={ChevronUp} color="onPrimary" />}
    </Touchable>
  )
}
