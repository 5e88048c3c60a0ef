import { z } from 'zod'

export const unitSchema = z.enum(['ml', 'oz'])
export type Unit = z.infer<typeof unitSchema>

const ML_PER_UNIT: Record<Unit, number> = { ml: 1, oz: 29.5735 }

export const DISPLAY_FRACTION_DIGITS: Record<Unit, number> = { ml: 0, oz: 1 }

/** Rounds to the stored precision of 0.01 ml. */
export function roundMl(volumeMl: number): number {
  return Math.round(volumeMl * 100) / 100
}

export function sumMl(volumesMl: readonly number[]): number {
  return roundMl(volumesMl.reduce((totalMl, volumeMl) => totalMl + volumeMl, 0))
}

export function convertToMl(amount: number, unit: Unit): number {
  return roundMl(amount * ML_PER_UNIT[unit])
}

export function convertFromMl(volumeMl: number, unit: Unit): number {
  return volumeMl / ML_PER_UNIT[unit]
}

/** Returns the smallest displayed difference, 1 ml or 0.1 oz, in ml. */
export function getDisplayStepMl(unit: Unit): number {
  return ML_PER_UNIT[unit] / 10 ** DISPLAY_FRACTION_DIGITS[unit]
}
