import { unescapeFormula } from '@/domain/csv/csv-writer'
import { getSessionDay } from '@/domain/log/queries'
import { isNoteTooLong } from '@/domain/pump/session-form'
import { findSessionTimeError } from '@/domain/pump/session-time'
import { MAX_TAG_LENGTH } from '@/domain/records/day-tag'
import { createSuccess } from '@/domain/result'
import { normalizeTag } from '@/domain/tags/day-tags'
import { getDayKey } from '@/domain/time'

import { parseDate } from './dates'
import { createRowFailure, isPumpRow } from './import-row'
import { parseRowAmounts } from './row-amounts'
import { parseRowEnd, parseRowStart, UNKNOWN_END } from './row-times'
import { splitTimestamp } from './timestamps'

import type { ImportRow, RowContext, RowWarning, SkipReason } from './import-row'
import type { DayTag } from '@/domain/records/day-tag'
import type { Session } from '@/domain/records/session'
import type { Result } from '@/domain/result'
import type { DayKey } from '@/domain/time'

export interface ParsedRow {
  lineNumber: number
  session: Session
  /** The day that the session counts towards in this log. */
  day: DayKey
  dayTag: DayTag
  warnings: Record<RowWarning, boolean>
}

function parseRowText({ cells }: ImportRow): Result<{ note: string, tags: string[] }, SkipReason> {
  const note = unescapeFormula(cells.note ?? '')
  const tags = cells.tags ? unescapeFormula(cells.tags).split(',').map(normalizeTag).filter(Boolean) : []
  const longTag = tags.find(tag => tag.length > MAX_TAG_LENGTH)
  if (longTag) {
    return createRowFailure('tag_too_long', longTag)
  }
  return isNoteTooLong(note) ? createRowFailure('note_too_long') : createSuccess({ note, tags })
}

function parseStatedDay({ cells }: ImportRow, { dateOrder }: RowContext): DayKey | null {
  const dateMs = cells.day ? parseDate(splitTimestamp(cells.day).dateText, dateOrder) : null
  return dateMs === null ? null : getDayKey(dateMs, 0, 0)
}

function parsePumpRow(row: ImportRow, context: RowContext): Result<ParsedRow, SkipReason> {
  const start = parseRowStart(row, context)
  if (!start.ok) {
    return start
  }
  const { startedAt, utcOffsetMinutes, isDateInherited } = start.value
  const timeError = findSessionTimeError({ startedAt, endedAt: null }, context.nowMs)
  if (timeError === 'too_far_ahead' || timeError === 'too_far_back') {
    return createRowFailure(timeError)
  }
  const amounts = parseRowAmounts(row, context)
  if (!amounts.ok) {
    return amounts
  }
  const text = parseRowText(row)
  if (!text.ok) {
    return text
  }

  const { note, tags } = text.value
  const end = parseRowEnd(row, start.value, context)
  const session: Session = {
    id: context.createId(),
    startedAt,
    ...end ?? UNKNOWN_END,
    utcOffsetMinutes,
    ...amounts.value,
    goalMin: null,
    // With any other destination, editing the session would store its milk.
    destination: null,
    note,
    updatedAt: context.nowMs,
  }
  const day = getSessionDay(session, context.dayStartHour)
  const statedDay = parseStatedDay(row, context) ?? day
  const warnings = {
    inherited_date: isDateInherited,
    invalid_duration: end === null,
    different_day: statedDay !== day,
    undecoded_text: [note, ...tags].some(value => value.includes('\uFFFD')),
  }
  return createSuccess({ lineNumber: row.lineNumber, session, day, dayTag: { date: statedDay, tags }, warnings })
}

/** Converts a row of any source to a session, or returns the reason to skip it. */
export function parseRow(row: ImportRow, context: RowContext): Result<ParsedRow, SkipReason> {
  if (!isPumpRow(row, context.header)) {
    return createRowFailure('other_activity', row.cells.type)
  }
  return row.hasExtraCells ? createRowFailure('extra_cells') : parsePumpRow(row, context)
}
