import { getDayKey } from '@/domain/time'

import { isAmbiguousDate, parseDateCandidates } from './dates'
import { isPumpRow } from './import-row'
import { findUnitlessAmount } from './row-amounts'
import { splitTimestamp } from './timestamps'
import { visitRows } from './visit-rows'

import type { DateOrder } from './dates'
import type { Header } from './header'
import type { ImportRow } from './import-row'
import type { Job } from '@/domain/job'
import type { DayKey } from '@/domain/time'

interface AmbiguousDate extends Record<DateOrder, DayKey> {
  text: string
}

/** How a file writes its dates, times and amounts, as far as its rows show. */
export interface Conventions {
  dateOrder: DateOrder | null
  usesMeridiem: boolean
  /** If set, the user must choose the date order. */
  ambiguousDate?: AmbiguousDate
  /** If set, the user must choose the unit. */
  unitlessAmount?: string
}

const DATE_FIELDS = ['date', 'start', 'end', 'day'] as const

/** A date such as 23/09/2026 determines the order, unless another date contradicts it. */
function inferDateOrder(dateTexts: Set<string>): Pick<Conventions, 'dateOrder' | 'ambiguousDate'> {
  const requiredOrders = new Set<DateOrder>()
  let ambiguousDate: AmbiguousDate | undefined

  for (const text of dateTexts) {
    const dates = parseDateCandidates(text)
    if (isAmbiguousDate(dates)) {
      ambiguousDate ??= { text, dayFirst: getDayKey(dates.dayFirst, 0, 0), monthFirst: getDayKey(dates.monthFirst, 0, 0) }
    }
    else if (dates.dayFirst !== dates.monthFirst) {
      requiredOrders.add(dates.dayFirst === null ? 'monthFirst' : 'dayFirst')
    }
  }
  const [dateOrder, conflictingOrder] = requiredOrders
  return dateOrder && !conflictingOrder ? { dateOrder } : { dateOrder: null, ambiguousDate }
}

export function* inferConventions(rows: readonly ImportRow[], header: Header): Job<Conventions> {
  const dateFields = DATE_FIELDS.filter(field => header.columns.has(field))
  const dateTexts = new Set<string>()
  let usesMeridiem = false
  let unitlessAmount: string | undefined

  yield* visitRows(rows, (row) => {
    for (const field of dateFields) {
      const { dateText, time } = splitTimestamp(row.cells[field] ?? '')
      dateTexts.add(dateText)
      usesMeridiem ||= time?.notation === '12-hour'
    }
    if (isPumpRow(row, header)) {
      unitlessAmount ??= findUnitlessAmount(row, header)
    }
  })
  return { ...inferDateOrder(dateTexts), usesMeridiem, unitlessAmount }
}
