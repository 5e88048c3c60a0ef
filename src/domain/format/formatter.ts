import dayjs from 'dayjs'

import { countDaysBetween, getLocalDayKey, getUtcOffsetMinutes, MINUTE_MS } from '@/domain/time'
import { convertFromMl, DISPLAY_FRACTION_DIGITS } from '@/domain/volume'

import type { Locale } from './locale'
import type { DayKey, DayRange } from '@/domain/time'
import type { Unit } from '@/domain/volume'

/** An instant in epoch milliseconds, or a day. */
type DateValue = number | DayKey

interface NumberFormatter {
  /** "2,380.5" */
  formatNumber: (value: number, fractionDigits?: number) => string
  /** "1 bag", "1,200 bags" */
  formatCount: (count: number, singularNoun: string) => string
  /** "2,380" or "4.0"; zero is "0" in both units */
  formatVolumeValue: (volumeMl: number) => string
  /** "2,380 ml", with a no-break space */
  formatVolume: (volumeMl: number) => string
}

interface DateFormatter {
  /** "2:27 PM", with a no-break space, in the phone's time zone unless a record's offset is given */
  formatTime: (instantMs: number, utcOffsetMinutes?: number) => string
  /** "6 AM" or "06:00" */
  formatHour: (hour: number) => string
  /** "Jan 11", with the year if it is more than six months away */
  formatDate: (date: DateValue) => string
  /** "Jan 3 – Jan 9", or "Jan 3" for a single day. If either end needs its year, both have it. */
  formatDayRange: (range: DayRange) => string
  /** "Mon, Jan 11" */
  formatWeekdayDate: (date: DateValue) => string
  /** "Monday, January 11" */
  formatLongDate: (date: DateValue) => string
  /** "Today", "Yesterday", "Tomorrow" or "Mon, Jan 11" */
  formatRelativeDate: (instantMs: number) => string
  /** "Today, 3:10 AM" */
  formatDateTime: (instantMs: number) => string
  /** "today, 3:10 AM", for use inside a sentence */
  formatInlineDateTime: (instantMs: number) => string
}

export interface Formatter extends NumberFormatter, DateFormatter {
  locale: Locale
  unit: Unit
}

const RELATIVE_DAY_NAMES = new Map([[-1, 'Yesterday'], [0, 'Today'], [1, 'Tomorrow']])
const MAX_DAYS_WITHOUT_YEAR = 180

/** Returns "Yesterday", "Today" or "Tomorrow", or undefined for any other day. */
export function getRelativeDayName(day: DayKey, today: DayKey): string | undefined {
  return RELATIVE_DAY_NAMES.get(countDaysBetween(today, day))
}

function createNumberFormatter(locale: Locale, unit: Unit): NumberFormatter {
  // The phone's separators are a setting of their own, which no language tag conveys to Intl.
  function formatNumber(value: number, fractionDigits = 0): string {
    const [integerPart = '', fractionPart] = value.toFixed(fractionDigits).split('.')
    const groupedPart = integerPart.replace(/\B(?=(?:\d{3})+$)/g, locale.groupSeparator)
    return fractionPart ? groupedPart + locale.decimalSeparator + fractionPart : groupedPart
  }

  function formatVolumeValue(volumeMl: number): string {
    return formatNumber(convertFromMl(volumeMl, unit), volumeMl === 0 ? 0 : DISPLAY_FRACTION_DIGITS[unit])
  }

  return {
    formatNumber,
    formatCount: (count, singularNoun) => `${formatNumber(count)} ${singularNoun}${count === 1 ? '' : 's'}`,
    formatVolumeValue,
    formatVolume: volumeMl => `${formatVolumeValue(volumeMl)}\u00A0${unit}`,
  }
}

function createDateFormatter({ uses24HourClock, isDayBeforeMonth }: Locale, calendarDay: DayKey): DateFormatter {
  function formatClock(hour: number, minute: number, twelveHourPattern: string): string {
    return dayjs(new Date(2000, 0, 1, hour, minute)).format(uses24HourClock ? 'HH:mm' : twelveHourPattern)
  }

  function formatTime(instantMs: number, utcOffsetMinutes = getUtcOffsetMinutes(instantMs)): string {
    const clock = new Date(instantMs + utcOffsetMinutes * MINUTE_MS)
    return formatClock(clock.getUTCHours(), clock.getUTCMinutes(), 'h:mm\u00A0A')
  }

  function getDatePattern(dates: readonly DateValue[]): string {
    const [shortPattern, yearPattern] = isDayBeforeMonth ? ['D MMM', 'D MMM YYYY'] : ['MMM D', 'MMM D, YYYY']
    const needsYear = dates.some(date => Math.abs(dayjs(date).diff(calendarDay, 'day')) > MAX_DAYS_WITHOUT_YEAR)
    return needsYear ? yearPattern : shortPattern
  }

  function formatDate(date: DateValue): string {
    return dayjs(date).format(getDatePattern([date]))
  }

  function formatDayRange({ firstDay, lastDay }: DayRange): string {
    const days = firstDay === lastDay ? [firstDay] : [firstDay, lastDay]
    return days.map(day => dayjs(day).format(getDatePattern(days))).join(' – ')
  }

  function formatWeekdayDate(date: DateValue): string {
    return `${dayjs(date).format('ddd')}, ${formatDate(date)}`
  }

  function getDayName(instantMs: number): string | undefined {
    return getRelativeDayName(getLocalDayKey(instantMs, 0), calendarDay)
  }

  function formatRelativeDate(instantMs: number): string {
    return getDayName(instantMs) ?? formatWeekdayDate(instantMs)
  }

  return {
    formatTime,
    formatHour: hour => formatClock(hour, 0, 'h\u00A0A'),
    formatDate,
    formatDayRange,
    formatWeekdayDate,
    formatLongDate: date => dayjs(date).format(isDayBeforeMonth ? 'dddd, D MMMM' : 'dddd, MMMM D'),
    formatRelativeDate,
    formatDateTime: instantMs => `${formatRelativeDate(instantMs)}, ${formatTime(instantMs)}`,
    formatInlineDateTime: instantMs =>
      `${getDayName(instantMs)?.toLowerCase() ?? formatWeekdayDate(instantMs)}, ${formatTime(instantMs)}`,
  }
}

/** `calendarDay` is the phone's current date, regardless of "Day starts at". */
export function createFormatter(locale: Locale, unit: Unit, calendarDay: DayKey): Formatter {
  return { locale, unit, ...createNumberFormatter(locale, unit), ...createDateFormatter(locale, calendarDay) }
}
