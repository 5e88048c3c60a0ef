import { changeBags, changeSessions, changeSettings } from '@/domain/log/log'
import { createBag, moveBag } from '@/domain/stash/bag-lifecycle'
import { addDays, DAY_MS, getLocalDayKey, HOUR_MS } from '@/domain/time'

import { createDemoSessions } from './demo-sessions'
import { createSeededRandom } from './seeded-random'

import type { Scenario } from './scenario'
import type { Bag, BagLocation } from '@/domain/records/bag'

const OLDEST_FROZEN_AGE_DAYS = 330
const OLDEST_FREEZER_AGE_DAYS = 170

interface BagSpec extends Partial<Pick<Bag, 'label' | 'state'>> {
  volumeMl: number
  ageMs: number
  location: BagLocation
  thawAgeMs?: number
}

function createSpecifiedBag({ ageMs, thawAgeMs, state = 'active', ...fields }: BagSpec, id: string, nowMs: number): Bag {
  const bag = { ...createBag({ ...fields, id, pumpedAt: Math.round(nowMs - ageMs) }), state }
  const thaw = thawAgeMs === undefined ? null : moveBag(bag, 'fridge', nowMs - thawAgeMs)
  return thaw?.ok ? thaw.value : bag
}

function createBagScenario(specs: readonly BagSpec[]): Scenario {
  return ({ nowMs, updateLog }) => updateLog((log) => {
    const bags = specs.map((spec, index) => createSpecifiedBag(spec, `bag-${nowMs}-${log.bags.length + index}`, nowMs))
    return changeBags(log, { added: bags })
  })
}

function listFrozenBagSpecs(bagCount: number): BagSpec[] {
  const getRandom = createSeededRandom(bagCount)
  return Array.from({ length: bagCount }, (_, index) => {
    const ageDays = OLDEST_FROZEN_AGE_DAYS * (index + getRandom()) / bagCount
    return {
      volumeMl: 80 + 10 * Math.floor(getRandom() * 10),
      ageMs: ageDays * DAY_MS,
      location: ageDays > OLDEST_FREEZER_AGE_DAYS ? 'deep_freezer' : 'freezer',
      label: getRandom() < 0.1 ? 'Dairy-free' : '',
    }
  })
}

function createWeaningScenario(dayCount: number, dailyIntakeMl: number): Scenario {
  return ({ nowMs, updateLog }) => updateLog((log) => {
    const targetDay = addDays(getLocalDayKey(nowMs, log.settings.dayStartHour), dayCount)
    return changeSettings(log, { weaningPlan: { targetDay, dailyIntakeMl } })
  })
}

/** Each adds to the log, so combine it with `empty` or `demo`. */
export const STASH_SCENARIOS: Record<string, Scenario> = {
  'daily-need': ({ updateLog }) => updateLog(log => changeSettings(log, { dailyNeedMl: 700 })),
  'low-daily-need': ({ updateLog }) => updateLog(log => changeSettings(log, { dailyNeedMl: 90, isDailyNeedFixed: true })),
  'weaning-plan': createWeaningScenario(270, 620),
  'weaning-plan-short': createWeaningScenario(2, 620),
  'weaning-plan-high-intake': createWeaningScenario(90, 850),
  'weaning-plan-past': createWeaningScenario(-3, 620),
  '620-ml-supply': ({ nowMs, updateLog }) => updateLog((log) => {
    const sessions = createDemoSessions([addDays(getLocalDayKey(nowMs, 0), -1)], nowMs).slice(0, 4)
    return changeSessions(log, { added: sessions.map(session => ({ ...session, leftMl: 80, rightMl: 75, destination: null })) })
  }),
  'fridge-bags': createBagScenario([
    { volumeMl: 100, ageMs: 79.5 * HOUR_MS, location: 'fridge' },
    { volumeMl: 120, ageMs: 51.25 * HOUR_MS, location: 'fridge' },
    { volumeMl: 150, ageMs: 31.5 * HOUR_MS, location: 'fridge' },
    { volumeMl: 150, ageMs: 7.5 * HOUR_MS, location: 'fridge' },
    { volumeMl: 180, ageMs: 3.5 * HOUR_MS, location: 'fridge' },
  ]),
  'expired-bags': createBagScenario([
    { volumeMl: 90, ageMs: 200 * DAY_MS, location: 'freezer' },
    { volumeMl: 140, ageMs: 5 * DAY_MS, location: 'fridge' },
  ]),
  'thawed-bag': createBagScenario([
    { volumeMl: 118, ageMs: 40 * DAY_MS, location: 'freezer', thawAgeMs: 5 * HOUR_MS, label: 'Dairy-free, pumped at work after the long Tuesday meeting' },
  ]),
  'packed-bags': createBagScenario([
    { volumeMl: 95, ageMs: 60 * DAY_MS, location: 'freezer', state: 'packed' },
    { volumeMl: 110, ageMs: 50 * DAY_MS, location: 'freezer', thawAgeMs: 7.5 * HOUR_MS, state: 'packed' },
    { volumeMl: 130, ageMs: 30.5 * HOUR_MS, location: 'fridge', state: 'packed' },
  ]),
  '20-frozen-bags': createBagScenario(listFrozenBagSpecs(20)),
  '200-frozen-bags': createBagScenario(listFrozenBagSpecs(200)),
  '500-frozen-bags': createBagScenario(listFrozenBagSpecs(500)),
}
