import { addDays, countDaysBetween, listDays } from '@/domain/time'
import { convertFromMl, convertToMl } from '@/domain/volume'

import type { SupplyPoint } from './supply-series'
import type { Trends } from './trends'
import type { DayKey, DayRange } from '@/domain/time'
import type { Unit } from '@/domain/volume'

// About one point for each unit of a phone's width.
const MAX_POINT_COUNT = 370
const WIDTH_PER_DAY_TICK = 70
const MIN_DAYS_FOR_MONTH_TICKS = 75
const MIN_DAYS_FOR_YEAR_TICKS = 366

/** Whether a day tick is labelled with its date, its month, or its month and year. */
type TickPrecision = 'day' | 'month' | 'year'

export interface PlotSize {
  width: number
  height: number
}

export interface PlotPoint extends SupplyPoint {
  x: number
  totalY: number
  averageY: number
}

/** Coordinates are relative to the plot's top left corner. */
export interface SupplyChartLayout {
  points: PlotPoint[]
  linePath: string
  areaPath: string
  /** Strokes of almost no length, which round caps turn into a dot for each day's total. */
  dotsPath: string
  /** `amount` is a whole number of the user's unit. */
  volumeTicks: { y: number, amount: number }[]
  dayTicks: { x: number, day: DayKey }[]
  dayTickPrecision: TickPrecision
}

/** Rounds up to a multiple of half its power of ten, or to a whole number below 10: 407 gives 450. */
function roundUpTickAmount(amount: number): number {
  const step = Math.max(10 ** Math.floor(Math.log10(amount)) / 2, 1)
  return Math.max(Math.ceil(amount / step), 1) * step
}

function getDayTickPrecision(dayCount: number): TickPrecision {
  if (dayCount < MIN_DAYS_FOR_MONTH_TICKS) {
    return 'day'
  }
  return dayCount < MIN_DAYS_FOR_YEAR_TICKS ? 'month' : 'year'
}

/** Returns evenly spaced days that keep their labels clear of both ends. */
function listTickDays({ firstDay, lastDay }: DayRange, precision: TickPrecision, width: number): DayKey[] {
  const marginDays = Math.floor(countDaysBetween(firstDay, lastDay) / 14)
  const candidateDays = listDays({ firstDay: addDays(firstDay, marginDays), lastDay: addDays(lastDay, -marginDays) })
    .filter(day => precision === 'day' || day.endsWith('-01'))
  const maxTickCount = Math.max(Math.floor(width / WIDTH_PER_DAY_TICK), 1)
  const stride = Math.ceil(candidateDays.length / maxTickCount)
  const firstIndex = Math.floor((candidateDays.length - 1) % stride / 2)
  return candidateDays.filter((_, index) => index % stride === firstIndex)
}

function formatCoordinates(x: number, y: number): string {
  return `${x.toFixed(1)} ${y.toFixed(1)}`
}

function buildPaths(segments: readonly PlotPoint[][], height: number): Pick<SupplyChartLayout, `${'line' | 'area' | 'dots'}Path`> {
  const paths = segments.map((points) => {
    const line = `M${points.map(point => formatCoordinates(point.x, point.averageY)).join('L')}h0.1`
    return { line, area: `${line}V${height}L${formatCoordinates(points[0]?.x ?? 0, height)}Z` }
  })
  return {
    linePath: paths.map(path => path.line).join(''),
    areaPath: paths.map(path => path.area).join(''),
    dotsPath: segments.flat().filter(point => point.totalMl > 0).map(point => `M${formatCoordinates(point.x, point.totalY)}h0.1`).join(''),
  }
}

export function layOutSupplyChart(trends: Trends, { width, height }: PlotSize, unit: Unit): SupplyChartLayout {
  const { range, supplySegments } = trends
  const dayCount = countDaysBetween(range.firstDay, range.lastDay) + 1
  const stride = Math.ceil(dayCount / MAX_POINT_COUNT)
  // An average can exceed every total in the range, because it includes earlier days.
  const maxMl = supplySegments.flat().reduce((largestMl, point) => Math.max(largestMl, point.totalMl, point.averageMl), 0)
  const tickAmount = roundUpTickAmount(convertFromMl(maxMl, unit) / 2)
  const pointsPerMl = height / convertToMl(2 * tickAmount, unit)
  const dayTickPrecision = getDayTickPrecision(dayCount)

  function getDayX(day: DayKey): number {
    return (countDaysBetween(range.firstDay, day) + 0.5) / dayCount * width
  }

  const segments = supplySegments.map(points => points
    .filter((_, index) => index % stride === 0 || index === points.length - 1)
    .map(point => ({
      ...point,
      x: getDayX(point.day),
      totalY: height - point.totalMl * pointsPerMl,
      averageY: height - point.averageMl * pointsPerMl,
    })))

  return {
    ...buildPaths(segments, height),
    points: segments.flat(),
    volumeTicks: [0, 1, 2].map(index => ({ y: height - index * height / 2, amount: index * tickAmount })),
    dayTicks: listTickDays(range, dayTickPrecision, width).map(day => ({ x: getDayX(day), day })),
    dayTickPrecision,
  }
}

export function findNearestPoint(points: readonly PlotPoint[], x: number): PlotPoint | undefined {
  const distances = points.map(point => Math.abs(point.x - x))
  return points[distances.indexOf(Math.min(...distances))]
}
