import { describe, expect, it } from 'vitest'

import { buildCredentials } from './support/builders.js'
import { lockCode, startDatabaseProxy } from './support/database-faults.js'
import { buildDatabaseUrl, createTestServer, runSql } from './support/test-server.js'

async function createProxiedServer() {
  const proxy = await startDatabaseProxy()
  return { proxy, server: await createTestServer({ DATABASE_URL: proxy.databaseUrl }) }
}

describe('database failures', () => {
  it.each(['putSnapshot', 'getSnapshot', 'deleteSnapshot', 'getHealth'])('answers %s with 503 during an outage', async (operation) => {
    const { proxy, server } = await createProxiedServer()
    proxy.startOutage()

    const response = await server[operation](buildCredentials())

    expect(response.statusCode).toBe(503)
    expect(response.json()).toEqual({ statusCode: 503, message: 'Service unavailable' })
  })

  it('recovers from the loss of its idle connections without a restart', async () => {
    const { proxy, server } = await createProxiedServer()
    const credentials = buildCredentials()
    await server.putSnapshot(credentials)

    proxy.startOutage()
    await server.waitForLog('idle database connection lost')
    proxy.endOutage()

    expect((await server.getSnapshot(credentials)).statusCode).toBe(200)
  })

  it('recovers when the database was down at start', async () => {
    const { proxy, server } = await createProxiedServer()
    proxy.startOutage()
    await server.app.listen({ host: '127.0.0.1', port: 0 })
    await server.waitForLog('purge failed')

    proxy.endOutage()

    expect((await server.getHealth()).statusCode).toBe(200)
  })

  it('returns 503 when PostgreSQL terminates the connection during a query', async () => {
    const server = await createTestServer()
    const credentials = buildCredentials()
    const lock = await lockCode(credentials.code)

    const [response] = await Promise.all([
      server.putSnapshot(credentials),
      lock.waitForBlockedQuery().then(pid => runSql('SELECT pg_terminate_backend($1)', [pid])),
    ])

    expect(response.statusCode).toBe(503)
  })

  it('returns 503 when a statement times out', async () => {
    const server = await createTestServer()
    const credentials = buildCredentials()
    await lockCode(credentials.code)

    expect((await server.putSnapshot(credentials)).statusCode).toBe(503)
  })

  it('replaces a connection that has stopped answering', async () => {
    const { proxy, server } = await createProxiedServer()
    await server.getHealth()

    proxy.stallConnections()

    expect((await server.getHealth()).statusCode).toBe(503)
    expect((await server.getHealth()).statusCode).toBe(200)
  })

  it('returns 500 without internals when the table is missing', async () => {
    const server = await createTestServer({ DATABASE_URL: buildDatabaseUrl({ options: '-c search_path=missing' }) })

    const response = await server.getSnapshot(buildCredentials())

    expect(response.json()).toEqual({ statusCode: 500, message: 'Internal server error' })
  })
})
