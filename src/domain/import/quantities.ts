import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/domain/time'
import { parseDecimal } from '@/domain/volume-draft'

import { splitTimestamp } from './timestamps'

import type { DurationFormat } from './import-sources'

const NUMBER_PATTERN = /^([\d.,]+)(?:e([+-]\d{1,2}))?/i
const CLOCK_DURATION_PATTERN = /^(\d{1,2}):([0-5]\d)(?::([0-5]\d))?$/
const THOUSANDS_PATTERN = /^(\d{1,2})[\s.,](\d{3})$/
const MINUTES_SUFFIX_PATTERN = /^(?:m|mins?\.?|minutes?)$/i

// In a column of minutes, "1:05" is hours and minutes, but "20:00" is minutes and seconds.
const MAX_CLOCK_DURATION_MS = 3 * HOUR_MS

/** Splits "3,5 oz" into 3.5 and "oz". Returns null unless `text` starts with a non-negative number. */
export function parseQuantity(text: string): { value: number, suffix: string } | null {
  const match = NUMBER_PATTERN.exec(text)
  const mantissa = parseDecimal(match?.[1] ?? '')
  if (!match || mantissa === null) {
    return null
  }
  return { value: mantissa * 10 ** Number(match[2] ?? 0), suffix: text.slice(match[0].length).trim() }
}

function parseClockDurationMs(text: string, format: DurationFormat): number | null {
  const match = CLOCK_DURATION_PATTERN.exec(text)
  if (!match) {
    // A spreadsheet saves the duration 00:20 as the time 12:20:00 AM.
    const { dateText, time } = splitTimestamp(text)
    return dateText === '' && time && time.sinceMidnightMs < MAX_CLOCK_DURATION_MS ? time.sinceMidnightMs : null
  }
  const [, hours, minutes, seconds = '0'] = match
  const durationMs = Number(hours) * HOUR_MS + Number(minutes) * MINUTE_MS + Number(seconds) * SECOND_MS
  return format === 'minutes' && durationMs >= MAX_CLOCK_DURATION_MS ? Math.round(durationMs / 60) : durationMs
}

export function parseDurationMs(text: string, format: DurationFormat): number | null {
  const quantity = parseQuantity(format === 'seconds' ? text.replace(THOUSANDS_PATTERN, '$1$2') : text)
  if (quantity?.suffix === '' && format !== 'clock') {
    return Math.round(quantity.value * (format === 'seconds' ? SECOND_MS : MINUTE_MS))
  }
  return quantity && MINUTES_SUFFIX_PATTERN.test(quantity.suffix)
    ? Math.round(quantity.value * MINUTE_MS)
    : parseClockDurationMs(text, format)
}
