import { DateTimeRow } from '@/components/ui/date-time-row'
import { ListRow } from '@/components/ui/list-row'
import { Stepper } from '@/components/ui/stepper'
import { formatDuration } from '@/domain/format/quantity'
import { MAX_INTERVAL_MIN, MIN_INTERVAL_MIN } from '@/domain/records/reminder'
import { getClockTime, getPickerValueMs, isOvernightRange } from '@/domain/reminders/clock-time'
import { MINUTE_MS } from '@/domain/time'
import { useFormatter } from '@/hooks/use-formatter'

import { formatClockTime } from './reminder-text'

import type { ClockRange, ClockTime } from '@/domain/records/reminder'
import type { ReactNode } from 'react'

interface ValueProps<Value> {
  value: Value
  onChange: (value: Value) => void
}

interface ClockTimeRowProps extends ValueProps<ClockTime> {
  title: string
  subtitle?: string
}

const INTERVAL_STEP_MIN = 30

export function IntervalRow({ value, onChange }: ValueProps<number>): ReactNode {
  const stepper = (
    <Stepper
      label="interval"
      value={value}
      valueText={formatDuration(value * MINUTE_MS)}
      min={MIN_INTERVAL_MIN}
      max={MAX_INTERVAL_MIN}
      step={INTERVAL_STEP_MIN}
      onChange={onChange}
    />
  )
  return <ListRow title="Every" trailing={stepper} />
}

export function ClockTimeRow({ value, onChange, ...labels }: ClockTimeRowProps): ReactNode {
  const formatter = useFormatter()
  return (
    <DateTimeRow
      {...labels}
      mode="time"
      value={formatClockTime(value, formatter)}
      valueMs={getPickerValueMs(value)}
      onPick={pickedMs => onChange(getClockTime(pickedMs))}
    />
  )
}

export function ClockRangeRows({ value, onChange }: ValueProps<ClockRange>): ReactNode {
  return (
    <>
      <ClockTimeRow title="Start" value={value.startTime} onChange={startTime => onChange({ ...value, startTime })} />
      <ClockTimeRow
        title="End"
        subtitle={isOvernightRange(value) ? 'The next day' : undefined}
        value={value.endTime}
        onChange={endTime => onChange({ ...value, endTime })}
      />
    </>
  )
}
