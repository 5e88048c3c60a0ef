import { z } from 'zod'

import { instantSchema } from '@/domain/records/fields'
import { EXPIRY_WARNING_MS } from '@/domain/stash/expiry'
import { listAvailableBags } from '@/domain/stash/stash-totals'
import { getLocalDayKey } from '@/domain/time'

import type { Log } from '@/domain/log/log'
import type { DayKey } from '@/domain/time'

/** The one alert that bags which expire on the same day share. */
export const bagAlertSchema = z.object({
  dueAt: instantSchema,
  /** The `expiresAt` of each bag that the alert covers. */
  expiryTimes: z.array(instantSchema),
})
export type BagAlert = z.infer<typeof bagAlertSchema>

function groupByDay(expiryTimes: readonly number[]): number[][] {
  const timesByDay = new Map<DayKey, number[]>()
  for (const expiresAt of expiryTimes) {
    const day = getLocalDayKey(expiresAt, 0)
    timesByDay.set(day, [...timesByDay.get(day) ?? [], expiresAt])
  }
  return [...timesByDay.values()]
}

function createBagAlert(expiryTimes: number[]): BagAlert {
  return { dueAt: Math.min(...expiryTimes) - EXPIRY_WARNING_MS, expiryTimes }
}

/**
 * Returns the past `scheduledAlerts` that still cover an unexpired bag, followed by the future
 * alerts for all other bags that have more than 24 hours left.
 */
export function listBagAlerts(bags: Log['bags'], scheduledAlerts: readonly BagAlert[], nowMs: number): BagAlert[] {
  const expiryTimes = listAvailableBags(bags, nowMs).map(bag => bag.expiresAt)
  const pastAlerts = scheduledAlerts
    .filter(alert => alert.dueAt <= nowMs && alert.expiryTimes.some(expiresAt => expiryTimes.includes(expiresAt)))
  const coveredTimes = new Set(pastAlerts.flatMap(alert => alert.expiryTimes))
  const uncoveredTimes = expiryTimes.filter(expiresAt => !coveredTimes.has(expiresAt) && expiresAt - EXPIRY_WARNING_MS > nowMs)
  return [...pastAlerts, ...groupByDay(uncoveredTimes).map(createBagAlert)]
}
