import fc from 'fast-check'

import { createCsvFile, createExportPreview } from '@/domain/csv/csv-export'
import { createLog } from '@/domain/log/log'
import { moveBag } from '@/domain/stash/bag-lifecycle'
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time'
import { completeJob } from '@dev/complete-job'
import { buildBag, buildFeed, buildRunningDraft, buildSession, NOW_MS, unwrapResult } from '@test/support/builders'
import { parseCsvRows } from '@test/support/file-contents'
import { userTextArbitrary } from '@test/support/log-arbitraries'

import type { ExportRequest } from '@/domain/csv/csv-request'
import type { LogContent } from '@/domain/log/log'

const DEFAULT_REQUEST: ExportRequest = { dataset: 'pumps', range: null, unit: 'ml' }
const CONTEXT = { nowMs: NOW_MS, decimalSeparator: '.' }

function exportFile(content: LogContent, request: Partial<ExportRequest> = {}, decimalSeparator = '.') {
  return completeJob(createCsvFile(createLog(content), { ...DEFAULT_REQUEST, ...request }, { ...CONTEXT, decimalSeparator }))
}

function exportRows(content: LogContent, request: Partial<ExportRequest> = {}) {
  return parseCsvRows(exportFile(content, request).text)
}

describe('pump export', () => {
  it('writes a byte-order mark, the header and one CRLF-terminated row for each session', () => {
    const session = buildSession({ startedAt: Date.parse('2027-01-14T03:10-05:00'), leftMl: 85, rightMl: 80, destination: 'pitcher' })

    const file = exportFile({ sessions: [session], dayTags: [{ date: '2027-01-14', tags: ['little sleep', 'sick'] }] })

    expect(file).toEqual({
      name: 'milkwell-pumps-2027-01-14.csv',
      mimeType: 'text/csv',
      text: '\uFEFFDay,Start,End,Duration (min),Side,Left (ml),Right (ml),Total (ml),Destination,Tags,Note,Time zone\r\n'
        + '2027-01-14,2027-01-14 03:10,2027-01-14 03:30,20,both,85,80,165,pitcher,"little sleep, sick",,UTC-05:00\r\n',
    })
  })

  it('uses semicolons and decimal commas where the phone uses a decimal comma', () => {
    const { text } = exportFile({ sessions: [buildSession({ leftMl: 73.93, rightMl: 66.54 })] }, { unit: 'oz' }, ',')

    expect(parseCsvRows(text, ';')).toMatchObject([{ 'Left (oz)': '2,5', 'Right (oz)': '2,25', 'Total (oz)': '4,75' }])
  })

  it('writes no thousands separator', () => {
    expect(exportRows({ sessions: [buildSession({ leftMl: 500, rightMl: 500 })] })).toMatchObject([{ 'Total (ml)': '1000' }])
  })

  it('leaves unknown sides, end, duration and destination empty', () => {
    const session = buildSession({ leftMl: 0, rightMl: 0, combinedMl: 150, endedAt: null, destination: null })

    expect(exportRows({ sessions: [session] })).toMatchObject([
      { 'End': '', 'Duration (min)': '', 'Left (ml)': '', 'Right (ml)': '', 'Total (ml)': '150', 'Destination': '' },
    ])
  })

  it('excludes paused time from the duration', () => {
    const session = buildSession({ startedAt: NOW_MS - 25 * MINUTE_MS, endedAt: NOW_MS, pausedMs: 5 * MINUTE_MS })

    expect(exportRows({ sessions: [session] })).toMatchObject([{ 'Duration (min)': '20' }])
  })

  it('omits the running session', () => {
    expect(exportRows({ sessions: [buildSession()], sessionDraft: buildRunningDraft() })).toHaveLength(1)
  })

  it('orders the rows oldest first across months', () => {
    const sessions = [0, 70, 35].map(ageDays => buildSession({ startedAt: NOW_MS - ageDays * DAY_MS }))

    expect(exportRows({ sessions }).map(row => row.Day)).toEqual(['2026-11-05', '2026-12-10', '2027-01-14'])
  })

  it.each([
    ['2026-06-10T21:00-07:00', -420, '2026-06-10 21:00', 'UTC-07:00'],
    ['2026-06-10T00:15+05:45', 345, '2026-06-10 00:15', 'UTC+05:45'],
    ['2026-12-31T23:50-03:30', -210, '2026-12-31 23:50', 'UTC-03:30'],
    ['2026-06-10T12:00Z', 0, '2026-06-10 12:00', 'UTC+00:00'],
  ])('keeps the day and clock time of a session at %s', (isoTime, utcOffsetMinutes, start, timeZone) => {
    const rows = exportRows({ sessions: [buildSession({ startedAt: Date.parse(isoTime), utcOffsetMinutes })] })

    expect(rows).toMatchObject([{ 'Day': start.slice(0, 10), 'Start': start, 'Time zone': timeZone }])
  })

  it('takes the day and its tags from dayStartHour', () => {
    const rows = exportRows({
      sessions: [buildSession({ startedAt: Date.parse('2027-01-12T00:30-05:00') })],
      dayTags: [{ date: '2027-01-11', tags: ['sick'] }],
      settings: { dayStartHour: 3 },
    })

    expect(rows).toMatchObject([{ Day: '2027-01-11', Start: '2027-01-12 00:30', Tags: 'sick' }])
  })

  it('includes both ends of a range, also when the last day ends in the next UTC month', () => {
    const sessions = ['2026-12-29T23:59', '2026-12-30T00:00', '2026-12-31T23:59', '2027-01-01T00:00']
      .map(localTime => buildSession({ startedAt: Date.parse(`${localTime}-05:00`) }))

    const rows = exportRows({ sessions }, { range: { firstDay: '2026-12-30', lastDay: '2026-12-31' } })

    expect(rows.map(row => row.Start)).toEqual(['2026-12-30 00:00', '2026-12-31 23:59'])
  })
})

