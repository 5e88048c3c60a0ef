import { z } from 'zod'

import { scaleProgress } from '@/domain/job'
import { parseJson } from '@/domain/json'
import { computeDrawnMl } from '@/domain/pitcher/pitcher-draws'
import { bagSchema, isArchivedBag } from '@/domain/records/bag'
import { dayTagSchema } from '@/domain/records/day-tag'
import { feedSchema } from '@/domain/records/feed'
import { instantSchema } from '@/domain/records/fields'
import { pitcherSchema } from '@/domain/records/pitcher'
import { reminderSchema } from '@/domain/records/reminder'
import { sessionSchema } from '@/domain/records/session'
import { settingsSchema } from '@/domain/records/settings'
import { createFailure, createSuccess } from '@/domain/result'

import { BACKUP_FORMAT_NAME, BACKUP_FORMAT_VERSION } from './backup-format'

import type { Backup } from './backup-format'
import type { Job } from '@/domain/job'
import type { Failure, Result } from '@/domain/result'

const RECORDS_PER_STEP = 200

export interface ParseBackupError {
  code: 'empty_file' | 'truncated_file' | 'foreign_file' | 'newer_version' | 'invalid_value' | 'duplicate_record'
  /** The position of an invalid value or a duplicate in the JSON, such as `['sessions', 12, 'leftMl']`. */
  path?: readonly PropertyKey[]
}

const headerSchema = z.object({ format: z.literal(BACKUP_FORMAT_NAME), formatVersion: z.number().catch(0) })

// The record schemas check each field by itself. These add the relations that the app's rules rely on.
const consistentSessionSchema = sessionSchema
  .refine(({ startedAt, endedAt }) => endedAt === null || endedAt > startedAt, { path: ['endedAt'] })

const consistentBagSchema = bagSchema
  .refine(bag => bag.remainingMl <= bag.volumeMl, { path: ['remainingMl'] })
  .refine(bag => bag.remainingMl > 0 || isArchivedBag(bag), { path: ['state'] })

const consistentPitcherSchema = pitcherSchema
  .refine(({ entries }) => new Set(entries.map(entry => entry.id)).size === entries.length, { path: ['entries'] })
  .refine(pitcher => computeDrawnMl(pitcher) >= 0, { path: ['volumeMl'] })

// `validateRecords` validates the elements of the lists, so that the job can yield between them.
const envelopeSchema = z.object({
  formatVersion: z.literal(BACKUP_FORMAT_VERSION),
  createdAt: instantSchema,
  settings: settingsSchema,
  reminder: reminderSchema,
  pitcher: consistentPitcherSchema.nullable(),
  dayTags: z.array(z.unknown()),
  sessions: z.array(z.unknown()),
  feeds: z.array(z.unknown()),
  bags: z.array(z.unknown()),
})
type Envelope = z.infer<typeof envelopeSchema>

function createValueFailure(error: z.ZodError, parentPath: PropertyKey[] = []): Failure<ParseBackupError> {
  return createFailure({ code: 'invalid_value', path: [...parentPath, ...error.issues[0]?.path ?? []] })
}

function parseEnvelope(text: string): Result<Envelope, ParseBackupError> {
  // `trim` also removes a byte-order mark.
  const jsonText = text.trim()
  if (jsonText === '') {
    return createFailure({ code: 'empty_file' })
  }
  const json = parseJson(jsonText)
  if (json === undefined && jsonText.startsWith('{')) {
    return createFailure({ code: 'truncated_file' })
  }
  const header = headerSchema.safeParse(json)
  if (!header.success) {
    return createFailure({ code: 'foreign_file' })
  }
  if (header.data.formatVersion > BACKUP_FORMAT_VERSION) {
    return createFailure({ code: 'newer_version' })
  }
  const envelope = envelopeSchema.safeParse(json)
  return envelope.success ? createSuccess(envelope.data) : createValueFailure(envelope.error)
}

function* validateRecords<Item>(
  envelope: Envelope,
  listName: 'dayTags' | 'sessions' | 'feeds' | 'bags',
  schema: z.ZodType<Item>,
  keyName: keyof Item,
): Job<Result<Item[], ParseBackupError>> {
  const recordsByKey = new Map<unknown, Item>()
  for (const [index, json] of envelope[listName].entries()) {
    const record = schema.safeParse(json)
    if (!record.success) {
      return createValueFailure(record.error, [listName, index])
    }
    if (recordsByKey.has(record.data[keyName])) {
      return createFailure({ code: 'duplicate_record', path: [listName, index] })
    }
    recordsByKey.set(record.data[keyName], record.data)
    if (index % RECORDS_PER_STEP === 0) {
      yield index / envelope[listName].length
    }
  }
  return createSuccess([...recordsByKey.values()])
}

/** Validates the text of a backup file. References are not checked, because a referenced record may have been deleted. */
export function* parseBackup(text: string): Job<Result<Backup, ParseBackupError>> {
  const envelope = parseEnvelope(text)
  if (!envelope.ok) {
    return envelope
  }
  const sessions = yield* scaleProgress(validateRecords(envelope.value, 'sessions', consistentSessionSchema, 'id'), 0, 0.45)
  if (!sessions.ok) {
    return sessions
  }
  const feeds = yield* scaleProgress(validateRecords(envelope.value, 'feeds', feedSchema, 'id'), 0.45, 0.8)
  if (!feeds.ok) {
    return feeds
  }
  const bags = yield* scaleProgress(validateRecords(envelope.value, 'bags', consistentBagSchema, 'id'), 0.8, 0.95)
  if (!bags.ok) {
    return bags
  }
  const dayTags = yield* scaleProgress(validateRecords(envelope.value, 'dayTags', dayTagSchema, 'date'), 0.95, 1)
  if (!dayTags.ok) {
    return dayTags
  }
  const { formatVersion, ...documents } = envelope.value
  return createSuccess({ ...documents, sessions: sessions.value, feeds: feeds.value, bags: bags.value, dayTags: dayTags.value })
}
