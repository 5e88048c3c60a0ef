import { z } from 'zod'

import { unitSchema } from '@/domain/volume'

import { goalMinSchema, sideSchema } from './session'

import type { VolumeRange } from '@/domain/volume-draft'

export const DAILY_VOLUME_RANGE: VolumeRange = { minMl: 1, maxMl: 5000 }
export const MAX_DAY_START_HOUR = 8

/** The inputs of "When can I stop?". */
const weaningPlanSchema = z.object({
  /** The last day on which the baby should have milk. */
  targetDay: z.iso.date(),
  /** Everything that the baby drinks in a day, which can exceed the daily need of a baby who also nurses. */
  dailyIntakeMl: z.number().min(DAILY_VOLUME_RANGE.minMl).max(DAILY_VOLUME_RANGE.maxMl),
})
export type WeaningPlan = z.infer<typeof weaningPlanSchema>

/** Preferences that belong to the log, and so to a backup. The phone's own state is in `Device`. */
export const settingsSchema = z.object({
  unit: unitSchema,
  theme: z.enum(['system', 'dark', 'light']),
  dayStartHour: z.int().min(0).max(MAX_DAY_START_HOUR),
  timerLimitMin: z.int().min(15).max(240),
  dailyNeedMl: z.number().positive().max(DAILY_VOLUME_RANGE.maxMl).nullable(),
  /** "Always use my number": `dailyNeedMl` overrides the average of the feeds. */
  isDailyNeedFixed: z.boolean(),
  isFridgeFirst: z.boolean(),
  areExpiryAlertsEnabled: z.boolean(),
  daycareTargetMl: z.number().positive().max(DAILY_VOLUME_RANGE.maxMl).nullable(),
  weaningPlan: weaningPlanSchema.nullable().default(null),
  lastSide: sideSchema,
  lastGoalMin: goalMinSchema,
  lastStorageDestination: z.enum(['bag', 'pitcher']),
})
export type Settings = z.infer<typeof settingsSchema>

export const DEFAULT_SETTINGS: Settings = {
  unit: 'ml',
  theme: 'system',
  dayStartHour: 0,
  timerLimitMin: 60,
  dailyNeedMl: null,
  isDailyNeedFixed: false,
  isFridgeFirst: false,
  areExpiryAlertsEnabled: false,
  daycareTargetMl: null,
  weaningPlan: null,
  lastSide: 'both',
  lastGoalMin: 20,
  lastStorageDestination: 'bag',
}
