import { z } from 'zod'

import { volumeDraftSchema } from '@/domain/volume-draft'

import { feedSourceSchema } from './feed'
import { idSchema, instantSchema } from './fields'

const topUpSchema = z.object({ source: feedSourceSchema, amount: volumeDraftSchema })
export type TopUp = z.infer<typeof topUpSchema>

/** The unvalidated content of Log Feed. */
export const feedDraftSchema = z.object({
  /** Null for a new feed. */
  feedId: idSchema.nullable(),
  amount: volumeDraftSchema,
  /** Null means the time of saving. */
  fedAt: instantSchema.nullable(),
  source: feedSourceSchema,
  /** The chosen bag of a `stash` feed. Null means the draw order or, for a stored `stash` feed, its own bags. */
  bagId: idSchema.nullable(),
  /** A second source in the same bottle, which is stored as a second feed. */
  topUp: topUpSchema.nullable(),
})
export type FeedDraft = z.infer<typeof feedDraftSchema>
