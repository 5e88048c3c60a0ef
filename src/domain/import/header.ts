import { createFailure, createSuccess } from '@/domain/result'

import { parseCsv } from './csv-rows'
import { IMPORT_SOURCES, OTHER_RECORD_SIGNATURES } from './import-sources'
import { extractUnit } from './keywords'

import type { CsvRow } from './csv-rows'
import type { Field, ImportSource } from './import-sources'
import type { Result } from '@/domain/result'
import type { Unit } from '@/domain/volume'

const DELIMITERS = [',', ';', '\t']
const HEADER_SEARCH_LENGTH = 16_000

interface Column {
  index: number
  /** As written in the file. */
  title: string
  name: string
  unit: Unit | null
}

export interface Header {
  source: ImportSource
  delimiter: string
  lineNumber: number
  columnCount: number
  columns: ReadonlyMap<Field, Column>
  ignoredColumnTitles: string[]
}

export interface HeaderError {
  code: 'no_header' | 'other_records' | 'duplicate_column'
  columnTitle?: string
}

function parseColumn(title: string, index: number): Column {
  const { name, unit } = extractUnit(title)
  return { index, title: title.trim(), name: name === '' && unit ? 'amount' : name, unit }
}

function mapColumns(source: ImportSource, fileColumns: Column[]): Header['columns'] {
  return new Map(source.columnNames.flatMap(([field, ...names]) => {
    const [column] = names.flatMap(name => fileColumns.filter(candidate => candidate.name === name))
    return column ? [[field, column] as const] : []
  }))
}

function hasRequiredFields(columns: Header['columns']): boolean {
  return columns.has('start') && (columns.has('total') || (columns.has('left') && columns.has('right')))
}

/** Returns null if `row` is not a header. */
function parseHeader(row: CsvRow, delimiter: string): Result<Header, HeaderError> | null {
  const fileColumns = row.cells.map(parseColumn)
  const hasColumns = (names: string[]): boolean => names.every(name => fileColumns.some(column => column.name === name))
  if (Object.values(OTHER_RECORD_SIGNATURES).some(hasColumns)) {
    return createFailure({ code: 'other_records' })
  }
  const source = IMPORT_SOURCES.find(candidate =>
    hasColumns(candidate.signature) && hasRequiredFields(mapColumns(candidate, fileColumns)))
  if (!source) {
    return null
  }
  const columns = mapColumns(source, fileColumns)
  const usedColumns = [...columns.values()]
  const ignoredColumns = fileColumns.filter(column => column.title !== '' && !usedColumns.includes(column))
  const duplicate = ignoredColumns.find(({ name, unit }) => usedColumns.some(used => used.name === name && used.unit === unit))
  if (duplicate) {
    return createFailure({ code: 'duplicate_column', columnTitle: duplicate.title })
  }
  return createSuccess({
    source,
    delimiter,
    lineNumber: row.lineNumber,
    columnCount: fileColumns.length,
    columns,
    ignoredColumnTitles: ignoredColumns.map(column => column.title),
  })
}

/**
 * Finds the header below any title rows. The delimiter is the one that gives known column names,
 * because title rows and decimal commas mislead papaparse's own detection.
 */
export function findHeader(text: string): Result<Header, HeaderError> {
  for (const delimiter of DELIMITERS) {
    for (const row of parseCsv(text.slice(0, HEADER_SEARCH_LENGTH), delimiter).rows) {
      const header = row.cells.length > 1 && parseHeader(row, delimiter)
      if (header) {
        return header
      }
    }
  }
  return createFailure({ code: 'no_header' })
}
