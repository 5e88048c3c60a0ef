import { z } from 'zod'

import { formatDuration } from '@/domain/format/quantity'
import { computeTodayTotalMl } from '@/domain/pump/today-total'
import { locationSchema } from '@/domain/records/bag'
import { computeDailyNeed, computeDaysLeft } from '@/domain/stash/daily-need'
import { computeStashTotals } from '@/domain/stash/stash-totals'
import { DAY_MS, getLocalDayKey, MINUTE_MS } from '@/domain/time'
import { sumMl } from '@/domain/volume'

import type { Formatter } from '@/domain/format/formatter'
import type { Log } from '@/domain/log/log'

/** Everything that sharing sends off the phone. */
export const snapshotSchema = z.object({
  todayMl: z.number().min(0),
  stash: z.record(locationSchema, z.number().min(0)),
  daysLeft: z.number().min(0).nullable(),
  updatedAt: z.iso.datetime(),
})
export type Snapshot = z.infer<typeof snapshotSchema>

type SnapshotInputs = Pick<Log, 'sessions' | 'feeds' | 'bags' | 'pitcher' | 'settings'>

export function selectSnapshotInputs({ sessions, feeds, bags, pitcher, settings }: Log): SnapshotInputs {
  return { sessions, feeds, bags, pitcher, settings }
}

export function computeSnapshot(log: SnapshotInputs, nowMs: number): Snapshot {
  const { dayStartHour } = log.settings
  const today = getLocalDayKey(nowMs, dayStartHour)
  const { totalMl, volumeMlByLocation } = computeStashTotals(log, nowMs)
  return {
    todayMl: computeTodayTotalMl(log.sessions, dayStartHour, nowMs),
    stash: volumeMlByLocation,
    daysLeft: computeDaysLeft(totalMl, computeDailyNeed(log, today)),
    updatedAt: new Date(nowMs).toISOString(),
  }
}

export function getUpdatedAtMs(snapshot: Snapshot): number {
  return Date.parse(snapshot.updatedAt)
}

export function getStashTotalMl(snapshot: Snapshot): number {
  return sumMl(Object.values(snapshot.stash))
}

/** Compares the figures and the day that `todayMl` belongs to, but not the time. */
export function areSnapshotsEquivalent(first: Snapshot, second: Snapshot, dayStartHour: number): boolean {
  return first.todayMl === second.todayMl
    && first.daysLeft === second.daysLeft
    && locationSchema.options.every(location => first.stash[location] === second.stash[location])
    && getLocalDayKey(getUpdatedAtMs(first), dayStartHour) === getLocalDayKey(getUpdatedAtMs(second), dayStartHour)
}

export function isFromEarlierDay(snapshot: Snapshot, nowMs: number): boolean {
  return getLocalDayKey(getUpdatedAtMs(snapshot), 0) < getLocalDayKey(nowMs, 0)
}

export function isSnapshotStale(snapshot: Snapshot, nowMs: number): boolean {
  return nowMs - getUpdatedAtMs(snapshot) > DAY_MS
}

/** Formats `updatedAt` for use inside a sentence: "11:42 AM" or "yesterday, 11:42 AM". */
export function formatSnapshotTime(snapshot: Snapshot, nowMs: number, formatter: Formatter): string {
  const updatedAtMs = getUpdatedAtMs(snapshot)
  return isFromEarlierDay(snapshot, nowMs) ? formatter.formatInlineDateTime(updatedAtMs) : formatter.formatTime(updatedAtMs)
}

export function formatSnapshotAge(snapshot: Snapshot, nowMs: number): string {
  const ageMs = nowMs - getUpdatedAtMs(snapshot)
  return ageMs < MINUTE_MS ? 'just now' : `${formatDuration(ageMs)} ago`
}
