import Play from 'lucide-react-native/icons/play'
import Square from 'lucide-react-native/icons/square'

import { Button } from '@/components/ui/button'
import { DateTimeRow } from '@/components/ui/date-time-row'
import { FieldError } from '@/components/ui/field-error'
import { ListGroup } from '@/components/ui/list-group'
import { Sheet } from '@/components/ui/sheet'
import { formatMinutes } from '@/domain/format/quantity'
import { applyPickedEnd, applyPickedStart, getZoneShiftMs } from '@/domain/pump/session-time'
import { getSessionDurationMs } from '@/domain/records/session'
import { MINUTE_MS } from '@/domain/time'
import { useFormatter } from '@/hooks/use-formatter'

import type { SessionFormProps } from './session-form-props'
import type { SessionTimes } from '@/domain/pump/session-time'
import type { ReactNode } from 'react'

interface SessionTimeSheetProps extends SessionFormProps {
  errorMessage: string | null
  onClose: () => void
}

function describeDuration(times: SessionTimes): string | undefined {
  const durationMs = getSessionDurationMs(times)
  if (durationMs === null || durationMs <= 0) {
    return undefined
  }
  const pumpingText = `${formatMinutes(durationMs)} of pumping`
  return times.pausedMs < MINUTE_MS ? pumpingText : `${pumpingText}, ${formatMinutes(times.pausedMs)} paused`
}

export function SessionTimeSheet({ form, errorMessage, onChange, onClose }: SessionTimeSheetProps): ReactNode {
  const { formatDateTime, formatTime } = useFormatter()
  const zoneShiftMs = getZoneShiftMs(form)
  const displayedStartMs = form.startedAt + zoneShiftMs
  const displayedEndMs = (form.endedAt ?? form.startedAt) + zoneShiftMs

  return (
    <Sheet title="When did you pump?" message={describeDuration(form)} onClose={onClose}>
      <ListGroup>
        <DateTimeRow
          icon={Play}
          title="Start"
          mode="datetime"
          value={formatDateTime(displayedStartMs)}
          valueMs={displayedStartMs}
          onPick={pickedMs => onChange(applyPickedStart(form, pickedMs))}
        />
        <DateTimeRow
          icon={Square}
          title="End"
          mode="time"
          value={form.endedAt === null ? 'Not recorded' : formatTime(displayedEndMs)}
          valueMs={displayedEndMs}
          onPick={pickedMs => onChange(applyPickedEnd(form, pickedMs))}
        />
      </ListGroup>
      <FieldError message={errorMessage} />
      <Button label="Done" onPress={onClose} />
    </Sheet>
  )
}
