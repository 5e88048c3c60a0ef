import { getCoveredRange } from '@/domain/csv/covered-range'
import { scaleProgress } from '@/domain/job'
import { listMonthRecords } from '@/domain/log/monthly-collection'
import { listMonthKeysInRange } from '@/domain/log/queries'
import { getSessionTotalMl } from '@/domain/records/session'
import { MINUTE_MS } from '@/domain/time'

import { visitRows } from './visit-rows'

import type { ParsedRow } from './parse-row'
import type { Job } from '@/domain/job'
import type { Log } from '@/domain/log/log'
import type { Session } from '@/domain/records/session'

type MatchKind = 'duplicate' | 'same_start'

// Exceeds the 0.3 ml by which two sides can change when each is rounded to 0.01 oz.
const TOTAL_TOLERANCE_ML = 0.5

/** Uses the clock time, because a file without offsets gives other instants once the phone is in another time zone. */
function getStartMinute({ startedAt, utcOffsetMinutes }: Session): number {
  return Math.floor(startedAt / MINUTE_MS) + utcOffsetMinutes
}

function hasCommonSide(first: Session, second: Session): boolean {
  return first.side === second.side || first.side === 'both' || second.side === 'both'
}

function hasEqualAmount(first: Session, second: Session): boolean {
  return hasCommonSide(first, second) && Math.abs(getSessionTotalMl(first) - getSessionTotalMl(second)) <= TOTAL_TOLERANCE_ML
}

function* indexByStartMinute(sessions: Log['sessions'], rows: readonly ParsedRow[]): Job<Map<number, Session[]>> {
  const range = getCoveredRange(rows)
  const monthKeys = range ? listMonthKeysInRange(sessions, range) : []
  const sessionsByMinute = new Map<number, Session[]>()

  for (const [index, monthKey] of monthKeys.entries()) {
    for (const session of listMonthRecords(sessions, monthKey)) {
      const group = sessionsByMinute.get(getStartMinute(session)) ?? []
      group.push(session)
      sessionsByMinute.set(getStartMinute(session), group)
    }
    yield (index + 1) / monthKeys.length
  }
  return sessionsByMinute
}

/**
 * Finds the rows that `sessions` already has. Each stored session matches at most one row that
 * starts in its minute, and rows are never compared with each other. Equal amounts match first;
 * the second pass finds sessions whose amount was corrected after an import or an export.
 */
export function* findDuplicateRows(sessions: Log['sessions'], rows: readonly ParsedRow[]): Job<Map<ParsedRow, MatchKind>> {
  const unmatchedSessions = yield* scaleProgress(indexByStartMinute(sessions, rows), 0, 0.8)
  const matches = new Map<ParsedRow, MatchKind>()

  function matchRows(kind: MatchKind, isMatch: (first: Session, second: Session) => boolean): Job<void> {
    return visitRows(rows.filter(row => !matches.has(row)), (row) => {
      const candidates = unmatchedSessions.get(getStartMinute(row.session)) ?? []
      const matchIndex = candidates.findIndex(candidate => isMatch(candidate, row.session))
      if (matchIndex >= 0) {
        candidates.splice(matchIndex, 1)
        matches.set(row, kind)
      }
    })
  }

  yield* scaleProgress(matchRows('duplicate', hasEqualAmount), 0.8, 0.9)
  yield* scaleProgress(matchRows('same_start', hasCommonSide), 0.9, 1)
  return matches
}
