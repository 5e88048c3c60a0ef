import dayjs from 'dayjs'

import { createBackupFile } from '@/domain/backup/create-backup'
import { parseBackup } from '@/domain/backup/parse-backup'
import { listBagsInDrawOrder } from '@/domain/feeds/draw-order'
import { computeStashTotals } from '@/domain/stash/stash-totals'
import { HOUR_MS } from '@/domain/time'
import { roundMl, sumMl } from '@/domain/volume'
import { completeJob } from '@dev/complete-job'
import { requireStorage } from '@dev/scenarios/scenario'
import { readStoredLog } from '@test/support/installation'

import type { Log } from '@/domain/log/log'
import type { Bag } from '@/domain/records/bag'
import type { KeyValueStore } from '@/storage/key-value-store'
import type { flattenLog } from '@test/support/installation'

export type FlatLog = ReturnType<typeof flattenLog>

const TOLERANCES_ML = { ml: 0.5, oz: 1.48 }

export function listAllBags(log: FlatLog): Bag[] {
  return [...log.bags, ...log.archivedBags]
}

export function listAddedRecords<Item extends { id: string }>(before: readonly Item[], after: readonly Item[]): Item[] {
  return after.filter(record => !before.some(({ id }) => id === record.id))
}

export function expectWithinTolerance(actualMl: number, requestedMl: number, log: FlatLog) {
  expect(roundMl(Math.abs(actualMl - requestedMl))).toBeLessThanOrEqual(TOLERANCES_ML[log.settings.unit])
}

function listBagChanges(before: FlatLog, after: FlatLog) {
  const previousBags = new Map(listAllBags(before).map(bag => [bag.id, bag]))
  return listAllBags(after).filter(bag => previousBags.has(bag.id)).map(bag => ({ previousBag: previousBags.get(bag.id), bag }))
}

/** The latest expiry that the storage guidance allows, derived without the app's expiry rules. */
function computeLatestExpiry({ pumpedAt, location, previousLocations, thawedAt }: Bag): number {
  const limits = {
    fridge: pumpedAt + 96 * HOUR_MS,
    freezer: dayjs(pumpedAt).add(6, 'month').valueOf(),
    deep_freezer: dayjs(pumpedAt).add(12, 'month').valueOf(),
  }
  const exceededLimits = previousLocations
    .filter(move => move.movedAt >= limits[move.location])
    .map(move => limits[move.location])
  const currentLimits = thawedAt === null
    ? [limits[location]]
    : [thawedAt + 24 * HOUR_MS, limits[previousLocations.at(-1).location]]
  return Math.min(...exceededLimits, ...currentLimits)
}

export function expectMilkConserved(log: FlatLog, trackedMl: number) {
  const draws = log.feeds.flatMap(feed => feed.draws)
  const volumesMl = [
    ...listAllBags(log).map(bag => bag.remainingMl),
    log.pitcher?.volumeMl ?? 0,
    ...draws.map(draw => draw.volumeMl),
    ...log.feeds.filter(feed => feed.source === 'pitcher').map(feed => feed.amountMl),
  ]
  const unbalancedBags = listAllBags(log).filter(({ id, volumeMl, remainingMl }) =>
    roundMl(volumeMl - remainingMl) !== sumMl(draws.filter(draw => draw.bagId === id).map(draw => draw.volumeMl)))
  const undrawnEntries = log.pitcher?.entries.filter(entry => !entry.isDrawn) ?? []

  expect(sumMl(volumesMl)).toBeCloseTo(trackedMl, 3)
  expect(unbalancedBags).toEqual([])
  expect(sumMl(undrawnEntries.map(entry => entry.volumeMl))).toBeLessThanOrEqual(log.pitcher?.volumeMl ?? 0)
}

export function expectValidVolumes(log: FlatLog) {
  const pitchers = log.pitcher ? [log.pitcher] : []

  expect(listAllBags(log).filter(bag => bag.remainingMl < 0 || (bag.remainingMl === 0) !== (bag.state === 'used'))).toEqual([])
  expect(pitchers.filter(({ volumeMl, state }) => volumeMl < 0 || (volumeMl === 0) !== (state === 'emptied'))).toEqual([])
}

export function expectExpiredMilkUnavailable(log: FlatLog, nowMs: number) {
  const usableBags = log.bags.filter(bag => nowMs < computeLatestExpiry(bag))
  const isPitcherUsable = log.pitcher?.entries.every(entry => nowMs < entry.pumpedAt + 96 * HOUR_MS)
  const usableMl = sumMl([...usableBags.map(bag => bag.remainingMl), isPitcherUsable ? log.pitcher.volumeMl : 0])

  expect(listAllBags(log).filter(bag => bag.expiresAt !== computeLatestExpiry(bag))).toEqual([])
  expect(computeStashTotals(log, nowMs).totalMl).toBe(usableMl)
  expect(listBagsInDrawOrder(log.bags, nowMs, log.settings.isFridgeFirst).filter(bag => !usableBags.includes(bag))).toEqual([])
}

/** Checks the feeds that are new or have a new time. A corrected pump time can invalidate an earlier one. */
export function expectFeedsWithinShelfLife(before: FlatLog, after: FlatLog) {
  const changedFeeds = after.feeds.filter(feed => !before.feeds.some(({ id, fedAt }) => id === feed.id && fedAt === feed.fedAt))
  const unsafeFeeds = changedFeeds.filter(({ draws, pitcherId, fedAt }) => {
    const bags = listAllBags(before).filter(bag => draws.some(draw => draw.bagId === bag.id))
    const pitchers = before.pitcher?.id === pitcherId ? [{ ...before.pitcher, pumpedAt: before.pitcher.startedAt }] : []
    return [...bags, ...pitchers].some(({ pumpedAt, expiresAt }) => fedAt < pumpedAt || fedAt >= expiresAt)
  })

  expect(unsafeFeeds).toEqual([])
}

/** Only a corrected pump time, or a move dated before the expiry, can extend a bag's expiry. */
export function expectNoRevivedMilk(before: FlatLog, after: FlatLog) {
  const revivedBags = listBagChanges(before, after)
    .filter(({ previousBag, bag }) => bag.expiresAt > previousBag.expiresAt && bag.pumpedAt <= previousBag.pumpedAt)
    .filter(({ previousBag, bag }) => bag.location === previousBag.location || bag.locationSince >= previousBag.expiresAt)

  expect(revivedBags).toEqual([])
}

export function expectNoRefrozenMilk(before: FlatLog, after: FlatLog) {
  const refrozenBags = listBagChanges(before, after)
    .filter(({ previousBag }) => previousBag.thawedAt !== null)
    .filter(({ previousBag, bag }) => bag.location !== 'fridge' || bag.thawedAt === null || bag.thawedAt > previousBag.thawedAt)

  expect(refrozenBags).toEqual([])
}

export function expectReadableStorage(keyValueStore: KeyValueStore, log: FlatLog) {
  expect(readStoredLog(keyValueStore)).toEqual(log)
  expect(requireStorage(keyValueStore).listQuarantinedKeys()).toEqual([])
}

export function expectRestorableBackup(log: Log) {
  const { text } = completeJob(createBackupFile(log, Date.now()))

  expect(completeJob(parseBackup(text))).toMatchObject({ ok: true })
}
