import { z } from 'zod'

import { idSchema, instantSchema, utcOffsetSchema } from './fields'

import type { VolumeRange } from '@/domain/volume-draft'

export const FEED_VOLUME_RANGE: VolumeRange = { minMl: 1, maxMl: 1000 }

const drawSchema = z.object({ bagId: idSchema, volumeMl: z.number().positive().max(FEED_VOLUME_RANGE.maxMl) })
export type Draw = z.infer<typeof drawSchema>

export const feedSourceSchema = z.enum(['stash', 'fresh', 'pitcher', 'formula'])
export type FeedSource = z.infer<typeof feedSourceSchema>

export const feedSchema = z.object({
  id: idSchema,
  fedAt: instantSchema,
  utcOffsetMinutes: utcOffsetSchema,
  amountMl: z.number().positive().max(FEED_VOLUME_RANGE.maxMl),
  source: feedSourceSchema,
  draws: z.array(drawSchema),
  /** The pitcher that a `pitcher` feed drew on. */
  pitcherId: idSchema.nullable(),
  /** The session whose "Fed fresh" destination logged this feed. */
  sessionId: idSchema.nullable(),
})
export type Feed = z.infer<typeof feedSchema>
