import { z } from 'zod'

import { volumeDraftSchema } from '@/domain/volume-draft'

import { locationSchema } from './bag'
import { instantSchema } from './fields'
import { sessionSchema } from './session'

/** The unvalidated content of Session Entry, for a new session or an edited one. */
export const sessionFormSchema = sessionSchema
  .omit({ leftMl: true, rightMl: true, combinedMl: true, updatedAt: true })
  .extend({
    leftAmount: volumeDraftSchema,
    rightAmount: volumeDraftSchema,
    combinedAmount: volumeDraftSchema.nullable(),
    location: locationSchema,
    /** One element for each bag. Null is an equal share of what the other bags leave. */
    bagAmounts: z.array(volumeDraftSchema.nullable()).min(1),
    note: z.string(),
  })
export type SessionForm = z.infer<typeof sessionFormSchema>

/** The power pump program was at `positionMs` at `anchoredAt`. It advances from there while enabled and not paused. */
const powerPumpSchema = z.object({ isEnabled: z.boolean(), positionMs: z.int().nonnegative(), anchoredAt: instantSchema })
export type PowerPump = z.infer<typeof powerPumpSchema>

export const DEFAULT_POWER_PUMP: PowerPump = { isEnabled: false, positionMs: 0, anchoredAt: 0 }

/** The one session that is running, or stopped and not yet saved. */
export const sessionDraftSchema = sessionFormSchema.extend({
  state: z.enum(['running', 'draft']),
  /** Includes the rests before `powerPump.anchoredAt`. `endedAt` is null while the timer is paused. */
  pauses: z.array(z.object({ startedAt: instantSchema, endedAt: instantSchema.nullable() })),
  /** When the user last answered the forgotten-timer prompt with "Keep running", or switched the program off. */
  keptRunningAt: instantSchema.nullable(),
  powerPump: powerPumpSchema.default(DEFAULT_POWER_PUMP),
})
export type SessionDraft = z.infer<typeof sessionDraftSchema>
