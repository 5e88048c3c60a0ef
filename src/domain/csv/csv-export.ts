import { listMonthKeys } from '@/domain/log/monthly-collection'
import { listMonthKeysInRange } from '@/domain/log/queries'
import { getLocalDayKey } from '@/domain/time'

import { getCoveredRange } from './covered-range'
import { createExportTable } from './csv-tables'
import { formatCells, serializeHeader, serializeRows } from './csv-writer'

import type { Dataset, ExportRequest } from './csv-request'
import type { ExportRow } from './csv-tables'
import type { CsvFormat } from './csv-writer'
import type { Job } from '@/domain/job'
import type { Log } from '@/domain/log/log'
import type { OutputFile } from '@/domain/text-file'
import type { DayRange } from '@/domain/time'

const PREVIEW_ROW_COUNT = 4

interface ExportContext {
  nowMs: number
  decimalSeparator: string
}

export interface ExportPreview {
  dataset: Dataset
  fileName: string
  rowCount: number
  /** The first and the last day that have a row. */
  coveredRange: DayRange
  columnNames: string[]
  /** The last rows of the file. */
  rows: { id: string, cells: string[] }[]
}

interface ExportSource {
  fileName: string
  format: CsvFormat
  /** Passes each month's rows within the requested range to `onRows`, oldest first. */
  visitRows: (onRows: (rows: ExportRow[]) => void) => Job<void>
}

function openExportSource(log: Log, { dataset, range, unit }: ExportRequest, context: ExportContext): ExportSource {
  const { columns, collection, listRows } = createExportTable(log, dataset, context.nowMs)
  const monthKeys = range ? listMonthKeysInRange(collection, range) : listMonthKeys(collection)
  const dateSuffix = range ? `${range.firstDay}-to-${range.lastDay}` : getLocalDayKey(context.nowMs, 0)

  function* visitRows(onRows: (rows: ExportRow[]) => void): Job<void> {
    for (const [index, monthKey] of monthKeys.entries()) {
      onRows(listRows(monthKey).filter(({ day }) => !range || (day >= range.firstDay && day <= range.lastDay)))
      yield (index + 1) / monthKeys.length
    }
  }

  return {
    fileName: `milkwell-${dataset}-${dateSuffix}.csv`,
    format: { columns, unit, decimalSeparator: context.decimalSeparator },
    visitRows,
  }
}

export function* createCsvFile(log: Log, request: ExportRequest, context: ExportContext): Job<OutputFile> {
  const { fileName, format, visitRows } = openExportSource(log, request, context)
  const chunks = [serializeHeader(format)]
  yield* visitRows(rows => chunks.push(serializeRows(rows.map(row => formatCells(row.getValues(), format)), format)))
  return { name: fileName, mimeType: 'text/csv', text: chunks.join('') }
}

/** Describes the file that `createCsvFile` returns for the same arguments. Returns null if it has no rows. */
export function* createExportPreview(log: Log, request: ExportRequest, context: ExportContext): Job<ExportPreview | null> {
  const { fileName, format, visitRows } = openExportSource(log, request, context)
  const rowsByMonth: ExportRow[][] = []
  yield* visitRows(monthRows => rowsByMonth.push(monthRows))

  const rows = rowsByMonth.flat()
  const coveredRange = getCoveredRange(rows)
  if (!coveredRange) {
    return null
  }
  return {
    dataset: request.dataset,
    fileName,
    rowCount: rows.length,
    coveredRange,
    columnNames: format.columns.map(column => column.name),
    rows: rows.slice(-PREVIEW_ROW_COUNT).map(row => ({ id: row.id, cells: formatCells(row.getValues(), format) })),
  }
}
