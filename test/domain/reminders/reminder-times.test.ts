import { createLog } from '@/domain/log/log'
import { listRemainingReminderTimes, listReminderTimes } from '@/domain/reminders/reminder-times'
import { DAY_MS, HOUR_MS } from '@/domain/time'
import { buildRunningDraft, buildSession, buildStoppedDraft, NOW_MS } from '@test/support/builders'
import { buildReminder, formatLocalTime, parseLocalTime } from '@test/support/reminder-builders'

function listLocalTimes(content, count, nowMs = NOW_MS) {
  return listReminderTimes(createLog(content), nowMs, count).map(formatLocalTime)
}

function buildSessions(startTime: string) {
  return [buildSession({ startedAt: parseLocalTime(startTime) })]
}

describe('listReminderTimes', () => {
  it.each([{ enabled: false }, { times: [] }, { weekdays: [] }])('returns nothing for %j', (overrides) => {
    expect(listLocalTimes({ reminder: buildReminder(overrides) }, 3)).toEqual([])
  })

  it('resumes at the end of a pause', () => {
    const reminder = buildReminder({ times: ['03:00', '07:00'], pausedUntil: parseLocalTime('2027-03-01 07:00') })

    expect(listLocalTimes({ reminder }, 2)).toEqual(['2027-03-01 07:00', '2027-03-02 03:00'])
  })

  it('suppresses reminders during a running timer only up to the timer limit', () => {
    const content = { reminder: buildReminder({ times: ['15:00', '16:00'] }), sessionDraft: buildRunningDraft() }

    expect(listLocalTimes(content, 1)).toEqual(['2027-01-14 16:00'])
  })
})

describe('listReminderTimes at set times', () => {
  it('returns only the selected weekdays', () => {
    const reminder = buildReminder({ times: ['09:00'], weekdays: [1] })

    expect(listLocalTimes({ reminder }, 2)).toEqual(['2027-01-18 09:00', '2027-01-25 09:00'])
  })

  it.each([
    ['2027-03-13', '2027-03-14'],
    ['2026-10-31', '2026-11-01'],
  ])('keeps the clock time from %s to %s', (firstDay, secondDay) => {
    const times = listLocalTimes({ reminder: buildReminder({ times: ['08:00'] }) }, 2, parseLocalTime(`${firstDay} 00:00`))

    expect(times).toEqual([`${firstDay} 08:00`, `${secondDay} 08:00`])
  })

  it('merges a time that daylight saving skips with the same instant an hour later', () => {
    const times = listLocalTimes({ reminder: buildReminder({ times: ['02:30', '03:30'] }) }, 2, parseLocalTime('2027-03-14 00:00'))

    expect(times).toEqual(['2027-03-14 03:30', '2027-03-15 02:30'])
  })

  it('returns a time that daylight saving repeats once', () => {
    const times = listLocalTimes({ reminder: buildReminder({ times: ['01:30'] }) }, 2, parseLocalTime('2026-11-01 00:00'))

    expect(times).toEqual(['2026-11-01 01:30', '2026-11-02 01:30'])
  })
})

describe('listReminderTimes in interval mode', () => {
  it('is due at 19:00 after a pump from 16:00 to 16:30', () => {
    const content = { reminder: buildReminder(), sessions: buildSessions('2027-01-14 16:00:37') }

    const dueTimes = listReminderTimes(createLog(content), parseLocalTime('2027-01-14 16:30'), 1)

    expect(dueTimes).toEqual([parseLocalTime('2027-01-14 19:00')])
  })

  it('counts from an unsaved pump', () => {
    const content = { reminder: buildReminder(), sessions: buildSessions('2027-01-14 12:00'), sessionDraft: buildStoppedDraft() }

    expect(listLocalTimes(content, 1)).toEqual(['2027-01-14 17:20'])
  })

  it('ignores a session dated in the future', () => {
    const content = { reminder: buildReminder(), sessions: buildSessions('2027-01-15 10:00') }

    expect(listLocalTimes(content, 1)).toEqual(['2027-01-14 17:40'])
  })

  it('ignores an enabledAt that a wrong clock put in the future', () => {
    expect(listLocalTimes({ reminder: buildReminder({ enabledAt: NOW_MS + 30 * DAY_MS }) }, 1)).toEqual(['2027-01-14 17:40'])
  })

  it('continues at the interval after missed reminders', () => {
    const content = { reminder: buildReminder({ intervalMin: 300 }), sessions: buildSessions('2027-01-13 20:00') }

    expect(listLocalTimes(content, 3)).toEqual(['2027-01-14 16:00', '2027-01-14 21:00', '2027-01-15 02:00'])
  })

  it('counts elapsed hours across a daylight-saving change', () => {
    const nowMs = parseLocalTime('2026-11-01 00:00')
    const log = createLog({ reminder: buildReminder({ enabledAt: nowMs }) })

    expect(listReminderTimes(log, nowMs, 1)).toEqual([nowMs + 3 * HOUR_MS])
  })

  it('restarts at the beginning of the next active hours', () => {
    const reminder = buildReminder({ activeHours: { startTime: '09:00', endTime: '17:00' } })

    const times = listLocalTimes({ reminder, sessions: buildSessions('2027-01-14 14:00') }, 3)

    expect(times).toEqual(['2027-01-14 17:00', '2027-01-15 09:00', '2027-01-15 12:00'])
  })

  it('waits a whole interval after a pump shortly before the active hours', () => {
    const reminder = buildReminder({ activeHours: { startTime: '15:00', endTime: '22:00' } })

    expect(listLocalTimes({ reminder, sessions: buildSessions('2027-01-14 14:00') }, 1)).toEqual(['2027-01-14 17:00'])
  })

  it('assigns overnight active hours to the weekday on which they start', () => {
    const reminder = buildReminder({ weekdays: [4], activeHours: { startTime: '22:00', endTime: '04:00' } })

    const times = listLocalTimes({ reminder }, 3, parseLocalTime('2027-01-15 00:30'))

    expect(times).toEqual(['2027-01-15 01:00', '2027-01-15 04:00', '2027-01-21 22:00'])
  })
})

describe('listRemainingReminderTimes', () => {
  it('ends where the next day starts', () => {
    const log = createLog({ reminder: buildReminder({ times: ['01:00', '03:00', '22:00'] }), settings: { dayStartHour: 3 } })

    expect(listRemainingReminderTimes(log, NOW_MS).map(formatLocalTime)).toEqual(['2027-01-14 22:00', '2027-01-15 01:00'])
  })
})
