import dayjs from 'dayjs'

import { formatDuration } from '@/domain/format/quantity'
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time'

const MIN_DURATION_IN_DAYS_MS = 7 * DAY_MS
const MIN_MONTH_COUNT = 2

/** Formats the time until `expiresAt`, rounded down: "45m left", "16h left", "1d 20h", "23 days", "4 months". */
export function formatCountdown(expiresAt: number, nowMs: number): string {
  const remainingMs = expiresAt - nowMs
  if (remainingMs <= 0) {
    return 'Expired'
  }
  if (remainingMs < MINUTE_MS) {
    return 'Expiring now'
  }
  if (remainingMs < DAY_MS) {
    return `${formatDuration(remainingMs < HOUR_MS ? remainingMs : remainingMs - remainingMs % HOUR_MS)} left`
  }
  if (remainingMs < MIN_DURATION_IN_DAYS_MS) {
    return formatDuration(remainingMs)
  }
  const monthCount = dayjs(expiresAt).diff(nowMs, 'month')
  return monthCount < MIN_MONTH_COUNT ? `${Math.floor(remainingMs / DAY_MS)} days` : `${monthCount} months`
}
