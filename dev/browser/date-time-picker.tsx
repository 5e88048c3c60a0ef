import dayjs from 'dayjs'

import { formatPickerValue, parsePickerValue } from '../fakes/picker-value'

import type { DateTimePicker, InlinePickerProps } from '@/services/date-time-picker'
import type { ReactNode } from 'react'

function renderPicker({ label, mode, valueMs, onChange }: InlinePickerProps): ReactNode {
  function handleChange(text: string): void {
    const pickedMs = parsePickerValue(text, mode, valueMs)
    if (text !== '' && dayjs(pickedMs).isValid()) {
      onChange(pickedMs)
    }
  }

  return (
    <input
      aria-label={label}
      className="date-time-picker"
      type={mode === 'datetime' ? 'datetime-local' : mode}
      defaultValue={formatPickerValue(valueMs, mode)}
      onChange={event => handleChange(event.target.value)}
    />
  )
}

export function createBrowserDateTimePicker(): DateTimePicker {
  return { presentation: 'inline', renderPicker }
}
