import type { DayKey, DayRange } from '@/domain/time'

/** Returns the first and the last day that have a row, or null if there are no rows. */
export function getCoveredRange(rows: readonly { day: DayKey }[]): DayRange | null {
  // After travel across the date line, a later record can belong to an earlier day.
  const days = [...new Set(rows.map(row => row.day))].sort()
  const firstDay = days[0]
  const lastDay = days.at(-1)
  return firstDay && lastDay ? { firstDay, lastDay } : null
}
