import { describe, expect, it } from 'vitest'

import { buildCredentials, buildSnapshot } from './support/builders.js'
import { buildDatabaseUrl, createTestServer, runSql } from './support/test-server.js'

const snapshot = buildSnapshot({ todayMl: 987.65 })

describe('log', () => {
  it('holds one line for a request, with its route pattern', async () => {
    const server = await createTestServer()

    await server.putSnapshot(buildCredentials())

    expect(server.logLines.map(line => JSON.parse(line))).toMatchObject([
      { req: { method: 'PUT', route: '/share/:code' }, statusCode: 204 },
    ])
  })

  describe.each([
    ['a working database', {}],
    ['a failing database', { options: '-c search_path=missing' }],
  ])('with %s', (_database, parameters) => {
    it.each([
      ['a PUT', (server, credentials) => server.putSnapshot(credentials, snapshot)],
      ['a GET', (server, credentials) => server.getSnapshot(credentials)],
      ['a DELETE', (server, credentials) => server.deleteSnapshot(credentials)],
      ['an invalid body', (server, credentials) => server.putSnapshot(credentials, { ...snapshot, stash: null })],
      ['malformed JSON', (server, credentials) => server.putSnapshot(credentials, `{"todayMl":${snapshot.todayMl},}`)],
      ['an oversized body', (server, credentials) => server.putSnapshot(credentials, JSON.stringify(snapshot).padEnd(5000))],
      ['a malformed secret', (server, { code, secret }) => server.putSnapshot({ code, secret: `${secret}0` }, snapshot)],
      ['a malformed URL', (server, { code }) => server.app.inject(`/share/${code}%`)],
      ['an unknown route', (server, { code }) => server.app.inject(`/shares/${code}`)],
      ['an unknown method', (server, { code }) => server.app.inject({ method: 'POST', url: `/share/${code}` })],
    ])('holds no code, secret or amount after %s', async (_request, sendRequest) => {
      const server = await createTestServer({ DATABASE_URL: buildDatabaseUrl(parameters) })
      const credentials = buildCredentials()

      await sendRequest(server, credentials)

      const logText = server.logLines.join('')
      expect(logText).not.toContain(credentials.code)
      expect(logText).not.toContain(credentials.secret)
      expect(logText).not.toContain(String(snapshot.todayMl))
    })
  })

  it('omits the row that PostgreSQL attaches to a constraint violation', async () => {
    const server = await createTestServer()
    const { code } = buildCredentials()
    const error = await runSql('INSERT INTO shares (code, today_ml) VALUES ($1, 1)', [code]).catch(reason => reason)

    server.app.log.error({ err: error }, 'request failed')

    expect(error.detail).toContain(code)
    expect(server.logLines).toEqual([expect.not.stringContaining(code)])
  })
})
