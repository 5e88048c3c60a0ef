import fc from 'fast-check'

import { createLog } from '@/domain/log/log'
import { planNotifications } from '@/domain/notifications/plan-notifications'
import { listTimesInRange } from '@/domain/reminders/clock-time'
import { DAY_MS, HOUR_MS } from '@/domain/time'
import { GRANTED_PERMISSIONS } from '@dev/fakes/notifier'
import { buildBag, buildPitcher, buildRunningDraft, buildSession, NOW_MS } from '@test/support/builders'
import { buildReminder } from '@test/support/reminder-builders'

const BAG_LOCATIONS = ['fridge', 'freezer', 'deep_freezer']

const clockTimeArbitrary = fc.constantFrom(...listTimesInRange({ startTime: '00:00', endTime: '23:45' }, 15))

const caseArbitrary = fc.record({
  timeZone: fc.constantFrom('America/New_York', 'America/Santiago', 'Asia/Kathmandu', 'Australia/Lord_Howe'),
  nowMs: fc.integer({ min: NOW_MS, max: NOW_MS + 365 * DAY_MS }),
  schedule: fc.record({
    mode: fc.constantFrom('interval', 'fixed'),
    intervalMin: fc.integer({ min: 30, max: 720 }),
    times: fc.array(clockTimeArbitrary, { minLength: 1, maxLength: 48, size: 'max' }),
    weekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
    activeHours: fc.option(fc.record({ startTime: clockTimeArbitrary, endTime: clockTimeArbitrary }), { freq: 2 }),
  }),
  pauseMs: fc.integer({ min: -DAY_MS, max: 20 * DAY_MS }),
  timerAgeMs: fc.option(fc.integer({ min: 0, max: 2 * HOUR_MS })),
  pumpIntervalMs: fc.integer({ min: 0, max: DAY_MS }),
  bagCount: fc.constantFrom(0, 5, 500),
})

function createPlanCase({ timeZone, nowMs, schedule, pauseMs, timerAgeMs, pumpIntervalMs, bagCount }) {
  setTimeZone(timeZone)
  const pausedUntil = nowMs + pauseMs
  const log = createLog({
    reminder: buildReminder({ ...schedule, pausedUntil }),
    sessions: [buildSession({ startedAt: nowMs - pumpIntervalMs })],
    sessionDraft: timerAgeMs === null ? null : buildRunningDraft({ startedAt: nowMs - timerAgeMs }),
    bags: Array.from({ length: bagCount }, (_, index) =>
      buildBag({ pumpedAt: nowMs - index * pumpIntervalMs, location: BAG_LOCATIONS[index % BAG_LOCATIONS.length] })),
    pitcher: buildPitcher([{ pumpedAt: nowMs }]),
    settings: { areExpiryAlertsEnabled: true },
  })
  const plan = planNotifications(log, { nowMs, isPremium: true, permissionState: GRANTED_PERMISSIONS, testDueAt: nowMs + 5000 })
  return { plan, nowMs, pausedUntil }
}

function assertPlanProperty(assertCase) {
  fc.assert(fc.property(caseArbitrary, input => assertCase(createPlanCase(input))), { seed: 64, numRuns: 100 })
}

describe('every plan', () => {
  it('has at most 64 entries', () => {
    assertPlanProperty(({ plan }) => expect(plan.length).toBeLessThanOrEqual(64))
  })

  it('leaves 6 of the 64 entries to the timer', () => {
    assertPlanProperty(({ plan }) => expect(plan.filter(({ kind }) => kind !== 'timer').length).toBeLessThanOrEqual(64 - 6))
  })

  it('has no duplicate id', () => {
    assertPlanProperty(({ plan }) => expect(new Set(plan.map(({ id }) => id)).size).toBe(plan.length))
  })

  it('has no entry in the past', () => {
    assertPlanProperty(({ plan, nowMs }) => expect(plan.filter(({ dueAt }) => dueAt <= nowMs)).toEqual([]))
  })

  it('has no pump reminder inside the pause', () => {
    assertPlanProperty(({ plan, pausedUntil }) =>
      expect(plan.filter(({ id, dueAt }) => id.startsWith('reminder-') && dueAt < pausedUntil)).toEqual([]))
  })

  it('ends with the renewal notice', () => {
    assertPlanProperty(({ plan }) => expect(plan.at(-1).kind).toBe('renewal'))
  })
})
