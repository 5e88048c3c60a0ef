import { createHash } from 'node:crypto'

import { beforeEach, describe, expect, it } from 'vitest'

import { buildCredentials, buildSnapshot, createSecret } from './support/builders.js'
import { createTestServer, findRow } from './support/test-server.js'

const MALFORMED_CODES = [
  ['too short', 'ABCDEFGH123'],
  ['too long', 'ABCDEFGH12345'],
  ['beyond the router\'s length limit', 'A'.repeat(200)],
  ['in lower case', 'abcdefgh1234'],
  ['hyphenated', 'ABCD-EFGH-1234'],
  ['outside the alphabet', 'ABCDEFGHILOU'],
  ['not decodable', '%E0%A4%A'],
]
const MALFORMED_SECRETS = [
  ['missing', undefined],
  ['too short', 'a'.repeat(63)],
  ['too long', 'a'.repeat(65)],
  ['not hexadecimal', 'g'.repeat(64)],
]

let server
let credentials

beforeEach(async () => {
  server = await createTestServer()
  credentials = buildCredentials()
})

describe('route PUT /share/:code', () => {
  it('returns 204 for a new code', async () => {
    expect(await server.putSnapshot(credentials)).toMatchObject({ statusCode: 204, body: '' })
  })

  it('replaces every field of the snapshot', async () => {
    const stash = { fridge: 1, freezer: 2, deep_freezer: 3 }
    const snapshot = { todayMl: 4, stash, daysLeft: 5, updatedAt: '2027-02-01T00:00:00.000Z' }
    await server.putSnapshot(credentials)

    await server.putSnapshot(credentials, snapshot)

    expect((await server.getSnapshot(credentials)).json()).toEqual({ ...snapshot, code: credentials.code })
  })

  it.each([
    { daysLeft: null },
    { daysLeft: 0 },
    { todayMl: 0 },
    { todayMl: 10_000_000 },
    { updatedAt: '2020-01-01T00:00:00.000Z' },
    { updatedAt: '2100-12-31T23:59:59.999Z' },
  ])('stores %j unchanged', async (fields) => {
    await server.putSnapshot(credentials, buildSnapshot(fields))

    expect((await server.getSnapshot(credentials)).json()).toMatchObject(fields)
  })

  it.each(['2027-01-14T07:00:00-05:00', '2027-01-15T08:00:00+20:00'])('converts updatedAt %s to UTC', async (updatedAt) => {
    await server.putSnapshot(credentials, buildSnapshot({ updatedAt }))

    expect((await server.getSnapshot(credentials)).json().updatedAt).toBe('2027-01-14T12:00:00.000Z')
  })

  it('stores the SHA-256 hash of the secret', async () => {
    await server.putSnapshot(credentials)

    expect((await findRow(credentials.code)).secret_hash).toEqual(createHash('sha256').update(credentials.secret, 'hex').digest())
  })

  it.each([
    { sessions: [] },
    { stash: { fridge: 0, freezer: 0, deep_freezer: 0, bags: [] } },
    { stash: { fridge: 0, freezer: 0 } },
    { stash: { fridge: -1, freezer: 0, deep_freezer: 0 } },
    { todayMl: -0.01 },
    { todayMl: 10_000_001 },
    { todayMl: '440' },
    { todayMl: null },
    { daysLeft: -1 },
    { daysLeft: undefined },
    { updatedAt: '2019-12-31T23:59:59Z' },
    { updatedAt: '2101-01-01T00:00:00Z' },
    { updatedAt: '2027-02-30T00:00:00Z' },
    { updatedAt: '2027-01-14' },
  ])('returns 400 for a body with %o', async (fields) => {
    expect((await server.putSnapshot(credentials, buildSnapshot(fields))).statusCode).toBe(400)
  })

  it.each([
    ['', 'application/json'],
    ['{"todayMl":', 'application/json'],
    ['null', 'application/json'],
    ['todayMl=440', 'application/x-www-form-urlencoded'],
  ])('returns 400 for the body %j as %s', async (body, contentType) => {
    expect((await server.putSnapshot(credentials, body, contentType)).statusCode).toBe(400)
  })

  it('names the invalid field', async () => {
    const response = await server.putSnapshot(credentials, buildSnapshot({ todayMl: -1 }))

    expect(response.json().message).toContain('todayMl')
  })

  it.each([[4096, 204], [4097, 413]])('answers a body of %i bytes with %i', async (byteCount, expectedStatus) => {
    const response = await server.putSnapshot(credentials, JSON.stringify(buildSnapshot()).padEnd(byteCount))

    expect(response.statusCode).toBe(expectedStatus)
  })

  it('lets exactly one of 20 concurrent first requests on two instances win', async () => {
    const instances = [server, await createTestServer()]

    const responses = await Promise.all(Array.from({ length: 20 }, (_, index) =>
      instances[index % 2].putSnapshot({ ...credentials, secret: createSecret() }, buildSnapshot({ todayMl: index }))))

    const statusCodes = responses.map(response => response.statusCode)
    expect(statusCodes.toSorted()).toEqual([204, ...Array.from({ length: 19 }).fill(403)])
    expect((await server.getSnapshot(credentials)).json().todayMl).toBe(statusCodes.indexOf(204))
  })

  it('returns 403 after DELETE', async () => {
    await server.putSnapshot(credentials)
    await server.deleteSnapshot(credentials)

    expect((await server.putSnapshot(credentials)).statusCode).toBe(403)
  })

  it('returns 403 when DELETE overtook the first request', async () => {
    await server.deleteSnapshot(credentials)

    expect((await server.putSnapshot(credentials)).statusCode).toBe(403)
  })
})

