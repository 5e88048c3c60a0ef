import { fileURLToPath } from 'node:url'

import { runner } from 'node-pg-migrate'

/** Applies the pending migrations. Concurrent callers wait for each other. */
export async function applyMigrations(databaseUrl: string, logMessage: (message: string) => void): Promise<void> {
  await runner({
    databaseUrl,
    dir: fileURLToPath(new URL('../../migrations', import.meta.url)),
    direction: 'up',
    migrationsTable: 'migrations',
    advisoryLockMode: 'wait',
    log: logMessage,
  })
}
