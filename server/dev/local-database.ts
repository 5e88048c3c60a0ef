import pg from 'pg'

import { databaseConfigSchema, loadEnvironment, parseEnvironment } from '../src/config.js'
import { applyMigrations } from '../src/database/migrations.js'

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@127.0.0.1:5432/milkwell_dev'
const MISSING_DATABASE_STATES = ['3D000']
// A concurrent CREATE DATABASE fails with either duplicate_database or unique_violation.
const DUPLICATE_DATABASE_STATES = ['42P04', '23505']

function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl)
  url.pathname = databaseName
  return url.href
}

function hasSqlState(error: unknown, sqlStates: string[]): boolean {
  return error instanceof pg.DatabaseError && sqlStates.includes(error.code ?? '')
}

/** Returns DATABASE_URL or its local default. `databaseName` selects another database of the same server. */
export function getDatabaseUrl(databaseName?: string): string {
  const { DATABASE_URL } = parseEnvironment(databaseConfigSchema, { DATABASE_URL: DEFAULT_DATABASE_URL, ...loadEnvironment() })
  return databaseName ? replaceDatabaseName(DATABASE_URL, databaseName) : DATABASE_URL
}

/** Runs one statement on a connection of its own, and returns its rows. */
export async function runStatement(databaseUrl: string, sql: string, values?: unknown[]): Promise<pg.QueryResultRow[]> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 })
  try {
    await client.connect()
    return (await client.query(sql, values)).rows
  }
  finally {
    await client.end()
  }
}

async function runDatabaseCommand(databaseUrl: string, command: 'CREATE DATABASE' | 'DROP DATABASE IF EXISTS'): Promise<void> {
  const databaseName = decodeURIComponent(new URL(databaseUrl).pathname.slice(1))
  await runStatement(replaceDatabaseName(databaseUrl, 'postgres'), `${command} ${pg.escapeIdentifier(databaseName)}`)
}

async function createDatabase(databaseUrl: string): Promise<void> {
  try {
    await runDatabaseCommand(databaseUrl, 'CREATE DATABASE')
  }
  catch (error) {
    if (!hasSqlState(error, DUPLICATE_DATABASE_STATES)) {
      throw error
    }
  }
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await runDatabaseCommand(databaseUrl, 'DROP DATABASE IF EXISTS')
}

/** Creates the database if it is missing, and migrates it. */
export async function prepareDatabase(databaseUrl: string): Promise<void> {
  try {
    await runStatement(databaseUrl, 'SELECT 1')
  }
  catch (error) {
    if (!hasSqlState(error, MISSING_DATABASE_STATES)) {
      throw error
    }
    await createDatabase(databaseUrl)
  }
  await applyMigrations(databaseUrl, () => {})
}
