import { MINUTE_MS } from '@/domain/time'

/** Formats as "UTC-05:00". */
export function formatUtcOffset(utcOffsetMinutes: number): string {
  const hoursAndMinutes = new Date(Math.abs(utcOffsetMinutes) * MINUTE_MS).toISOString().slice(11, 16)
  return `UTC${utcOffsetMinutes < 0 ? '-' : '+'}${hoursAndMinutes}`
}
