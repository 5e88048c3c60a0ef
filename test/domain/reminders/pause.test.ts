import { createLog } from '@/domain/log/log'
import { pauseReminder } from '@/domain/reminders/pause'
import { NOW_MS, unwrapResult } from '@test/support/builders'
import { buildReminder, parseLocalTime } from '@test/support/reminder-builders'

describe('pauseReminder', () => {
  const log = createLog({ reminder: buildReminder(), settings: { dayStartHour: 4 } })

  it.each([
    [{ kind: 'tonight' }, '2027-01-14 22:00', '2027-01-15 07:00'],
    [{ kind: 'tonight' }, '2027-01-15 02:00', '2027-01-15 07:00'],
    [{ kind: 'tonight' }, '2027-01-15 07:00', '2027-01-16 07:00'],
    [{ kind: 'tonight' }, '2027-03-13 22:00', '2027-03-14 07:00'],
    [{ kind: '24_hours' }, '2027-03-13 22:00', '2027-03-14 23:00'],
    [{ kind: 'until_day', day: '2027-01-20' }, '2027-01-14 22:00', '2027-01-20 04:00'],
  ])('pauses %j from %s until %s', (request, now, expectedEnd) => {
    expect(unwrapResult(pauseReminder(log, request, parseLocalTime(now))).pausedUntil).toBe(parseLocalTime(expectedEnd))
  })

  it.each([
    ['2027-01-14', 'pause_end_in_past'],
    ['2029-01-14', 'pause_too_long'],
  ])('refuses %s with %s', (day, expectedError) => {
    expect(pauseReminder(log, { kind: 'until_day', day }, NOW_MS)).toEqual({ ok: false, error: expectedError })
  })
})
