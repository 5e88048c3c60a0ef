export function createTestAppLifecycle() {
  const listeners = new Set<(state) => void>()
  return {
    subscribeToState: (listener) => {
      listeners.add(listener)
      return () => listeners.delete(listener)
    },
    reloadApp: jest.fn(),
    emitState: state => listeners.forEach(listener => listener(state)),
  }
}
