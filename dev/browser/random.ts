import type { Random } from '@/services/random'

function createBytes(byteCount: number): Uint8Array {
  return crypto.getRandomValues(new Uint8Array(byteCount))
}

/** `crypto.randomUUID` is missing when the preview is opened over plain HTTP from another device. */
export function createBrowserRandom(): Random {
  return { createBytes, createId: () => Array.from(createBytes(16), byte => byte.toString(16).padStart(2, '0')).join('') }
}
