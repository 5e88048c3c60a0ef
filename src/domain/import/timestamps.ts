import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@/domain/time'
import { parseDecimal } from '@/domain/volume-draft'

export interface ClockTime {
  sinceMidnightMs: number
  /** `either` is a time such as "4:15", which a 12-hour file leaves ambiguous. */
  notation: '12-hour' | '24-hour' | 'either'
  /** "Z" or an offset such as "-05:00". */
  zoneText?: string
}

interface TimestampParts {
  /** The text before the time, or all of it if there is no valid time. */
  dateText: string
  time: ClockTime | null
}

// A spreadsheet's serial number. "0.25" is excluded here and below, because it means 06:00 or 00:25.
const SERIAL_PATTERN = /^(?:(\d{5})|0(?=.\d{3}))([.,]\d+)?$/
const TIME_PATTERN = /(?:^|[\s,T])(?!0\.)(\d{1,2})(?:[:.h]([0-5]\d)(?::([0-5]\d)(?:\.\d+)?)?|(?=\s?[ap]))(?:\s?([ap])(?:\.?\s?m\.?)?)?(?:\s?(Z|[+-]\d\d:?\d\d))?$/i
const UTC_OFFSET_PATTERN = /^(?:Z|UTC|GMT)?(?:([+-])(0?\d|1[0-5])(?::?([0-5]\d))?)?$/i

function resolveHour(hour: number, meridiem?: string): number | null {
  if (meridiem) {
    return hour <= 12 ? hour % 12 + (meridiem.toLowerCase() === 'p' ? 12 : 0) : null
  }
  return hour <= 23 ? hour : null
}

/** Only a program writes a leading zero or seconds, and a program does not omit AM or PM. */
function getNotation(hourText: string, secondText?: string, meridiem?: string): ClockTime['notation'] {
  if (meridiem) {
    return '12-hour'
  }
  return Number(hourText) > 12 || hourText.startsWith('0') || secondText ? '24-hour' : 'either'
}

function splitSerialNumber(text: string): TimestampParts | null {
  const match = SERIAL_PATTERN.exec(text)
  if (!match) {
    return null
  }
  const [, dateText = '', fractionText = ''] = match
  const sinceMidnightMs = Math.round((parseDecimal(fractionText) ?? 0) * DAY_MS / SECOND_MS) * SECOND_MS
  return { dateText, time: { sinceMidnightMs, notation: '24-hour' } }
}

function splitClockTime(text: string): TimestampParts | null {
  const match = TIME_PATTERN.exec(text)
  if (!match) {
    return null
  }
  const [, hourText = '', minuteText = '0', secondText, meridiem, zoneText] = match
  const hour = resolveHour(Number(hourText), meridiem)
  const dateText = text.slice(0, match.index).trim().replace(/(?:,|\sat)$/, '')
  // Without a date, "04:15-04:35" is a range and not a time with an offset.
  if (hour === null || (zoneText && dateText === '')) {
    return null
  }
  const sinceMidnightMs = hour * HOUR_MS + Number(minuteText) * MINUTE_MS + Number(secondText ?? 0) * SECOND_MS
  return { dateText, time: { sinceMidnightMs, notation: getNotation(hourText, secondText, meridiem), zoneText } }
}

/** Splits a cell that holds a date, a time or both. */
export function splitTimestamp(text: string): TimestampParts {
  return splitClockTime(text) ?? splitSerialNumber(text) ?? { dateText: text, time: null }
}

/** Returns the minutes of "UTC-05:00", "-0500" or "Z", or null for any other form. */
export function parseUtcOffset(text: string): number | null {
  const match = UTC_OFFSET_PATTERN.exec(text)
  if (!match) {
    return null
  }
  const [, sign, hours = '0', minutes = '0'] = match
  const absoluteMinutes = Number(hours) * 60 + Number(minutes)
  return sign === '-' ? 0 - absoluteMinutes : absoluteMinutes
}
