import { z } from 'zod'

import { volumeDraftSchema } from '@/domain/volume-draft'

import { locationSchema } from './bag'
import { idSchema, instantSchema } from './fields'

export const MAX_BAG_COUNT = 99

/** The unvalidated content of Add Bag or Edit Bag. */
const bagFormSchema = z.object({
  /** The milk that is in the bag now. */
  volume: volumeDraftSchema,
  /** How many equal bags Add Bag creates. */
  count: z.int().min(1).max(MAX_BAG_COUNT),
  pumpedAt: instantSchema,
  location: locationSchema,
  /** When an edited bag moved to `location`. Null means the time of saving. */
  movedAt: instantSchema.nullable(),
  thawedAt: instantSchema.nullable(),
  label: z.string(),
})
export type BagForm = z.infer<typeof bagFormSchema>

/**
 * An edit stores only the fields that the user changed, so that saving an old draft does not revert
 * a feed, a move or an earlier `pumpedAt` that the bag has received since.
 */
export const bagDraftSchema = bagFormSchema.partial().extend({
  /** Null for Add Bag. */
  bagId: idSchema.nullable(),
})
export type BagDraft = z.infer<typeof bagDraftSchema>
