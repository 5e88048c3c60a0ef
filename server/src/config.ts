import { existsSync } from 'node:fs'

import { z } from 'zod'

type Environment = Record<string, string | undefined>

const ENV_FILE_URL = new URL('../.env', import.meta.url)
const TRUST_PROXY_MESSAGE = 'Expected "false", or the comma-separated IP addresses or CIDR ranges of the proxies'

function splitList(text: string): string[] {
  return text.split(',').map(item => item.trim()).filter(item => item !== '')
}

const proxyAddressesSchema = z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()])).min(1)

export const databaseConfigSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'Expected a postgres:// URL' }),
})

export const configSchema = databaseConfigSchema.extend({
  DATABASE_POOL_SIZE: z.coerce.number().int().positive().default(10),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  // No default: an untrusted proxy puts all clients under one rate limit, and misplaced trust lets them forge addresses.
  TRUST_PROXY: z.string(TRUST_PROXY_MESSAGE)
    .transform(text => text === 'false' ? false as const : splitList(text))
    .refine(value => value === false || proxyAddressesSchema.safeParse(value).success, TRUST_PROXY_MESSAGE),
  RATE_LIMIT_MAX: z.coerce.number().int().positive().default(300),
  CORS_ORIGINS: z.string().transform(splitList).default([]),
  LOG_LEVEL: z.enum(['silent', 'fatal', 'error', 'warn', 'info']).default('info'),
})
export type Config = z.infer<typeof configSchema>

/** Returns the process's variables, with those of `.env` added if that file exists. */
export function loadEnvironment(): Environment {
  if (existsSync(ENV_FILE_URL)) {
    process.loadEnvFile(ENV_FILE_URL)
  }
  return process.env
}

/** An empty variable counts as unset. The error names each invalid variable but no value, which can hold a password. */
export function parseEnvironment<Value>(schema: z.ZodType<Value>, environment: Environment): Value {
  const result = schema.safeParse(Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== '')))
  if (!result.success) {
    throw new Error(`Invalid environment. ${result.error.issues.map(issue => `${issue.path.join('.')}: ${issue.message}`).join('; ')}`)
  }
  return result.data
}
