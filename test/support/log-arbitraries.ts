import fc from 'fast-check'

import { createLog } from '@/domain/log/log'
import { DEFAULT_REMINDER } from '@/domain/records/reminder'
import { moveBag } from '@/domain/stash/bag-lifecycle'
import { DAY_MS, getDayKey, HOUR_MS } from '@/domain/time'

import { buildBag, buildFeed, buildPitcher, buildSession, NOW_MS } from './builders'

export const timeZoneArbitrary = fc.constantFrom(
  'America/Los_Angeles',
  'America/St_Johns',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Europe/Berlin',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
)

/** Text that is dense in the characters that CSV, JSON and spreadsheets treat specially. */
export const userTextArbitrary = fc.string({
  unit: fc.constantFrom('a', '1', ' ', ',', ';', '"', '\'', '\\', '\n', '\r', '\t', '=', '+', '-', '@', '🍼', 'ש', 'ح'),
  maxLength: 12,
})

const instantArbitrary = fc.noBias(fc.integer({ min: NOW_MS - 90 * DAY_MS, max: NOW_MS }))
const utcOffsetArbitrary = fc.integer({ min: -48, max: 56 }).map(quarterHours => quarterHours * 15)
const volumeArbitrary = fc.integer({ min: 100, max: 50_000 }).map(hundredths => hundredths / 100)
const locationArbitrary = fc.constantFrom('fridge', 'freezer', 'deep_freezer')
const milkFields = { volumeMl: volumeArbitrary, pumpedAt: instantArbitrary }

const sessionArbitrary = fc.tuple(
  fc.record({ startedAt: instantArbitrary, utcOffsetMinutes: utcOffsetArbitrary, note: userTextArbitrary }),
  fc.oneof(
    fc.record({ leftMl: volumeArbitrary, rightMl: volumeArbitrary }),
    volumeArbitrary.map(combinedMl => ({ leftMl: 0, rightMl: 0, combinedMl, endedAt: null, destination: null })),
  ),
).map(([fields, amounts]) => buildSession({ ...fields, ...amounts }))

const feedArbitrary = fc.record({
  fedAt: instantArbitrary,
  utcOffsetMinutes: utcOffsetArbitrary,
  amountMl: volumeArbitrary,
  source: fc.constantFrom('stash', 'fresh', 'pitcher', 'formula'),
  draws: fc.array(fc.record({ bagId: fc.uuid(), volumeMl: volumeArbitrary }), { maxLength: 2 }),
}).map(buildFeed)

const bagArbitrary = fc.record({
  fields: fc.record({ ...milkFields, location: locationArbitrary, label: userTextArbitrary }),
  moves: fc.array(fc.record({ location: locationArbitrary, delayMs: fc.nat(120 * HOUR_MS) }), { maxLength: 3 }),
  state: fc.constantFrom('active', 'packed', 'used', 'discarded'),
}).map(({ fields, moves, state }) => moves.reduce((bag, { location, delayMs }) => {
  const result = moveBag(bag, location, Math.min(bag.locationSince + delayMs, NOW_MS))
  return result.ok ? result.value : bag
}, buildBag({ ...fields, state })))

const dayTagArbitrary = fc.record({
  date: instantArbitrary.map(instantMs => getDayKey(instantMs, 0, 0)),
  tags: fc.subarray(['little sleep', 'sick', '"new" pump', '=1+1'], { minLength: 1 }),
})

/** A log with every kind of record, dated in the 90 days up to `NOW_MS`. */
export const logArbitrary = fc.record({
  sessions: fc.array(sessionArbitrary, { maxLength: 60, size: 'max' }),
  feeds: fc.array(feedArbitrary, { maxLength: 30, size: 'max' }),
  bags: fc.array(bagArbitrary),
  pitcher: fc.option(fc.array(fc.record(milkFields), { minLength: 1 }).map(buildPitcher)),
  dayTags: fc.uniqueArray(dayTagArbitrary, { selector: dayTag => dayTag.date }),
  reminder: fc.integer({ min: 30, max: 720 }).map(intervalMin => ({ ...DEFAULT_REMINDER, enabled: true, intervalMin })),
  settings: fc.record({ unit: fc.constantFrom('ml', 'oz'), dayStartHour: fc.nat(8) }),
}).map(createLog)
