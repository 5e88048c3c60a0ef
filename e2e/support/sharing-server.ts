import { spawn } from 'node:child_process'
import { once } from 'node:events'
import path from 'node:path'
import { createInterface } from 'node:readline'

import { test as baseTest } from './fixtures'

import type { Readable } from 'node:stream'

async function readPort(serverOutput: Readable) {
  for await (const line of createInterface(serverOutput)) {
    const port = /listening on port (\d+)/.exec(line)?.[1]
    if (port) {
      return Number(port)
    }
  }
  throw new Error('The sharing server exited before it listened; it needs PostgreSQL and `npm ci --prefix server`')
}

/** Adds the real server, on a free port and a database of its own, so that `npm run dev` can keep running. */
export const test = baseTest.extend<object, { apiPort: number, apiDatabaseName: string }>({
  apiDatabaseName: ['milkwell_e2e', { scope: 'worker', option: true }],
  apiPort: [async ({ apiDatabaseName }, use) => {
    const server = spawn(process.execPath, ['--import', 'tsx', 'dev/start.ts', '--database', apiDatabaseName], {
      cwd: path.join(__dirname, '../../server'),
      env: { ...process.env, HOST: '127.0.0.1', PORT: '0', CORS_ORIGINS: '*', LOG_LEVEL: 'silent' },
      stdio: ['ignore', 'pipe', 'inherit'],
    })
    const exitPromise = once(server, 'exit')
    await use(await readPort(server.stdout))
    server.kill()
    await exitPromise
  }, { scope: 'worker' }],
})
