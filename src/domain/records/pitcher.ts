import { z } from 'zod'

import { idSchema, instantSchema } from './fields'
import { COMBINED_VOLUME_RANGE } from './session'

const pitcherEntrySchema = z.object({
  id: idSchema,
  pitcherId: idSchema,
  sessionId: idSchema,
  volumeMl: z.number().positive().max(COMBINED_VOLUME_RANGE.maxMl),
  pumpedAt: instantSchema,
  /** True once milk has left the pitcher while this entry was in it. */
  isDrawn: z.boolean(),
})
export type PitcherEntry = z.infer<typeof pitcherEntrySchema>

export const pitcherSchema = z.object({
  id: idSchema,
  /** The pump time of the oldest entry. */
  startedAt: instantSchema,
  volumeMl: z.number().nonnegative(),
  expiresAt: instantSchema,
  state: z.enum(['open', 'emptied']),
  entries: z.array(pitcherEntrySchema).min(1),
})
export type Pitcher = z.infer<typeof pitcherSchema>
