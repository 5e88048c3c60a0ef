import Papa from 'papaparse'

import { getSessionDurationMs } from '@/domain/records/session'
import { MINUTE_MS } from '@/domain/time'
import { previewImport } from '@test/support/import'

/** Previews a sheet with one row for each set of overrides. The first row determines the columns. */
function previewRows(...rowOverrides: Record<string, string>[]) {
  const rows = rowOverrides.map(overrides => ({ 'Date': '2026-09-23', 'Time': '16:15', 'Total (ml)': '100', ...overrides }))
  return previewImport(Papa.unparse(rows))
}

function parseSession(overrides: Record<string, string>) {
  return previewRows(overrides).sessions[0]
}

describe('start', () => {
  it.each([
    '2026/9/23',
    '23/09/2026',
    '9/23/26',
    '23.09.26',
    '23. 9. 2026',
    '23 Sep 2026',
    '23-SEPT-26',
    'Wed, September 23rd, 2026',
    '2026-09-23 00:00:00',
    '46288',
  ])('reads the date %s', (dateText) => {
    expect(parseSession({ Date: dateText }).startedAt).toBe(Date.parse('2026-09-23T16:15:00-04:00'))
  })

  it.each([
    ['4:15', '04:15:00'],
    ['16:15:30', '16:15:30'],
    ['16.15', '16:15:00'],
    ['16h15', '16:15:00'],
    ['4:15\u202Fp.m.', '16:15:00'],
    ['4pm', '16:00:00'],
    ['12:05 AM', '00:05:00'],
    ['12:05 PM', '12:05:00'],
    ['0.6770833333', '16:15:00'],
    ['46288,6770833333', '16:15:00'],
    ['46288', '00:00:00'],
    ['Sep 23, 2026 at 4:15 PM', '16:15:00'],
    ['2026-09-23T20:15:00.000Z', '16:15:00'],
  ])('reads the time %s as %s', (timeText, expectedTime) => {
    const startedAt = Date.parse(`2026-09-23T${expectedTime}-04:00`)

    expect(parseSession({ Time: timeText })).toMatchObject({ startedAt, utcOffsetMinutes: -240 })
  })

  it('uses the offset that applies after a clock change on the same day', () => {
    expect(parseSession({ Date: '2026-11-01' }).startedAt).toBe(Date.parse('2026-11-01T16:15:00-05:00'))
  })

  it('takes a blank date from the row above, with a warning', () => {
    const { sessions, warnings } = previewRows({}, { Date: '', Time: '19:00' })

    expect(sessions[1].startedAt).toBe(Date.parse('2026-09-23T19:00:00-04:00'))
    expect(warnings).toEqual([{ code: 'inherited_date', lineNumbers: [3] }])
  })

  it('skips a time without AM or PM in a 12-hour file', () => {
    const { skippedRows } = previewRows({ Time: '1:00 PM' }, { Time: '4:15' }, { Time: '19:00' }, { Time: '11:40:00' })

    expect(skippedRows.invalid).toEqual([{ lineNumber: 3, code: 'missing_meridiem', cellText: '4:15' }])
  })

  it.each(['2026-09-23', '46288'])('invents no time for the daily total of %s', (dateText) => {
    expect(previewImport(`Date,Total (ml)\n${dateText},700`).skippedRows.invalid).toMatchObject([{ code: 'missing_time' }])
  })
})

describe('duration', () => {
  it.each([
    [{ Duration: '20' }, 20],
    [{ Duration: '17,5 min' }, 17.5],
    [{ Duration: '1:05' }, 65],
    [{ Duration: '25:30' }, 25.5],
    [{ End: '16:35' }, 20],
    [{ End: '16:45', Duration: '20' }, 20],
    [{ Time: '23:50', End: '00:10' }, 20],
    [{ Date: '2026-11-01', Time: '01:50', End: '01:10' }, 20],
  ])('reads %j as %d minutes', (cells, expectedMinutes) => {
    expect(getSessionDurationMs(parseSession(cells))).toBe(expectedMinutes * MINUTE_MS)
  })

  it.each([{}, { Duration: '0' }, { End: '16:15' }])('stays unknown for %j', (cells) => {
    expect(previewRows(cells)).toMatchObject({ sessions: [{ endedAt: null }], warnings: [] })
  })

  it.each([
    { Duration: '-20' },
    { Duration: '1 hour' },
    { Duration: '2000' },
    { End: '15:00' },
    { End: '2026-09-25 16:35' },
  ])('stays unknown for %j, with a warning', (cells) => {
    expect(previewRows(cells)).toMatchObject({ sessions: [{ endedAt: null }], warnings: [{ code: 'invalid_duration' }] })
  })
})

