import fc from 'fast-check'

import { createCsvFile } from '@/domain/csv/csv-export'
import { buildHistory } from '@/domain/history/history'
import { convertFromMl } from '@/domain/volume'
import { completeJob } from '@dev/complete-job'
import { NOW_MS } from '@test/support/builders'
import { parseCsvRows } from '@test/support/file-contents'
import { buildHistorySource } from '@test/support/history'
import { flattenLog } from '@test/support/installation'
import { logArbitrary, timeZoneArbitrary } from '@test/support/log-arbitraries'

// A cell has two decimals, which is the stored precision in ml and a rounding in oz.
const MAX_CELL_ERRORS = { ml: 1e-9, oz: 0.005 }

function listHistoryDays(log, kind) {
  const source = buildHistorySource(flattenLog(log))
  return buildHistory(source, kind, Infinity).items.filter(item => item.type === 'day' && item.recordCount > 0)
}

describe.each([
  { dataset: 'pumps', kind: 'pump', columnName: 'Total' },
  { dataset: 'feeds', kind: 'feed', columnName: 'Amount' },
] as const)('exported $dataset, for any log, unit and time zone', ({ dataset, kind, columnName }) => {
  function exportRows(log) {
    const request = { dataset, range: null, unit: log.settings.unit }
    return parseCsvRows(completeJob(createCsvFile(log, request, { nowMs: NOW_MS, decimalSeparator: '.' })).text)
  }

  it('fall on the same days as in History', () => {
    fc.assert(fc.property(logArbitrary, timeZoneArbitrary, (log, timeZone) => {
      setTimeZone(timeZone)

      const historyDays = listHistoryDays(log, kind)
        .flatMap(({ day, recordCount }) => Array.from({ length: recordCount }).fill(day))

      expect(exportRows(log).map(row => row.Day).sort()).toEqual(historyDays.sort())
    }), { seed: 2027 })
  })

  it('add up to the daily totals of History', () => {
    fc.assert(fc.property(logArbitrary, timeZoneArbitrary, (log, timeZone) => {
      setTimeZone(timeZone)
      const { unit } = log.settings
      const rows = exportRows(log)

      const differingDays = listHistoryDays(log, kind).filter(({ day, totalMl, recordCount }) => {
        const amounts = rows.filter(row => row.Day === day).map(row => Number(row[`${columnName} (${unit})`]))
        const difference = amounts.reduce((sum, amount) => sum + amount, 0) - convertFromMl(totalMl, unit)
        return Number.isNaN(difference) || Math.abs(difference) > recordCount * MAX_CELL_ERRORS[unit]
      })

      expect(differingDays).toEqual([])
    }), { seed: 2027 })
  })
})
