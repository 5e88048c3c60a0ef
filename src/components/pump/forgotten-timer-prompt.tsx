import { router, usePathname } from 'expo-router'
import Clock from 'lucide-react-native/icons/clock'
import Timer from 'lucide-react-native/icons/timer'
import { useState } from 'react'

import { Button } from '@/components/ui/button'
import { DateTimeRow } from '@/components/ui/date-time-row'
import { FieldError } from '@/components/ui/field-error'
import { ListGroup } from '@/components/ui/list-group'
import { Sheet } from '@/components/ui/sheet'
import { formatMinutes } from '@/domain/format/quantity'
import { findForgottenEndError } from '@/domain/pump/save-session'
import { resolveEndTime } from '@/domain/pump/session-time'
import {
  computeElapsedMs,
  computeGoalAt,
  computeProgramEndAt,
  computeTimerLimitAt,
  getRunningDraft,
  proposeEndTime,
} from '@/domain/pump/timer'
import { getLocalDayKey } from '@/domain/time'
import { useNowMs, useTick } from '@/hooks/use-clock'
import { useCompactLayout } from '@/hooks/use-compact-layout'
import { useFormatter } from '@/hooks/use-formatter'
import { useLog } from '@/hooks/use-log'
import { useStores } from '@/hooks/use-stores'

import { getSessionErrorMessage } from './session-messages'

import type { SessionDraft } from '@/domain/records/session-draft'
import type { ReactNode } from 'react'

function describeDuration(draft: SessionDraft, endedAt: number): string {
  const durationText = formatMinutes(computeElapsedMs(draft, endedAt))
  if (endedAt === computeProgramEndAt(draft)) {
    return `${durationText}, power pump`
  }
  return endedAt === computeGoalAt(draft) ? `${durationText}, your goal` : durationText
}

function ForgottenTimerSheet({ draft }: { draft: SessionDraft }): ReactNode {
  const { pumpActions } = useStores()
  const { formatInlineDateTime, formatTime } = useFormatter()
  const nowMs = useNowMs()
  const isCompact = useCompactLayout()
  const pathname = usePathname()
  const [pickedEndAt, setPickedEndAt] = useState<number | null>(null)

  const endedAt = pickedEndAt ?? proposeEndTime(draft, nowMs)
  const error = findForgottenEndError(draft, endedAt, nowMs)
  const isStartedToday = getLocalDayKey(draft.startedAt, 0) === getLocalDayKey(nowMs, 0)
  const startText = isStartedToday ? formatTime(draft.startedAt) : formatInlineDateTime(draft.startedAt)

  function handleSetEndTime(): void {
    if (pumpActions.saveForgottenTimer(endedAt).ok) {
      const openRoute = pathname === '/pump' ? router.replace : router.push
      openRoute({ pathname: '/session', params: { sessionId: draft.id } })
    }
  }

  return (
    <Sheet
      icon={Timer}
      tone="warning"
      title="Still pumping?"
      message={`The timer has been running since ${startText}.\nIf you finished earlier, set the end time.`}
      onClose={pumpActions.keepTimerRunning}
    >
      <ListGroup>
        <DateTimeRow
          icon={isCompact ? undefined : Clock}
          title="Ended at"
          subtitle={error ? undefined : describeDuration(draft, endedAt)}
          mode="time"
          value={formatTime(endedAt)}
          valueMs={endedAt}
          onPick={clockMs => setPickedEndAt(resolveEndTime(draft.startedAt, clockMs))}
        />
      </ListGroup>
      <FieldError message={getSessionErrorMessage(error)} />
      <Button label="Set end time" isDisabled={error !== null} onPress={handleSetEndTime} />
      <Button variant="secondary" label="Keep running" onPress={pumpActions.keepTimerRunning} />
    </Sheet>
  )
}

/** Appears above any screen once the running timer passes its limit. */
export function ForgottenTimerPrompt(): ReactNode {
  const draft = useLog(log => getRunningDraft(log.sessionDraft))
  const timerLimitMin = useLog(log => log.settings.timerLimitMin)
  const isOverLimit = useTick(tickMs => draft !== null && tickMs >= computeTimerLimitAt(draft, timerLimitMin))
  return draft && isOverLimit && <ForgottenTimerSheet draft={draft} />
}
