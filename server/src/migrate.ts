import { databaseConfigSchema, loadEnvironment, parseEnvironment } from './config.js'
import { applyMigrations } from './database/migrations.js'

const { DATABASE_URL } = parseEnvironment(databaseConfigSchema, loadEnvironment())

await applyMigrations(DATABASE_URL, message => process.stdout.write(`${message}\n`))
