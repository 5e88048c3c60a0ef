// Scaffold.
export function createTestSecureStore() {
  return {}
}
