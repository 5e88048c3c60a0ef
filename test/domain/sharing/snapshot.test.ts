import { createLog } from '@/domain/log/log'
import { areSnapshotsEquivalent, computeSnapshot, isSnapshotStale } from '@/domain/sharing/snapshot'
import { DAY_MS, HOUR_MS } from '@/domain/time'
import { buildBag, buildPitcher, buildSession, NOW_MS } from '@test/support/builders'
import { buildSnapshot } from '@test/support/sharing'

describe('computeSnapshot', () => {
  it('counts the pitcher as fridge milk', () => {
    const log = createLog({ bags: [buildBag({ volumeMl: 100 })], pitcher: buildPitcher([{ volumeMl: 80 }]) })

    expect(computeSnapshot(log, NOW_MS).stash.fridge).toBe(180)
  })

  it('excludes expired milk', () => {
    const pumpedAt = NOW_MS - 5 * DAY_MS
    const log = createLog({ bags: [buildBag({ pumpedAt })], pitcher: buildPitcher([{ pumpedAt }]) })

    expect(computeSnapshot(log, NOW_MS).stash.fridge).toBe(0)
  })

  it('has no daysLeft without a daily need', () => {
    expect(computeSnapshot(createLog({ bags: [buildBag()] }), NOW_MS).daysLeft).toBeNull()
  })

  it('excludes a pump before dayStartHour from todayMl', () => {
    const sessions = [buildSession({ startedAt: Date.parse('2027-01-14T00:30-05:00') })]

    expect(computeSnapshot(createLog({ sessions, settings: { dayStartHour: 3 } }), NOW_MS).todayMl).toBe(0)
  })
})

describe('areSnapshotsEquivalent', () => {
  it.each([
    [{ ageMs: 2 * HOUR_MS }, true],
    [{ ageMs: DAY_MS }, false],
    [{ todayMl: 1 }, false],
    [{ daysLeft: null }, false],
    [{ stash: { ...buildSnapshot().stash, deep_freezer: 1 } }, false],
  ])('for a difference of %j returns %s', (overrides, isEquivalent) => {
    expect(areSnapshotsEquivalent(buildSnapshot(), buildSnapshot(overrides), 0)).toBe(isEquivalent)
  })
})

describe('isSnapshotStale', () => {
  it.each([[DAY_MS, false], [DAY_MS + 1, true]])('at an age of %i ms returns %s', (ageMs, isStale) => {
    expect(isSnapshotStale(buildSnapshot({ ageMs }), NOW_MS)).toBe(isStale)
  })
})
