import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@/domain/time'

/** Formats with the two largest units, rounded down: "45m", "3h 20m", "1d 20h". */
export function formatDuration(durationMs: number): string {
  const days = Math.floor(durationMs / DAY_MS)
  const hours = Math.floor(durationMs % DAY_MS / HOUR_MS)
  const minutes = Math.floor(durationMs % HOUR_MS / MINUTE_MS)
  if (days > 0) {
    return hours > 0 ? `${days}d ${hours}h` : `${days}d`
  }
  if (hours > 0) {
    return minutes > 0 ? `${hours}h ${minutes}m` : `${hours}h`
  }
  return `${minutes}m`
}

/** Formats to the nearest minute: "20 min". */
export function formatMinutes(durationMs: number): string {
  return `${Math.round(durationMs / MINUTE_MS)} min`
}

/** Formats as "5:00" or "1:24:10". */
export function formatStopwatch(durationMs: number): string {
  const hours = Math.floor(durationMs / HOUR_MS)
  const minutes = String(Math.floor(durationMs % HOUR_MS / MINUTE_MS))
  const seconds = String(Math.floor(durationMs % MINUTE_MS / SECOND_MS)).padStart(2, '0')
  return hours > 0 ? `${hours}:${minutes.padStart(2, '0')}:${seconds}` : `${minutes}:${seconds}`
}
