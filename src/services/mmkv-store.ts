import { createMMKV } from 'react-native-mmkv'

import type { KeyValueStore } from '@/storage/key-value-store'

export function createMmkvStore(): KeyValueStore {
  // The default strategy discards the whole file after a checksum error.
  const mmkv = createMMKV({ id: 'milkwell', recoveryStrategy: 'recover-on-error' })
  return {
    getValue: key => mmkv.getString(key) ?? null,
    setValue: (key, value) => mmkv.set(key, value),
    removeValue: (key) => {
      // `remove` returns false both for an absent key and for a failed write.
      if (!mmkv.remove(key) && mmkv.contains(key)) {
        throw new Error(`MMKV failed to remove key "${key}"`)
      }
    },
    listKeys: () => mmkv.getAllKeys(),
  }
}
