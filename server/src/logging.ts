import { LogController } from 'fastify'

import type { FastifyReply, FastifyRequest } from 'fastify'

interface SerializedError {
  [key: string]: unknown
  type: string
  message: string
  stack: string
}

/** Keeps a fixed set of fields: pg attaches the failing row and the client, with its password, to errors. */
function serializeError(error: Error & { code?: string }): SerializedError {
  const cause = error.cause instanceof Error ? serializeError(error.cause) : undefined
  return { type: error.name, code: error.code, message: error.message, stack: error.stack ?? '', cause }
}

/** Logs the route pattern, because the URL holds the share code. */
function serializeRequest(request: FastifyRequest): Record<string, unknown> {
  return { method: request.method, route: request.routeOptions.url }
}

export const LOG_SERIALIZERS = { err: serializeError, req: serializeRequest }

/** Writes one line for each request, where Fastify's default writes two. */
export class AccessLogController extends LogController {
  override incomingRequest(): void {}

  override requestCompleted(error: Error | null | undefined, request: FastifyRequest, reply: FastifyReply): void {
    const fields = { req: request, statusCode: reply.statusCode, durationMs: Math.round(reply.elapsedTime) }
    if (error) {
      request.log.error({ ...fields, err: error }, 'response failed')
    }
    else {
      request.log.info(fields, 'request completed')
    }
  }
}
