import type { KeyValueStore } from '@/storage/key-value-store'

export function createLocalStorageStore(): KeyValueStore {
  return {
    getValue: key => localStorage.getItem(key),
    setValue: (key, value) => localStorage.setItem(key, value),
    removeValue: key => localStorage.removeItem(key),
    listKeys: () => Object.keys(localStorage),
  }
}
