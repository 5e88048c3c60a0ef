import { createLog } from '@/domain/log/log'
import { saveSessionEdit } from '@/domain/pump/edit-session'
import { createSessionForm } from '@/domain/pump/session-form'
import { buildContext, buildSession, unwrapResult } from '@test/support/builders'
import { importText, previewImport, readImportFixture } from '@test/support/import'
import { flattenLog } from '@test/support/installation'

const STARTED_AT = Date.parse('2027-01-13T04:15:42-05:00')

/** Returns a sheet whose rows all start in the minute of `STARTED_AT`. */
function buildSheet(...amountTexts: string[]) {
  return ['Date,Time,Left (ml),Right (ml)', ...amountTexts.map(text => `2027-01-13,04:15,${text}`)].join('\n')
}

describe('createImportPreview', () => {
  it('reports the range and the total', () => {
    const preview = previewImport(readImportFixture('spreadsheet'))

    expect(preview).toMatchObject({ range: { firstDay: '2026-12-02', lastDay: '2027-01-13' }, totalMl: 513 })
  })

  it.each([{}, { unit: 'ml' }, { dateOrder: 'dayFirst' }])('returns null for the incomplete answers %j', (answers) => {
    expect(previewImport('Date,Time,Total\n1/2/26,04:15,4', { answers })).toBeNull()
  })

  it('warns when the file assigns a pump to another day than dayStartHour does', () => {
    const preview = previewImport('Day,Start,Total (ml),Tags,Time zone\n2027-01-12,2027-01-13 02:00,90,sick,UTC-05:00')

    expect(preview).toMatchObject({ dayTags: [{ date: '2027-01-12' }], warnings: [{ code: 'different_day' }] })
  })
})

describe('duplicates', () => {
  it('keeps two equal pumps in one minute on a first import', () => {
    expect(previewImport(buildSheet('60,40', '60,40')).sessions).toHaveLength(2)
  })

  it('adds nothing on a second import', () => {
    const text = buildSheet('60,40', '60,40', '30,')

    expect(previewImport(text, { log: importText(text) }).sessions).toEqual([])
  })

  it('adds nothing on a second import in another time zone', () => {
    const text = readImportFixture('huckleberry')
    const log = importText(text)
    setTimeZone('Asia/Tokyo')

    expect(previewImport(text, { log }).sessions).toEqual([])
  })

  it('matches a stored pump to the row with its amount, and adds the other row', () => {
    const log = createLog({ sessions: [buildSession({ startedAt: STARTED_AT, leftMl: 60, rightMl: 40 })] })

    expect(previewImport(buildSheet('10,20', '60,40'), { log }).sessions).toMatchObject([{ leftMl: 10, rightMl: 20 }])
  })

  it('reports same_start for a pump whose amount was corrected', () => {
    const log = createLog({ sessions: [buildSession({ startedAt: STARTED_AT, leftMl: 90, rightMl: 40 })] })

    expect(previewImport(buildSheet('9,40'), { log }).skippedRows.duplicate).toMatchObject([{ code: 'same_start' }])
  })

  it('adds a right pump in the minute of a stored left pump', () => {
    const log = importText(buildSheet('60,'))

    expect(previewImport(buildSheet(',60'), { log }).sessions).toHaveLength(1)
  })
})

describe('applyImport', () => {
  it('keeps the tags that a day already has', () => {
    const log = createLog({ dayTags: [{ date: '2026-12-02', tags: ['sick', 'grandma visiting'] }] })

    expect(importText(readImportFixture('milkwell'), log).dayTags[0].tags).toEqual(['sick', 'grandma visiting', 'travel'])
  })

  it('creates no milk, even when a pump that was exported as a bag is edited', () => {
    const log = importText(readImportFixture('milkwell'))
    const form = { ...createSessionForm(flattenLog(log).sessions[1], []), leftAmount: 80 }

    const editedLog = unwrapResult(saveSessionEdit(log, form, buildContext()))

    expect(flattenLog(editedLog)).toMatchObject({ bags: [], feeds: [], pitcher: null })
  })
})
