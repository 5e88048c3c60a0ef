import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time'

/** Returns how far into its day an instant falls, from 0 to 1. */
export function getDayFraction(instantMs: number, utcOffsetMinutes: number, dayStartHour: number): number {
  return (instantMs + utcOffsetMinutes * MINUTE_MS - dayStartHour * HOUR_MS) % DAY_MS / DAY_MS
}

/**
 * Returns the left edge of a slot of `slotWidth` for each of the ascending `centers`, shifted so
 * that no slots overlap and all lie between 0 and 1. Requires `centers.length * slotWidth <= 1`.
 */
export function layOutSlots(centers: readonly number[], slotWidth: number): number[] {
  let previousRightEdge = 0
  return centers.map((center, index) => {
    const maxLeftEdge = 1 - (centers.length - index) * slotWidth
    const leftEdge = Math.min(Math.max(center - slotWidth / 2, previousRightEdge), maxLeftEdge)
    previousRightEdge = leftEdge + slotWidth
    return leftEdge
  })
}
