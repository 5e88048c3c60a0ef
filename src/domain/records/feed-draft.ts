import { z } from 'zod'

import { volumeDraftSchema } from '@/domain/volume-draft'

import { feedSourceSchema } from './feed'
import { idSchema, instantSchema } from './fields'

/** The unvalidated content of Log Feed. */
export const feedDraftSchema = z.object({
  /** Null for a new feed. */
  feedId: idSchema.nullable(),
  amount: volumeDraftSchema,
  /** Null means the time of saving. */
  fedAt: instantSchema.nullable(),
  source: feedSourceSchema,
  bagId: idSchema.nullable(),
})
export type FeedDraft = z.infer<typeof feedDraftSchema>
