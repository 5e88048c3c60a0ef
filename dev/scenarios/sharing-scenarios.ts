import { DEFAULT_SHARING_STATE } from '@/domain/sharing/sharing-state'
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/domain/time'
import { partnerDocument, sharingDocument } from '@/storage/sharing-documents'
import { createWrite } from '@/storage/storage'

import { createFlagScenarios, requireStorage } from './scenario'

import type { Faults } from '../fakes/sharing-server'
import type { Scenario } from './scenario'
import type { Snapshot } from '@/domain/sharing/snapshot'

export const EXAMPLE_SECRET = 'e'.repeat(64)
const CURRENT_CODE = '7KQ4M2XD9WTB'
const STALE_CODE = '5TA1EC0DE222'
const NO_NEED_CODE = 'N0NEEDC0DE33'
const REVOKED_CODE = 'REV0KEDC0DE4'

/** Each of these scenarios replaces the real server with the in-memory one. The first that is set applies. */
export const SERVER_FAULTS: Record<string, Faults> = {
  'server-offline': { isOffline: true },
  'server-paused': { isPaused: true },
  'server-slow': { delayMs: 8 * SECOND_MS },
  'server-timeout': { delayMs: Infinity },
  'server-busy': { response: { status: 429, headers: { 'retry-after': '60' } } },
  'server-failing': { response: { status: 503 } },
  'server-in-memory': {},
}

/** Returns the snapshots with which the in-memory server starts, by code. */
export function createExampleSnapshots(nowMs: number): Map<string, Snapshot> {
  function createSnapshot(ageMs: number, overrides?: Partial<Snapshot>): Snapshot {
    const stash = { fridge: 520, freezer: 1260, deep_freezer: 600 }
    return { todayMl: 440, stash, daysLeft: 3.4, updatedAt: new Date(nowMs - ageMs).toISOString(), ...overrides }
  }

  const largeStash = { fridge: 0, freezer: 18_400, deep_freezer: 124_650 }
  return new Map([
    [CURRENT_CODE, createSnapshot(178 * MINUTE_MS)],
    [STALE_CODE, createSnapshot(41 * HOUR_MS, { todayMl: 760 })],
    [NO_NEED_CODE, createSnapshot(5 * MINUTE_MS, { todayMl: 1840, stash: largeStash, daysLeft: null })],
  ])
}

function createPartnerScenario(code: string | null, cachedCode = code): Scenario {
  return ({ nowMs, flags, keyValueStore, updateDevice }) => {
    const snapshot = cachedCode && createExampleSnapshots(nowMs).get(cachedCode)
    flags.setFlag('server-in-memory')
    updateDevice({ role: 'partner' })
    requireStorage(keyValueStore).commitWrites([createWrite(partnerDocument.key, { code, snapshot })])
  }
}

export const SHARING_SCENARIOS: Record<string, Scenario> = {
  ...createFlagScenarios([...Object.keys(SERVER_FAULTS), 'server-unconfigured']),
  // A code without its secret, as after a transfer to a new phone.
  'sharing-lost-secret': ({ flags, keyValueStore }) => {
    const state = { ...DEFAULT_SHARING_STATE, code: CURRENT_CODE }
    flags.setFlag('server-in-memory')
    requireStorage(keyValueStore).commitWrites([createWrite(sharingDocument.key, state)])
  },
  'partner-new': createPartnerScenario(null),
  'partner': createPartnerScenario(CURRENT_CODE),
  'partner-stale': createPartnerScenario(STALE_CODE),
  'partner-no-need': createPartnerScenario(NO_NEED_CODE),
  'partner-stopped': createPartnerScenario(REVOKED_CODE, CURRENT_CODE),
}
