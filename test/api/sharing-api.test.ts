import { randomBytes } from 'node:crypto'

import { createCredentials } from '@/domain/sharing/credentials'
import { createTestSharingApi } from '@test/support/fakes/sharing-api'
import { buildSnapshot } from '@test/support/sharing'

const credentials = createCredentials(randomBytes)

function createApiWithResponse(response) {
  const api = createTestSharingApi()
  api.server.setFaults({ response })
  return api
}

describe('sharing client', () => {
  it.each([
    [200, 'server_failed'],
    [400, 'invalid'],
    [401, 'unauthorized'],
    [403, 'unauthorized'],
    [404, 'not_found'],
    [429, 'rate_limited'],
    [503, 'server_failed'],
  ])('reports status %i of a PUT as %s', async (status, kind) => {
    const result = await createApiWithResponse({ status }).putSnapshot(credentials, buildSnapshot())

    expect(result).toMatchObject({ ok: false, error: { kind } })
  })

  it.each([['45', 45_000], ['soon', 0], [undefined, 0]])('reads Retry-After %j as %i ms', async (header, retryAfterMs) => {
    const result = await createApiWithResponse({ status: 429, headers: { 'retry-after': header } }).getSnapshot(credentials.code)

    expect(result).toMatchObject({ error: { retryAfterMs } })
  })

  it.each(['<html>Sign in to Wi-Fi</html>', { ...buildSnapshot(), stash: { fridge: 1 } }])('rejects the response body %j', async (data) => {
    const result = await createApiWithResponse({ status: 200, data }).getSnapshot(credentials.code)

    expect(result).toEqual({ ok: false, error: { kind: 'server_failed' } })
  })

  it('ignores fields that a newer server adds', async () => {
    const api = createApiWithResponse({ status: 200, data: { ...buildSnapshot(), version: 2 } })

    expect(await api.getSnapshot(credentials.code)).toEqual({ ok: true, value: buildSnapshot() })
  })
})
