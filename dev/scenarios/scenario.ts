import { deviceDocument } from '@/storage/device-document'
import { diffLog, readLog } from '@/storage/log-storage'
import { createWrite, openStorage } from '@/storage/storage'

import { createFlagStore } from './flag-store'

import type { FlagStore } from './flag-store'
import type { Log } from '@/domain/log/log'
import type { Device } from '@/domain/records/device'
import type { KeyValueStore } from '@/storage/key-value-store'
import type { Storage } from '@/storage/storage'

export interface ScenarioContext {
  nowMs: number
  keyValueStore: KeyValueStore
  flags: FlagStore
  updateLog: (change: (log: Log) => Log) => void
  updateDevice: (changes: Partial<Device>) => void
}

/** Prepares stored data or a fault before the app starts. Scenarios combine in the order given. */
export type Scenario = (context: ScenarioContext) => void

export function requireStorage(keyValueStore: KeyValueStore): Storage {
  const storage = openStorage(keyValueStore)
  if (!storage.ok) {
    throw new Error(`openStorage failed with "${storage.error}"`)
  }
  return storage.value
}

export function createScenarioContext(keyValueStore: KeyValueStore): ScenarioContext {
  function updateLog(change: (log: Log) => Log): void {
    const storage = requireStorage(keyValueStore)
    const log = readLog(storage)
    storage.commitWrites(diffLog(log, change(log)))
  }

  function updateDevice(changes: Partial<Device>): void {
    const storage = requireStorage(keyValueStore)
    storage.commitWrites([createWrite(deviceDocument.key, { ...storage.readDocument(deviceDocument), ...changes })])
  }

  return { nowMs: Date.now(), keyValueStore, flags: createFlagStore(keyValueStore), updateLog, updateDevice }
}

/** Returns a scenario for each name that sets the flag of that name. */
export function createFlagScenarios(names: readonly string[]): Record<string, Scenario> {
  return Object.fromEntries(names.map((name): [string, Scenario] => [name, ({ flags }) => flags.setFlag(name)]))
}
