import dayjs from 'dayjs'

import type { PickerMode } from '@/services/date-time-picker'

const PATTERNS: Record<PickerMode, string> = { date: 'YYYY-MM-DD', time: 'HH:mm', datetime: 'YYYY-MM-DDTHH:mm' }

export function formatPickerValue(valueMs: number, mode: PickerMode): string {
  return dayjs(valueMs).format(PATTERNS[mode])
}

/** Like the native pickers, keeps the part of `initialMs` that `mode` does not select. */
export function parsePickerValue(text: string, mode: PickerMode, initialMs: number): number {
  const dateTimeTexts = {
    date: `${text}T${formatPickerValue(initialMs, 'time')}`,
    time: `${formatPickerValue(initialMs, 'date')}T${text}`,
    datetime: text,
  }
  return dayjs(dateTimeTexts[mode]).valueOf()
}
