import { z } from 'zod'

import { COMMON_RESPONSES } from '../schemas.js'

import type { Database } from '../database/database.js'
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod'

export const healthRoutes: FastifyPluginAsyncZod<{ database: Database }> = async (app, { database }) => {
  app.get('/health', {
    schema: {
      operationId: 'getHealth',
      summary: 'Check that this instance can query the database',
      response: { 200: z.object({ status: z.literal('ok') }).describe('The database answered'), ...COMMON_RESPONSES },
    },
  }, async () => {
    await database.runQuery({ text: 'SELECT 1' })
    return { status: 'ok' as const }
  })
}
