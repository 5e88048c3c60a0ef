import { getCalendars, getLocales } from 'expo-localization'

import type { Locale } from '@/domain/format/locale'

export interface Localization {
  getLocale: () => Locale
  /** Returns the system's current IANA time zone, which can differ from the one that `Date` uses. */
  getTimeZone: () => string | null
}

function isDayBeforeMonth(languageTag: string): boolean {
  const text = new Date(2000, 10, 22).toLocaleDateString(languageTag, { day: 'numeric', month: 'numeric' })
  return text.indexOf('22') <= text.indexOf('11')
}

function getLocale(): Locale {
  const [locale] = getLocales()
  const [calendar] = getCalendars()
  return {
    decimalSeparator: locale.decimalSeparator === ',' ? ',' : '.',
    groupSeparator: locale.digitGroupingSeparator ?? '',
    uses24HourClock: calendar.uses24hourClock ?? false,
    isDayBeforeMonth: isDayBeforeMonth(locale.languageTag),
    // expo-localization numbers Sunday as 1.
    firstWeekday: (calendar.firstWeekday ?? 1) - 1,
    defaultUnit: locale.regionCode === 'US' ? 'oz' : 'ml',
  }
}

export function createPhoneLocalization(): Localization {
  return { getLocale, getTimeZone: () => getCalendars()[0].timeZone }
}
