import { readFile } from 'node:fs/promises'

import { describe, expect, it } from 'vitest'

import { buildCredentials } from './support/builders.js'
import { createTestServer } from './support/test-server.js'

const PREVIEW_ORIGIN = 'http://localhost:8081'

function sendPreflight(server, origin: string) {
  const headers = { origin, 'access-control-request-method': 'PUT', 'access-control-request-headers': 'x-share-secret' }
  return server.app.inject({ method: 'OPTIONS', url: `/share/${buildCredentials().code}`, headers })
}

describe('route GET /health', () => {
  it('returns 200 when the database answers', async () => {
    const server = await createTestServer()

    expect(await server.getHealth()).toMatchObject({ statusCode: 200, body: '{"status":"ok"}' })
  })
})

describe('security headers', () => {
  it('are sent with a response', async () => {
    const server = await createTestServer()

    expect((await server.getHealth()).headers).toMatchObject({
      'strict-transport-security': 'max-age=31536000',
      'x-content-type-options': 'nosniff',
    })
  })
})

describe('rate limit', () => {
  it.each(['putSnapshot', 'getSnapshot', 'deleteSnapshot', 'getHealth'])('answers %s with 429 and Retry-After', async (operation) => {
    const server = await createTestServer({ RATE_LIMIT_MAX: '1' })
    await server.getSnapshot(buildCredentials())

    const response = await server[operation](buildCredentials())

    expect(response).toMatchObject({ statusCode: 429, headers: { 'retry-after': expect.stringMatching(/^\d+$/) } })
  })

  it('counts requests for unknown routes', async () => {
    const server = await createTestServer({ RATE_LIMIT_MAX: '1' })
    await server.app.inject('/unknown')

    expect((await server.getHealth()).statusCode).toBe(429)
  })

  it('counts each client address separately', async () => {
    const server = await createTestServer({ RATE_LIMIT_MAX: '1' })
    await server.getHealth({ remoteAddress: '192.0.2.1' })

    expect((await server.getHealth({ remoteAddress: '192.0.2.2' })).statusCode).toBe(200)
  })

  it.each([
    ['false', 429],
    ['198.51.100.0/24', 429],
    ['127.0.0.1', 200],
  ])('with TRUST_PROXY=%s, answers a second X-Forwarded-For address with %i', async (trustProxy, expectedStatus) => {
    const server = await createTestServer({ RATE_LIMIT_MAX: '1', TRUST_PROXY: trustProxy })
    await server.getHealth({ headers: { 'x-forwarded-for': '192.0.2.1' } })

    const response = await server.getHealth({ headers: { 'x-forwarded-for': '192.0.2.2' } })

    expect(response.statusCode).toBe(expectedStatus)
  })
})

describe('cross-origin requests', () => {
  it.each([undefined, 'http://localhost:9000'])('are refused with CORS_ORIGINS=%s', async (origins) => {
    const server = await createTestServer({ CORS_ORIGINS: origins })

    expect((await sendPreflight(server, PREVIEW_ORIGIN)).headers).not.toHaveProperty('access-control-allow-origin')
  })

  it('are allowed for a listed origin', async () => {
    const server = await createTestServer({ CORS_ORIGINS: PREVIEW_ORIGIN })

    expect((await sendPreflight(server, PREVIEW_ORIGIN)).headers).toMatchObject({
      'access-control-allow-origin': PREVIEW_ORIGIN,
      'access-control-allow-methods': 'GET, PUT, DELETE',
      'access-control-allow-headers': 'x-share-secret',
      'access-control-expose-headers': 'Retry-After',
    })
  })
})

describe('openapi.json', () => {
  it('matches the route schemas', async () => {
    const { app } = await createTestServer()
    await app.ready()

    const committedDocument = JSON.parse(await readFile(new URL('../openapi.json', import.meta.url), 'utf8'))

    expect(committedDocument).toEqual(app.swagger())
  })
})