describe('amounts', () => {
  it.each([
    ['60', '40', '', { side: 'both', leftMl: 60, rightMl: 40, combinedMl: null }],
    ['60', '40', '101', { side: 'both', leftMl: 60, rightMl: 40, combinedMl: null }],
    ['60', '-', '60', { side: 'left', leftMl: 60, rightMl: 0, combinedMl: null }],
    ['', '2,5 fl. oz', '', { side: 'right', leftMl: 0, rightMl: 73.93, combinedMl: null }],
    ['0', '0', '0', { side: 'both', leftMl: 0, rightMl: 0, combinedMl: null }],
    ['0', '0', '100', { leftMl: 0, rightMl: 0, combinedMl: 100 }],
    ['', '', '9.05E+01', { leftMl: 0, rightMl: 0, combinedMl: 90.5 }],
    ['16.91 oz', '', '', { leftMl: 500 }],
  ])('reads left "%s", right "%s" and total "%s"', (left, right, total, expectedAmounts) => {
    expect(parseSession({ 'Left (ml)': left, 'Right (ml)': right, 'Total (ml)': total })).toMatchObject(expectedAmounts)
  })

  it('gives a total to the side that the row names', () => {
    expect(parseSession({ Side: 'R' })).toMatchObject({ side: 'right', leftMl: 0, rightMl: 100, combinedMl: null })
  })

  it('prefers an amount column to a running total', () => {
    expect(parseSession({ 'Amount (ml)': '80', 'Total (ml)': '640' }).combinedMl).toBe(80)
  })
})

describe('notes', () => {
  it('keeps an apostrophe that escapes no formula', () => {
    expect(parseSession({ Note: '\'til empty' }).note).toBe('\'til empty')
  })

  it('warns about a replacement character', () => {
    expect(previewRows({ Note: 'm\uFFFDde' }).warnings).toEqual([{ code: 'undecoded_text', lineNumbers: [2] }])
  })
})

describe('skipped rows', () => {
  it.each([
    ['missing_date', { Date: '' }],
    ['missing_time', { Time: '' }],
    ['invalid_date', { Date: '2026-02-30' }],
    ['invalid_date', { Date: '23 Okt 2026' }],
    ['invalid_date', { Date: '9/23' }],
    ['invalid_start', { Time: '24:15' }],
    ['invalid_start', { Time: '16:15 AM' }],
    ['invalid_start', { Time: '0.25' }],
    ['invalid_start', { Time: '04:15-04:35' }],
    ['invalid_time_zone', { Time: '2026-09-23 16:15+25:00' }],
    ['too_far_ahead', { Date: '2027-09-23' }],
    ['too_far_back', { Date: '1926-09-23' }],
    ['missing_amount', { 'Total (ml)': '' }],
    ['invalid_amount', { 'Total (ml)': '-5' }],
    ['invalid_amount', { 'Total (ml)': '#DIV/0!' }],
    ['invalid_amount', { 'Total (ml)': '90 g' }],
    ['invalid_amount', { 'Total (ml)': '2 1/2 oz' }],
    ['invalid_amount', { 'Total (ml)': '60/40' }],
    ['invalid_amount', { 'Total (ml)': '1,075' }],
    ['amount_too_large', { 'Total (ml)': '1001' }],
    ['total_mismatch', { 'Left (ml)': '60', 'Right (ml)': '' }],
    ['note_too_long', { Note: 'a'.repeat(2001) }],
    ['tag_too_long', { Tags: 'a'.repeat(31) }],
  ])('reports %s for case %#', (code, cells) => {
    expect(previewRows(cells)).toMatchObject({ sessions: [], skippedRows: { invalid: [{ lineNumber: 2, code }] } })
  })

  it('reports extra_cells for unquoted decimal commas between commas', () => {
    const { skippedRows } = previewImport('Date,Time,Left (oz),Right (oz)\n2026-09-23,16:15,2,5,3,5')

    expect(skippedRows.invalid).toMatchObject([{ code: 'extra_cells' }])
  })

  it('reports other_activity for a row of another type', () => {
    const { skippedRows } = previewRows({ Type: 'PUMPING' }, { Type: 'Pumped milk bottle' })

    expect(skippedRows.otherActivity).toEqual([{ lineNumber: 3, code: 'other_activity', cellText: 'Pumped milk bottle' }])
  })
})
