import closeWithGrace from 'close-with-grace'
import pino from 'pino'

import { buildApp } from './app.js'

import type { Config } from './config.js'

const SHUTDOWN_TIMEOUT_MS = 10_000
// One system call for many log lines. The buffer is also flushed each second and on exit.
const LOG_BUFFERING = { sync: false, minLength: 8192, periodicFlush: 1000 }

/** Listens until a signal or an uncaught error, then finishes the requests in flight. Returns the server's URL. */
export async function startServer(config: Config): Promise<string> {
  const app = await buildApp(config, pino.destination(LOG_BUFFERING))

  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger: app.log }, async ({ err, signal }) => {
    app.log[err ? 'fatal' : 'info']({ err, signal }, 'shutting down')
    // Closing drops only the idle connections; a busy one would otherwise stay open after its response.
    app.server.keepAliveTimeout = 1
    await app.close()
  })
  return app.listen({ host: config.HOST, port: config.PORT })
}
