import { writeFile } from 'node:fs/promises'

import { getDatabaseUrl } from '../dev/local-database.js'
import { buildApp } from '../src/app.js'
import { configSchema, parseEnvironment } from '../src/config.js'

// No query runs, so PostgreSQL need not be up.
const app = await buildApp(parseEnvironment(configSchema, { DATABASE_URL: getDatabaseUrl(), TRUST_PROXY: 'false' }))
await app.ready()
await writeFile(new URL('../openapi.json', import.meta.url), `${JSON.stringify(app.swagger(), null, 2)}\n`)
await app.close()
