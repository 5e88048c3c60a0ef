import { getSessionDurationMs, getSessionTotalMl } from '@/domain/records/session'
import { sumMl } from '@/domain/volume'

import type { Session } from '@/domain/records/session'

export interface SessionTotals {
  totalMl: number
  leftMl: number
  rightMl: number
  /** The volume of the sessions that have no sides. */
  combinedMl: number
  sessionCount: number
  /** The sum of the known durations. */
  durationMs: number
}

export function computeSessionTotals(sessions: readonly Session[]): SessionTotals {
  return {
    totalMl: sumMl(sessions.map(getSessionTotalMl)),
    leftMl: sumMl(sessions.map(session => session.leftMl)),
    rightMl: sumMl(sessions.map(session => session.rightMl)),
    combinedMl: sumMl(sessions.map(session => session.combinedMl ?? 0)),
    sessionCount: sessions.length,
    durationMs: sessions.reduce((totalMs, session) => totalMs + (getSessionDurationMs(session) ?? 0), 0),
  }
}
