import { computeShortfallMl } from '@/domain/feeds/draw-tolerance'
import { computeLocationLimit } from '@/domain/stash/expiry'
import { computeStashTotals } from '@/domain/stash/stash-totals'
import { addDays, countDaysBetween, DAY_MS, getDayStartMs, getLocalDayKey, listDays, SECOND_MS } from '@/domain/time'
import { roundMl, sumMl } from '@/domain/volume'

import { consumeMilk, simulateFeeding } from './simulate-feeding'

import type { ForecastSource, PerishableVolume } from './simulate-feeding'
import type { WeaningPlan } from '@/domain/records/settings'
import type { LineSeries } from '@/domain/stats/line-chart-layout'
import type { DayKey, DayRange } from '@/domain/time'
import type { Unit } from '@/domain/volume'

// Keeps floating-point error from adding a day when the milk ends exactly as a day does.
const TIME_TOLERANCE_MS = SECOND_MS

export interface WeaningInput extends WeaningPlan {
  /** 0 without recent pumps. */
  dailySupplyMl: number
}

export type WeaningOutcome
  /** Pumping can end before the target day. `stashDayCount` days follow `lastPumpDay`. */
  = | { kind: 'early_stop', lastPumpDay: DayKey, stashDayCount: number }
  /** The present stash reaches the target day. */
    | { kind: 'stash_sufficient' }
  /** The supply covers the intake only if pumping continues through the target day. */
    | { kind: 'no_surplus' }
  /** The stash runs out on `depletionDay` although pumping continues. */
    | { kind: 'shortfall', depletionDay: DayKey, dailyShortfallMl: number }
    | { kind: 'no_supply', depletionDay: DayKey }

export interface WeaningEstimate {
  outcome: WeaningOutcome
  stashMl: number
  /** The volume that expires unfed by the target day, including milk that is yet to be pumped. */
  expiringMl: number
  /** The unexpired stash at the end of each day, from today to the target day. */
  series: LineSeries
}

interface DayInterval {
  day: DayKey
  startsAt: number
  endsAt: number
}

interface PumpingSimulation {
  /** Pumping covers this many intervals from the first. */
  pumpDayCount: number
  endsAt: number
  losses: PerishableVolume[]
}

/** Today's interval starts at `nowMs`, because the stash already reflects today's earlier pumps and feeds. */
function listDayIntervals(range: DayRange, dayStartHour: number, nowMs: number): DayInterval[] {
  return listDays(range)
    .map(day => ({ day, endsAt: getDayStartMs(addDays(day, 1), dayStartHour) }))
    .map((interval, index, intervals) => ({ ...interval, startsAt: intervals[index - 1]?.endsAt ?? nowMs }))
}

function prorateVolume(dailyMl: number, { startsAt, endsAt }: DayInterval): number {
  return dailyMl * (endsAt - startsAt) / DAY_MS
}

function isCovered(instantMs: number, milkEndsAt: number): boolean {
  return instantMs <= milkEndsAt + TIME_TOLERANCE_MS
}

/**
 * Queues one day's supply after another behind the present stash, each with the freezer's limit, until the
 * milk reaches `targetEndsAt` or runs out. Later milk never changes how earlier milk is fed, so one pass
 * finds the earliest last day.
 */
function simulatePumping(
  stash: Omit<PumpingSimulation, 'pumpDayCount'>,
  intervals: readonly DayInterval[],
  { dailySupplyMl, dailyIntakeMl }: WeaningInput,
  targetEndsAt: number,
): PumpingSimulation {
  const losses = [...stash.losses]
  let { endsAt } = stash
  let pumpDayCount = 0

  for (const interval of intervals) {
    if (isCovered(targetEndsAt, endsAt) || !isCovered(interval.startsAt, endsAt)) {
      break
    }
    const expiresAt = computeLocationLimit(interval.startsAt, 'freezer')
    const consumption = consumeMilk({ volumeMl: prorateVolume(dailySupplyMl, interval), expiresAt }, endsAt, dailyIntakeMl)
    endsAt = consumption.endsAt
    pumpDayCount += 1
    if (consumption.unusedMl > 0) {
      losses.push({ volumeMl: consumption.unusedMl, expiresAt })
    }
  }
  return { pumpDayCount, endsAt, losses }
}

