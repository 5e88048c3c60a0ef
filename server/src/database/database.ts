import pg from 'pg'

import type { Config } from '../config.js'

// Their sum is below the app's 10 s timeout, so a write that timed out in the app cannot commit after its retry.
const CONNECTION_TIMEOUT_MS = 3000
const STATEMENT_TIMEOUT_MS = 3000
// PostgreSQL enforces the statement timeout; this one also ends a query whose connection is unresponsive.
const QUERY_TIMEOUT_MS = STATEMENT_TIMEOUT_MS + 1000

// SQLSTATE: connection exception, read-only standby, authorization, missing database, resources, operator intervention.
const UNAVAILABLE_STATE_PATTERN = /^(?:08|25006|28|3D|53|57)/

export class DatabaseUnavailableError extends Error {
  override name = 'DatabaseUnavailableError'
}

export interface Database {
  /** Throws `DatabaseUnavailableError` if the query failed for a reason that a later retry can overcome. */
  runQuery: <Row extends pg.QueryResultRow>(query: pg.QueryConfig, values?: unknown[]) => Promise<pg.QueryResult<Row>>
  closePool: () => Promise<void>
}

function isUnavailabilityError(error: unknown): boolean {
  // Socket errors and client-side timeouts are not instances of DatabaseError.
  return !(error instanceof pg.DatabaseError) || UNAVAILABLE_STATE_PATTERN.test(error.code ?? '')
}

/** Connects on demand, so the server starts without PostgreSQL and recovers when it returns. */
export function createDatabase(config: Config, onIdleError: (error: Error) => void): Database {
  const pool = new pg.Pool({
    connectionString: config.DATABASE_URL,
    max: config.DATABASE_POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    statement_timeout: STATEMENT_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
  })
  // Without a listener, the loss of an idle connection terminates the process.
  pool.on('error', onIdleError)

  async function runQuery<Row extends pg.QueryResultRow>(
    query: pg.QueryConfig,
    values?: unknown[],
  ): Promise<pg.QueryResult<Row>> {
    try {
      return await pool.query<Row>(query, values)
    }
    catch (error) {
      throw isUnavailabilityError(error) ? new DatabaseUnavailableError('The database is unavailable', { cause: error }) : error
    }
  }

  return { runQuery, closePool: () => pool.end() }
}
