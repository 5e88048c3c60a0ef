import { getRandomValues, randomUUID } from 'expo-crypto'

export interface Random {
  createId: () => string
  /** Returns cryptographically secure bytes. */
  createBytes: (byteCount: number) => Uint8Array
}

export function createPhoneRandom(): Random {
  return {
    createId: randomUUID,
    // expo-crypto's `getRandomBytes` can fall back to Math.random in development.
    createBytes: byteCount => getRandomValues(new Uint8Array(byteCount)),
  }
}
