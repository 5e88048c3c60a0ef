import { hasSideVolume } from '@/domain/history/session-sides'
import { getSessionDurationMs, getSessionTotalMl } from '@/domain/records/session'

import type { Session } from '@/domain/records/session'

/** Each mean covers only the sessions that have its value, and is null if there is none. */
export interface PumpAverages {
  sessionCount: number
  totalMl: number | null
  leftMl: number | null
  rightMl: number | null
  durationMs: number | null
}

/** Returns null for an empty list. */
export function computeMean(values: readonly number[]): number | null {
  return values.length === 0 ? null : values.reduce((sum, value) => sum + value, 0) / values.length
}

export function computePumpAverages(sessions: readonly Session[]): PumpAverages {
  return {
    sessionCount: sessions.length,
    totalMl: computeMean(sessions.map(getSessionTotalMl)),
    leftMl: computeMean(sessions.filter(session => hasSideVolume(session, 'left')).map(session => session.leftMl)),
    rightMl: computeMean(sessions.filter(session => hasSideVolume(session, 'right')).map(session => session.rightMl)),
    durationMs: computeMean(sessions.flatMap(session => getSessionDurationMs(session) ?? [])),
  }
}
