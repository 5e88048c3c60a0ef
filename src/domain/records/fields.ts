import { z } from 'zod'

export const MIN_INSTANT_MS = Date.UTC(2000, 0, 1)
const MAX_INSTANT_MS = Date.UTC(2200, 0, 1)

export const idSchema = z.string().min(1).max(100)

/** Epoch milliseconds. The lower bound is 0, so that records written under a reset clock stay readable. */
export const instantSchema = z.int().min(0).max(MAX_INSTANT_MS)

export const utcOffsetSchema = z.int().min(-16 * 60).max(16 * 60)
