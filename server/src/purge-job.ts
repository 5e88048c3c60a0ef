import { deleteExpiredRows } from './database/shares.js'

import type { Database } from './database/database.js'
import type { FastifyInstance } from 'fastify'

const PURGE_INTERVAL_MS = 60 * 60 * 1000
const BATCH_ROW_COUNT = 1000

/** Purges expired rows when the server starts listening and each hour after that. */
export function registerPurgeJob(app: FastifyInstance, database: Database): void {
  let timeout: NodeJS.Timeout | undefined
  let isClosing = false

  async function purgeBatch(): Promise<number> {
    try {
      const rowCount = await deleteExpiredRows(database, BATCH_ROW_COUNT)
      app.log.info({ rowCount }, 'purged expired rows')
      return rowCount
    }
    catch (error) {
      app.log.error({ err: error }, 'purge failed')
      return 0
    }
  }

  async function runPurge(): Promise<void> {
    const hasMoreRows = await purgeBatch() === BATCH_ROW_COUNT
    if (!isClosing) {
      timeout = setTimeout(runPurge, hasMoreRows ? 0 : PURGE_INTERVAL_MS)
    }
  }

  app.addHook('onListen', runPurge)
  app.addHook('preClose', async () => {
    isClosing = true
    clearTimeout(timeout)
  })
}
