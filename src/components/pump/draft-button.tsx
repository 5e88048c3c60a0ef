import { router } from 'expo-router'
import ChevronUp from 'lucide-react-native/icons/chevron-up'
import Pause from 'lucide-react-native/icons/pause'
import Pencil from 'lucide-react-native/icons/pencil'
import Timer from 'lucide-react-native/icons/timer'
import { View } from 'react-native'

import { Icon } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'
import { Touchable } from '@/components/ui/touchable'
import { formatStopwatch } from '@/domain/format/quantity'
import { getFormTotalMl } from '@/domain/pump/session-form'
import { computeElapsedMs, isTimerPaused } from '@/domain/pump/timer'
import { useTick } from '@/hooks/use-clock'
import { useFormatter } from '@/hooks/use-formatter'
import { createThemedStyles } from '@/hooks/use-theme'
import { radius, spacing } from '@/theme/layout'

import type { SessionDraft } from '@/domain/records/session-draft'
import type { LucideIcon } from 'lucide-react-native'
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

function getDraftStatus(draft: SessionDraft): { icon: LucideIcon, title: string } {
  if (draft.state === 'draft') {
    return { icon: Pencil, title: 'Finish your pump' }
  }
  return isTimerPaused(draft) ? { icon: Pause, title: 'Paused' } : { icon: Timer, title: 'Pumping' }
}

function ElapsedTime({ draft }: { draft: SessionDraft }): ReactNode {
  const elapsedText = useTick(tickMs => formatStopwatch(computeElapsedMs(draft, tickMs)))
  return <Text variant="metricValue" weight="semibold" color="onPrimary" isTabular>{elapsedText}</Text>
}

/** Replaces Start Pump while a session is running or unsaved, and reopens it. */
export function DraftButton({ draft }: { draft: SessionDraft }): ReactNode {
  const styles = useStyles()
  const { formatTime, formatVolume } = useFormatter()
  const { icon, title } = getDraftStatus(draft)
  const totalMl = getFormTotalMl(draft)
  const startText = `Started ${formatTime(draft.startedAt, draft.utcOffsetMinutes)}`

  return (
    <Touchable onPress={() => router.navigate('/pump')} style={styles.button}>
      <Icon icon={icon} size={22} color="onPrimary" />
      <View style={styles.labels}>
        <Text weight="semibold" color="onPrimary">{title}</Text>
        <Text variant="caption" color="onPrimary">
          {totalMl && draft.state === 'draft' ? `${startText} · ${formatVolume(totalMl)}` : startText}
        </Text>
      </View>
      {draft.state === 'running' ? <ElapsedTime draft={draft} /> : <Icon icon={ChevronUp} color="onPrimary" />}
    </Touchable>
  )
}
