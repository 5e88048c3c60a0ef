import { describe, expect, it } from 'vitest'

import { buildCredentials } from './support/builders.js'
import { createTestServer, findRow, runSql } from './support/test-server.js'

function setRowAge(code: string, ageDays: number) {
  return runSql('UPDATE shares SET written_on = current_date - $2::integer WHERE code = $1', [code, ageDays])
}

async function runPurge(server) {
  await server.app.listen({ host: '127.0.0.1', port: 0 })
  await server.waitForLog('purged expired rows')
}

describe('purge job', () => {
  it.each([
    { operation: 'putSnapshot', ageDays: 90, isKept: true },
    { operation: 'putSnapshot', ageDays: 91, isKept: false },
    { operation: 'deleteSnapshot', ageDays: 90, isKept: true },
    { operation: 'deleteSnapshot', ageDays: 91, isKept: false },
  ])('keeps the row of $operation after $ageDays days: $isKept', async ({ operation, ageDays, isKept }) => {
    const server = await createTestServer()
    const credentials = buildCredentials()
    await server[operation](credentials)
    await setRowAge(credentials.code, ageDays)

    await runPurge(server)

    expect(await findRow(credentials.code) !== undefined).toBe(isKept)
  })

  it('counts the retention from the latest PUT', async () => {
    const server = await createTestServer()
    const credentials = buildCredentials()
    await server.putSnapshot(credentials)
    await setRowAge(credentials.code, 91)
    await server.putSnapshot(credentials)

    await runPurge(server)

    expect((await server.getSnapshot(credentials)).statusCode).toBe(200)
  })

  it('continues until no expired row is left', async () => {
    await runSql('INSERT INTO shares (code, written_on) SELECT gen_random_uuid(), current_date - 365 FROM generate_series(1, 2500)')

    await runPurge(await createTestServer())

    await expect.poll(() => runSql('SELECT code FROM shares WHERE written_on < current_date - 90'), { timeout: 30_000 }).toEqual([])
  })
})
