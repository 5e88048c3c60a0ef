import { z } from 'zod'

import { volumeDraftSchema } from '@/domain/volume-draft'

import { locationSchema } from './bag'
import { idSchema, instantSchema } from './fields'

/** The unvalidated content of Add Bag or Edit Bag. */
export const bagDraftSchema = z.object({
  /** Null for Add Bag. */
  bagId: idSchema.nullable(),
  volume: volumeDraftSchema,
  count: z.int().positive(),
  pumpedAt: instantSchema,
  location: locationSchema,
  thawedAt: instantSchema.nullable(),
  label: z.string(),
})
export type BagDraft = z.infer<typeof bagDraftSchema>
