import { DAY_MS } from '@/domain/time'

export type DateOrder = 'dayFirst' | 'monthFirst'

/** The UTC midnight that a date text means in each order, or null where that date does not exist. */
export type DateCandidates = Record<DateOrder, number | null>

const MONTH_NAMES = 'january february march april may june july august september october november december'.split(' ')

/** Day 0 of a spreadsheet's serial numbers. */
const SERIAL_EPOCH_MS = Date.UTC(1899, 11, 30)

const SERIAL_PATTERN = /^\d{5}$/
const WEEKDAY_PATTERN = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*[\s.,]+/i
const NUMERIC_DATE_PATTERN = /^(\d{1,2})[-/.]\s?(\d{1,2})[-/.]\s?(\d{4}|\d{2})\.?$/

// Each entry lists the capture groups of the year, the month and the day.
const UNAMBIGUOUS_FORMATS = [
  { pattern: /^(\d{4})[-/.]\s?(\d{1,2})[-/.]\s?(\d{1,2})\.?$/, groupIndexes: [1, 2, 3] },
  { pattern: /^(\d{1,2})(?:st|nd|rd|th)?[\s./-]+([a-z]{3,})[\s.,/-]+(\d{4}|\d{2})$/i, groupIndexes: [3, 2, 1] },
  { pattern: /^([a-z]{3,})[\s./-]+(\d{1,2})(?:st|nd|rd|th)?[\s,/-]+(\d{4}|\d{2})$/i, groupIndexes: [3, 1, 2] },
]

function createDateMs(yearText = '', monthText = '', dayText = ''): number | null {
  const year = Number(yearText.padStart(4, '20'))
  const month = Number(monthText) || MONTH_NAMES.findIndex(name => name.startsWith(monthText.toLowerCase())) + 1
  const date = new Date(Date.UTC(year, month - 1, Number(dayText)))
  // Date.UTC carries an out-of-range day or month over into another month.
  return date.getUTCMonth() === month - 1 ? date.getTime() : null
}

function parseUnambiguousDate(text: string): number | null {
  for (const { pattern, groupIndexes } of UNAMBIGUOUS_FORMATS) {
    const match = pattern.exec(text)
    if (match) {
      return createDateMs(...groupIndexes.map(groupIndex => match[groupIndex]))
    }
  }
  return SERIAL_PATTERN.test(text) ? SERIAL_EPOCH_MS + Number(text) * DAY_MS : null
}

export function parseDateCandidates(text: string): DateCandidates {
  const dateText = text.replace(WEEKDAY_PATTERN, '')
  const match = NUMERIC_DATE_PATTERN.exec(dateText)
  if (match) {
    const [, first, second, year] = match
    return { dayFirst: createDateMs(year, second, first), monthFirst: createDateMs(year, first, second) }
  }
  const dateMs = parseUnambiguousDate(dateText)
  return { dayFirst: dateMs, monthFirst: dateMs }
}

export function isAmbiguousDate(candidates: DateCandidates): candidates is Record<DateOrder, number> {
  return candidates.dayFirst !== null && candidates.monthFirst !== null && candidates.dayFirst !== candidates.monthFirst
}

/** Returns the date's UTC midnight, or null if `text` is not a date, or is ambiguous while `dateOrder` is null. */
export function parseDate(text: string, dateOrder: DateOrder | null): number | null {
  const candidates = parseDateCandidates(text)
  return isAmbiguousDate(candidates) ? dateOrder && candidates[dateOrder] : candidates.dayFirst ?? candidates.monthFirst
}
