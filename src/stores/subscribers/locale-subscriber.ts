import { shallow } from 'zustand/vanilla/shallow'

import { subscribeToForeground } from './subscription'

import type { Unsubscribe } from './subscription'
import type { Services } from '@/services/services'
import type { Stores } from '@/stores/stores'

/** Picks up regional settings and a time zone that changed while the app was in the background. */
export function startLocaleSubscriber({ localeStore, logStore }: Stores, { appLifecycle, localization }: Services): Unsubscribe {
  const launchTimeZone = localization.getTimeZone()

  return subscribeToForeground(appLifecycle, () => {
    const locale = localization.getLocale()
    if (!shallow(locale, localeStore.getState())) {
      localeStore.setState(locale)
    }
    // Hermes caches the time zone for the life of its runtime. A reload would lose an unsaved draft.
    if (localization.getTimeZone() !== launchTimeZone && !logStore.getState().hasUnsavedDraft) {
      appLifecycle.reloadApp()
    }
  })
}