describe('user text', () => {
  it.each(['say "hi", twice', 'one\ntwo\r\nthree', '🍼👩🏽‍🍼', 'חלב אם', 'حليب الأم', ' padded ', '\'twas fine', 'a=b'])('keeps the note %j', (note) => {
    expect(exportRows({ sessions: [buildSession({ note })] })).toMatchObject([{ Note: note }])
  })

  it.each(['=1+1', '+1', '-5 ml spilled', '@SUM(A1)', '\t=1', '\r=1', '=1+1\nsecond line', '\'=1'])('escapes the note %j', (note) => {
    expect(exportRows({ sessions: [buildSession({ note })] })).toMatchObject([{ Note: `'${note}` }])
  })

  it('escapes a formula in a tag or a label', () => {
    const content = { bags: [buildBag({ label: '=A1' })], dayTags: [{ date: '2027-01-14', tags: ['+1 pump'] }] }

    expect(exportRows(content, { dataset: 'bags' })).toMatchObject([{ Tags: '\'+1 pump', Label: '\'=A1' }])
  })

  it('quotes a note that holds the delimiter of another region', () => {
    expect(exportFile({ sessions: [buildSession({ note: 'ok;=1+1' })] }).text).toContain(',"ok;=1+1",')
  })

  it('round-trips any note once the escape is removed', () => {
    fc.assert(fc.property(userTextArbitrary, (note) => {
      const [row] = exportRows({ sessions: [buildSession({ note })] })

      expect(row.Note.replace(/^'(?='*[=+\-@\t\r])/, '')).toBe(note)
    }), { seed: 2027 })
  })
})

describe('feed export', () => {
  it('writes one row for each feed', () => {
    const draws = [{ bagId: 'first', volumeMl: 100 }, { bagId: 'second', volumeMl: 50 }]

    const { text } = exportFile({ feeds: [buildFeed({ fedAt: NOW_MS, amountMl: 150, source: 'stash', draws })] }, { dataset: 'feeds' })

    expect(text).toBe('\uFEFFDay,Time,Amount (ml),Source,Bags used,Tags,Time zone\r\n2027-01-14,2027-01-14 14:40,150,stash,2,,UTC-05:00\r\n')
  })
})

describe('bag export', () => {
  it('writes one row for each bag', () => {
    const frozenBag = buildBag({ pumpedAt: NOW_MS - 10 * DAY_MS, location: 'freezer', remainingMl: 40, label: 'Dairy-free' })

    const { text } = exportFile({ bags: [unwrapResult(moveBag(frozenBag, 'fridge', NOW_MS - HOUR_MS))] }, { dataset: 'bags' })

    expect(text).toBe('\uFEFFDay,Pumped,Volume (ml),Remaining (ml),Location,State,Thawed,Expires,Tags,Label,Time zone\r\n'
      + '2027-01-04,2027-01-04 14:40,100,40,fridge,active,2027-01-14 13:40,2027-01-15 13:40,,"Dairy-free",UTC-05:00\r\n')
  })

  it('lists bags in every state by pump time, and derives the expired state', () => {
    const bags = [
      buildBag({ pumpedAt: NOW_MS - 7 * DAY_MS, state: 'used' }),
      buildBag({ pumpedAt: NOW_MS - 6 * DAY_MS }),
      buildBag({ pumpedAt: NOW_MS - 5 * DAY_MS, state: 'discarded' }),
      buildBag({ pumpedAt: NOW_MS - DAY_MS, state: 'packed' }),
    ]

    expect(exportRows({ bags }, { dataset: 'bags' }).map(row => row.State)).toEqual(['used', 'expired', 'discarded', 'packed'])
  })
})

describe('createExportPreview', () => {
  const sessions = [0, 1, 2, 3, 40, 41].map(ageDays => buildSession({ startedAt: NOW_MS - ageDays * DAY_MS, leftMl: ageDays }))

  it('counts every row and reports the days that they cover', () => {
    const preview = completeJob(createExportPreview(createLog({ sessions }), DEFAULT_REQUEST, CONTEXT))

    expect(preview).toMatchObject({ rowCount: 6, coveredRange: { firstDay: '2026-12-04', lastDay: '2027-01-14' } })
  })

  it('holds the last four rows of the file', () => {
    const preview = completeJob(createExportPreview(createLog({ sessions }), DEFAULT_REQUEST, CONTEXT))

    expect(preview.rows.map(row => row.cells)).toEqual(exportRows({ sessions }).slice(-4).map(Object.values))
  })

  it('returns null when the range has no row', () => {
    const request = { ...DEFAULT_REQUEST, range: { firstDay: '2026-12-10', lastDay: '2027-01-05' } }

    expect(completeJob(createExportPreview(createLog({ sessions }), request, CONTEXT))).toBeNull()
  })
})
