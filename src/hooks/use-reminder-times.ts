import { listRemainingReminderTimes, listReminderTimes } from '@/domain/reminders/reminder-times'

import { useNowMs } from './use-clock'
import { useLog } from './use-log'

import type { ReminderLog } from '@/domain/reminders/reminder-times'

function useReminderLog(): ReminderLog {
  return {
    reminder: useLog(log => log.reminder),
    sessions: useLog(log => log.sessions),
    sessionDraft: useLog(log => log.sessionDraft),
    settings: useLog(log => log.settings),
  }
}

export function useRemainingReminderTimes(): number[] {
  return listRemainingReminderTimes(useReminderLog(), useNowMs())
}

export function useNextReminderTime(): number | null {
  return listReminderTimes(useReminderLog(), useNowMs(), 1)[0] ?? null
}
