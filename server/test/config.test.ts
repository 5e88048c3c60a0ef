import { describe, expect, it } from 'vitest'

import { configSchema, parseEnvironment } from '../src/config.js'

function parseConfig(overrides = {}) {
  return parseEnvironment(configSchema, { DATABASE_URL: 'postgres://127.0.0.1/milkwell', TRUST_PROXY: 'false', ...overrides })
}

describe('parseEnvironment', () => {
  it('defaults to loopback without CORS', () => {
    expect(parseConfig()).toMatchObject({ HOST: '127.0.0.1', PORT: 3000, CORS_ORIGINS: [], TRUST_PROXY: false })
  })

  it('treats an empty variable as unset', () => {
    expect(parseConfig({ PORT: '' }).PORT).toBe(3000)
  })

  it('splits the addresses of TRUST_PROXY', () => {
    expect(parseConfig({ TRUST_PROXY: '10.0.0.0/8, ::1' }).TRUST_PROXY).toEqual(['10.0.0.0/8', '::1'])
  })

  it.each([
    ['DATABASE_URL', undefined],
    ['DATABASE_URL', 'mysql://127.0.0.1/milkwell'],
    ['TRUST_PROXY', undefined],
    ['TRUST_PROXY', 'true'],
    ['TRUST_PROXY', '1'],
    ['TRUST_PROXY', ','],
    ['PORT', 'http'],
    ['PORT', '65536'],
    ['RATE_LIMIT_MAX', '0'],
    ['DATABASE_POOL_SIZE', '0'],
    ['LOG_LEVEL', 'verbose'],
  ])('rejects %s=%s and names the variable', (name, value) => {
    expect(() => parseConfig({ [name]: value })).toThrow(name)
  })
})
