import Papa from 'papaparse'

import { convertFromMl } from '@/domain/volume'

import type { Unit } from '@/domain/volume'

export interface CsvColumn {
  name: string
  /** An `amount` is a volume in ml, and `text` is typed by the user. Other values are written as they are. */
  type?: 'amount' | 'text'
}

/** Null is an empty cell. */
export type CellValue = string | number | null

export interface CsvFormat {
  columns: readonly CsvColumn[]
  unit: Unit
  decimalSeparator: string
}

const LINE_BREAK = '\r\n'

// papaparse's default pattern misses text with several lines. Leading apostrophes match too, so that
// removing one apostrophe from a matching cell always gives the typed text.
const FORMULA_PATTERN = /^'*[=+\-@\t\r]/

/** Returns the typed text of a cell that `serializeRows` may have escaped. */
export function unescapeFormula(cellText: string): string {
  return cellText.startsWith('\'') && FORMULA_PATTERN.test(cellText) ? cellText.slice(1) : cellText
}

function formatAmount(volumeMl: number, { unit, decimalSeparator }: CsvFormat): string {
  return String(Number(convertFromMl(volumeMl, unit).toFixed(2))).replace('.', decimalSeparator)
}

export function formatCells(values: readonly CellValue[], format: CsvFormat): string[] {
  return values.map((value, index) =>
    typeof value === 'number' && format.columns[index]?.type === 'amount' ? formatAmount(value, format) : String(value ?? ''))
}

function getDelimiter({ decimalSeparator }: CsvFormat): string {
  return decimalSeparator === ',' ? ';' : ','
}

/** Returns one terminated line for each row. */
export function serializeRows(rows: string[][], format: CsvFormat): string {
  if (rows.length === 0) {
    return ''
  }
  return Papa.unparse(rows, {
    delimiter: getDelimiter(format),
    newline: LINE_BREAK,
    escapeFormulae: FORMULA_PATTERN,
    // A spreadsheet can split on several delimiters at once, which would start a new cell inside unquoted text.
    quotes: (cell: string, index: number) => cell !== '' && format.columns[index]?.type === 'text',
  }) + LINE_BREAK
}

/** Returns the byte-order mark, without which Excel does not read UTF-8, and the header line. */
export function serializeHeader(format: CsvFormat): string {
  const headers = format.columns.map(({ name, type }) => type === 'amount' ? `${name} (${format.unit})` : name)
  return Papa.BYTE_ORDER_MARK + headers.join(getDelimiter(format)) + LINE_BREAK
}
