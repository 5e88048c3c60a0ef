import { z } from 'zod'

import { createFailure, createSuccess } from './result'
import { convertFromMl, convertToMl, DISPLAY_FRACTION_DIGITS, unitSchema } from './volume'

import type { Result } from './result'
import type { Unit } from './volume'

/**
 * The content of an amount input. A prefilled amount is a number of ml, so that saving it
 * unedited keeps its precision. An edited amount is the text as typed, with its unit.
 */
export const volumeDraftSchema = z.union([z.number().nonnegative(), z.object({ text: z.string(), unit: unitSchema })])
export type VolumeDraft = z.infer<typeof volumeDraftSchema>

export interface VolumeRange {
  minMl: number
  maxMl: number
}

const DECIMAL_PATTERN = /^(?:\d+(?:[.,]\d*)?|[.,]\d+)$/
const STEPPER_INCREMENT: Record<Unit, number> = { ml: 5, oz: 0.5 }

/** Parses a non-negative decimal with either separator. Returns null for any other text. */
export function parseDecimal(text: string): number | null {
  const trimmedText = text.trim()
  return DECIMAL_PATTERN.test(trimmedText) ? Number(trimmedText.replace(',', '.')) : null
}

/** Returns the volume in ml, or null if the text is not a number. Blank text is 0. */
export function parseVolumeDraft(draft: VolumeDraft): number | null {
  if (typeof draft === 'number') {
    return draft
  }
  const amount = draft.text.trim() === '' ? 0 : parseDecimal(draft.text)
  return amount === null ? null : convertToMl(amount, draft.unit)
}

export function resolveVolume(draft: VolumeDraft, { minMl, maxMl }: VolumeRange): Result<number, 'invalid_amount'> {
  const volumeMl = parseVolumeDraft(draft)
  return volumeMl !== null && volumeMl >= minMl && volumeMl <= maxMl ? createSuccess(volumeMl) : createFailure('invalid_amount')
}

/** Returns the text that an input shows for `draft` when the user's unit is `unit`. */
export function getVolumeDraftText(draft: VolumeDraft, unit: Unit, decimalSeparator: string): string {
  const volumeMl = parseVolumeDraft(draft)
  if (typeof draft !== 'number' && (draft.unit === unit || volumeMl === null)) {
    return draft.text
  }
  if (!volumeMl) {
    return ''
  }
  return convertFromMl(volumeMl, unit).toFixed(DISPLAY_FRACTION_DIGITS[unit]).replace('.', decimalSeparator)
}

/** Returns the next multiple of the stepper increment in `direction`, in ml, between 0 and `maxMl`. */
export function stepVolumeDraft(draft: VolumeDraft, direction: 1 | -1, unit: Unit, maxMl: number): number {
  const increment = STEPPER_INCREMENT[unit]
  const displayedAmount = Number(convertFromMl(parseVolumeDraft(draft) ?? 0, unit).toFixed(DISPLAY_FRACTION_DIGITS[unit]))
  const stepCount = direction === 1 ? Math.floor(displayedAmount / increment) + 1 : Math.ceil(displayedAmount / increment) - 1
  return Math.min(Math.max(convertToMl(stepCount * increment, unit), 0), maxMl)
}
