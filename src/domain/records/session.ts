import { z } from 'zod'

import { roundMl } from '@/domain/volume'

import { idSchema, instantSchema, utcOffsetSchema } from './fields'

import type { VolumeRange } from '@/domain/volume-draft'

export const SIDE_VOLUME_RANGE: VolumeRange = { minMl: 0, maxMl: 500 }
export const COMBINED_VOLUME_RANGE: VolumeRange = { minMl: 0, maxMl: 1000 }
export const MAX_NOTE_LENGTH = 2000
export const MAX_GOAL_MIN = 90

export const sideSchema = z.enum(['left', 'both', 'right'])
export type Side = z.infer<typeof sideSchema>

export const goalMinSchema = z.int().min(1).max(MAX_GOAL_MIN).nullable()

const destinationSchema = z.enum(['bag', 'pitcher', 'fresh', 'discard'])
export type Destination = z.infer<typeof destinationSchema>

/** A completed pump. A running or unsaved one is a `SessionDraft`. */
export const sessionSchema = z.object({
  id: idSchema,
  startedAt: instantSchema,
  /** Null when an import did not state the duration. */
  endedAt: instantSchema.nullable(),
  pausedMs: z.int().nonnegative(),
  utcOffsetMinutes: utcOffsetSchema,
  side: sideSchema,
  leftMl: z.number().min(0).max(SIDE_VOLUME_RANGE.maxMl),
  rightMl: z.number().min(0).max(SIDE_VOLUME_RANGE.maxMl),
  /** A total without sides, from an import. `leftMl` and `rightMl` are then 0. */
  combinedMl: z.number().min(0).max(COMBINED_VOLUME_RANGE.maxMl).nullable(),
  goalMin: goalMinSchema,
  /** Null when the milk is not tracked: imported, saved without its bags, or not yet chosen. */
  destination: destinationSchema.nullable(),
  note: z.string().max(MAX_NOTE_LENGTH),
  updatedAt: instantSchema,
})
export type Session = z.infer<typeof sessionSchema>

export function getSessionTotalMl(session: Pick<Session, 'leftMl' | 'rightMl' | 'combinedMl'>): number {
  return session.combinedMl ?? roundMl(session.leftMl + session.rightMl)
}

/** Returns the pumping time without pauses, or null if it is unknown. */
export function getSessionDurationMs(session: Pick<Session, 'startedAt' | 'endedAt' | 'pausedMs'>): number | null {
  return session.endedAt === null ? null : session.endedAt - session.startedAt - session.pausedMs
}
