import { existsSync, readFileSync } from 'node:fs'
import { parseEnv } from 'node:util'

import concurrently from 'concurrently'

import { DEFAULT_API_PORT } from './api-port'

const SERVER_ENV_PATH = 'server/.env'

function getApiPort(): string {
  const fileEnvironment = parseEnv(existsSync(SERVER_ENV_PATH) ? readFileSync(SERVER_ENV_PATH, 'utf8') : '')
  const environment: NodeJS.ProcessEnv = { ...fileEnvironment, ...process.env }
  return environment.PORT || DEFAULT_API_PORT
}

const apiPort = getApiPort()
// `raw` gives Expo the terminal, for its QR code and keys.
const appCommand = { name: 'app', command: 'expo start --dev-client dev', raw: true, env: { EXPO_PUBLIC_DEV_API_PORT: apiPort } }
const serverCommand = { name: 'server', command: 'npm run dev --silent --prefix server', env: { PORT: apiPort } }

const isServerInstalled = existsSync('server/node_modules')
if (!isServerInstalled) {
  console.warn('The sharing server did not start (its packages are not installed). Run `npm ci --prefix server`, then `npm run dev` again.')
}
const { commands: [app, server], result } = concurrently(isServerInstalled ? [appCommand, serverCommand] : [appCommand])

// The app outlives a failed server, but not the reverse: Expo consumes Ctrl+C, so the server gets no signal.
app?.close.subscribe(() => server?.kill())

result.catch(() => {
  process.exitCode = 1
})
