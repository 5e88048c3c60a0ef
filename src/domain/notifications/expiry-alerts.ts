import { getOpenPitcher } from '@/domain/pitcher/pitcher-entries'
import { EXPIRY_WARNING_MS } from '@/domain/stash/expiry'
import { listAvailableBags } from '@/domain/stash/stash-totals'
import { getLocalDayKey } from '@/domain/time'

import { createNotification } from './planned-notification'

import type { PlannedNotification } from './planned-notification'
import type { Log } from '@/domain/log/log'
import type { BagLocation } from '@/domain/records/bag'
import type { DayKey } from '@/domain/time'

interface ExpiryGroup {
  firstExpiresAt: number
  bagCount: number
}

/** A group does not depend on the current time, so a later plan does not repeat a delivered alert. */
function groupBagsByExpiryDay(bags: Log['bags']): ExpiryGroup[] {
  const groups = new Map<DayKey, ExpiryGroup>()
  for (const { expiresAt } of bags) {
    const day = getLocalDayKey(expiresAt, 0)
    const { firstExpiresAt, bagCount } = groups.get(day) ?? { firstExpiresAt: expiresAt, bagCount: 0 }
    groups.set(day, { firstExpiresAt: Math.min(firstExpiresAt, expiresAt), bagCount: bagCount + 1 })
  }
  return [...groups.values()]
}

function createBagAlert({ firstExpiresAt, bagCount }: ExpiryGroup): PlannedNotification {
  const text = bagCount === 1
    ? { title: 'A bag expires soon', body: 'It has 24 hours left. Tap to see which one.' }
    : { title: `${bagCount} bags expire soon`, body: 'The first has 24 hours left. Tap to see which ones.' }
  return createNotification('bag-expiry', { kind: 'bag_expiry', dueAt: firstExpiresAt - EXPIRY_WARNING_MS, ...text })
}

function createPitcherAlert(expiresAt: number): PlannedNotification {
  return createNotification('pitcher-expiry', {
    kind: 'pitcher_expiry',
    dueAt: expiresAt - EXPIRY_WARNING_MS,
    title: 'Your pitcher expires soon',
    body: 'It has 24 hours left. Use the milk or freeze it.',
  })
}

/** Returns one alert for the pitcher and one for each day on which bags expire, past ones included. */
export function planExpiryAlerts({ bags, pitcher }: Pick<Log, 'bags' | 'pitcher'>): PlannedNotification[] {
  // A thawed bag's alert time has always passed, and would suppress the alert of its group.
  const bagAlerts = groupBagsByExpiryDay(bags.filter(bag => bag.thawedAt === null)).map(createBagAlert)
  const openPitcher = getOpenPitcher(pitcher)
  return openPitcher ? [...bagAlerts, createPitcherAlert(openPitcher.expiresAt)] : bagAlerts
}

/** Returns the location of the unexpired bag that expires first, or undefined if there is none. */
export function findNextExpiryLocation(bags: Log['bags'], nowMs: number): BagLocation | undefined {
  return listAvailableBags(bags, nowMs).sort((first, second) => first.expiresAt - second.expiresAt)[0]?.location
}
