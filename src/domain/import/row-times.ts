import { applyPickedEnd } from '@/domain/pump/session-time'
import { utcOffsetSchema } from '@/domain/records/fields'
import { createSuccess } from '@/domain/result'
import { DAY_MS, getUtcOffsetMinutes, MINUTE_MS } from '@/domain/time'

import { parseDate } from './dates'
import { createRowFailure } from './import-row'
import { parseDurationMs, parseQuantity } from './quantities'
import { parseUtcOffset, splitTimestamp } from './timestamps'

import type { ImportRow, RowContext, SkipReason } from './import-row'
import type { ClockTime } from './timestamps'
import type { Session } from '@/domain/records/session'
import type { Result } from '@/domain/result'

interface RowStart extends Pick<Session, 'startedAt' | 'utcOffsetMinutes'> {
  /** The offset of the row's clock times, or null if they are in the phone's time zone. */
  statedOffsetMinutes: number | null
  isDateInherited: boolean
}

type RowEnd = Pick<Session, 'endedAt' | 'pausedMs'>

export const UNKNOWN_END: RowEnd = { endedAt: null, pausedMs: 0 }

// A spreadsheet saves an epoch with six significant digits, as in 1.78834E+12.
const ROUNDED_EPOCH_STEP_MS = 1e7
const UTC_OFFSET_STEP_MINUTES = 15

/** `wallClockMs` is a date and clock time, encoded as the instant at which a clock in UTC shows them. */
function convertToInstant(wallClockMs: number, utcOffsetMinutes: number | null): number {
  if (utcOffsetMinutes !== null) {
    return wallClockMs - utcOffsetMinutes * MINUTE_MS
  }
  const clock = new Date(wallClockMs)
  return new Date(clock.getUTCFullYear(), clock.getUTCMonth(), clock.getUTCDate(), 0, 0, 0, wallClockMs % DAY_MS).getTime()
}

/** Returns the offset at which `epochText` shows as `wallClockMs`, or null if no time zone has that offset. */
function deriveUtcOffset(wallClockMs: number, epochText = ''): number | null {
  const epochMs = Math.round(parseQuantity(epochText)?.value ?? 0)
  const offsetMinutes = Math.floor(wallClockMs / MINUTE_MS) - Math.floor(epochMs / MINUTE_MS)
  const isExact = epochMs % ROUNDED_EPOCH_STEP_MS !== 0 && offsetMinutes % UTC_OFFSET_STEP_MINUTES === 0
  return isExact && utcOffsetSchema.safeParse(offsetMinutes).success ? offsetMinutes : null
}

function parseDateCell({ cells, precedingDate }: ImportRow, { dateOrder }: RowContext): Result<number, SkipReason> {
  const cellText = cells.date ?? precedingDate
  if (!cellText) {
    return createRowFailure('missing_date')
  }
  const dateMs = parseDate(splitTimestamp(cellText).dateText, dateOrder)
  return dateMs === null ? createRowFailure('invalid_date', cellText) : createSuccess(dateMs)
}

/** `dateMs` is null if the cell holds only a time. */
function parseStartCell(row: ImportRow, context: RowContext): Result<{ dateMs: number | null, time: ClockTime }, SkipReason> {
  const cellText = row.cells.start ?? ''
  const { dateText, time } = splitTimestamp(cellText)
  const dateMs = parseDate(dateText, context.dateOrder)
  if (dateText !== '' && dateMs === null) {
    return createRowFailure('invalid_start', cellText)
  }
  // A whole serial number is midnight in a column of times, but only a day in a column of dates.
  if (!time || (dateText === cellText && cellText === row.cells.date)) {
    return createRowFailure('missing_time')
  }
  return context.usesMeridiem && time.notation === 'either'
    ? createRowFailure('missing_meridiem', cellText)
    : createSuccess({ dateMs, time })
}

function parseStatedOffset({ cells }: ImportRow, time: ClockTime, wallClockMs: number): Result<number | null, SkipReason> {
  const zoneText = time.zoneText ?? cells.timeZone
  if (!zoneText) {
    return createSuccess(deriveUtcOffset(wallClockMs, cells.startEpoch))
  }
  const offsetMinutes = parseUtcOffset(zoneText)
  return offsetMinutes === null ? createRowFailure('invalid_time_zone', zoneText) : createSuccess(offsetMinutes)
}

export function parseRowStart(row: ImportRow, context: RowContext): Result<RowStart, SkipReason> {
  const startCell = parseStartCell(row, context)
  if (!startCell.ok) {
    return startCell
  }
  const { dateMs, time } = startCell.value
  const date = dateMs === null ? parseDateCell(row, context) : createSuccess(dateMs)
  if (!date.ok) {
    return date
  }
  const wallClockMs = date.value + time.sinceMidnightMs
  const offset = parseStatedOffset(row, time, wallClockMs)
  if (!offset.ok) {
    return offset
  }
  const startedAt = convertToInstant(wallClockMs, offset.value)
  return createSuccess({
    startedAt,
    // "Z" identifies the instant, but not the time zone in which the pump took place.
    utcOffsetMinutes: offset.value === null || time.zoneText === 'Z' ? getUtcOffsetMinutes(startedAt) : offset.value,
    statedOffsetMinutes: offset.value,
    isDateInherited: dateMs === null && !row.cells.date,
  })
}

/** Returns the time from `start` to the end in `cellText`, or null if the cell is invalid. */
function parseElapsedMs(cellText: string, start: RowStart, { dateOrder }: RowContext): number | null {
  const { dateText, time } = splitTimestamp(cellText)
  if (!time) {
    return null
  }
  if (dateText === '') {
    const { endedAt } = applyPickedEnd({ ...start, ...UNKNOWN_END }, convertToInstant(time.sinceMidnightMs, null))
    return endedAt && endedAt - start.startedAt
  }
  const dateMs = parseDate(dateText, dateOrder)
  const offsetMinutes = time.zoneText ? parseUtcOffset(time.zoneText) : start.statedOffsetMinutes
  return dateMs === null ? null : convertToInstant(dateMs + time.sinceMidnightMs, offsetMinutes) - start.startedAt
}

function isValidDuration(durationMs: number | null): durationMs is number {
  return durationMs !== null && durationMs >= 0 && durationMs <= DAY_MS
}

/**
 * The duration cell takes precedence over the end cell, and the rest of the time until the end is a
 * pause. A duration of 0 is unknown. Returns null if the deciding cell is invalid.
 */
export function parseRowEnd({ cells }: ImportRow, start: RowStart, context: RowContext): RowEnd | null {
  const elapsedMs = cells.end ? parseElapsedMs(cells.end, start, context) : 0
  const durationMs = cells.duration ? parseDurationMs(cells.duration, context.header.source.durationFormat) : elapsedMs
  if (!isValidDuration(durationMs)) {
    return null
  }
  const pausedMs = isValidDuration(elapsedMs) ? Math.max(elapsedMs - durationMs, 0) : 0
  return durationMs === 0 ? UNKNOWN_END : { endedAt: start.startedAt + durationMs + pausedMs, pausedMs }
}
