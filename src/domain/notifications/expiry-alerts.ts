import { getEntitlements } from '@/domain/limits'
import { getUsablePitcher } from '@/domain/pitcher/pitcher-entries'
import { EXPIRY_WARNING_MS, findFirstToExpire } from '@/domain/stash/expiry'
import { listAvailableBags } from '@/domain/stash/stash-totals'

import { listBagAlerts } from './bag-alerts'
import { createNotification } from './planned-notification'

import type { BagAlert } from './bag-alerts'
import type { PlannedNotification } from './planned-notification'
import type { Log } from '@/domain/log/log'
import type { BagLocation } from '@/domain/records/bag'

export interface ExpiryContext {
  nowMs: number
  isPremium: boolean
  /** The bag alerts of the previous plan, if there was one. The bags of a past alert get no second one. */
  scheduledBagAlerts?: readonly BagAlert[]
}

function createBagNotification({ dueAt, expiryTimes }: BagAlert): PlannedNotification {
  const text = expiryTimes.length === 1
    ? { title: 'A bag expires soon', body: 'It has 24 hours left. Tap to see which one.' }
    : { title: `${expiryTimes.length} bags expire soon`, body: 'The first has 24 hours left. Tap to see which ones.' }
  return createNotification('bag-expiry', { kind: 'bag_expiry', dueAt, ...text })
}

function createPitcherNotification(expiresAt: number): PlannedNotification {
  return createNotification('pitcher-expiry', {
    kind: 'pitcher_expiry',
    dueAt: expiresAt - EXPIRY_WARNING_MS,
    title: 'Your pitcher expires soon',
    body: 'It has 24 hours left. Use the milk or freeze it.',
  })
}

/** Returns the alerts for all unexpired milk, past ones included, or none while expiry alerts are off. */
export function planExpiryAlerts({ bags, pitcher, settings }: Log, context: ExpiryContext): PlannedNotification[] {
  const { nowMs, isPremium, scheduledBagAlerts = [] } = context
  if (!settings.areExpiryAlertsEnabled || !getEntitlements(isPremium).expiry_alerts) {
    return []
  }
  const bagNotifications = listBagAlerts(bags, scheduledBagAlerts, nowMs).map(createBagNotification)
  const usablePitcher = getUsablePitcher(pitcher, nowMs)
  return usablePitcher ? [...bagNotifications, createPitcherNotification(usablePitcher.expiresAt)] : bagNotifications
}

/** Returns the alerts that must not be cancelled yet: without exact alarms, Android can deliver one an hour late or more. */
export function listPastExpiryAlerts(log: Log, context: ExpiryContext): PlannedNotification[] {
  return planExpiryAlerts(log, context).filter(({ dueAt }) => dueAt <= context.nowMs)
}

/** Returns the `scheduledBagAlerts` of the next plan, given the `plan` that the system has accepted. */
export function listScheduledBagAlerts(log: Log, context: ExpiryContext, plan: readonly PlannedNotification[]): BagAlert[] {
  const { nowMs, scheduledBagAlerts = [] } = context
  const scheduledIds = new Set(plan.map(notification => notification.id))
  return listBagAlerts(log.bags, scheduledBagAlerts, nowMs).filter(alert => scheduledIds.has(createBagNotification(alert).id))
}

/** Returns the location of the unexpired bag that expires first, or undefined if there is none. */
export function findNextExpiryLocation(bags: Log['bags'], nowMs: number): BagLocation | undefined {
  return findFirstToExpire(listAvailableBags(bags, nowMs))?.location
}
