import { findFirstPumpDay } from '@/domain/stats/first-pump-day'
import { computeWeekStats, getWeekRange } from '@/domain/stats/week-stats'
import { listDays, MINUTE_MS } from '@/domain/time'
import { buildFeed, buildSession } from '@test/support/builders'
import { buildHistorySource, buildNoonSession, TODAY } from '@test/support/history'

function computeWeek(content, { weekOffset = 0, ...overrides } = {}) {
  const source = buildHistorySource(content, overrides)
  return computeWeekStats(source, getWeekRange(source.today, 0, weekOffset), findFirstPumpDay(source))
}

function buildDailySessions(firstDay, lastDay, totalMl) {
  return listDays({ firstDay, lastDay }).map(day => buildNoonSession(day, totalMl))
}

describe('getWeekRange', () => {
  it.each([
    { day: TODAY, firstWeekday: 0, weekOffset: 0, firstDay: '2027-01-10', lastDay: '2027-01-16' },
    { day: '2027-01-10', firstWeekday: 1, weekOffset: 0, firstDay: '2027-01-04', lastDay: '2027-01-10' },
    { day: TODAY, firstWeekday: 6, weekOffset: -2, firstDay: '2026-12-26', lastDay: '2027-01-01' },
  ])('starts on $firstDay for firstWeekday $firstWeekday', ({ day, firstWeekday, weekOffset, ...expectedRange }) => {
    expect(getWeekRange(day, firstWeekday, weekOffset)).toEqual(expectedRange)
  })
})

describe('findFirstPumpDay', () => {
  it('returns the earliest day when the oldest session belongs to a later one', () => {
    const sessions = [
      buildSession({ startedAt: Date.parse('2026-12-01T10:00+13:00'), utcOffsetMinutes: 780 }),
      buildSession({ startedAt: Date.parse('2026-11-30T22:00-10:00'), utcOffsetMinutes: -600 }),
    ]

    expect(findFirstPumpDay(buildHistorySource({ sessions }))).toBe('2026-11-30')
  })
})

describe('computeWeekStats', () => {
  it('counts today in the total and in no average', () => {
    const week = computeWeek({ sessions: [buildNoonSession('2027-01-13', 700), buildNoonSession(TODAY, 100)] })

    expect(week).toMatchObject({ totals: { totalMl: 800 }, dailyAverageMl: 700, pumpAverages: { totalMl: 700, leftMl: 350 } })
  })

  it('has no average on the first day', () => {
    expect(computeWeek({ sessions: [buildNoonSession(TODAY)] })).toMatchObject({ dailyAverageMl: null, changePercent: null })
  })

  it('averages a day without pumps as 0 ml only after the first pump', () => {
    const sessions = [buildNoonSession('2027-01-11', 300), buildNoonSession('2027-01-13', 300)]

    expect(computeWeek({ sessions }).dailyAverageMl).toBe(200)
  })

  it('averages a side over the pumps that measured it', () => {
    const sessions = [
      { leftMl: 60, rightMl: 40 },
      { side: 'left', leftMl: 80, rightMl: 0 },
      { leftMl: 0, rightMl: 0, combinedMl: 300 },
    ].map(amounts => buildNoonSession('2027-01-13', 0, amounts))

    expect(computeWeek({ sessions }).pumpAverages).toMatchObject({ totalMl: 160, leftMl: 70, rightMl: 40 })
  })

  it('averages the known durations without pauses', () => {
    const sessions = [{ pausedMs: 5 * MINUTE_MS }, { endedAt: null }].map(times => buildNoonSession('2027-01-13', 100, times))

    expect(computeWeek({ sessions }).pumpAverages.durationMs).toBe(15 * MINUTE_MS)
  })

  it('totals milk and formula feeds separately', () => {
    const feeds = [buildFeed({ amountMl: 15, source: 'stash' }), buildFeed({ amountMl: 40, source: 'formula' })]

    expect(computeWeek({ sessions: [buildSession()], feeds })).toMatchObject({ fedMilkMl: 15, formulaMl: 40 })
  })

  it.each([
    { firstDay: '2027-01-03', expectedPercent: 10 },
    { firstDay: '2027-01-04', expectedPercent: null },
  ])('has changePercent $expectedPercent for a partial week when the log starts on $firstDay', ({ firstDay, expectedPercent }) => {
    const sessions = [...buildDailySessions(firstDay, '2027-01-09', 500), ...buildDailySessions('2027-01-10', '2027-01-13', 550)]

    expect(computeWeek({ sessions }).changePercent).toBe(expectedPercent)
  })

  it('leaves the days before firstVisibleDay out of every figure', () => {
    const sessions = [buildNoonSession('2026-12-15', 900), ...buildDailySessions('2026-12-16', '2026-12-19', 100)]
    const feeds = [buildFeed({ fedAt: Date.parse('2026-12-15T12:00') })]

    const week = computeWeek({ sessions, feeds }, { weekOffset: -4, firstVisibleDay: '2026-12-16' })

    expect(week).toMatchObject({ totals: { totalMl: 400 }, dailyAverageMl: 100, fedMilkMl: 0, isAtHistoryLimit: true })
  })

  it('is not at the history limit while no pump is hidden', () => {
    const week = computeWeek({ sessions: [buildNoonSession('2026-12-16')] }, { weekOffset: -4, firstVisibleDay: '2026-12-16' })

    expect(week).toMatchObject({ hasEarlierPumps: false, isAtHistoryLimit: false })
  })
})
