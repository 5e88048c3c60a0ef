import fc from 'fast-check'

import { createCsvFile } from '@/domain/csv/csv-export'
import { buildHistory } from '@/domain/history/history'
import { createLog } from '@/domain/log/log'
import { findFirstPumpDay } from '@/domain/stats/first-pump-day'
import { computeTrends } from '@/domain/stats/trends'
import { computeWeekStats, getWeekRange } from '@/domain/stats/week-stats'
import { MINUTE_MS } from '@/domain/time'
import { sumMl } from '@/domain/volume'
import { completeJob } from '@dev/complete-job'
import { buildSession, NOW_MS } from '@test/support/builders'
import { parseCsvRows } from '@test/support/file-contents'
import { buildHistorySource } from '@test/support/history'
import { logArbitrary, timeZoneArbitrary } from '@test/support/log-arbitraries'

// Every generated record lies in the 15 weeks before this day.
const TODAY = '2027-01-16'
const WEEK_COUNT = 15

/** Runs `checkLog` on generated logs, each of which is also a `HistorySource`. */
function assertForAnyLog(checkLog) {
  fc.assert(fc.property(logArbitrary, timeZoneArbitrary, fc.nat(6), (log, timeZone, firstWeekday) => {
    setTimeZone(timeZone)
    checkLog({ ...log, dayStartHour: log.settings.dayStartHour, today: TODAY, firstVisibleDay: null }, firstWeekday)
  }), { seed: 7, numRuns: 50 })
}

function indexTotals(entries) {
  return Object.fromEntries(entries.filter(([, totalMl]) => totalMl > 0))
}

function getHistoryTotals(log, kind) {
  const dayItems = buildHistory(log, kind, Infinity).items.filter(item => item.type === 'day')
  return indexTotals(dayItems.map(item => [item.day, item.totalMl]))
}

function listWeeks(log, firstWeekday) {
  return Array.from({ length: WEEK_COUNT }, (_, index) =>
    computeWeekStats(log, getWeekRange(TODAY, firstWeekday, -index), findFirstPumpDay(log) ?? TODAY))
}

function getWeekViewTotals(log, firstWeekday, getTotalMl) {
  return indexTotals(listWeeks(log, firstWeekday).flatMap(week => week.days).map(stats => [stats.day, getTotalMl(stats)]))
}

function exportRows(log) {
  const request = { dataset: 'pumps', range: null, unit: 'ml' }
  return parseCsvRows(completeJob(createCsvFile(log, request, { nowMs: NOW_MS, decimalSeparator: '.' })).text)
}

function getCsvTotals(log) {
  return exportRows(log).reduce((totals, row) => ({ ...totals, [row.Day]: sumMl([totals[row.Day] ?? 0, Number(row['Total (ml)'])]) }), {})
}

describe('daily totals of any log', () => {
  it('are equal in the week view and in History for pumps', () => {
    assertForAnyLog((log, firstWeekday) => {
      expect(getWeekViewTotals(log, firstWeekday, day => day.totals.totalMl)).toEqual(getHistoryTotals(log, 'pump'))
    })
  })

  it('are equal in the week view and in History for feeds', () => {
    assertForAnyLog((log, firstWeekday) => {
      const totals = getWeekViewTotals(log, firstWeekday, day => sumMl([day.fedMilkMl, day.formulaMl]))

      expect(totals).toEqual(getHistoryTotals(log, 'feed'))
    })
  })

  it('are equal in the week view and in the CSV', () => {
    assertForAnyLog((log, firstWeekday) => {
      expect(getWeekViewTotals(log, firstWeekday, day => day.totals.totalMl)).toEqual(getCsvTotals(log))
    })
  })

  it('are equal in the trends and in History', () => {
    assertForAnyLog((log) => {
      const points = completeJob(computeTrends(log, Infinity))?.supplySegments.flat() ?? []

      expect(indexTotals(points.map(point => [point.day, point.totalMl]))).toEqual(getHistoryTotals(log, 'pump'))
    })
  })

  it('do not change when History loads older days', () => {
    assertForAnyLog((log) => {
      const { items } = buildHistory(log, 'pump', 5)

      expect(buildHistory(log, 'pump', Infinity).items.slice(0, items.length)).toEqual(items)
    })
  })

  it('give the same 7-day averages in every period', () => {
    assertForAnyLog((log) => {
      const [monthPoints, allPoints] = [30, Infinity].map(maxDayCount =>
        completeJob(computeTrends(log, maxDayCount))?.supplySegments.flat() ?? [])

      expect(monthPoints).toEqual(allPoints.filter(point => point.day >= '2026-12-17'))
    })
  })
})

describe.each([
  { start: '2026-11-01T01:50-04:00', end: '2026-11-01T01:10-05:00', utcOffsetMinutes: -240, expectedDay: '2026-11-01' },
  { start: '2026-06-10T21:00-07:00', end: '2026-06-10T21:20-07:00', utcOffsetMinutes: -420, expectedDay: '2026-06-10' },
  { start: '2027-01-12T23:50-05:00', end: '2027-01-13T00:10-05:00', expectedDay: '2027-01-12' },
  { start: '2027-01-12T00:30-05:00', end: '2027-01-12T00:50-05:00', dayStartHour: 3, expectedDay: '2027-01-11' },
  { start: '2027-01-12T09:00-05:00', end: '2027-01-12T09:25-05:00', pausedMs: 5 * MINUTE_MS, expectedDay: '2027-01-12' },
])('a pump from $start to $end', ({ start, end, utcOffsetMinutes = -300, pausedMs = 0, dayStartHour = 0, expectedDay }) => {
  const session = buildSession({ startedAt: Date.parse(start), endedAt: Date.parse(end), utcOffsetMinutes, pausedMs })
  const content = { sessions: [session], settings: { dayStartHour } }

  it(`counts on ${expectedDay} in History`, () => {
    expect(getHistoryTotals(buildHistorySource(content), 'pump')).toEqual({ [expectedDay]: 100 })
  })

  it(`counts 20 min on ${expectedDay} in the week view`, () => {
    const { days } = computeWeekStats(buildHistorySource(content), getWeekRange(expectedDay, 0, 0), expectedDay)

    expect(days.find(({ day }) => day === expectedDay).totals).toMatchObject({ totalMl: 100, durationMs: 20 * MINUTE_MS })
  })

  it(`counts 20 min on ${expectedDay} in the CSV`, () => {
    expect(exportRows(createLog(content))).toMatchObject([{ 'Day': expectedDay, 'Duration (min)': '20' }])
  })
})
