import Papa from 'papaparse'

import { getSessionDurationMs } from '@/domain/records/session'
import { MINUTE_MS } from '@/domain/time'
import { unwrapResult } from '@test/support/builders'
import { previewImport, readCsvText, readImportFixture } from '@test/support/import'

const answers = { unit: 'oz' }

// Start, UTC offset in hours, minutes, side, leftMl, rightMl, combinedMl, note.
const EXPECTED_SESSIONS = {
  'milkwell': [
    ['2026-12-02T21:00', -8, 20, 'both', 85, 80.5, null, '-10 ml spilled'],
    ['2026-12-23T23:50', -5, 20, 'left', 66.54, 0, null, 'Slow, "then fine"\nWarm compress 🍼'],
    ['2027-01-13T00:00', -5, null, 'both', 0, 0, 140, ''],
    ['2027-01-14T03:10', 5.75, 18, 'both', 70, 75, null, ''],
  ],
  'huckleberry': [
    ['2026-12-02T04:15', -5, null, 'both', 90, 75, null, ''],
    ['2027-01-05T11:30', -5, 15, 'right', 0, 55, null, ''],
    ['2027-01-13T16:45', -5, null, 'both', 0, 0, 130, ''],
    ['2027-01-13T22:10', -5, 20, 'both', 103.51, 88.72, null, 'Late, but easy'],
  ],
  'baby-tracker': [
    ['2026-12-02T04:15', -5, 15, 'both', 88.72, 73.93, null, ''],
    ['2026-12-23T00:05', -5, 22, 'both', 59.15, 66.54, null, 'New flange, 21 mm'],
    ['2027-01-05T12:40', -5, null, 'both', 0, 0, 118.29, ''],
    ['2027-01-13T21:30', -5, 12, 'left', 44.36, 0, null, ''],
  ],
  'nara-baby': [
    ['2026-12-02T04:15', -5, 20.5, 'both', 90, 75, null, 'First of the day'],
    ['2026-12-23T22:30', -8, 15, 'both', 73.93, 59.15, null, ''],
    ['2027-01-13T16:45', -5, null, 'both', 0, 0, 130, ''],
  ],
  'baby-buddy': [
    ['2026-12-02T04:15', -5, 20, 'both', 0, 0, 162.65, ''],
    ['2026-12-23T16:10', -5, 18.5, 'both', 0, 0, 141.95, 'At the office'],
    ['2027-01-13T21:00', -5, null, 'both', 0, 0, 88.72, ''],
  ],
  'spreadsheet': [
    ['2026-12-02T04:15', -5, null, 'both', 90, 75.5, null, ''],
    ['2026-12-02T16:30', -5, null, 'both', 60, 55, null, 'Rushed, at work'],
    ['2026-12-23T12:00', -5, null, 'right', 0, 70, null, 'Right only'],
    ['2027-01-13T21:05', -5, null, 'both', 82.5, 80, null, ''],
  ],
}

const FILE_VARIANTS = {
  'semicolons and decimal commas': rows =>
    Papa.unparse(rows.map(cells => cells.map(cell => cell.replace(/(\d)\.(\d)/, '$1,$2'))), { delimiter: ';' }),
  'tabs': rows => Papa.unparse(rows, { delimiter: '\t' }),
  'a space before each quoted cell': rows => Papa.unparse(rows, { delimiter: ', ', quotes: true }),
  'upper-case column names': ([header, ...rows]) => Papa.unparse([header.map(name => `${name.toUpperCase()} `), ...rows]),
  'reversed columns': rows => Papa.unparse(rows.map(cells => rows[0].map((_, index) => cells[index]).reverse())),
  'a title above the header': rows => `Pumps; left, right\r\n\r\n${Papa.unparse(rows)}`,
  'empty rows': rows => Papa.unparse(rows.flatMap(cells => [cells, [' '], ['', '', '']])),
  'mixed line endings': rows => rows.map((cells, index) => Papa.unparse([cells]) + ['\n', '\r\n', '\r'][index % 3]).join(''),
  'dotted dates': rows => Papa.unparse(rows).replace(/(\d{4})-(\d\d)-(\d\d)/g, '$3.$2.$1'),
}

function listSessionValues(text: string) {
  return previewImport(text, { answers }).sessions.map(session => [
    new Date(session.startedAt + session.utcOffsetMinutes * MINUTE_MS).toISOString().slice(0, 16),
    session.utcOffsetMinutes / 60,
    session.endedAt && getSessionDurationMs(session) / MINUTE_MS,
    session.side,
    session.leftMl,
    session.rightMl,
    session.combinedMl,
    session.note,
  ])
}

describe.each(Object.entries(EXPECTED_SESSIONS))('%s.csv', (fixtureName, expectedSessions) => {
  const text = readImportFixture(fixtureName)

  it('is attributed to its source', () => {
    expect(unwrapResult(readCsvText(text)).header.source.id).toBe(fixtureName.replace('-', '_'))
  })

  it('gives its pumps', () => {
    expect(listSessionValues(text)).toEqual(expectedSessions)
  })

  it.each(Object.entries(FILE_VARIANTS))('gives the same pumps with %s', (_name, serializeRows) => {
    expect(listSessionValues(serializeRows(Papa.parse(text, { delimiter: ',' }).data))).toEqual(expectedSessions)
  })
})

describe('after a spreadsheet has saved the file again', () => {
  it('reads a Huckleberry duration that became a time of day', () => {
    const text = readImportFixture('huckleberry').replace(/,00:(\d\d),/g, ',12:$1:00 AM,')

    expect(listSessionValues(text)).toEqual(EXPECTED_SESSIONS.huckleberry)
  })

  it('reads Milkwell times that have seconds', () => {
    const text = readImportFixture('milkwell').replace(/( \d\d:\d\d),/g, '$1:00,')

    expect(listSessionValues(text)).toEqual(EXPECTED_SESSIONS.milkwell)
  })

  it.each(['"1,230"', '1.230', '1\u00A0230'])('reads the Nara Baby duration %s as 1230 seconds', (cellText) => {
    const text = readImportFixture('nara-baby').replace(',1230,', `,${cellText},`)

    expect(listSessionValues(text)).toEqual(EXPECTED_SESSIONS['nara-baby'])
  })

  it('ignores a Nara Baby epoch that has lost its digits', () => {
    const text = readImportFixture('nara-baby').replace(/\d{13}/g, epoch => Number(epoch).toExponential(5).toUpperCase())

    expect(previewImport(text).sessions[0].startedAt).toBe(Date.parse('2026-12-02T04:15:20-05:00'))
  })
})

describe('tags', () => {
  it('gives Baby Buddy tags to the day of their pump, in the spelling of a known tag', () => {
    const { dayTags } = previewImport(readImportFixture('baby-buddy'), { answers })

    expect(dayTags).toEqual([{ date: '2026-12-23', tags: ['work', 'new pump'] }])
  })
})
