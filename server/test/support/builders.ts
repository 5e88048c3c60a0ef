import { randomBytes } from 'node:crypto'

export function createSecret() {
  return randomBytes(32).toString('hex')
}

/** Every test uses random codes, so that all of them can share one database. */
export function buildCredentials(overrides = {}) {
  return { code: randomBytes(6).toString('hex').toUpperCase(), secret: createSecret(), ...overrides }
}

export function buildSnapshot(overrides = {}) {
  return {
    todayMl: 440.25,
    stash: { fridge: 520, freezer: 1260.5, deep_freezer: 600 },
    daysLeft: 3.4,
    updatedAt: '2027-01-14T16:42:00.000Z',
    ...overrides,
  }
}
