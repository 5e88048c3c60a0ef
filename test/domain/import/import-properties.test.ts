import fc from 'fast-check'

import { createBackupFile } from '@/domain/backup/create-backup'
import { parseBackup } from '@/domain/backup/parse-backup'
import { createCsvFile } from '@/domain/csv/csv-export'
import { applyImport } from '@/domain/import/import-preview'
import { createLog, EMPTY_LOG } from '@/domain/log/log'
import { getSessionDay } from '@/domain/log/queries'
import { getSessionDurationMs } from '@/domain/records/session'
import { MINUTE_MS } from '@/domain/time'
import { convertFromMl } from '@/domain/volume'
import { completeJob } from '@dev/complete-job'
import { NOW_MS, unwrapResult } from '@test/support/builders'
import { importText, previewImport, readCsvText, readImportFixture } from '@test/support/import'
import { flattenLog } from '@test/support/installation'
import { logArbitrary, timeZoneArbitrary, userTextArbitrary } from '@test/support/log-arbitraries'

describe('an export of any log, in either unit and with either decimal separator', () => {
  const exportArbitrary = fc.tuple(logArbitrary.filter(log => log.sessions.size > 0), fc.constantFrom('.', ','))
    .map(([log, decimalSeparator]) => {
      const request = { dataset: 'pumps', range: null, unit: log.settings.unit }
      return { log, text: completeJob(createCsvFile(log, request, { nowMs: NOW_MS, decimalSeparator })).text }
    })

  /** Returns the log's pumps and their days' tags, at the precision of a file. */
  function listPumpValues(log) {
    const { unit, dayStartHour } = log.settings
    return flattenLog(log).sessions.map(session => ({
      day: getSessionDay(session, dayStartHour),
      startMinute: Math.floor(session.startedAt / MINUTE_MS),
      utcOffsetMinutes: session.utcOffsetMinutes,
      durationMs: getSessionDurationMs(session),
      amounts: [session.leftMl, session.rightMl, session.combinedMl]
        .map(volumeMl => volumeMl && convertFromMl(volumeMl, unit).toFixed(2)),
      note: session.note,
      tags: log.dayTags.find(({ date }) => date === getSessionDay(session, dayStartHour))?.tags,
    }))
  }

  it('gives an empty app in any time zone the same days, amounts, notes and tags', () => {
    fc.assert(fc.property(exportArbitrary, timeZoneArbitrary, ({ log, text }, timeZone) => {
      setTimeZone(timeZone)

      const importedLog = importText(text, createLog({ settings: log.settings }))

      expect(listPumpValues(importedLog)).toEqual(listPumpValues(log))
    }), { seed: 2027 })
  })

  it('adds nothing to the log that it came from', () => {
    fc.assert(fc.property(exportArbitrary, ({ log, text }) => {
      expect(previewImport(text, { log })).toMatchObject({ sessions: [], dayTags: [], skippedRows: { invalid: [] } })
    }), { seed: 2027 })
  })
})

describe('random text', () => {
  const answers = { unit: 'oz', dateOrder: 'dayFirst' }
  const fixtureTexts = ['milkwell', 'huckleberry', 'baby-tracker', 'nara-baby', 'baby-buddy', 'spreadsheet'].map(readImportFixture)
  const editArbitrary = fc.record({
    position: fc.noBias(fc.nat()),
    removedLength: fc.nat(3),
    insertedText: fc.oneof(userTextArbitrary, fc.nat(99).map(String), fc.string({ unit: 'binary', maxLength: 3 })),
  })

  function applyEdit(text: string, { position, removedLength, insertedText }) {
    const index = position % text.length
    return text.slice(0, index) + insertedText + text.slice(index + removedLength)
  }

  const damagedTextArbitrary = fc.tuple(fc.constantFrom(...fixtureTexts), fc.array(editArbitrary, { maxLength: 6 }))
    .map(([text, edits]) => edits.reduce(applyEdit, text))
  const acceptedTextArbitrary = damagedTextArbitrary.filter(text => readCsvText(text).ok)

  it('is refused when it has no header', () => {
    fc.assert(fc.property(fc.oneof(userTextArbitrary, fc.string({ unit: 'binary', size: 'medium' })), (text) => {
      expect(readCsvText(text).ok).toBe(false)
    }), { seed: 2027 })
  })

  it('inside a file leaves each row either imported or reported', () => {
    fc.assert(fc.property(acceptedTextArbitrary, (text) => {
      const { sessions, skippedRows } = previewImport(text, { answers })

      expect(sessions.length + Object.values(skippedRows).flat().length).toBe(unwrapResult(readCsvText(text)).rows.length)
    }), { seed: 2027, numRuns: 500 })
  })

  it('inside a file gives only records that restore from a backup', () => {
    fc.assert(fc.property(acceptedTextArbitrary, (text) => {
      const preview = previewImport(text, { answers })
      const backupFile = completeJob(createBackupFile(applyImport(EMPTY_LOG, preview), NOW_MS))

      const backup = unwrapResult(completeJob(parseBackup(backupFile.text)))

      expect(backup).toMatchObject({ sessions: preview.sessions, dayTags: preview.dayTags })
    }), { seed: 2027, numRuns: 1000 })
  })
})
