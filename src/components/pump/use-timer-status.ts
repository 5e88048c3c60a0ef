import Coffee from 'lucide-react-native/icons/coffee'
import Pause from 'lucide-react-native/icons/pause'
import Timer from 'lucide-react-native/icons/timer'

import { findCurrentPhase, isTimerPaused } from '@/domain/pump/timer'
import { useTick } from '@/hooks/use-clock'

import type { Phase } from '@/domain/pump/power-pump'
import type { SessionDraft } from '@/domain/records/session-draft'
import type { LucideIcon } from 'lucide-react-native'

/** Describes a running timer. The component renders at a phase change, not at each tick. */
export function useTimerStatus(draft: SessionDraft): { icon: LucideIcon, title: string, phase: Phase | null } {
  const phase = useTick(tickMs => findCurrentPhase(draft, tickMs))
  if (isTimerPaused(draft)) {
    return { icon: Pause, title: 'Paused', phase }
  }
  return phase?.kind === 'rest' ? { icon: Coffee, title: 'Resting', phase } : { icon: Timer, title: 'Pumping', phase }
}
