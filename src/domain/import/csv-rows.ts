import Papa from 'papaparse'

export interface CsvRow {
  /** The line of the file on which the row starts, counted from 1. */
  lineNumber: number
  cells: string[]
}

interface CsvContent {
  /** Every row that is not blank. */
  rows: CsvRow[]
  /** The first row with an unbalanced quote. Its cell can contain any number of the rows after it. */
  malformedLineNumber: number | null
}

// More than a note can hold. Unbounded repetition overflows the stack of the regular expression engine.
const MAX_QUOTE_PAIR_COUNT = 5000

/**
 * papaparse accepts one kind of line ending in a file, and a quote only as a cell's first character.
 * Outside quoted cells, this converts every line ending to LF and removes the spaces before a cell.
 */
function normalizeWhitespace(text: string, delimiter: string): string {
  const pattern = new RegExp(`\\r\\n?|(^|${delimiter})(?: *((?:"[^"]*"){1,${MAX_QUOTE_PAIR_COUNT}})| +)`, 'gm')
  return text.replace(pattern, (_match, prefix?: string, quotedCell = '') => prefix === undefined ? '\n' : prefix + quotedCell)
}

export function parseCsv(text: string, delimiter: string): CsvContent {
  const { data, errors } = Papa.parse<string[]>(normalizeWhitespace(text, delimiter), { delimiter, newline: '\n' })
  const content: CsvContent = { rows: [], malformedLineNumber: null }
  let lineNumber = 1

  data.forEach((cells, index) => {
    const rowText = cells.join(' ')
    if (rowText.trim() !== '') {
      content.rows.push({ lineNumber, cells })
    }
    if (index === errors[0]?.row) {
      content.malformedLineNumber = lineNumber
    }
    lineNumber += 1 + (rowText.match(/\r\n?|\n/g)?.length ?? 0)
  })
  return content
}
