import { MAX_TIME_COUNT } from '@/domain/records/reminder'
import { createFailure, createSuccess } from '@/domain/result'

import type { ClockTime, Reminder } from '@/domain/records/reminder'
import type { Result } from '@/domain/result'

export type ReminderTimeError = 'duplicate_time' | 'too_many_times'

/** A change in either direction ends a pause. */
export function setReminderEnabled(reminder: Reminder, enabled: boolean, nowMs: number): Reminder {
  return enabled === reminder.enabled ? reminder : { ...reminder, enabled, enabledAt: enabled ? nowMs : null, pausedUntil: null }
}

/** Replaces the schedule with the set `times`, and switches reminders on. */
export function replaceReminderTimes(reminder: Reminder, times: readonly ClockTime[], nowMs: number): Reminder {
  return { ...setReminderEnabled(reminder, true, nowMs), mode: 'fixed', times: [...times].sort() }
}

export function addReminderTime(reminder: Reminder, time: ClockTime): Result<Reminder, ReminderTimeError> {
  if (reminder.times.includes(time)) {
    return createFailure('duplicate_time')
  }
  if (reminder.times.length >= MAX_TIME_COUNT) {
    return createFailure('too_many_times')
  }
  return createSuccess({ ...reminder, times: [...reminder.times, time].sort() })
}

export function removeReminderTime(reminder: Reminder, time: ClockTime): Reminder {
  return { ...reminder, times: reminder.times.filter(otherTime => otherTime !== time) }
}

export function toggleReminderWeekday(reminder: Reminder, weekday: number): Result<Reminder, 'no_weekdays'> {
  const weekdays = reminder.weekdays.includes(weekday)
    ? reminder.weekdays.filter(otherWeekday => otherWeekday !== weekday)
    : [...reminder.weekdays, weekday]
  return weekdays.length === 0 ? createFailure('no_weekdays') : createSuccess({ ...reminder, weekdays })
}
