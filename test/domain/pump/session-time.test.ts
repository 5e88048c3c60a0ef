import { applyPickedEnd, applyPickedStart, findSessionTimeError, resolveEndTime, resolveStartTime } from '@/domain/pump/session-time'
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time'
import { buildSession, NOW_MS } from '@test/support/builders'

describe('resolveEndTime', () => {
  it.each([
    ['2027-01-14T23:50-05:00', '2027-01-14T00:10-05:00', 20],
    ['2027-01-14T20:00-05:00', '2027-01-14T02:00-05:00', 360],
    ['2026-11-01T01:50-04:00', '2026-11-01T01:10-04:00', 20],
  ])('from %s to the clock time of %s gives %i min', (start, clock, expectedMinutes) => {
    const startedAt = Date.parse(start)

    expect(resolveEndTime(startedAt, Date.parse(clock)) - startedAt).toBe(expectedMinutes * MINUTE_MS)
  })

  it('stays before the start when the next day would give more than 6 hours', () => {
    const startedAt = Date.parse('2027-01-14T20:00-05:00')

    expect(resolveEndTime(startedAt, Date.parse('2027-01-14T02:01-05:00'))).toBeLessThan(startedAt)
  })
})

it('resolveStartTime places a start before midnight on the previous day', () => {
  const startedAt = resolveStartTime(Date.parse('2027-01-15T00:05-05:00'), Date.parse('2027-01-15T23:55-05:00'))

  expect(startedAt).toBe(Date.parse('2027-01-14T23:55-05:00'))
})

describe('applyPickedStart', () => {
  it('keeps the duration', () => {
    const times = applyPickedStart(buildSession(), NOW_MS - DAY_MS)

    expect(times.endedAt - times.startedAt).toBe(20 * MINUTE_MS)
  })

  it('takes the offset of the new date', () => {
    expect(applyPickedStart(buildSession(), Date.parse('2026-07-01T08:00-04:00')).utcOffsetMinutes).toBe(-240)
  })

  it('reads the picked clock time in the zone where the session took place', () => {
    const session = buildSession({ startedAt: Date.parse('2027-01-10T08:00+01:00'), utcOffsetMinutes: 60 })

    const times = applyPickedStart(session, Date.parse('2027-01-10T09:00-05:00'))

    expect(times).toMatchObject({ startedAt: Date.parse('2027-01-10T09:00+01:00'), utcOffsetMinutes: 60 })
  })
})

it('applyPickedEnd drops paused time that exceeds the new span', () => {
  const session = buildSession({ pausedMs: 15 * MINUTE_MS })

  expect(applyPickedEnd(session, session.startedAt + 10 * MINUTE_MS).pausedMs).toBe(0)
})

it.each([
  [NOW_MS, NOW_MS, 'end_before_start'],
  [NOW_MS + DAY_MS, NOW_MS + DAY_MS + HOUR_MS, null],
  [NOW_MS + DAY_MS + 1, NOW_MS + DAY_MS + HOUR_MS, 'too_far_ahead'],
  [NOW_MS - 2 * DAY_MS, NOW_MS, 'too_long'],
  [0, HOUR_MS, 'too_far_back'],
  [NOW_MS, null, null],
])('findSessionTimeError for start %d and end %s is %s', (startedAt, endedAt, expectedError) => {
  expect(findSessionTimeError({ startedAt, endedAt }, NOW_MS)).toBe(expectedError)
})
