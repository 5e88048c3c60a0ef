import { DatabaseUnavailableError } from './database/database.js'

import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify'

export function sendError(reply: FastifyReply, statusCode: number, message: string): FastifyReply {
  return reply.code(statusCode).send({ statusCode, message })
}

/** Maps an error to a documented status. A 5xx body holds a fixed message, and the cause goes to the log. */
export function handleError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): FastifyReply {
  const { statusCode = 500 } = error
  if (error.validationContext === 'headers') {
    return sendError(reply, 401, 'X-Share-Secret must be 64 hexadecimal characters')
  }
  if (statusCode === 413 || statusCode === 429) {
    return sendError(reply, statusCode, error.message)
  }
  if (statusCode < 500) {
    return sendError(reply, 400, error.message)
  }
  request.log.error({ err: error }, 'request failed')
  return error instanceof DatabaseUnavailableError
    ? sendError(reply, 503, 'Service unavailable')
    : sendError(reply, 500, 'Internal server error')
}
