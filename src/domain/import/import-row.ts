import { createFailure } from '@/domain/result'

import { normalizeKeyword } from './keywords'

import type { CsvRow } from './csv-rows'
import type { DateOrder } from './dates'
import type { Header } from './header'
import type { Field } from './import-sources'
import type { RuleContext } from '@/domain/log/log'
import type { Failure } from '@/domain/result'
import type { Unit } from '@/domain/volume'

export interface ImportRow {
  lineNumber: number
  /** Has no entry for a blank cell. */
  cells: Partial<Record<Field, string>>
  /** The nearest `date` cell above, for sheets that state each date once. */
  precedingDate?: string
  /** An unquoted delimiter has shifted cells beyond the last column. */
  hasExtraCells: boolean
}

/** The inputs of the row parser that are the same for every row. */
export interface RowContext extends Pick<RuleContext, 'nowMs' | 'createId'> {
  header: Header
  dateOrder: DateOrder | null
  usesMeridiem: boolean
  /** The unit of the amounts for which the file states none. */
  defaultUnit: Unit | null
  dayStartHour: number
}

export interface SkipReason {
  code:
    | 'other_activity' | 'duplicate' | 'same_start' | 'extra_cells'
    | 'missing_date' | 'missing_time' | 'missing_meridiem' | 'invalid_date' | 'invalid_start' | 'invalid_time_zone'
    | 'too_far_ahead' | 'too_far_back'
    | 'missing_amount' | 'invalid_amount' | 'amount_too_large' | 'total_mismatch'
    | 'note_too_long' | 'tag_too_long'
  /** The offending cell, or an empty string if the reason concerns the whole row. */
  cellText: string
}

/** What the user is told about a row that is imported nevertheless. */
export const ROW_WARNINGS = ['inherited_date', 'invalid_duration', 'different_day', 'undecoded_text'] as const
export type RowWarning = typeof ROW_WARNINGS[number]

const BLANK_CELL_TEXTS = new Set(['', '-', '–', '—'])

export function createRowFailure(code: SkipReason['code'], cellText = ''): Failure<SkipReason> {
  return createFailure({ code, cellText })
}

export function createImportRow(csvRow: CsvRow, header: Header, previousRow?: ImportRow): ImportRow {
  const cells: ImportRow['cells'] = {}
  header.columns.forEach(({ index }, field) => {
    const cellText = field === 'note' ? csvRow.cells[index] : csvRow.cells[index]?.trim()
    if (!BLANK_CELL_TEXTS.has(cellText ?? '')) {
      cells[field] = cellText
    }
  })
  return {
    lineNumber: csvRow.lineNumber,
    cells,
    precedingDate: previousRow?.cells.date ?? previousRow?.precedingDate,
    hasExtraCells: csvRow.cells.slice(header.columnCount).some(cellText => cellText.trim() !== ''),
  }
}

/** In a file without a type column, every row is a pump. */
export function isPumpRow({ cells }: ImportRow, header: Header): boolean {
  return !header.columns.has('type') || /^(?:power )?pump(?:ing)?$/.test(normalizeKeyword(cells.type ?? ''))
}
