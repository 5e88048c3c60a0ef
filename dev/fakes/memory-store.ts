import type { KeyValueStore } from '@/storage/key-value-store'

export function createMemoryStore(values = new Map<string, string>()): KeyValueStore {
  return {
    getValue: key => values.get(key) ?? null,
    setValue: (key, value) => void values.set(key, value),
    removeValue: key => void values.delete(key),
    listKeys: () => [...values.keys()],
  }
}
