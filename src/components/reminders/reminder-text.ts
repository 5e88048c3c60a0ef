import { getRelativeDayName } from '@/domain/format/formatter'
import { MAX_TIME_COUNT } from '@/domain/records/reminder'
import { getClockTime, getMinuteOfDay } from '@/domain/reminders/clock-time'
import { getLocalDayKey, MINUTE_MS } from '@/domain/time'

import type { Formatter } from '@/domain/format/formatter'
import type { ClockTime } from '@/domain/records/reminder'
import type { ReminderTimeError } from '@/domain/reminders/change-reminder'
import type { PauseError } from '@/domain/reminders/pause'
import type { WriteResult } from '@/storage/storage'

type ReminderError = ReminderTimeError | PauseError | 'no_weekdays'

const ERROR_MESSAGES: Record<ReminderError, string> = {
  duplicate_time: 'You already have a reminder at that time.',
  too_many_times: `You can have up to ${MAX_TIME_COUNT} times. Remove one first.`,
  no_weekdays: 'Keep at least one day, or switch reminders off.',
  pause_end_in_past: 'Pick a day after today.',
  pause_too_long: 'Pick a day within a year, or switch reminders off.',
}

/** Returns null for a success, and for a failed write, which has its own toast. */
export function getReminderErrorMessage(result: WriteResult<ReminderError>): string | null {
  return result.ok || result.error === 'write_failed' ? null : ERROR_MESSAGES[result.error]
}

export function formatClockTime(time: ClockTime, { formatTime }: Formatter): string {
  return formatTime(getMinuteOfDay(time) * MINUTE_MS, 0)
}

export function isSameCalendarDay(firstMs: number, secondMs: number): boolean {
  return getLocalDayKey(firstMs, 0) === getLocalDayKey(secondMs, 0)
}

/** Formats the words after "until". Midnight is given as its day alone, since "12:00 AM" reads as either end of that day. */
export function formatPauseEnd(pauseEndMs: number, nowMs: number, formatter: Formatter): string {
  if (getClockTime(pauseEndMs) === '00:00') {
    const dayName = getRelativeDayName(getLocalDayKey(pauseEndMs, 0), getLocalDayKey(nowMs, 0))
    return dayName?.toLowerCase() ?? formatter.formatWeekdayDate(pauseEndMs)
  }
  return isSameCalendarDay(pauseEndMs, nowMs) ? formatter.formatTime(pauseEndMs) : formatter.formatInlineDateTime(pauseEndMs)
}
