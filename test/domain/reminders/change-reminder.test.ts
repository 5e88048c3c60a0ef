import { addReminderTime, replaceReminderTimes, setReminderEnabled } from '@/domain/reminders/change-reminder'
import { listTimesInRange } from '@/domain/reminders/clock-time'
import { DAY_MS } from '@/domain/time'
import { NOW_MS } from '@test/support/builders'
import { buildReminder } from '@test/support/reminder-builders'

describe('setReminderEnabled', () => {
  it('ends a pause', () => {
    expect(setReminderEnabled(buildReminder({ pausedUntil: NOW_MS + DAY_MS }), false, NOW_MS).pausedUntil).toBeNull()
  })
})

describe('replaceReminderTimes', () => {
  it('keeps the pause of enabled reminders', () => {
    const reminder = buildReminder({ pausedUntil: NOW_MS + DAY_MS })

    expect(replaceReminderTimes(reminder, ['08:00'], NOW_MS).pausedUntil).toBe(reminder.pausedUntil)
  })

  it('sorts times that cross midnight', () => {
    expect(replaceReminderTimes(buildReminder(), ['22:00', '01:00'], NOW_MS).times).toEqual(['01:00', '22:00'])
  })
})

describe('addReminderTime', () => {
  it('refuses a time beyond MAX_TIME_COUNT', () => {
    const reminder = buildReminder({ times: listTimesInRange({ startTime: '00:00', endTime: '23:30' }, 30) })

    expect(addReminderTime(reminder, '08:15')).toEqual({ ok: false, error: 'too_many_times' })
  })
})
