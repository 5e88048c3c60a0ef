import { BACKUP_FORMAT_NAME } from '@/domain/backup/backup-format'
import { scaleProgress } from '@/domain/job'
import { createFailure, createSuccess } from '@/domain/result'

import { inferConventions } from './conventions'
import { parseCsv } from './csv-rows'
import { findHeader } from './header'
import { createImportRow, isPumpRow } from './import-row'
import { visitRows } from './visit-rows'

import type { Conventions } from './conventions'
import type { Header, HeaderError } from './header'
import type { ImportRow } from './import-row'
import type { Job } from '@/domain/job'
import type { Result } from '@/domain/result'
import type { TextFile } from '@/domain/text-file'

export const MAX_IMPORT_MEGABYTES = 20
export const MAX_IMPORT_BYTE_COUNT = MAX_IMPORT_MEGABYTES * 1024 * 1024

export interface ImportFile {
  name: string
  header: Header
  rows: ImportRow[]
  conventions: Conventions
}

export interface ImportFileError extends Omit<HeaderError, 'code'> {
  code:
    | HeaderError['code'] | 'empty_file' | 'zip_file' | 'workbook' | 'not_text' | 'backup_file'
    | 'unbalanced_quote' | 'no_rows' | 'no_pump_type'
  lineNumber?: number
}

/** Names the cause for a text in which `findHeader` finds no header. */
function explainMissingHeader(text: string): ImportFileError['code'] {
  if (text.trim() === '') {
    return 'empty_file'
  }
  if (text.includes('\0') || text.includes('\uFFFD')) {
    return 'not_text'
  }
  return text.includes(`"${BACKUP_FORMAT_NAME}"`) ? 'backup_file' : 'no_header'
}

/** Identifies the source of `file` and splits it into rows, whose cells are still text. */
export function* readImportFile(file: TextFile): Job<Result<ImportFile, ImportFileError>> {
  if (/\.zip$/i.test(file.name)) {
    return createFailure({ code: 'zip_file' })
  }
  if (/\.(?:xls[xmb]?|ods|numbers)$/i.test(file.name)) {
    return createFailure({ code: 'workbook' })
  }
  const headerResult = findHeader(file.text)
  if (!headerResult.ok) {
    return headerResult.error.code === 'no_header' ? createFailure({ code: explainMissingHeader(file.text) }) : headerResult
  }
  const header = headerResult.value
  const csv = parseCsv(file.text, header.delimiter)
  if (csv.malformedLineNumber !== null) {
    return createFailure({ code: 'unbalanced_quote', lineNumber: csv.malformedLineNumber })
  }

  const dataRows = csv.rows.filter(row => row.lineNumber > header.lineNumber)
  const rows: ImportRow[] = []
  yield* scaleProgress(visitRows(dataRows, row => rows.push(createImportRow(row, header, rows.at(-1)))), 0.3, 0.5)
  if (!rows.some(row => isPumpRow(row, header))) {
    return createFailure({ code: rows.length === 0 ? 'no_rows' : 'no_pump_type', columnTitle: header.columns.get('type')?.title })
  }
  const conventions = yield* scaleProgress(inferConventions(rows, header), 0.5, 1)
  return createSuccess({ name: file.name, header, rows, conventions })
}