describe('route GET /share/:code', () => {
  it('returns 200 with the snapshot and its code', async () => {
    await server.putSnapshot(credentials, buildSnapshot())

    const response = await server.getSnapshot(credentials)

    expect(response.statusCode).toBe(200)
    expect(response.json()).toEqual({ ...buildSnapshot(), code: credentials.code })
  })

  it('forbids caching', async () => {
    await server.putSnapshot(credentials)

    expect((await server.getSnapshot(credentials)).headers['cache-control']).toBe('no-store')
  })

  it('returns an uncacheable 404 for an unknown code', async () => {
    expect(await server.getSnapshot(credentials)).toMatchObject({ statusCode: 404, headers: { 'cache-control': 'no-store' } })
  })

  it('returns 404 for a revoked code', async () => {
    await server.putSnapshot(credentials)
    await server.deleteSnapshot(credentials)

    expect((await server.getSnapshot(credentials)).statusCode).toBe(404)
  })
})

describe('route DELETE /share/:code', () => {
  it('returns 204 and keeps only the code and the date', async () => {
    await server.putSnapshot(credentials)

    const response = await server.deleteSnapshot(credentials)

    const storedColumns = Object.entries(await findRow(credentials.code)).filter(([, value]) => value !== null)
    expect(response.statusCode).toBe(204)
    expect(storedColumns.map(([name]) => name)).toEqual(['code', 'written_on'])
  })

  it('returns 204 for a code that was never uploaded', async () => {
    expect((await server.deleteSnapshot(credentials)).statusCode).toBe(204)
  })

  it('returns 204 for a code that is already revoked', async () => {
    await server.putSnapshot(credentials)
    await server.deleteSnapshot(credentials)

    expect((await server.deleteSnapshot(credentials)).statusCode).toBe(204)
  })

  it('wins against a concurrent PUT', async () => {
    await Promise.all([server.deleteSnapshot(credentials), server.putSnapshot(credentials)])

    expect((await server.getSnapshot(credentials)).statusCode).toBe(404)
  })
})

describe.each(['putSnapshot', 'getSnapshot', 'deleteSnapshot'])('code of %s', (operation) => {
  it.each(MALFORMED_CODES)('gives 400 when %s', async (_description, code) => {
    expect((await server[operation]({ ...credentials, code })).statusCode).toBe(400)
  })
})

describe.each(['putSnapshot', 'deleteSnapshot'])('secret of %s', (operation) => {
  it.each(MALFORMED_SECRETS)('gives 401 when %s', async (_description, secret) => {
    expect((await server[operation]({ ...credentials, secret })).statusCode).toBe(401)
  })

  it('gives 403 and changes nothing when wrong', async () => {
    await server.putSnapshot(credentials, buildSnapshot({ todayMl: 1 }))

    const response = await server[operation]({ ...credentials, secret: createSecret() })

    expect(response.statusCode).toBe(403)
    expect((await server.getSnapshot(credentials)).json().todayMl).toBe(1)
  })
})
