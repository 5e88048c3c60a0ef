import cors from '@fastify/cors'
import rateLimit from '@fastify/rate-limit'
import swagger from '@fastify/swagger'
import Fastify from 'fastify'
import { jsonSchemaTransform, validatorCompiler } from 'fastify-type-provider-zod'

import { createDatabase } from './database/database.js'
import { handleError, sendError } from './error-handler.js'
import { AccessLogController, LOG_SERIALIZERS } from './logging.js'
import { registerPurgeJob } from './purge-job.js'
import { healthRoutes } from './routes/health-routes.js'
import { shareRoutes } from './routes/share-routes.js'

import type { Config } from './config.js'
import type { FastifyInstance } from 'fastify'
import type { DestinationStream } from 'pino'

const MAX_BODY_BYTES = 4096
const REQUEST_TIMEOUT_MS = 10_000
const TIMEOUT_CHECK_INTERVAL_MS = 5000
const RATE_LIMIT_WINDOW_MS = 60_000
const RATE_LIMIT_ADDRESS_COUNT = 100_000

// The security headers that apply to JSON. @fastify/helmet would rebuild its middleware on every request.
const RESPONSE_HEADERS = {
  'cache-control': 'no-store',
  'strict-transport-security': 'max-age=31536000',
  'x-content-type-options': 'nosniff',
}

/** Builds the app for the server, the tests and the OpenAPI generator. It connects to PostgreSQL on the first query. */
export async function buildApp(config: Config, logStream?: DestinationStream): Promise<FastifyInstance> {
  const app = Fastify({
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    // One periodic check ends stalled requests; `connectionTimeout` would cost a timer for each request.
    http: { headersTimeout: REQUEST_TIMEOUT_MS, connectionsCheckingInterval: TIMEOUT_CHECK_INTERVAL_MS },
    trustProxy: config.TRUST_PROXY,
    logger: { level: config.LOG_LEVEL, serializers: LOG_SERIALIZERS, stream: logStream },
    logController: new AccessLogController(),
    // Each log line is self-contained, so a request needs no child logger for its id.
    childLoggerFactory: logger => logger,
    frameworkErrors: handleError,
  })
  app.setValidatorCompiler(validatorCompiler)
  // TypeScript checks each response against its schema, so none is validated again at run time.
  app.setSerializerCompiler(() => JSON.stringify)
  app.setErrorHandler(handleError)

  const database = createDatabase(config, error => app.log.warn({ err: error }, 'idle database connection lost'))
  app.addHook('onClose', database.closePool)
  registerPurgeJob(app, database)

  app.addHook('onRequest', (_request, reply, done) => {
    reply.headers(RESPONSE_HEADERS)
    done()
  })
  if (config.CORS_ORIGINS.length > 0) {
    await app.register(cors, { origin: config.CORS_ORIGINS, methods: ['GET', 'PUT', 'DELETE'], exposedHeaders: 'Retry-After' })
  }
  await app.register(rateLimit, {
    max: config.RATE_LIMIT_MAX,
    timeWindow: RATE_LIMIT_WINDOW_MS,
    cache: RATE_LIMIT_ADDRESS_COUNT,
    addHeadersOnExceeding: { 'x-ratelimit-limit': false, 'x-ratelimit-remaining': false, 'x-ratelimit-reset': false },
  })
  await app.register(swagger, {
    openapi: { openapi: '3.1.0', info: { title: 'Milkwell partner sharing', version: '1.0.0' } },
    transform: jsonSchemaTransform,
  })

  // Fastify's default handler logs the URL.
  app.setNotFoundHandler({ preHandler: app.rateLimit() }, (_request, reply) => sendError(reply, 404, 'Unknown route'))
  await app.register(healthRoutes, { database })
  await app.register(shareRoutes, { database })
  return app
}
