import { getRelativeDayName } from '@/domain/format/formatter'

import { useToday } from './use-clock'
import { useFormatter } from './use-formatter'

import type { DayKey } from '@/domain/time'

/** Returns "Today", "Yesterday", "Tomorrow" or "Mon, Jan 11", according to "Day starts at". */
export function useDayName(day: DayKey): string {
  const { formatWeekdayDate } = useFormatter()
  const today = useToday()
  return getRelativeDayName(day, today) ?? formatWeekdayDate(day)
}
