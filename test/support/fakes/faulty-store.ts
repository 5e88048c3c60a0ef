import { createMemoryStore } from '@dev/fakes/memory-store'

/** A key-value store whose writes can be made to throw, as on a full disk or when the process dies. */
export function createFaultyStore() {
  const store = createMemoryStore()
  let remainingWriteCount = Infinity

  function guardWrite(write) {
    return (...parameters) => {
      if (remainingWriteCount <= 0) {
        throw new Error(`Write to "${parameters[0]}" failed`)
      }
      remainingWriteCount -= 1
      write(...parameters)
    }
  }

  return {
    ...store,
    setValue: guardWrite(store.setValue),
    removeValue: guardWrite(store.removeValue),
    failWritesAfter: (writeCount: number) => {
      remainingWriteCount = writeCount
    },
    resumeWrites: () => {
      remainingWriteCount = Infinity
    },
  }
}
