import { listAvailableBags } from './stash/stash-totals'
import { addDays } from './time'

import type { Log, RuleContext } from './log/log'
import type { DayKey } from './time'

export const FREE_HISTORY_DAYS = 30
export const FREE_BAG_LIMIT = 20

/** What the free version limits or lacks. The upgrade prompt takes one as its `reason`. */
export const PREMIUM_FEATURES = ['history', 'bags', 'expiry_alerts', 'trends', 'weaning', 'widget', 'app_lock', 'sharing', 'no_ads'] as const
export type PremiumFeature = typeof PREMIUM_FEATURES[number]

export function getEntitlements(isPremium: boolean): Record<PremiumFeature, boolean> {
  return {
    history: isPremium,
    bags: isPremium,
    expiry_alerts: isPremium,
    trends: isPremium,
    weaning: isPremium,
    widget: isPremium,
    app_lock: isPremium,
    sharing: isPremium,
    no_ads: isPremium,
  }
}

/** Returns the oldest day that History and Stats show, or null if there is no limit. Today is day 1. */
export function getFirstVisibleDay(today: DayKey, isPremium: boolean): DayKey | null {
  return getEntitlements(isPremium).history ? null : addDays(today, 1 - FREE_HISTORY_DAYS)
}

/** Packed bags count towards the limit; expired bags do not. */
export function canAddBags(bags: Log['bags'], addedCount: number, context: Pick<RuleContext, 'nowMs' | 'isPremium'>): boolean {
  return addedCount <= 0
    || getEntitlements(context.isPremium).bags
    || listAvailableBags(bags, context.nowMs).length + addedCount <= FREE_BAG_LIMIT
}
