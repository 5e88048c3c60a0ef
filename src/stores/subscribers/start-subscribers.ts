import { startBackupSubscriber } from './backup-subscriber'
import { startClockSubscriber } from './clock-subscriber'
import { startLocaleSubscriber } from './locale-subscriber'
import { startLockSubscriber } from './lock-subscriber'
import { startNotificationSubscriber } from './notification-subscriber'
import { startPremiumSubscriber } from './premium-subscriber'
import { startPrivacySubscriber } from './privacy-subscriber'
import { startSharingSubscriber } from './sharing-subscriber'
import { combineSubscriptions } from './subscription'
import { startTimerAlertSubscriber } from './timer-alert-subscriber'
import { startWakeLockSubscriber } from './wake-lock-subscriber'
import { startWidgetSubscriber } from './widget-subscriber'

import type { Unsubscribe } from './subscription'
import type { Services } from '@/services/services'
import type { Stores } from '@/stores/stores'

// The clock comes first, so that the others read the current time on foreground.
const SUBSCRIBERS: ((stores: Stores, services: Services) => Unsubscribe)[] = [
  startClockSubscriber,
  startLocaleSubscriber,
  startTimerAlertSubscriber,
  startWakeLockSubscriber,
  startLockSubscriber,
  startPrivacySubscriber,
  startPremiumSubscriber,
  startNotificationSubscriber,
  startWidgetSubscriber,
  startSharingSubscriber,
  startBackupSubscriber,
]

/** Starts everything that reacts to the stores outside React. */
export function startSubscribers(stores: Stores, services: Services): Unsubscribe {
  return combineSubscriptions(SUBSCRIBERS.map(startSubscriber => startSubscriber(stores, services)))
}
