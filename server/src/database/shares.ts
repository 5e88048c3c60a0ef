import { hash } from 'node:crypto'

import type { SharedSnapshot, Snapshot } from '../schemas.js'
import type { Database } from './database.js'

export interface Credentials {
  code: string
  secret: string
}

interface SnapshotRow {
  today_ml: number
  fridge_ml: number
  freezer_ml: number
  deep_freezer_ml: number
  days_left: number | null
  updated_at: Date
}

const RETENTION_DAYS = 90

export const SELECT_SNAPSHOT_SQL = `
  SELECT today_ml, fridge_ml, freezer_ml, deep_freezer_ml, days_left, updated_at
  FROM shares
  WHERE code = $1 AND secret_hash IS NOT NULL`

export const UPSERT_SNAPSHOT_SQL = `
  INSERT INTO shares (code, secret_hash, today_ml, fridge_ml, freezer_ml, deep_freezer_ml, days_left, updated_at)
  VALUES ($1, $2, $3, $4, $5, $6, $7, to_timestamp($8))
  ON CONFLICT (code) DO UPDATE
  SET today_ml = $3, fridge_ml = $4, freezer_ml = $5, deep_freezer_ml = $6, days_left = $7,
      updated_at = to_timestamp($8), written_on = current_date
  WHERE shares.secret_hash = $2`

const UPSERT_TOMBSTONE_SQL = `
  INSERT INTO shares (code)
  VALUES ($1)
  ON CONFLICT (code) DO UPDATE
  SET secret_hash = NULL, today_ml = NULL, fridge_ml = NULL, freezer_ml = NULL, deep_freezer_ml = NULL,
      days_left = NULL, updated_at = NULL, written_on = current_date
  WHERE shares.secret_hash = $2 OR shares.secret_hash IS NULL`

// SKIP LOCKED lets several instances purge at once, and skips a row that is being written.
const DELETE_EXPIRED_SQL = `
  DELETE FROM shares
  WHERE code = ANY (ARRAY(
    SELECT code FROM shares WHERE written_on < current_date - $1::integer LIMIT $2 FOR UPDATE SKIP LOCKED
  ))`

export function hashSecret(secret: string): Buffer {
  return hash('sha256', Buffer.from(secret, 'hex'), 'buffer')
}

export async function findSnapshot(database: Database, code: string): Promise<SharedSnapshot | null> {
  const { rows: [row] } = await database.runQuery<SnapshotRow>({ name: 'select-snapshot', text: SELECT_SNAPSHOT_SQL }, [code])
  if (!row) {
    return null
  }
  return {
    code,
    todayMl: row.today_ml,
    stash: { fridge: row.fridge_ml, freezer: row.freezer_ml, deep_freezer: row.deep_freezer_ml },
    daysLeft: row.days_left,
    updatedAt: row.updated_at.toISOString(),
  }
}

/** Creates or replaces the snapshot. Returns false if `code` is revoked or belongs to another secret. */
export async function saveSnapshot(database: Database, { code, secret }: Credentials, snapshot: Snapshot): Promise<boolean> {
  const { todayMl, stash, daysLeft } = snapshot
  // Epoch seconds, because PostgreSQL rejects UTC offsets above 15:59, which ISO 8601 allows.
  const updatedAt = Date.parse(snapshot.updatedAt) / 1000
  const values = [code, hashSecret(secret), todayMl, stash.fridge, stash.freezer, stash.deep_freezer, daysLeft, updatedAt]
  const { rowCount } = await database.runQuery({ name: 'upsert-snapshot', text: UPSERT_SNAPSHOT_SQL }, values)
  return rowCount === 1
}

/** Replaces the snapshot, if any, with a tombstone. Returns false if `code` belongs to another secret. */
export async function revokeCode(database: Database, { code, secret }: Credentials): Promise<boolean> {
  const { rowCount } = await database.runQuery({ text: UPSERT_TOMBSTONE_SQL }, [code, hashSecret(secret)])
  return rowCount === 1
}

/** Deletes up to `maxRowCount` snapshots and tombstones that are past their retention, and returns the count. */
export async function deleteExpiredRows(database: Database, maxRowCount: number): Promise<number> {
  const { rowCount } = await database.runQuery({ text: DELETE_EXPIRED_SQL }, [RETENTION_DAYS, maxRowCount])
  return rowCount ?? 0
}
