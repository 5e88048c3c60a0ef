import type { Formatter } from './formatter'
import type { DayRange } from '@/domain/time'

/** Formats as "Jan 3 – Jan 9", or as "Jan 3" for a single day. */
export function formatDayRange({ firstDay, lastDay }: DayRange, { formatDate }: Formatter): string {
  return firstDay === lastDay ? formatDate(firstDay) : `${formatDate(firstDay)} – ${formatDate(lastDay)}`
}
