import { z } from 'zod'

import { instantSchema } from './fields'

export const MIN_INTERVAL_MIN = 30
export const MAX_INTERVAL_MIN = 12 * 60
export const MAX_TIME_COUNT = 48

const clockTimeSchema = z.iso.time({ precision: -1 })
/** A clock time as `HH:mm`. Clock times sort chronologically as strings. */
export type ClockTime = z.infer<typeof clockTimeSchema>

const clockRangeSchema = z.object({ startTime: clockTimeSchema, endTime: clockTimeSchema })
/** An inclusive range. An `endTime` at or before `startTime` is on the next day. */
export type ClockRange = z.infer<typeof clockRangeSchema>

export const reminderSchema = z.object({
  enabled: z.boolean(),
  /** Interval mode counts from here until there is a pump. */
  enabledAt: instantSchema.nullable(),
  mode: z.enum(['interval', 'fixed']),
  intervalMin: z.int().min(MIN_INTERVAL_MIN).max(MAX_INTERVAL_MIN),
  times: z.array(clockTimeSchema).max(MAX_TIME_COUNT),
  /** 0 is Sunday. */
  weekdays: z.array(z.int().min(0).max(6)).max(7),
  activeHours: clockRangeSchema.nullable(),
  style: z.enum(['notification', 'alarm']),
  fullScreen: z.boolean(),
  pausedUntil: instantSchema.nullable(),
})
export type Reminder = z.infer<typeof reminderSchema>

export const DEFAULT_CLOCK_RANGE: ClockRange = { startTime: '08:00', endTime: '20:00' }

export const DEFAULT_REMINDER: Reminder = {
  enabled: false,
  enabledAt: null,
  mode: 'interval',
  intervalMin: 180,
  times: [],
  weekdays: [0, 1, 2, 3, 4, 5, 6],
  activeHours: null,
  style: 'notification',
  fullScreen: false,
  pausedUntil: null,
}
