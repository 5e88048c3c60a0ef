import Calendar from 'lucide-react-native/icons/calendar'
import Clock from 'lucide-react-native/icons/clock'
import Moon from 'lucide-react-native/icons/moon'
import { useState } from 'react'

import { DateTimePrompt } from '@/components/ui/date-time-prompt'
import { FieldError } from '@/components/ui/field-error'
import { Tile } from '@/components/ui/option-tiles'
import { Row } from '@/components/ui/row'
import { Section } from '@/components/ui/section'
import { addDays, getDayStartMs, getLocalDayKey } from '@/domain/time'
import { useNowMs, useToday } from '@/hooks/use-clock'
import { useFormatter } from '@/hooks/use-formatter'
import { useStores } from '@/hooks/use-stores'

import { formatPauseEnd, getReminderErrorMessage } from './reminder-text'

import type { PauseRequest } from '@/domain/reminders/pause'
import type { ReactNode } from 'react'

export function PauseSection(): ReactNode {
  const { logStore, reminderStore, toastStore } = useStores()
  const formatter = useFormatter()
  const nowMs = useNowMs()
  const today = useToday()
  const [isPickingDate, setIsPickingDate] = useState(false)
  const [errorMessage, setErrorMessage] = useState<string | null>(null)

  function handlePause(request: PauseRequest): void {
    const result = reminderStore.pauseReminders(request)
    const { pausedUntil } = logStore.getState().log.reminder
    setErrorMessage(getReminderErrorMessage(result))
    if (result.ok && pausedUntil !== null) {
      toastStore.showUndoToast(`No reminders until ${formatPauseEnd(pausedUntil, nowMs, formatter)}`)
    }
  }

  return (
    <Section title="Pause">
      <FieldError message={errorMessage} />
      <Row gap="sm" align="stretch">
        <Tile icon={Moon} label="Tonight" onPress={() => handlePause({ kind: 'tonight' })} />
        <Tile icon={Clock} label="24 hours" onPress={() => handlePause({ kind: '24_hours' })} />
        <Tile icon={Calendar} label="Until a date" onPress={() => setIsPickingDate(true)} />
      </Row>
      {isPickingDate && (
        <DateTimePrompt
          title="Resume on"
          mode="date"
          valueMs={getDayStartMs(addDays(today, 1), 0)}
          onPick={pickedMs => handlePause({ kind: 'until_day', day: getLocalDayKey(pickedMs, 0) })}
          onClose={() => setIsPickingDate(false)}
        />
      )}
    </Section>
  )
}
