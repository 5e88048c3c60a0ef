import { z } from 'zod'

const MAX_VOLUME_ML = 10_000_000
const MIN_YEAR = 2020
const MAX_YEAR = 2100

function isInYearRange(timestamp: string): boolean {
  const year = new Date(timestamp).getUTCFullYear()
  return year >= MIN_YEAR && year <= MAX_YEAR
}

const codeSchema = z.string().regex(/^[0-9A-HJKMNP-TV-Z]{12}$/).describe('12 characters of Crockford base32, in upper case')
const volumeSchema = z.number().min(0).max(MAX_VOLUME_ML)

export const snapshotSchema = z.strictObject({
  todayMl: volumeSchema.describe('The volume pumped on the day of `updatedAt`'),
  stash: z.strictObject({ fridge: volumeSchema, freezer: volumeSchema, deep_freezer: volumeSchema })
    .describe('The unexpired volume in each location, in ml'),
  daysLeft: z.number().min(0).nullable().describe('Null when there is no daily need'),
  updatedAt: z.iso.datetime({ offset: true })
    .refine(isInYearRange, `Expected a year from ${MIN_YEAR} to ${MAX_YEAR}`)
    .describe(`When the figures were computed, in the years ${MIN_YEAR} to ${MAX_YEAR}`),
})
export type Snapshot = z.infer<typeof snapshotSchema>

export const sharedSnapshotSchema = snapshotSchema.extend({ code: codeSchema })
export type SharedSnapshot = z.infer<typeof sharedSnapshotSchema>

export const codeParamsSchema = z.object({ code: codeSchema })

// Node lower-cases header names, and Fastify does not do the same to the keys of a zod schema.
export const secretHeadersSchema = z.object({
  'x-share-secret': z.hex().length(64).describe('32 random bytes as 64 hexadecimal characters'),
})

export const errorSchema = z.object({ statusCode: z.number(), message: z.string() })

/** The responses that every route can give. */
export const COMMON_RESPONSES = {
  429: errorSchema.describe('Rate limit exceeded; `Retry-After` holds the delay in seconds'),
  503: errorSchema.describe('The database is unavailable'),
}
