import { spawn } from 'node:child_process'
import { once } from 'node:events'

import { describe, expect, inject, it, onTestFinished } from 'vitest'

import { buildCredentials, buildSnapshot } from './support/builders.js'
import { lockCode } from './support/database-faults.js'
import { waitUntil } from './support/test-server.js'

function spawnServer(environment = {}) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'src/start.ts'], {
    cwd: new URL('..', import.meta.url),
    env: { DATABASE_URL: inject('databaseUrl'), HOST: '127.0.0.1', PORT: '0', TRUST_PROXY: 'false', LOG_LEVEL: 'info', ...environment },
  })
  onTestFinished(() => void child.kill('SIGKILL'))
  const outputChunks: string[] = []
  child.stdout.on('data', chunk => outputChunks.push(chunk))
  child.stderr.on('data', chunk => outputChunks.push(chunk))
  return { child, exitCodePromise: once(child, 'close').then(([exitCode]) => exitCode), getOutput: () => outputChunks.join('') }
}

describe('server process', () => {
  it('exits with 1 and names the invalid variable', async () => {
    const { exitCodePromise, getOutput } = spawnServer({ TRUST_PROXY: 'true' })

    expect(await exitCodePromise).toBe(1)
    expect(getOutput()).toContain('Invalid environment. TRUST_PROXY')
  })

  it('finishes a request in flight on SIGTERM, then exits with 0', async () => {
    const { child, exitCodePromise, getOutput } = spawnServer()
    const serverUrl = await waitUntil(() => /http:\/\/127\.0\.0\.1:\d+/.exec(getOutput())?.[0])
    const { code, secret } = buildCredentials()
    const lock = await lockCode(code)
    const responsePromise = fetch(`${serverUrl}/share/${code}`, {
      method: 'PUT',
      headers: { 'Content-Type': 'application/json', 'X-Share-Secret': secret },
      body: JSON.stringify(buildSnapshot()),
    })
    await lock.waitForBlockedQuery()

    child.kill('SIGTERM')
    await waitUntil(() => fetch(`${serverUrl}/health`).then(response => !response.ok, () => true))
    await lock.releaseLock()

    expect((await responsePromise).status).toBe(204)
    expect(await exitCodePromise).toBe(0)
  })
})
