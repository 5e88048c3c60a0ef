import { buildHistory } from '@/domain/history/history'
import { listDays } from '@/domain/time'
import { buildFeed, buildSession, NOW_MS } from '@test/support/builders'
import { buildHistorySource, buildNoonSession, TODAY } from '@test/support/history'

function listDayTotals(history) {
  return history.items.filter(item => item.type === 'day').map(item => [item.day, item.totalMl])
}

describe('buildHistory', () => {
  it('lists each day above its sessions, newest first', () => {
    const earlySession = buildSession({ startedAt: Date.parse('2027-01-14T03:00') })
    const lateSession = buildSession({ startedAt: Date.parse('2027-01-14T09:00') })

    const history = buildHistory(buildHistorySource({ sessions: [earlySession, lateSession] }), 'pump', 10)

    expect(history.items).toEqual([
      { type: 'day', day: TODAY, totalMl: 200, recordCount: 2, tags: [] },
      { type: 'record', record: lateSession, isFirst: true, isLast: false },
      { type: 'record', record: earlySession, isFirst: false, isLast: true },
    ])
  })

  it.each([
    { zone: 'Los Angeles', day: '2026-11-30', offset: '-08:00', utcOffsetMinutes: -480 },
    { zone: 'Auckland', day: '2026-12-01', offset: '+13:00', utcOffsetMinutes: 780 },
  ])('keeps a day in $zone whole when it spans two month keys', ({ day, offset, utcOffsetMinutes }) => {
    const sessions = ['01:00', '23:00'].map(time => buildSession({ startedAt: Date.parse(`${day}T${time}${offset}`), utcOffsetMinutes }))

    const history = buildHistory(buildHistorySource({ sessions }), 'pump', 1)

    expect(listDayTotals(history)).toEqual([[TODAY, 0], [day, 200]])
  })

  it('orders days by their own date after a flight across the date line', () => {
    const sessions = [
      buildSession({ startedAt: Date.parse('2026-12-01T10:00+13:00'), utcOffsetMinutes: 780 }),
      buildSession({ startedAt: Date.parse('2026-11-30T22:00-10:00'), utcOffsetMinutes: -600 }),
    ]

    const history = buildHistory(buildHistorySource({ sessions }), 'pump', 10)

    expect(listDayTotals(history)).toEqual([[TODAY, 0], ['2026-12-01', 100], ['2026-11-30', 100]])
  })

  it('lists a future-dated session above today', () => {
    const history = buildHistory(buildHistorySource({ sessions: [buildNoonSession('2027-01-15')] }), 'pump', 10)

    expect(listDayTotals(history)).toEqual([['2027-01-15', 100], [TODAY, 0]])
  })

  it('fills a page across empty months', () => {
    const sessions = ['2025-02-10', '2026-06-10', TODAY].map(day => buildNoonSession(day))

    const history = buildHistory(buildHistorySource({ sessions }), 'pump', 10)

    expect(history).toMatchObject({ recordCount: 3, olderRecords: 'none' })
  })

  it('reports older records once minRecordCount is reached', () => {
    const sessions = ['2027-01-12', '2027-01-13', TODAY].map(day => buildNoonSession(day))

    const history = buildHistory(buildHistorySource({ sessions }), 'pump', 2)

    expect(history).toMatchObject({ recordCount: 2, olderRecords: 'available' })
  })

  it('leaves the months before the page unloaded', () => {
    const sessions = listDays({ firstDay: '2026-11-10', lastDay: TODAY }).map(day => buildNoonSession(day))
    const source = buildHistorySource({ sessions })
    const getNovemberRecords = jest.spyOn(source.sessions.get('2026-11'), 'getRecords')

    buildHistory(source, 'pump', 20)

    expect(getNovemberRecords).not.toHaveBeenCalled()
  })

  it.each([
    { oldestDay: '2026-12-16', expected: { recordCount: 1, olderRecords: 'none' } },
    { oldestDay: '2026-12-15', expected: { recordCount: 0, olderRecords: 'hidden' } },
  ])('reports $expected.olderRecords for a pump on $oldestDay when firstVisibleDay is 2026-12-16', ({ oldestDay, expected }) => {
    const source = buildHistorySource({ sessions: [buildNoonSession(oldestDay)] }, { firstVisibleDay: '2026-12-16' })

    expect(buildHistory(source, 'pump', 10)).toMatchObject(expected)
  })

  it('lists a tagged day without pumps only within the page', () => {
    const sessions = ['2027-01-05', '2027-01-10'].map(day => buildNoonSession(day))
    const dayTags = ['2027-01-07', '2027-01-12'].map(date => ({ date, tags: ['sick'] }))

    const history = buildHistory(buildHistorySource({ sessions, dayTags }), 'pump', 1)

    expect(listDayTotals(history)).toEqual([[TODAY, 0], ['2027-01-12', 0], ['2027-01-10', 100]])
  })

  it('totals the feeds of every source', () => {
    const feeds = [buildFeed({ amountMl: 15 }), buildFeed({ fedAt: NOW_MS, amountMl: 40, source: 'formula' })]

    expect(listDayTotals(buildHistory(buildHistorySource({ feeds }), 'feed', 10))).toEqual([[TODAY, 55]])
  })
})
