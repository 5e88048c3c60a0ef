import { z } from 'zod'

import { findSnapshot, revokeCode, saveSnapshot } from '../database/shares.js'
import { sendError } from '../error-handler.js'
import { codeParamsSchema, COMMON_RESPONSES, errorSchema, secretHeadersSchema, sharedSnapshotSchema, snapshotSchema } from '../schemas.js'

import type { Database } from '../database/database.js'
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod'

const malformedCodeSchema = errorSchema.describe('The code is malformed')
const malformedSecretSchema = errorSchema.describe('The secret is missing or malformed')

export const shareRoutes: FastifyPluginAsyncZod<{ database: Database }> = async (app, { database }) => {
  app.put('/share/:code', {
    schema: {
      operationId: 'putSnapshot',
      summary: 'Store a snapshot. The first request binds the code to its secret.',
      params: codeParamsSchema,
      headers: secretHeadersSchema,
      body: snapshotSchema,
      response: {
        204: z.undefined().describe('The snapshot is stored'),
        400: errorSchema.describe('The code or the body is invalid'),
        401: malformedSecretSchema,
        403: errorSchema.describe('The secret is wrong or the code is revoked'),
        413: errorSchema.describe('The body exceeds 4 KB'),
        ...COMMON_RESPONSES,
      },
    },
  }, async ({ params, headers, body }, reply) => {
    const isSaved = await saveSnapshot(database, { code: params.code, secret: headers['x-share-secret'] }, body)
    return isSaved ? reply.code(204).send() : sendError(reply, 403, 'X-Share-Secret is wrong or the code is revoked')
  })

  app.get('/share/:code', {
    schema: {
      operationId: 'getSnapshot',
      summary: 'Read the latest snapshot',
      params: codeParamsSchema,
      response: {
        200: sharedSnapshotSchema.describe('The latest snapshot'),
        400: malformedCodeSchema,
        404: errorSchema.describe('The code is unknown or revoked'),
        ...COMMON_RESPONSES,
      },
    },
  }, async ({ params }, reply) => {
    const snapshot = await findSnapshot(database, params.code)
    return snapshot ?? sendError(reply, 404, 'The code is unknown or revoked')
  })

  app.delete('/share/:code', {
    schema: {
      operationId: 'deleteSnapshot',
      summary: 'Erase the snapshot and revoke the code',
      params: codeParamsSchema,
      headers: secretHeadersSchema,
      response: {
        204: z.undefined().describe('The code is revoked, or already was'),
        400: malformedCodeSchema,
        401: malformedSecretSchema,
        403: errorSchema.describe('The secret is wrong'),
        ...COMMON_RESPONSES,
      },
    },
  }, async ({ params, headers }, reply) => {
    const isRevoked = await revokeCode(database, { code: params.code, secret: headers['x-share-secret'] })
    return isRevoked ? reply.code(204).send() : sendError(reply, 403, 'X-Share-Secret is wrong')
  })
}
