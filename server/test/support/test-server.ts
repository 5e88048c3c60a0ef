import { inject, onTestFinished, vi } from 'vitest'

import { runStatement } from '../../dev/local-database.js'
import { buildApp } from '../../src/app.js'
import { configSchema, parseEnvironment } from '../../src/config.js'
import { buildSnapshot } from './builders.js'

export function runSql(sql: string, values?: unknown[]) {
  return runStatement(inject('databaseUrl'), sql, values)
}

export async function findRow(code: string) {
  const [row] = await runSql('SELECT * FROM shares WHERE code = $1', [code])
  return row
}

export function buildDatabaseUrl(parameters: Record<string, string>) {
  const url = new URL(inject('databaseUrl'))
  Object.entries(parameters).forEach(([name, value]) => url.searchParams.set(name, value))
  return url.href
}

export function waitUntil(isSatisfied: () => unknown) {
  return vi.waitUntil(isSatisfied, { timeout: 30_000, interval: 10 })
}

function buildHeaders(secret?: string) {
  return secret === undefined ? {} : { 'X-Share-Secret': secret }
}

/** Builds the app on the test database, records its log, and closes it when the test ends. */
export async function createTestServer(environment = {}) {
  const logLines: string[] = []
  const config = parseEnvironment(configSchema, { DATABASE_URL: inject('databaseUrl'), TRUST_PROXY: 'false', ...environment })
  const app = await buildApp(config, { write: line => logLines.push(line) })
  onTestFinished(() => app.close())

  return {
    app,
    logLines,
    waitForLog: (text: string) => waitUntil(() => logLines.some(line => line.includes(text))),
    getHealth: (options = {}) => app.inject({ url: '/health', ...options }),
    getSnapshot: ({ code }) => app.inject({ url: `/share/${code}` }),
    putSnapshot: ({ code, secret }, payload: object | string = buildSnapshot(), contentType = 'application/json') =>
      app.inject({ method: 'PUT', url: `/share/${code}`, headers: { ...buildHeaders(secret), 'Content-Type': contentType }, payload }),
    deleteSnapshot: ({ code, secret }) => app.inject({ method: 'DELETE', url: `/share/${code}`, headers: buildHeaders(secret) }),
  }
}
