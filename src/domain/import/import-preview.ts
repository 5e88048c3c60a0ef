import { getCoveredRange } from '@/domain/csv/covered-range'
import { scaleProgress } from '@/domain/job'
import { changeSessions } from '@/domain/log/log'
import { getSessionTotalMl } from '@/domain/records/session'
import { mergeDayTags } from '@/domain/tags/day-tags'
import { sumMl } from '@/domain/volume'

import { findDuplicateRows } from './duplicates'
import { ROW_WARNINGS } from './import-row'
import { parseRow } from './parse-row'
import { visitRows } from './visit-rows'

import type { DateOrder } from './dates'
import type { ImportFile } from './import-file'
import type { RowContext, RowWarning, SkipReason } from './import-row'
import type { ParsedRow } from './parse-row'
import type { Job } from '@/domain/job'
import type { Log, RuleContext } from '@/domain/log/log'
import type { DayTag } from '@/domain/records/day-tag'
import type { Session } from '@/domain/records/session'
import type { DayRange } from '@/domain/time'
import type { Unit } from '@/domain/volume'

/** The user's choices for what the file leaves ambiguous. */
export interface ImportAnswers {
  unit: Unit | null
  dateOrder: DateOrder | null
}

export const NO_ANSWERS: ImportAnswers = { unit: null, dateOrder: null }

export interface SkippedRow extends SkipReason {
  lineNumber: number
}

export type SkipCategory = 'invalid' | 'duplicate' | 'otherActivity'

export interface ImportPreview {
  /** The sessions to add, oldest first. */
  sessions: Session[]
  dayTags: DayTag[]
  /** Null if there is no session to add. */
  range: DayRange | null
  totalMl: number
  /** Every row that is not in `sessions`, in the order of the file. */
  skippedRows: Record<SkipCategory, SkippedRow[]>
  warnings: { code: RowWarning, lineNumbers: number[] }[]
}

function summarizeRows(rows: readonly ParsedRow[]): Omit<ImportPreview, 'skippedRows'> {
  const sessions = rows.map(row => row.session).sort((first, second) => first.startedAt - second.startedAt)
  return {
    sessions,
    dayTags: mergeDayTags([], rows.map(row => row.dayTag)),
    range: getCoveredRange(rows),
    totalMl: sumMl(sessions.map(getSessionTotalMl)),
    warnings: ROW_WARNINGS
      .map(code => ({ code, lineNumbers: rows.filter(row => row.warnings[code]).map(row => row.lineNumber) }))
      .filter(warning => warning.lineNumbers.length > 0),
  }
}

/** Describes what importing `file` adds to `log`. Returns null while `answers` lacks a choice that the file needs. */
export function* createImportPreview(
  log: Log,
  { header, rows, conventions }: ImportFile,
  answers: ImportAnswers,
  context: Pick<RuleContext, 'nowMs' | 'createId'>,
): Job<ImportPreview | null> {
  if ((conventions.ambiguousDate && !answers.dateOrder) || (conventions.unitlessAmount && !answers.unit)) {
    return null
  }
  const rowContext: RowContext = {
    ...context,
    header,
    dateOrder: conventions.dateOrder ?? answers.dateOrder,
    usesMeridiem: conventions.usesMeridiem,
    defaultUnit: answers.unit,
    dayStartHour: log.settings.dayStartHour,
  }
  const parsedRows: ParsedRow[] = []
  const skippedRows: ImportPreview['skippedRows'] = { invalid: [], duplicate: [], otherActivity: [] }

  const parseJob = visitRows(rows, (row) => {
    const result = parseRow(row, rowContext)
    if (result.ok) {
      parsedRows.push(result.value)
    }
    else {
      const category = result.error.code === 'other_activity' ? 'otherActivity' : 'invalid'
      skippedRows[category].push({ lineNumber: row.lineNumber, ...result.error })
    }
  })
  yield* scaleProgress(parseJob, 0, 0.8)

  const duplicates = yield* scaleProgress(findDuplicateRows(log.sessions, parsedRows), 0.8, 1)
  skippedRows.duplicate = [...duplicates]
    .map(([{ lineNumber }, code]) => ({ lineNumber, code, cellText: '' }))
    .sort((first, second) => first.lineNumber - second.lineNumber)
  return { ...summarizeRows(parsedRows.filter(row => !duplicates.has(row))), skippedRows }
}

export function applyImport(log: Log, { sessions, dayTags }: ImportPreview): Log {
  return { ...changeSessions(log, { added: sessions }), dayTags: mergeDayTags(log.dayTags, dayTags) }
}