function sumLossesByDay(losses: readonly PerishableVolume[], dayStartHour: number): Map<DayKey, number> {
  const lossMlByDay = new Map<DayKey, number>()
  for (const { volumeMl, expiresAt } of losses) {
    const day = getLocalDayKey(expiresAt, dayStartHour)
    lossMlByDay.set(day, (lossMlByDay.get(day) ?? 0) + volumeMl)
  }
  return lossMlByDay
}

function getCoveredOutcome(pumpDayCount: number, { firstDay, lastDay }: DayRange): WeaningOutcome {
  if (pumpDayCount === 0) {
    return { kind: 'stash_sufficient' }
  }
  const lastPumpDay = addDays(firstDay, pumpDayCount - 1)
  const stashDayCount = countDaysBetween(lastPumpDay, lastDay)
  return stashDayCount > 0 ? { kind: 'early_stop', lastPumpDay, stashDayCount } : { kind: 'no_surplus' }
}

function getDepletedOutcome(depletionDay: DayKey, { dailySupplyMl, dailyIntakeMl }: WeaningInput): WeaningOutcome {
  return dailySupplyMl === 0
    ? { kind: 'no_supply', depletionDay }
    : { kind: 'shortfall', depletionDay, dailyShortfallMl: roundMl(dailyIntakeMl - dailySupplyMl) }
}

/** Raises a supply to the intake if their difference would be displayed as 0. */
function applySupplyTolerance(input: WeaningInput, unit: Unit): WeaningInput {
  const hasShortfall = computeShortfallMl(input.dailyIntakeMl, input.dailySupplyMl, unit) > 0
  return hasShortfall ? input : { ...input, dailySupplyMl: Math.max(input.dailySupplyMl, input.dailyIntakeMl) }
}

/** Estimates the earliest last day of pumping. `rawInput.targetDay` must satisfy `isValidTargetDay`. */
export function estimateWeaning(source: ForecastSource, rawInput: WeaningInput, nowMs: number): WeaningEstimate {
  const { dayStartHour, unit } = source.settings
  const input = applySupplyTolerance(rawInput, unit)
  const range = { firstDay: getLocalDayKey(nowMs, dayStartHour), lastDay: input.targetDay }
  const intervals = listDayIntervals(range, dayStartHour, nowMs)
  const targetEndsAt = intervals.at(-1)?.endsAt ?? nowMs
  const stash = simulateFeeding(source, input.dailyIntakeMl, nowMs)
  const { pumpDayCount, endsAt, losses } = simulatePumping(stash, intervals, input, targetEndsAt)
  const outcome = isCovered(targetEndsAt, endsAt)
    ? getCoveredOutcome(pumpDayCount, range)
    : getDepletedOutcome(getLocalDayKey(endsAt, dayStartHour), input)

  const stashMl = computeStashTotals(source, nowMs).totalMl
  const lossMlByDay = sumLossesByDay(losses, dayStartHour)
  let balanceMl = stashMl
  const points = intervals.map((interval, index) => {
    const dailyChangeMl = (index < pumpDayCount ? input.dailySupplyMl : 0) - input.dailyIntakeMl
    balanceMl += prorateVolume(dailyChangeMl, interval) - (lossMlByDay.get(interval.day) ?? 0)
    return { day: interval.day, lineMl: roundMl(Math.max(balanceMl, 0)) }
  })

  return {
    outcome,
    stashMl,
    expiringMl: sumMl(intervals.map(({ day }) => lossMlByDay.get(day) ?? 0)),
    series: { range, segments: [points], markedDay: outcome.kind === 'early_stop' ? outcome.lastPumpDay : range.firstDay },
  }
}
