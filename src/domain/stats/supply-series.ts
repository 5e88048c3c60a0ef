import { countDaysBetween, listDays } from '@/domain/time'

import { computeMean } from './averages'

import type { LineSeries } from './line-chart-layout'
import type { DayKey, DayRange } from '@/domain/time'

export const MOVING_AVERAGE_DAYS = 7

export interface DayTotal {
  day: DayKey
  totalMl: number
}

export interface SupplyPoint extends DayTotal {
  /** The mean of this day and of up to six days before it in the same segment. */
  averageMl: number
}

/** Splits the days up to `lastDay` wherever a whole averaging window has no pump. */
function listSegmentRanges(pumpDays: readonly DayTotal[], lastDay: DayKey): DayRange[] {
  const ranges: DayRange[] = []
  for (const { day } of pumpDays) {
    const range = ranges.at(-1)
    if (range && countDaysBetween(range.lastDay, day) <= MOVING_AVERAGE_DAYS) {
      range.lastDay = day
    }
    else {
      ranges.push({ firstDay: day, lastDay: day })
    }
  }
  return ranges.map(range => countDaysBetween(range.lastDay, lastDay) < MOVING_AVERAGE_DAYS ? { ...range, lastDay } : range)
}

/**
 * Returns the moving average within `range`, from `pumpDays` in ascending order. A day without a
 * pump counts as 0 ml, as in the week's daily average. A week or more of them ends the segment
 * instead, so that a break in logging is not drawn as a loss of supply.
 */
export function computeSupplySegments(pumpDays: readonly DayTotal[], range: DayRange): SupplyPoint[][] {
  const totalsByDay = new Map(pumpDays.map(({ day, totalMl }) => [day, totalMl]))
  return listSegmentRanges(pumpDays, range.lastDay)
    .map(segmentRange => listDays(segmentRange)
      .map(day => ({ day, totalMl: totalsByDay.get(day) ?? 0 }))
      .map((dayTotal, index, dayTotals) => {
        const windowDays = dayTotals.slice(Math.max(0, index + 1 - MOVING_AVERAGE_DAYS), index + 1)
        return { ...dayTotal, averageMl: computeMean(windowDays.map(({ totalMl }) => totalMl)) ?? 0 }
      })
      .filter(point => point.day >= range.firstDay))
    .filter(points => points.length > 0)
}

/** Returns the chart series with the moving average as its line and each day's total as a dot. */
export function buildSupplySeries(supplySegments: readonly SupplyPoint[][], range: DayRange): LineSeries {
  return {
    range,
    segments: supplySegments.map(points =>
      points.map(({ day, averageMl, totalMl }) => ({ day, lineMl: averageMl, dotMl: totalMl }))),
  }
}
