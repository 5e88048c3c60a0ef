/** Synchronous string storage. A single write is atomic, and throws if it fails. */
export interface KeyValueStore {
  getValue: (key: string) => string | null
  setValue: (key: string, value: string) => void
  removeValue: (key: string) => void
  listKeys: () => string[]
}
