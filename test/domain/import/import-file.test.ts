import { createCsvFile } from '@/domain/csv/csv-export'
import { createLog } from '@/domain/log/log'
import { completeJob } from '@dev/complete-job'
import { buildBag, buildFeed, NOW_MS, unwrapResult } from '@test/support/builders'
import { buildBackupText } from '@test/support/file-contents'
import { readCsvText } from '@test/support/import'

function readConventions(...lines: string[]) {
  return unwrapResult(readCsvText(lines.join('\n'))).conventions
}

describe('refused files', () => {
  it.each([
    ['empty_file', 'pumps.csv', '\uFEFF \r\n'],
    ['zip_file', 'export.ZIP', 'PK\x03\x04\x14\0'],
    ['workbook', 'pumps.xlsx', 'PK\x03\x04\x14\0'],
    ['not_text', 'workbook.csv', 'PK\x03\x04\x14\0'],
    ['not_text', 'utf-16.csv', '\uFFFD\uFFFDD\0a\0t\0e\0'],
    ['backup_file', 'backup.json', buildBackupText()],
    ['no_header', 'pumps.csv', '2027-01-13,04:15,90,75'],
    ['no_header', 'one-side.csv', 'Date,Time,Left,Other\n2027-01-13,04:15,90,75'],
    ['no_rows', 'pumps.csv', 'Date,Time,Total\n,,\n'],
    ['no_pump_type', 'sleep.csv', 'Type,Start,Start Condition,End Condition\nSleep,2027-01-13 04:15,,'],
    ['duplicate_column', 'pumps.csv', ',,Minutes,,ml,\nDate,Time,Left,Right,Left,Right\n2027-01-13,04:15,15,15,90,75'],
    ['other_records', 'feedings.csv', 'id,child_id,start,end,type,method,amount\n1,1,2027-01-13 04:15:00,,formula,bottle,90'],
    ['other_records', 'formula.csv', 'Baby,Time,Amount (oz.),Note\nJuno,1/13/27 4:15 AM,3,'],
  ])('returns %s for %s', (code, name, text) => {
    expect(readCsvText(text, name)).toMatchObject({ error: { code } })
  })

  it.each(['feeds', 'bags'] as const)('returns other_records for an export of %s', (dataset) => {
    const log = createLog({ feeds: [buildFeed()], bags: [buildBag()] })
    const file = completeJob(createCsvFile(log, { dataset, range: null, unit: 'ml' }, { nowMs: NOW_MS, decimalSeparator: '.' }))

    expect(readCsvText(file.text)).toMatchObject({ error: { code: 'other_records' } })
  })

  it('names the line of a quote that would absorb the following rows', () => {
    const text = 'Date,Time,Total,Note\n\n2027-01-13,04:15,90,"slow\n2027-01-13,08:00,80,'

    expect(readCsvText(text)).toMatchObject({ error: { code: 'unbalanced_quote', lineNumber: 3 } })
  })

  it('returns unbalanced_quote for a cell with millions of quotes', () => {
    expect(readCsvText(`Date,Time,Total\n"${'""'.repeat(9_000_000)}x`)).toMatchObject({ error: { code: 'unbalanced_quote' } })
  })
})

describe('line numbers', () => {
  it.each(['\n', '\r\n', '\r'])('count titles, empty rows and the lines inside a cell, with the line ending %j', (lineEnding) => {
    const lines = ['\uFEFFMy log', '', 'Time,Total,Note', '04:15,90,"one', '', 'three"', ',,', '08:00,80,', '', '12:00,70,']

    const { rows } = unwrapResult(readCsvText(lines.join(lineEnding)))

    expect(rows.map(row => row.lineNumber)).toEqual([4, 8, 10])
  })
})

describe('date order', () => {
  it.each([['13/12/2026', 'dayFirst'], ['12/13/2026', 'monthFirst']])('follows from %s', (dateText, dateOrder) => {
    const conventions = readConventions('Date,Time,ml', '01/02/2026,04:15,90', `${dateText},04:15,90`)

    expect(conventions).toEqual({ dateOrder, usesMeridiem: false })
  })

  it.each([
    ['no date determines it', ['3/4/26']],
    ['two dates contradict each other', ['13/4/26', '4/13/26']],
  ])('is ambiguous when %s', (_name, dateTexts) => {
    const { ambiguousDate } = readConventions('Date,Time,ml', ...['1/2/26', ...dateTexts].map(text => `${text},04:15,90`))

    expect(ambiguousDate).toEqual({ text: '1/2/26', dayFirst: '2026-02-01', monthFirst: '2026-01-02' })
  })

  it('is not ambiguous when both orders give the same date', () => {
    expect(readConventions('Date,Time,ml', '9/9/26,04:15,90').ambiguousDate).toBeUndefined()
  })
})

describe('unit', () => {
  it.each([
    ['Left,Right', '3,2.5', '3'],
    ['Left,Right', '3 oz,2.5', '2.5'],
    ['Left,Right', '0,90', '90'],
    ['Amount (ml/oz)', '4', '4'],
    ['Left (oz),Right oz', '3,2.5', undefined],
    ['Left,Right', '0,90ml', undefined],
    ['Amount,Unit', '4,OZ', undefined],
  ])('under %s, the cells %s have the unitless amount %s', (columnsText, cellsText, expectedAmount) => {
    expect(readConventions(`Time,${columnsText}`, `2027-01-13 04:15,${cellsText}`).unitlessAmount).toBe(expectedAmount)
  })
})
