import { findNearestPoint, layOutLineChart } from '@/domain/stats/line-chart-layout'
import { buildSupplySeries } from '@/domain/stats/supply-series'
import { computeTrends } from '@/domain/stats/trends'
import { addDays } from '@/domain/time'
import { completeJob } from '@dev/complete-job'
import { buildSession } from '@test/support/builders'
import { buildHistorySource, buildNoonSession, TODAY } from '@test/support/history'

const PLOT_SIZE = { width: 216, height: 100 }

function getTrends(content, maxDayCount = Infinity) {
  return completeJob(computeTrends(buildHistorySource(content), maxDayCount))
}

/** Builds one pump a day up to yesterday. A null total is a day without a pump. */
function buildSessions(totalsMl) {
  return totalsMl.flatMap((totalMl, index) =>
    totalMl === null ? [] : buildNoonSession(addDays(TODAY, index - totalsMl.length), totalMl))
}

function repeatValue(value, count) {
  return Array.from({ length: count }, () => value)
}

function listAverages(trends) {
  return trends.supplySegments.map(points => points.map(point => point.averageMl))
}

describe('computeTrends', () => {
  it.each([[[]], [[TODAY]], [['2027-01-15']]])('returns null for pumps on %j', (days) => {
    expect(getTrends({ sessions: days.map(day => buildNoonSession(day)) })).toBeNull()
  })

  it('averages the days since the first pump and leaves out today', () => {
    const sessions = [...buildSessions([100, 300]), buildNoonSession(TODAY, 20)]

    expect(listAverages(getTrends({ sessions }))).toEqual([[100, 200]])
  })

  it('includes the six days before the range in its first average', () => {
    const sessions = buildSessions([1000, 800, ...repeatValue(100, 6)])

    expect(listAverages(getTrends({ sessions }, 1))).toEqual([[200]])
  })

  it('averages a weekend without pumps as 0 ml', () => {
    const sessions = buildSessions([...repeatValue(350, 5), null, null])

    expect(listAverages(getTrends({ sessions }, 1))).toEqual([[250]])
  })

  it('continues the segment across six days without pumps', () => {
    expect(getTrends({ sessions: buildSessions([700, ...repeatValue(null, 6), 600]) }).supplySegments).toHaveLength(1)
  })

  it('restarts the average after seven days without pumps', () => {
    expect(listAverages(getTrends({ sessions: buildSessions([700, ...repeatValue(null, 7), 600]) }))).toEqual([[700], [600]])
  })

  it('ends at the last pump when seven days without pumps follow it', () => {
    expect(listAverages(getTrends({ sessions: buildSessions([700, ...repeatValue(null, 7)]) }))).toEqual([[700]])
  })

  it('averages pumps by the clock time of their own zone', () => {
    const sessions = [['00:00', 100], ['05:59', 200], ['06:00', 80], ['23:59', 60]].map(([time, leftMl]) =>
      buildSession({ startedAt: Date.parse(`2027-01-12T${time}+09:00`), utcOffsetMinutes: 540, leftMl, rightMl: 0 }))

    const { timeOfDayAverages } = getTrends({ sessions, settings: { dayStartHour: 3 } })

    expect(timeOfDayAverages.map(average => average.totalMl)).toEqual([150, 80, 0, 60])
  })

  it('compares tagged days with the other days that have a pump', () => {
    const dayTags = ['2027-01-12', '2027-01-13', TODAY].map(date => ({ date, tags: ['sick'] }))

    expect(getTrends({ sessions: buildSessions([700, 800, null, 600]), dayTags }).tagComparisons).toEqual([
      { tag: 'sick', taggedDays: { dayCount: 1, averageMl: 600 }, otherDays: { dayCount: 2, averageMl: 750 } },
    ])
  })

  it('has no other days when every day has the tag', () => {
    const dayTags = [{ date: '2027-01-13', tags: ['work'] }]

    expect(getTrends({ sessions: buildSessions([700]), dayTags }).tagComparisons).toMatchObject([{ otherDays: null }])
  })
})

describe('layOutLineChart', () => {
  function layOutChart(totalsMl, unit = 'ml') {
    const { supplySegments, range } = getTrends({ sessions: buildSessions(totalsMl) })
    return layOutLineChart(buildSupplySeries(supplySegments, range), PLOT_SIZE, unit)
  }

  it.each([
    { totalMl: 0, unit: 'ml', expectedAmounts: [0, 1, 2] },
    { totalMl: 790, unit: 'ml', expectedAmounts: [0, 400, 800] },
    { totalMl: 815, unit: 'ml', expectedAmounts: [0, 450, 900] },
    { totalMl: 790, unit: 'oz', expectedAmounts: [0, 15, 30] },
  ])('labels $expectedAmounts $unit for $totalMl ml', ({ totalMl, unit, expectedAmounts }) => {
    expect(layOutChart([totalMl], unit).volumeTicks.map(tick => tick.amount)).toEqual(expectedAmounts)
  })

  it('centers a single day', () => {
    expect(layOutChart([800]).points).toMatchObject([{ x: 108, lineY: 0 }])
  })

  it.each([2, 7, 30, 74, 75, 91, 365, 730])('keeps the labels of %i days at least 50 points apart', (dayCount) => {
    const [firstTick, secondTick] = layOutChart(repeatValue(700, dayCount)).dayTicks

    expect(secondTick.x - firstTick.x).toBeGreaterThanOrEqual(50)
  })

  it('thins two years and keeps the last day', () => {
    const { points } = layOutChart(repeatValue(700, 730))

    expect(points).toHaveLength(366)
    expect(points.at(-1).day).toBe('2027-01-13')
  })

  it('keeps markedDay when it thins the points', () => {
    const { supplySegments, range } = getTrends({ sessions: buildSessions(repeatValue(700, 730)) })
    const markedDay = supplySegments[0][1].day

    const { points } = layOutLineChart({ ...buildSupplySeries(supplySegments, range), markedDay }, PLOT_SIZE, 'ml')

    expect(points[1].day).toBe(markedDay)
  })

  it('finds the point nearest to a touch', () => {
    expect(findNearestPoint(layOutChart([100, 200, 300]).points, 100).day).toBe('2027-01-12')
  })
})
