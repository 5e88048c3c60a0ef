import { z } from 'zod'

import { addDays } from '@/domain/time'

import type { DayKey, DayRange } from '@/domain/time'
import type { Unit } from '@/domain/volume'

export const datasetSchema = z.enum(['pumps', 'feeds', 'bags'])
export type Dataset = z.infer<typeof datasetSchema>

export interface ExportRequest {
  dataset: Dataset
  /** Null selects every day. */
  range: DayRange | null
  unit: Unit
}

export interface RangeSelection {
  preset: 7 | 30 | 'all' | 'custom'
  /** Kept while another preset is selected. */
  customRange: DayRange
}

function getRecentRange(today: DayKey, dayCount: number): DayRange {
  return { firstDay: addDays(today, 1 - dayCount), lastDay: today }
}

export function createDefaultSelection(today: DayKey): RangeSelection {
  return { preset: 'all', customRange: getRecentRange(today, 14) }
}

export function resolveRange({ preset, customRange }: RangeSelection, today: DayKey): DayRange | null {
  if (preset === 'all') {
    return null
  }
  return preset === 'custom' ? customRange : getRecentRange(today, preset)
}

/** Sets one bound of `range`. If that passes the other bound, the range becomes that single day. */
export function setRangeBound(range: DayRange, bound: keyof DayRange, day: DayKey): DayRange {
  const changedRange = { ...range, [bound]: day }
  return changedRange.firstDay <= changedRange.lastDay ? changedRange : { firstDay: day, lastDay: day }
}
