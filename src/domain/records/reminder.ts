import { z } from 'zod'

import { instantSchema } from './fields'

/** A clock time as `HH:mm`. */
const clockTimeSchema = z.iso.time({ precision: -1 })

export const reminderSchema = z.object({
  enabled: z.boolean(),
  /** Interval mode counts from here until there is a pump. */
  enabledAt: instantSchema.nullable(),
  mode: z.enum(['interval', 'fixed']),
  intervalMin: z.int().min(30).max(12 * 60),
  times: z.array(clockTimeSchema).max(48),
  /** 0 is Sunday. */
  weekdays: z.array(z.int().min(0).max(6)).max(7),
  activeHours: z.object({ startTime: clockTimeSchema, endTime: clockTimeSchema }).nullable(),
  style: z.enum(['notification', 'alarm']),
  fullScreen: z.boolean(),
  pausedUntil: instantSchema.nullable(),
})
export type Reminder = z.infer<typeof reminderSchema>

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
