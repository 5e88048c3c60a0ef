import type { KeyValueStore } from '@/storage/key-value-store'

/** Stored switches that scenarios set and fakes read: a fault to simulate, or a fake's own state. */
export interface FlagStore {
  hasFlag: (name: string) => boolean
  setFlag: (name: string) => void
  clearFlag: (name: string) => void
}

export function createFlagStore(keyValueStore: KeyValueStore): FlagStore {
  return {
    hasFlag: name => keyValueStore.getValue(`dev/${name}`) !== null,
    setFlag: name => keyValueStore.setValue(`dev/${name}`, 'true'),
    clearFlag: name => keyValueStore.removeValue(`dev/${name}`),
  }
}
