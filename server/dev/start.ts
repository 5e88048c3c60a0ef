import { parseArgs } from 'node:util'

import { configSchema, loadEnvironment, parseEnvironment } from '../src/config.js'
import { startServer } from '../src/server.js'
import { getDatabaseUrl, prepareDatabase } from './local-database.js'

// Every interface and origin, so that a phone on the same network and the browser preview can connect.
const DEV_DEFAULTS = { HOST: '0.0.0.0', CORS_ORIGINS: '*', TRUST_PROXY: 'false', LOG_LEVEL: 'warn' }

function exitWithAdvice(error: NodeJS.ErrnoException, advice: string): never {
  // A connection that fails on several addresses gives an AggregateError with an empty message.
  console.error(`The sharing server did not start (${error.message || error.code}). ${advice}, then run \`npm run dev\` again.`)
  process.exit(1)
}

const { values: options } = parseArgs({ options: { database: { type: 'string' } } })
const environment = { ...DEV_DEFAULTS, ...loadEnvironment(), DATABASE_URL: getDatabaseUrl(options.database) }
const config = parseEnvironment(configSchema, environment)

await prepareDatabase(config.DATABASE_URL)
  .catch(error => exitWithAdvice(error, 'Start PostgreSQL or set DATABASE_URL in server/.env'))
const serverUrl = await startServer(config)
  .catch(error => exitWithAdvice(error, 'Set PORT to a free port'))

console.log(`The sharing server is listening on port ${new URL(serverUrl).port}`)
