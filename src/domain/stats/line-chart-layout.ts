import { addDays, countDaysBetween, listDays } from '@/domain/time'
import { convertFromMl, convertToMl } from '@/domain/volume'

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

interface SeriesPoint {
  day: DayKey
  lineMl: number
  /** A second value, drawn as a dot unless it is 0. */
  dotMl?: number
}

export interface LineSeries {
  range: DayRange
  /** The line has a gap between two segments. */
  segments: SeriesPoint[][]
  /** The day that has the marker until the user touches another. Defaults to the last point. */
  markedDay?: DayKey
}

export interface PlotPoint extends SeriesPoint {
  x: number
  dotY: number
  lineY: number
}

/** Coordinates are relative to the plot's top left corner. */
export interface LineChartLayout {
  points: PlotPoint[]
  linePath: string
  areaPath: string
  /** Strokes of almost no length, which round caps turn into a dot for each `dotMl`. */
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

function buildPaths(segments: readonly PlotPoint[][], height: number): Pick<LineChartLayout, `${'line' | 'area' | 'dots'}Path`> {
  const paths = segments.map((points) => {
    const line = `M${points.map(point => formatCoordinates(point.x, point.lineY)).join('L')}h0.1`
    return { line, area: `${line}V${height}L${formatCoordinates(points[0]?.x ?? 0, height)}Z` }
  })
  return {
    linePath: paths.map(path => path.line).join(''),
    areaPath: paths.map(path => path.area).join(''),
    dotsPath: segments.flat().filter(point => point.dotMl).map(point => `M${formatCoordinates(point.x, point.dotY)}h0.1`).join(''),
  }
}

export function layOutLineChart(series: LineSeries, { width, height }: PlotSize, unit: Unit): LineChartLayout {
  const { range, markedDay } = series
  const dayCount = countDaysBetween(range.firstDay, range.lastDay) + 1
  const stride = Math.ceil(dayCount / MAX_POINT_COUNT)
  const maxMl = series.segments.flat().reduce((largestMl, point) => Math.max(largestMl, point.dotMl ?? 0, point.lineMl), 0)
  const tickAmount = roundUpTickAmount(convertFromMl(maxMl, unit) / 2)
  const pointsPerMl = height / convertToMl(2 * tickAmount, unit)
  const dayTickPrecision = getDayTickPrecision(dayCount)

  function getDayX(day: DayKey): number {
    return (countDaysBetween(range.firstDay, day) + 0.5) / dayCount * width
  }

  const segments = series.segments.map(points => points
    .filter(({ day }, index) => index % stride === 0 || index === points.length - 1 || day === markedDay)
    .map(point => ({
      ...point,
      x: getDayX(point.day),
      dotY: height - (point.dotMl ?? 0) * pointsPerMl,
      lineY: height - point.lineMl * pointsPerMl,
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
