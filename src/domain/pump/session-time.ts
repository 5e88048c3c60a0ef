import dayjs from 'dayjs'

import { MIN_INSTANT_MS } from '@/domain/records/fields'
import { DAY_MS, getUtcOffsetMinutes, HOUR_MS, MINUTE_MS } from '@/domain/time'

import type { SessionForm } from '@/domain/records/session-draft'

export type SessionTimes = Pick<SessionForm, 'startedAt' | 'endedAt' | 'pausedMs' | 'utcOffsetMinutes'>
export type SessionTimeError = 'end_before_start' | 'too_far_ahead' | 'too_far_back' | 'too_long'

const MAX_OVERNIGHT_DURATION_MS = 6 * HOUR_MS

/** Returns the clock time of `clockMs` on the calendar day `dayOffset` days from `referenceMs`. */
function applyClockTime(referenceMs: number, clockMs: number, dayOffset: number): number {
  const clock = dayjs(clockMs)
  return dayjs(referenceMs).add(dayOffset, 'day').hour(clock.hour()).minute(clock.minute()).startOf('minute').valueOf()
}

/**
 * Returns the end of a pump from a picked clock time. A time before the start means its next
 * occurrence if that gives at most 6 hours; otherwise the result precedes `startedAt`.
 */
export function resolveEndTime(startedAt: number, clockMs: number): number {
  const sameDayMs = applyClockTime(startedAt, clockMs, 0)
  if (sameDayMs > startedAt) {
    return sameDayMs
  }
  // When clocks go back, the picked time occurs again one hour later.
  if (dayjs(sameDayMs + HOUR_MS).hour() === dayjs(sameDayMs).hour()) {
    return sameDayMs + HOUR_MS
  }
  const nextDayMs = applyClockTime(startedAt, clockMs, 1)
  return nextDayMs - startedAt <= MAX_OVERNIGHT_DURATION_MS ? nextDayMs : sameDayMs
}

/** Returns a running timer's start from a picked clock time: yesterday if at most 6 hours ago, else today. */
export function resolveStartTime(nowMs: number, clockMs: number): number {
  const previousDayMs = applyClockTime(nowMs, clockMs, -1)
  return nowMs - previousDayMs <= MAX_OVERNIGHT_DURATION_MS ? previousDayMs : applyClockTime(nowMs, clockMs, 0)
}

/**
 * Returns what to add to a session's instants so that a picker, which works in the phone's time
 * zone, shows the clock times of the zone where the session took place.
 */
export function getZoneShiftMs(times: SessionTimes): number {
  return (times.utcOffsetMinutes - getUtcOffsetMinutes(times.startedAt)) * MINUTE_MS
}

/** Moves the session to a picked start and keeps its duration. */
export function applyPickedStart(times: SessionTimes, pickedMs: number): SessionTimes {
  const zoneShiftMs = getZoneShiftMs(times)
  const startedAt = pickedMs - zoneShiftMs
  return {
    startedAt,
    endedAt: times.endedAt === null ? null : times.endedAt + startedAt - times.startedAt,
    pausedMs: times.pausedMs,
    utcOffsetMinutes: zoneShiftMs === 0 ? getUtcOffsetMinutes(startedAt) : times.utcOffsetMinutes,
  }
}

/** Sets the end from a picked clock time. Paused time that no longer fits in the session is dropped. */
export function applyPickedEnd(times: SessionTimes, pickedMs: number): Pick<SessionTimes, 'endedAt' | 'pausedMs'> {
  const zoneShiftMs = getZoneShiftMs(times)
  const endedAt = resolveEndTime(times.startedAt + zoneShiftMs, pickedMs) - zoneShiftMs
  const isInsidePause = endedAt > times.startedAt && endedAt <= times.startedAt + times.pausedMs
  return { endedAt, pausedMs: isInsidePause ? 0 : times.pausedMs }
}

export function findSessionTimeError(
  { startedAt, endedAt }: Pick<SessionTimes, 'startedAt' | 'endedAt'>,
  nowMs: number,
): SessionTimeError | null {
  if (startedAt > nowMs + DAY_MS) {
    return 'too_far_ahead'
  }
  if (startedAt < MIN_INSTANT_MS) {
    return 'too_far_back'
  }
  if (endedAt === null) {
    return null
  }
  if (endedAt <= startedAt) {
    return 'end_before_start'
  }
  return endedAt - startedAt > DAY_MS ? 'too_long' : null
}
