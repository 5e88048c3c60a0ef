// Scaffold.
export function createTestFiles() {
  return {}
}
