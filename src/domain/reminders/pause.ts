import { createFailure, createSuccess } from '@/domain/result'
import { addDays, DAY_MS, getDayStartMs, getLocalDayKey, MINUTE_MS } from '@/domain/time'

import type { Log } from '@/domain/log/log'
import type { Reminder } from '@/domain/records/reminder'
import type { Result } from '@/domain/result'
import type { DayKey } from '@/domain/time'

export type PauseRequest = { kind: 'tonight' } | { kind: '24_hours' } | { kind: 'until_day', day: DayKey }
export type PauseError = 'pause_end_in_past' | 'pause_too_long'

const NIGHT_END_HOUR = 7
const MAX_PAUSE_MS = 366 * DAY_MS

function computePauseEndMs(request: PauseRequest, dayStartHour: number, nowMs: number): number {
  switch (request.kind) {
    case 'tonight':
      return getDayStartMs(addDays(getLocalDayKey(nowMs, NIGHT_END_HOUR), 1), NIGHT_END_HOUR)
    case '24_hours':
      return nowMs - nowMs % MINUTE_MS + DAY_MS
    case 'until_day':
      return getDayStartMs(request.day, dayStartHour)
  }
}

export function pauseReminder(
  { reminder, settings }: Pick<Log, 'reminder' | 'settings'>,
  request: PauseRequest,
  nowMs: number,
): Result<Reminder, PauseError> {
  const pausedUntil = computePauseEndMs(request, settings.dayStartHour, nowMs)
  if (pausedUntil <= nowMs) {
    return createFailure('pause_end_in_past')
  }
  return pausedUntil > nowMs + MAX_PAUSE_MS ? createFailure('pause_too_long') : createSuccess({ ...reminder, pausedUntil })
}

/** Returns the end of the pause that is in effect at `nowMs`, or null. */
export function getActivePauseEndMs({ enabled, pausedUntil }: Reminder, nowMs: number): number | null {
  return enabled && pausedUntil !== null && pausedUntil > nowMs ? pausedUntil : null
}
