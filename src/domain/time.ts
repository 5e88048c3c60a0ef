import dayjs from 'dayjs'

export const SECOND_MS = 1000
export const MINUTE_MS = 60 * SECOND_MS
export const HOUR_MS = 60 * MINUTE_MS
export const DAY_MS = 24 * HOUR_MS

/** A day as `YYYY-MM-DD`. Day keys sort chronologically as strings. */
export type DayKey = string

/** An inclusive range of days. */
export interface DayRange {
  firstDay: DayKey
  lastDay: DayKey
}

/** Returns the offset of the phone's time zone at `instantMs`; New York in winter is -300. */
export function getUtcOffsetMinutes(instantMs: number): number {
  // Subtraction avoids the -0 that negation gives in UTC.
  return 0 - new Date(instantMs).getTimezoneOffset()
}

/** Assigns an instant to a day. Every screen and file groups records through this function. */
export function getDayKey(instantMs: number, utcOffsetMinutes: number, dayStartHour: number): DayKey {
  return new Date(instantMs + utcOffsetMinutes * MINUTE_MS - dayStartHour * HOUR_MS).toISOString().slice(0, 10)
}

/** Assigns an instant to a day in the phone's time zone. */
export function getLocalDayKey(instantMs: number, dayStartHour: number): DayKey {
  return getDayKey(instantMs, getUtcOffsetMinutes(instantMs), dayStartHour)
}

/** Returns the instant at which `day` begins in the phone's time zone. */
export function getDayStartMs(day: DayKey, dayStartHour: number): number {
  return dayjs(day).hour(dayStartHour).valueOf()
}

export function getUtcMidnightMs(day: DayKey): number {
  return Date.parse(`${day}T00:00:00Z`)
}

export function addDays(day: DayKey, dayCount: number): DayKey {
  return getDayKey(getUtcMidnightMs(day) + dayCount * DAY_MS, 0, 0)
}

/** Returns `laterDay - earlierDay` in days. */
export function countDaysBetween(earlierDay: DayKey, laterDay: DayKey): number {
  return (getUtcMidnightMs(laterDay) - getUtcMidnightMs(earlierDay)) / DAY_MS
}

export function listDays({ firstDay, lastDay }: DayRange): DayKey[] {
  return Array.from({ length: countDaysBetween(firstDay, lastDay) + 1 }, (_, index) => addDays(firstDay, index))
}
