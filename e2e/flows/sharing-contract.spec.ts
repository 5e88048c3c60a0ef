import { randomBytes } from 'node:crypto'

import { createSharingClient } from '@/api/sharing-api'
import { createCredentials } from '@/domain/sharing/credentials'

import { createFakeSharingServer } from '../../dev/fakes/sharing-server'
import { expect } from '../support/fixtures'
import { test as serverTest } from '../support/sharing-server'

const SUCCESS = { ok: true, value: null }
const SNAPSHOT = {
  todayMl: 440.25,
  stash: { fridge: 520, freezer: 1260, deep_freezer: 0 },
  daysLeft: null,
  updatedAt: '2027-01-14T16:42:00.000Z',
}
const INVALID_FIELDS = [{ sessions: [] }, { todayMl: -1 }, { todayMl: 10_000_001 }, { updatedAt: '1970-01-01T00:00:00.000Z' }]

const test = serverTest.extend({
  backend: ['real', { option: true }],
  api: async ({ backend, apiPort }, use) => {
    const realServerOptions = { baseURL: `http://127.0.0.1:${apiPort}`, proxy: false }
    await use(createSharingClient(backend === 'real' ? realServerOptions : { adapter: createFakeSharingServer().adapter }))
  },
})

function buildFailure(kind: string) {
  return { ok: false, error: { kind } }
}

// The app's client runs the same tests against both servers, so that the stand-in cannot drift.
for (const backend of ['real', 'in-memory']) {
  test.describe(`contract of the ${backend} server`, () => {
    let credentials
    let wrongCredentials

    test.use({ backend })
    test.beforeEach(() => {
      credentials = createCredentials(randomBytes)
      wrongCredentials = { ...createCredentials(randomBytes), code: credentials.code }
    })

    test('GET returns the latest PUT', async ({ api }) => {
      await api.putSnapshot(credentials, { ...SNAPSHOT, todayMl: 1, daysLeft: 2 })

      expect(await api.putSnapshot(credentials, SNAPSHOT)).toEqual(SUCCESS)
      expect(await api.getSnapshot(credentials.code)).toEqual({ ok: true, value: SNAPSHOT })
    })

    test('GET does not find an unknown code', async ({ api }) => {
      expect(await api.getSnapshot(credentials.code)).toMatchObject(buildFailure('not_found'))
    })

    test('GET refuses a malformed code', async ({ api }) => {
      expect(await api.getSnapshot('ABC')).toMatchObject(buildFailure('invalid'))
    })

    for (const fields of INVALID_FIELDS) {
      test(`PUT refuses ${JSON.stringify(fields)}`, async ({ api }) => {
        expect(await api.putSnapshot(credentials, { ...SNAPSHOT, ...fields })).toMatchObject(buildFailure('invalid'))
      })
    }

    for (const operation of ['putSnapshot', 'deleteSnapshot']) {
      test(`${operation} refuses a malformed secret`, async ({ api }) => {
        expect(await api[operation]({ ...credentials, secret: 'abc' }, SNAPSHOT)).toMatchObject(buildFailure('unauthorized'))
      })

      test(`${operation} with a wrong secret changes nothing`, async ({ api }) => {
        await api.putSnapshot(credentials, SNAPSHOT)

        expect(await api[operation](wrongCredentials, { ...SNAPSHOT, todayMl: 1 })).toMatchObject(buildFailure('unauthorized'))
        expect(await api.getSnapshot(credentials.code)).toEqual({ ok: true, value: SNAPSHOT })
      })
    }

    test('DELETE erases the snapshot', async ({ api }) => {
      await api.putSnapshot(credentials, SNAPSHOT)

      expect(await api.deleteSnapshot(credentials)).toEqual(SUCCESS)
      expect(await api.getSnapshot(credentials.code)).toMatchObject(buildFailure('not_found'))
    })

    test('DELETE is idempotent', async ({ api }) => {
      await api.deleteSnapshot(credentials)

      expect(await api.deleteSnapshot(credentials)).toEqual(SUCCESS)
    })

    test('PUT is refused after DELETE', async ({ api }) => {
      await api.deleteSnapshot(credentials)

      expect(await api.putSnapshot(credentials, SNAPSHOT)).toMatchObject(buildFailure('unauthorized'))
    })
  })
}
