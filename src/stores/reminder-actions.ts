import {
  addReminderTime,
  removeReminderTime,
  replaceReminderTimes,
  setReminderEnabled,
  toggleReminderWeekday,
} from '@/domain/reminders/change-reminder'
import { pauseReminder } from '@/domain/reminders/pause'
import { createSuccess } from '@/domain/result'

import type { CoreStores } from './core-stores'
import type { Log } from '@/domain/log/log'
import type { ClockTime, Reminder } from '@/domain/records/reminder'
import type { ReminderTimeError } from '@/domain/reminders/change-reminder'
import type { PauseError, PauseRequest } from '@/domain/reminders/pause'
import type { Result } from '@/domain/result'
import type { WriteResult } from '@/storage/storage'

type ReminderOptions = Pick<Reminder, 'mode' | 'intervalMin' | 'activeHours' | 'style' | 'fullScreen'>

export interface ReminderActions {
  setEnabled: (isEnabled: boolean) => WriteResult
  updateOptions: (changes: Partial<ReminderOptions>) => WriteResult
  /** Also switches reminders on, as `replaceTimes` does. */
  addTime: (time: ClockTime) => WriteResult<ReminderTimeError>
  changeTime: (previousTime: ClockTime, time: ClockTime) => WriteResult<ReminderTimeError>
  removeTime: (time: ClockTime) => WriteResult
  replaceTimes: (times: readonly ClockTime[]) => WriteResult
  toggleWeekday: (weekday: number) => WriteResult<'no_weekdays'>
  pauseReminders: (request: PauseRequest) => WriteResult<PauseError>
  resumeReminders: () => WriteResult
}

export function createReminderActions({ logStore }: CoreStores): ReminderActions {
  function commitRule<Reason>(rule: (log: Log, nowMs: number) => Result<Reminder, Reason>): WriteResult<Reason> {
    return logStore.commitRule((log, { nowMs }) => {
      const result = rule(log, nowMs)
      return result.ok ? createSuccess({ ...log, reminder: result.value }) : result
    })
  }

  function commitChange(change: (reminder: Reminder, nowMs: number) => Reminder): WriteResult {
    return logStore.commitChange((log, { nowMs }) => ({ ...log, reminder: change(log.reminder, nowMs) }))
  }

  return {
    setEnabled: isEnabled => commitChange((reminder, nowMs) => setReminderEnabled(reminder, isEnabled, nowMs)),
    updateOptions: changes => commitChange(reminder => ({ ...reminder, ...changes })),
    addTime: time => commitRule((log, nowMs) => addReminderTime(setReminderEnabled(log.reminder, true, nowMs), time)),
    changeTime: (previousTime, time) => commitRule(log => addReminderTime(removeReminderTime(log.reminder, previousTime), time)),
    removeTime: time => commitChange(reminder => removeReminderTime(reminder, time)),
    replaceTimes: times => commitChange((reminder, nowMs) => replaceReminderTimes(reminder, times, nowMs)),
    toggleWeekday: weekday => commitRule(log => toggleReminderWeekday(log.reminder, weekday)),
    pauseReminders: request => commitRule((log, nowMs) => pauseReminder(log, request, nowMs)),
    resumeReminders: () => commitChange(reminder => ({ ...reminder, pausedUntil: null })),
  }
}
