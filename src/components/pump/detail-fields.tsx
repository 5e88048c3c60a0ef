import { useState } from 'react'

import { Button } from '@/components/ui/button'
import { FieldError } from '@/components/ui/field-error'
import { ListGroup } from '@/components/ui/list-group'
import { ListRow } from '@/components/ui/list-row'
import { OptionRow } from '@/components/ui/option-row'
import { Sheet } from '@/components/ui/sheet'
import { TextField } from '@/components/ui/text-field'
import { formatMinutes } from '@/domain/format/quantity'
import { isNoteTooLong } from '@/domain/pump/session-form'
import { findSessionTimeError, getZoneShiftMs } from '@/domain/pump/session-time'
import { getSessionDurationMs } from '@/domain/records/session'
import { getLocalDayKey } from '@/domain/time'
import { useNowMs } from '@/hooks/use-clock'
import { useFormatter } from '@/hooks/use-formatter'

import { getSessionErrorMessage, SESSION_ERROR_MESSAGES } from './session-messages'
import { SessionTimeSheet } from './session-time-sheet'
import { SIDE_OPTIONS } from './sides'

import type { SessionFormProps } from './session-form-props'
import type { Formatter } from '@/domain/format/formatter'
import type { SessionTimes } from '@/domain/pump/session-time'
import type { ReactNode } from 'react'

function describeTimes(times: SessionTimes, { formatTime }: Formatter): string {
  const zoneShiftMs = getZoneShiftMs(times)
  const startText = formatTime(times.startedAt + zoneShiftMs)
  if (times.endedAt === null) {
    return startText
  }
  const rangeText = `${startText} – ${formatTime(times.endedAt + zoneShiftMs)}`
  const durationMs = getSessionDurationMs(times) ?? 0
  return durationMs > 0 ? `${rangeText} · ${formatMinutes(durationMs)}` : rangeText
}

export function DetailFields({ form, onChange }: SessionFormProps): ReactNode {
  const formatter = useFormatter()
  const nowMs = useNowMs()
  const [openSheet, setOpenSheet] = useState<'time' | 'note' | null>(null)
  const displayedStartMs = form.startedAt + getZoneShiftMs(form)
  const isToday = getLocalDayKey(displayedStartMs, 0) === getLocalDayKey(nowMs, 0)
  const timeMessage = getSessionErrorMessage(findSessionTimeError(form, nowMs))
  const noteMessage = isNoteTooLong(form.note) ? SESSION_ERROR_MESSAGES.note_too_long : null

  function closeSheet(): void {
    setOpenSheet(null)
  }

  return (
    <>
      <ListGroup>
        <ListRow
          title="Time"
          subtitle={isToday ? undefined : formatter.formatRelativeDate(displayedStartMs)}
          value={describeTimes(form, formatter)}
          onPress={() => setOpenSheet('time')}
        />
        <OptionRow label="Side" options={SIDE_OPTIONS} value={form.side} onChange={side => onChange({ side })} />
        <ListRow title="Note" subtitle={form.note} value={form.note ? undefined : 'Add'} onPress={() => setOpenSheet('note')} />
      </ListGroup>
      <FieldError message={openSheet ? null : timeMessage ?? noteMessage} />
      {openSheet === 'time' && (
        <SessionTimeSheet form={form} errorMessage={timeMessage} onChange={onChange} onClose={closeSheet} />
      )}
      {openSheet === 'note' && (
        <Sheet title="Note" onClose={closeSheet}>
          <TextField
            label="Note"
            placeholder="Anything worth remembering"
            multiline
            autoFocus
            value={form.note}
            errorMessage={noteMessage}
            onChangeText={note => onChange({ note })}
          />
          <Button label="Done" onPress={closeSheet} />
        </Sheet>
      )}
    </>
  )
}
