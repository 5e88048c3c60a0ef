import { findLastSession } from '@/domain/log/queries'
import { computeTimerLimitAt, getRunningDraft } from '@/domain/pump/timer'
import { addDays, getDayStartMs, getLocalDayKey, getUtcMidnightMs, MINUTE_MS } from '@/domain/time'

import { getClockInstantMs, isOvernightRange } from './clock-time'

import type { Log } from '@/domain/log/log'
import type { ClockRange, Reminder } from '@/domain/records/reminder'
import type { DayKey } from '@/domain/time'

export type ReminderLog = Pick<Log, 'reminder' | 'sessions' | 'sessionDraft' | 'settings'>

// A 25-hour day at the shortest interval.
const MAX_DAILY_REMINDER_COUNT = 50

/** Returns the whole minute from which interval mode counts. An unsaved pump counts as a pump. */
function getIntervalOriginMs({ reminder, sessions, sessionDraft }: ReminderLog, nowMs: number): number {
  const startTimes = [findLastSession(sessions, nowMs), sessionDraft]
    .flatMap(pump => pump && pump.startedAt <= nowMs ? pump.startedAt : [])
  const originMs = startTimes.length > 0 ? Math.max(...startTimes) : Math.min(reminder.enabledAt ?? 0, nowMs)
  return originMs - originMs % MINUTE_MS
}

/** Returns the inclusive bounds of the active hours that start on `day`, or of the whole day. */
function getActiveBounds(activeHours: ClockRange | null, day: DayKey): { startMs: number, endMs: number } {
  if (!activeHours) {
    return { startMs: getDayStartMs(day, 0), endMs: getDayStartMs(addDays(day, 1), 0) - 1 }
  }
  const { startTime, endTime } = activeHours
  const endDay = isOvernightRange(activeHours) ? addDays(day, 1) : day
  return { startMs: getClockInstantMs(day, startTime), endMs: getClockInstantMs(endDay, endTime) }
}

function listIntervalTimes({ activeHours, intervalMin }: Reminder, day: DayKey, originMs: number): number[] {
  const intervalMs = intervalMin * MINUTE_MS
  const { startMs, endMs } = getActiveBounds(activeHours, day)
  // A reminder that fell due before the active hours is deferred to their start.
  const firstDueAt = activeHours
    ? Math.max(originMs + intervalMs, startMs)
    : originMs + Math.max(Math.ceil((startMs - originMs) / intervalMs), 1) * intervalMs
  const dueTimes: number[] = []
  for (let dueAt = firstDueAt; dueAt <= endMs; dueAt += intervalMs) {
    dueTimes.push(dueAt)
  }
  return dueTimes
}

function listDayTimes(reminder: Reminder, day: DayKey, originMs: number): number[] {
  if (!reminder.weekdays.includes(new Date(getUtcMidnightMs(day)).getUTCDay())) {
    return []
  }
  return reminder.mode === 'fixed'
    ? reminder.times.map(time => getClockInstantMs(day, time))
    : listIntervalTimes(reminder, day, originMs)
}

/** Returns the first instant after `nowMs` that neither a pause nor the running timer suppresses. */
function getEarliestDueAt({ reminder, sessionDraft, settings }: ReminderLog, nowMs: number): number {
  const draft = getRunningDraft(sessionDraft)
  return Math.max(nowMs + 1, reminder.pausedUntil ?? 0, draft ? computeTimerLimitAt(draft, settings.timerLimitMin) : 0)
}

function hasOccurrences({ enabled, mode, times, weekdays }: Reminder): boolean {
  return enabled && weekdays.length > 0 && (mode === 'interval' || times.length > 0)
}

/** Returns the instants of the next `count` reminders, soonest first, or none if the schedule is off or empty. */
export function listReminderTimes(log: ReminderLog, nowMs: number, count: number): number[] {
  if (!hasOccurrences(log.reminder)) {
    return []
  }
  const originMs = getIntervalOriginMs(log, nowMs)
  const earliestDueAt = getEarliestDueAt(log, nowMs)
  // Two set times can be one instant on the day that clocks go forward.
  const dueTimes = new Set<number>()
  // The previous day's active hours can extend past midnight.
  for (let day = addDays(getLocalDayKey(earliestDueAt, 0), -1); dueTimes.size < count; day = addDays(day, 1)) {
    listDayTimes(log.reminder, day, originMs).filter(dueAt => dueAt >= earliestDueAt).forEach(dueAt => dueTimes.add(dueAt))
  }
  return [...dueTimes].sort((first, second) => first - second).slice(0, count)
}

/** Returns the reminders that are still to come on the current day, according to "Day starts at". */
export function listRemainingReminderTimes(log: ReminderLog, nowMs: number): number[] {
  const { dayStartHour } = log.settings
  const nextDayStartMs = getDayStartMs(addDays(getLocalDayKey(nowMs, dayStartHour), 1), dayStartHour)
  return listReminderTimes(log, nowMs, MAX_DAILY_REMINDER_COUNT).filter(dueAt => dueAt < nextDayStartMs)
}
