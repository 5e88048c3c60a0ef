import dayjs from 'dayjs'

import { DEFAULT_REMINDER } from '@/domain/records/reminder'

import { NOW_MS } from './builders'

import type { Reminder } from '@/domain/records/reminder'

/** Returns an enabled reminder: at set times if `times` is given, and otherwise every 3 hours. */
export function buildReminder(overrides: Partial<Reminder> = {}): Reminder {
  return { ...DEFAULT_REMINDER, enabled: true, enabledAt: NOW_MS, mode: overrides.times ? 'fixed' : 'interval', ...overrides }
}

/** Parses `YYYY-MM-DD HH:mm` in the test's time zone. */
export function parseLocalTime(text: string) {
  return dayjs(text).valueOf()
}

export function formatLocalTime(instantMs: number) {
  return dayjs(instantMs).format('YYYY-MM-DD HH:mm')
}
