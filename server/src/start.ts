import { configSchema, loadEnvironment, parseEnvironment } from './config.js'
import { startServer } from './server.js'

await startServer(parseEnvironment(configSchema, loadEnvironment()))
