import { listSessionsInRange } from '@/domain/log/queries'
import { getLocalDayKey } from '@/domain/time'

import { computeSessionTotals } from './session-totals'

import type { Log } from '@/domain/log/log'

export function computeTodayTotalMl(sessions: Log['sessions'], dayStartHour: number, nowMs: number): number {
  const today = getLocalDayKey(nowMs, dayStartHour)
  return computeSessionTotals(listSessionsInRange(sessions, { firstDay: today, lastDay: today }, dayStartHour)).totalMl
}
