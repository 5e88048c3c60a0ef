import { createPhoneLocalization } from '@/services/localization'

import type { Localization } from '@/services/localization'

/** expo-localization reports neither the clock format nor the first weekday in a browser. */
export function createBrowserLocalization(): Localization {
  const localization = createPhoneLocalization()
  return {
    ...localization,
    getLocale: () => ({
      ...localization.getLocale(),
      uses24HourClock: !new Intl.DateTimeFormat(navigator.language, { hour: 'numeric' }).resolvedOptions().hour12,
      firstWeekday: (new Intl.Locale(navigator.language).getWeekInfo?.().firstDay ?? 7) % 7,
    }),
  }
}
